import { createRequire } from 'node:module';
import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { WebSocket } from 'ws';

/** Loads the phone's sync and upload code with its test helpers. Playwright compiles that package as CommonJS. */
export async function loadPhoneModules() {
  globalThis.testHost ??= { WebSocket, sqlite: await initializeSqlite() };
  const requireModule = createRequire(new URL('../../apps/mobile/', import.meta.url));
  return {
    ...requireModule('./src/uploads/upload-actions'),
    ...requireModule('./test/phone-scenario'),
    ...requireModule('./test/test-files'),
    ...requireModule('./test/test-phone'),
    ...requireModule('./test/test-server'),
  };
}
