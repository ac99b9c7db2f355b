const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { createInterface } = require('node:readline');

/** Starts the real server with a database of its own. */
exports.spawnServer = async function spawnServer() {
  const server = spawn(process.execPath, ['--import', 'tsx', 'apps/server/test/serve.ts'], {
    cwd: path.join(__dirname, '../../../..'),
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(server, 'exit');
  const [line] = await Promise.race([once(createInterface(server.stdout), 'line'), exit]);
  if (typeof line !== 'string') throw new Error(`the test server exited with code ${line}`);

  async function stopServer() {
    server.stdin.end();
    await exit;
  }
  return { ...JSON.parse(line), stop: stopServer };
};
