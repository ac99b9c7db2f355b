import { afterAll, beforeAll, it } from 'vitest';
import { spawnServer } from '../setup/spawn-server';
import { runSimulation } from './run-simulation';

let server;

// Replacing the epoch affects every company, so the simulation has a server of its own.
beforeAll(async () => void (server = await spawnServer()), 60_000);
afterAll(() => server.stop());

it.each([1, 2, 3, 4])(
  'loses and repeats nothing, and leaves each phone equal to the server (seed %i)',
  (seed) => runSimulation(server, seed),
  120_000,
);
