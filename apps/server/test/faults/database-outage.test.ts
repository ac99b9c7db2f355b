import { once } from 'node:events';
import net from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { createCompany, createJpeg, createMemo, fetchMemo, getErrorCode, startOwnServer, uploadMemo } from '..';
import { createLogger } from '../../src/logger';
import { openEventSocket } from '../event-socket';
import { createTestResources } from '../test-server';

/** A TCP proxy to PostgreSQL. Stopping it ends every connection and refuses new ones, as a restart does. */
async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  const proxy = net.createServer({ noDelay: true }, (client) => {
    const upstream = net.connect({ host: target.hostname, port: Number(target.port || 5432), noDelay: true });
    for (const socket of [client, upstream]) sockets.add(socket.on('error', () => undefined));
    client.pipe(upstream).pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address();
  function stopProxy() {
    proxy.close();
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(stopProxy);
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href,
    stopProxy,
    restartProxy: () => proxy.listen(port, '127.0.0.1'),
  };
}

/** Runs duringOutage while the database is unreachable, then waits until the server is ready again. */
async function runOutage(duringOutage) {
  const resources = await createTestResources();
  onTestFinished(() => resources.dispose());
  const { url: databaseUrl, stopProxy, restartProxy } = await startDatabaseProxy(resources.databaseUrl);
  const { url } = await startOwnServer({ resources: { ...resources, databaseUrl }, logger: createLogger('silent') });
  const company = await createCompany(url);
  const socket = await openEventSocket(company.admin);

  stopProxy();
  const result = await duringOutage({ ...company, ...socket });
  restartProxy();
  await expect.poll(async () => (await fetch(`${url}/ready`)).status).toBe(200);
  return { ...company, result };
}

it('answers 503 and asks subscribers to reconnect while PostgreSQL is down', async () => {
  const { result } = await runOutage(async ({ admin, folder, closeCode }) => [
    await closeCode,
    await getErrorCode(createMemo(admin, folder)),
  ]);

  expect(result).toEqual([1013, 'service_unavailable']);
});

it('resumes uploads, jobs and events when PostgreSQL is back', async () => {
  const { admin, folder } = await runOutage(({ closeCode }) => closeCode);
  const { listMemoIds } = await openEventSocket(admin);

  const memo = await uploadMemo(admin, folder, await createJpeg());

  await expect.poll(async () => (await fetchMemo(admin, memo)).versions[0].previewState).toBe('ready');
  expect(listMemoIds()).toContain(memo.id);
});
