import { setTimeout as sleep } from 'node:timers/promises';
import { subscribeToEvents } from '@project-documentation/api-client';
import { expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { createMemo, createProject, createUser, pullProject, signUp } from '../requests';
import { isStressRun } from '../stress';
import { startDeployment } from './own-deployment';

const COMPANY_COUNT = isStressRun ? 100 : 2;
const DEVICES_PER_COMPANY = 10;
const DURATION_SECONDS = isStressRun ? 300 : 2;
const WRITES_PER_SECOND = 50;

/** Collects memo ids as a phone does: one pull at a time, and one more for all events that arrive during it. */
async function connectDevice(client, project) {
  const memoIds = new Set();
  let cursor;
  let pulls = Promise.resolve();
  let isPullWaiting = false;
  function requestPull() {
    if (!isPullWaiting) pulls = pulls.then(pullChanges);
    isPullWaiting = true;
  }
  async function pullChanges() {
    isPullWaiting = false;
    const page = await pullProject(client, project, { cursor });
    for (const { id } of page.memos) memoIds.add(id);
    cursor = page.cursor;
  }
  await new Promise((resolve) => {
    const createSocket = (url, protocols) => new WebSocket(url, protocols);
    const unsubscribe = subscribeToEvents({
      client,
      createSocket,
      onEvent: requestPull,
      onConnectionChange: resolve,
    });
    onTestFinished(() => {
      unsubscribe();
      return pulls;
    });
  });
  return memoIds;
}

async function createConnectedCompany(url) {
  const admin = await signUp(url, { companyName: 'Acme' });
  const { project, folder } = await createProject(admin);
  const devices = await Promise.all(
    Array.from({ length: DEVICES_PER_COMPANY }, async () =>
      connectDevice(await createUser(admin, { target: project }), project),
    ),
  );
  return { admin, folder, devices, writtenIds: [] };
}

it(`delivers every change to ${COMPANY_COUNT * DEVICES_PER_COMPANY} devices at ${WRITES_PER_SECOND} writes a second`, async () => {
  const { firstProcess } = await startDeployment(isStressRun ? { DATABASE_POOL_SIZE: '16' } : {});
  const companies = [];
  while (companies.length < COMPANY_COUNT) companies.push(await createConnectedCompany(firstProcess.url));

  const writes = [];
  const rssByMinute = [];
  const startTime = performance.now();
  for (let index = 1; index <= DURATION_SECONDS * WRITES_PER_SECOND; index++) {
    await sleep(Math.max(startTime + (index * 1000) / WRITES_PER_SECOND - performance.now(), 0));
    const { admin, folder, writtenIds } = companies[index % COMPANY_COUNT];
    writes.push(createMemo(admin, folder).then(({ id }) => writtenIds.push(id)));
    if (index % (60 * WRITES_PER_SECOND) === 0) rssByMinute.push(Math.round(firstProcess.getRssMegabytes()));
  }
  await Promise.all(writes);

  const countMissingChanges = () =>
    companies.flatMap(({ devices, writtenIds }) =>
      devices.flatMap((memoIds) => writtenIds.filter((id) => !memoIds.has(id))),
    ).length;
  await expect.poll(countMissingChanges).toBe(0);
  if (isStressRun) {
    console.log(`${writes.length} writes; server memory by minute: ${rssByMinute.join(', ')} MB`);
    expect(rssByMinute.at(-1)).toBeLessThan(rssByMinute[1] * 1.25);
  }
});
