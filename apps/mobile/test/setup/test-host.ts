import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { WebSocket } from 'ws';

// Under Jest, jest-environment.js provides the same.
globalThis.testHost ??= { WebSocket, sqlite: await initializeSqlite() };
