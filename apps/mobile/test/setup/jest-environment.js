const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { WebSocket } = require('ws');

let pendingSqlite;

module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // The package is ESM-only, so Node imports it outside the Jest module registry, once per worker.
    pendingSqlite ??= import('@sqlite.org/sqlite-wasm').then((sqliteModule) => sqliteModule.default());
    this.global.testHost = { fetch, WebSocket, sqlite: await pendingSqlite };
  }
};
