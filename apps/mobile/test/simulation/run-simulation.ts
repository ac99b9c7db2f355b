import { ApiError } from '@project-documentation/domain';
import { setTimeout as wait } from 'node:timers/promises';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { listEntries } from '../../src/outbox/outbox-queries';
import { retryUpload } from '../../src/uploads/upload-actions';
import { spawnServer } from '../setup/spawn-server';
import { expectDeviceToEqualServer, expectEveryRecordingOnce, expectRejectedFilesToExist } from './expectations';
import { OFFICE_ACTIONS } from './office-actions';
import { DEVICE_EVENTS, USER_ACTIONS } from './phone-actions';
import { createRandom } from './random';
import { createSimulatedCompany } from './simulated-company';

const STEP_COUNT = 70;
const ACTION_GROUPS = [USER_ACTIONS, USER_ACTIONS, USER_ACTIONS, DEVICE_EVENTS, OFFICE_ACTIONS];
const WAIT_OPTIONS = { timeout: 60_000, interval: 100 };

async function runStep(company, random) {
  const phone = random.pickItem(company.phones);
  const actions = random.pickItem(ACTION_GROUPS);
  try {
    await random.pickItem(Object.values(actions))({ company, random, phone, account: phone.account });
  } catch (error) {
    if (!(actions === OFFICE_ACTIONS && error instanceof ApiError && error.status < 500)) throw error;
  }
  // Most steps start while the requests of earlier ones are still open.
  await (random.isTrue(0.2) ? phone.sync() : wait(random.getFraction() * 10));
}

/** Does what a user would do until nothing is pending: connect, and retry failed uploads. */
async function sendPendingEntries(phone) {
  phone.device.network.setConnectionType('wifi');
  await vi.waitFor(async () => {
    await phone.sync();
    const entries = (await listEntries(phone.account.database)).filter(({ state }) => state === 'pending');
    for (const { job } of entries) {
      if (job?.state === 'failed' || job?.nextAttemptAt) await retryUpload(phone.account, job.id);
    }
    expect(entries).toEqual([]);
  }, WAIT_OPTIONS);
}

/** The seed fixes the actions and the faults. How they interleave with open requests also depends on timing. */
async function runSimulation(server, seed) {
  const random = createRandom(seed);
  const company = await createSimulatedCompany(server, seed);
  const { phones } = company;
  try {
    company.hasFaults = true;
    for (let index = 0; index < STEP_COUNT; index++) await runStep(company, random);
    company.hasFaults = false;

    await Promise.all(phones.map(sendPendingEntries));
    // A thumbnail job can still change a memo between the pull and the comparison.
    await Promise.all(phones.map((phone) => vi.waitFor(() => expectDeviceToEqualServer(phone), WAIT_OPTIONS)));
    await Promise.all(phones.map(expectRejectedFilesToExist));
    await expectEveryRecordingOnce(company);
    expect(company.errors).toEqual([]);
  } finally {
    await Promise.all(phones.map((phone) => phone.kill()));
  }
}

export function defineSimulationTests(seeds) {
  let server;

  // Replacing the epoch affects every company, so the simulation has a server of its own.
  beforeAll(async () => void (server = await spawnServer()), 120_000);
  afterAll(() => server.stop(), 120_000);

  it.each(seeds)(
    'loses and repeats nothing, and leaves each phone equal to the server (seed %i)',
    (seed) => runSimulation(server, seed),
    300_000,
  );
}
