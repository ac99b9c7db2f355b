const { spawnServer } = require('./spawn-server');

/** Starts one server for all test files. Each test signs up a company of its own. */
module.exports = async function startServer() {
  const { url, controlUrl, stop } = await spawnServer();
  process.env.TEST_SERVER_URL = url;
  process.env.TEST_CONTROL_URL = controlUrl;
  globalThis.stopTestServer = stop;
  return stop;
};
