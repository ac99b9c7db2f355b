const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { createInterface } = require('node:readline');

/** Starts one real server for all test files. Each test signs up a company of its own. */
module.exports = async function startServer() {
  const server = spawn(process.execPath, ['--import', 'tsx', 'apps/server/test/serve.ts'], {
    cwd: path.join(__dirname, '../../../..'),
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(server, 'exit');
  const [line] = await Promise.race([once(createInterface(server.stdout), 'line'), exit]);
  if (typeof line !== 'string') throw new Error(`the test server exited with code ${line}`);

  const { url, controlUrl } = JSON.parse(line);
  process.env.TEST_SERVER_URL = url;
  process.env.TEST_CONTROL_URL = controlUrl;
  globalThis.stopTestServer = async () => {
    server.stdin.end();
    await exit;
  };
  return globalThis.stopTestServer;
};
