import { afterAll, beforeAll, it } from 'vitest';
import { spawnServer } from '../setup/spawn-server';
import '../setup/test-host';
import { runSimulation } from './run-simulation';

/** Vitest's default for concurrent tests. Each needs a server of its own, because it replaces the epoch. */
const SERVER_COUNT = 5;
const SEEDS = Array.from({ length: Number(process.env.SIMULATION_SEED_COUNT ?? 1_000) }, (_, index) => index + 1);

let idleServers;

beforeAll(
  async () => void (idleServers = await Promise.all(Array.from({ length: SERVER_COUNT }, spawnServer))),
  120_000,
);
afterAll(() => Promise.all(idleServers.map((server) => server.stop())), 120_000);

it.concurrent.each(SEEDS)(
  'loses and repeats nothing, and leaves each phone equal to the server (seed %i)',
  async (seed) => {
    const server = idleServers.pop();
    await runSimulation(server, seed).finally(() => idleServers.push(server));
  },
  300_000,
);
