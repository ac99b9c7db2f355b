import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { register } from 'tsx/cjs/api';
import { WebSocket } from 'ws';

/** Loads the phone's sync and upload code with its test helpers. That package is CommonJS and requires ES modules. */
export async function loadPhoneModules() {
  globalThis.testHost ??= { WebSocket, sqlite: await initializeSqlite() };
  const loader = register({ namespace: 'phone' });
  const requireModule = (path: string) => loader.require(`../../apps/mobile/${path}.ts`, import.meta.url);
  try {
    return {
      ...requireModule('src/uploads/upload-actions'),
      ...requireModule('test/phone-scenario'),
      ...requireModule('test/test-files'),
      ...requireModule('test/test-phone'),
      ...requireModule('test/test-server'),
    };
  } finally {
    loader.unregister();
  }
}
