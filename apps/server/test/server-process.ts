import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { DEV_SETTINGS } from '../dev/dev-settings';
import { getPeakRssMegabytes, getRssMegabytes } from './process-memory';

export async function findFreePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Starts the production build as `npm start` does, and waits until it answers. */
export async function startServerProcess(
  resources: { databaseUrl: string; storageDirectory: string },
  settings: Record<string, string> = {},
) {
  const port = settings.PORT ?? String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const env = {
    PATH: process.env.PATH,
    UV_THREADPOOL_SIZE: '16',
    MALLOC_ARENA_MAX: '2',
    DATABASE_URL: resources.databaseUrl,
    STORAGE_DIRECTORY: resources.storageDirectory,
    PUBLIC_URL: url,
    PORT: port,
    JWT_SECRET: DEV_SETTINGS.jwtSecret,
    RATE_LIMIT_PER_MINUTE: String(DEV_SETTINGS.rateLimitPerMinute),
    ...settings,
  };
  const child = spawn(process.execPath, [path.join(import.meta.dirname, '../dist/main.js')], {
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');
  while (!(await fetch(`${url}/health`).catch(() => null))) {
    if (child.exitCode !== null)
      throw new Error(`the server process ended with code ${child.exitCode}; run "npm run build" first`);
    await sleep(20);
  }

  return {
    url,
    port,
    pid: child.pid,
    getRssMegabytes: () => getRssMegabytes(child.pid),
    getPeakRssMegabytes: () => getPeakRssMegabytes(child.pid),
    /** Returns the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
