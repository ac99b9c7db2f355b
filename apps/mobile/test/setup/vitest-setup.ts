import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { afterEach } from 'vitest';
import { WebSocket } from 'ws';
import { stopRuntimes } from '../test-phone';

globalThis.testHost = { WebSocket, sqlite: await initializeSqlite() };

afterEach(stopRuntimes);
