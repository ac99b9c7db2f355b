import { describe, expect, it } from 'vitest';
import { dropRequest, dropResponse, respondWithProblem } from '../../test/faulty-transport';
import {
  createPhoneScenario,
  createSourceFile,
  getUploadJob,
  goOffline,
  goOnline,
  listTitles,
  recordFile,
} from '../../test/phone-scenario';
import { createTestFile } from '../../test/test-files';
import { fetchFolderMemos, fetchMemo } from '../../test/test-server';
import { getMemo } from '../memos/get-memo';
import { cancelUpload } from '../outbox/discard-changes';
import { deleteMemo } from '../outbox/memo-actions';
import { replaceFile } from './upload-actions';
import { RETRY_DELAYS_MS } from './upload-jobs';

const TRANSFER = /PATCH .*tus/;

/** The server receives the given share of the request's bytes, and then the connection drops. */
const dropConnectionAt = (fraction) => (url, init) =>
  dropResponse(url, { ...init, body: init.body.slice(0, init.body.length * fraction) });

async function passRetryDelays(phone, delaysMs = RETRY_DELAYS_MS) {
  await phone.sync();
  for (const delayMs of delaysMs) {
    phone.device.clock.advance(delayMs);
    await phone.sync();
  }
}

describe('transfer', () => {
  it('sends a file of several chunks with its checksum', async () => {
    const { admin, folder, phone } = await createPhoneScenario();

    const memoId = await recordFile(phone, folder, createTestFile('large.txt', 600_000));
    await phone.sync();

    const job = await getUploadJob(phone, memoId);
    expect(job.state).toBe('done');
    expect((await fetchMemo(admin, memoId)).versions).toMatchObject([
      { id: job.id, sha256: job.sha256, sizeBytes: 600_000 },
    ]);
  });

  it.each(['android', 'ios'])('sends only the rest of a video after a drop at 60%% on %s', async (platform) => {
    const { folder, phone, transport } = await createPhoneScenario({ platform });
    transport.addFault(TRANSFER, dropConnectionAt(0.6), 1);
    const memoId = await recordFile(phone, folder, createTestFile('roof.mp4', 100_000, 'video/mp4'));
    await expect.poll(() => getUploadJob(phone, memoId)).toMatchObject({ attempts: 1 });

    await passRetryDelays(phone, [RETRY_DELAYS_MS[0]]);

    await expect.poll(() => getUploadJob(phone, memoId)).toMatchObject({ state: 'done' });
    expect(phone.device.mediaStore.requests.map(({ offsetBytes }) => offsetBytes)).toEqual([0, 60_000]);
  });

  it.each([0, 999])(
    'keeps the job and its file when a 204 arrives but the server has %i of 1,000 bytes',
    async (bytesSent) => {
      const { folder, phone, transport } = await createPhoneScenario();
      transport.addFault(TRANSFER, (url, init) => fetch(url, { ...init, body: init.body.slice(0, bytesSent) }), 1);
      transport.addFault(TRANSFER, async () => new Response(null, { status: 204 }));

      const memoId = await recordFile(phone, folder);
      await phone.sync();

      expect(await getUploadJob(phone, memoId)).toMatchObject({ state: 'queued', attempts: 1, bytesSent });
      expect(phone.device.fileSystem.listPaths()).toHaveLength(1);
    },
  );

  it('continues with a new token, without a delay, when the token expires between chunks', async () => {
    const { folder, phone, transport } = await createPhoneScenario();
    transport.addFault(TRANSFER, fetch, 1);
    transport.addFault(TRANSFER, respondWithProblem('unauthenticated'), 1);

    const memoId = await recordFile(phone, folder, createTestFile('large.txt', 600_000));
    await phone.sync();

    expect(await getUploadJob(phone, memoId)).toMatchObject({ state: 'done', attempts: 0 });
  });

  it('sends the file again after it was damaged on its way', async () => {
    const { folder, phone, transport } = await createPhoneScenario();
    transport.addFault(TRANSFER, (url, init) => fetch(url, { ...init, body: init.body.toReversed() }), 1);

    const memoId = await recordFile(phone, folder);
    await passRetryDelays(phone, [RETRY_DELAYS_MS[0]]);

    expect((await getUploadJob(phone, memoId)).state).toBe('done');
  });

  it("sends queued files after an update has moved the app's directory", async () => {
    const { folder, phone } = await createPhoneScenario();
    await goOffline(phone);
    const memoId = await recordFile(phone, folder);

    await phone.kill();
    phone.device.fileSystem.moveDataDirectory();
    await phone.restart();
    await goOnline(phone);

    expect((await getUploadJob(phone, memoId)).state).toBe('done');
  });

  it('adds a replacement that was queued behind the first upload as version 2', async () => {
    const { admin, folder, phone } = await createPhoneScenario();
    await goOffline(phone);
    const memoId = await recordFile(phone, folder, createTestFile('first.txt', 600_000));

    await replaceFile(
      phone.account,
      await getMemo(phone.account.database, memoId),
      createSourceFile(phone, createTestFile('second.txt')),
    );
    await goOnline(phone);

    expect((await fetchMemo(admin, memoId)).versions).toMatchObject([
      { fileName: 'first.txt' },
      { fileName: 'second.txt' },
    ]);
  });
});

describe('retries', () => {
  it('starts no retry before its delay has passed', async () => {
    const { folder, phone, transport } = await createPhoneScenario();
    transport.addFault(TRANSFER, respondWithProblem('internal_error'));
    await recordFile(phone, folder);

    await passRetryDelays(phone, [10_000, 30_000, 60_000]);

    expect(phone.device.mediaStore.requests).toHaveLength(3);
  });

  it('fails with 5 attempts after six transfers, and raises a notification', async () => {
    const { folder, phone, transport } = await createPhoneScenario();
    transport.addFault(TRANSFER, dropRequest);

    const memoId = await recordFile(phone, folder);
    await passRetryDelays(phone);

    expect(await getUploadJob(phone, memoId)).toMatchObject({
      state: 'failed',
      attempts: 5,
      error: { code: 'transfer_failed' },
    });
    expect(phone.device.mediaStore.requests).toHaveLength(6);
    expect(phone.device.notifications.shown).toMatchObject([{ title: 'An upload failed' }]);
  });

  it('finishes other jobs while one file keeps failing', async () => {
    const { folder, phone, transport } = await createPhoneScenario();
    transport.addFault(TRANSFER, (url, init) => (init.body.length > 1_000 ? dropRequest() : fetch(url, init)));
    await recordFile(phone, folder, createTestFile('large.txt', 100_000));

    const memoId = await recordFile(phone, folder);
    await phone.sync();

    expect((await getUploadJob(phone, memoId)).state).toBe('done');
  });

  it('does not fail while each interrupted transfer makes progress', async () => {
    const { folder, phone, transport } = await createPhoneScenario();
    transport.addFault(TRANSFER, dropConnectionAt(0.1));

    const memoId = await recordFile(phone, folder);
    await passRetryDelays(phone);

    expect(await getUploadJob(phone, memoId)).toMatchObject({ state: 'queued', attempts: 1 });
  });

  it('pauses without using an attempt when the signal is lost during a transfer', async () => {
    const { folder, phone, transport } = await createPhoneScenario();
    transport.addFault(TRANSFER, () => {
      transport.addFault(/./, dropRequest);
      return dropRequest();
    });

    const memoId = await recordFile(phone, folder);
    await passRetryDelays(phone);

    expect(await getUploadJob(phone, memoId)).toMatchObject({ state: 'paused', attempts: 0 });
  });

  it("retries although the device's time was set back by a day", async () => {
    const { folder, phone, transport } = await createPhoneScenario();
    transport.addFault(TRANSFER, dropRequest, 1);
    const memoId = await recordFile(phone, folder);
    await phone.sync();

    phone.device.clock.shiftTime(-86_400_000);
    await phone.sync();

    expect((await getUploadJob(phone, memoId)).state).toBe('done');
  });

  it("fails at once with the server's reason and keeps the file when its content is refused", async () => {
    const { folder, phone } = await createPhoneScenario();
    const file = createTestFile('invoice.pdf');
    file.content.set([0x4d, 0x5a, 0x90, 0]);

    const memoId = await recordFile(phone, folder, file);
    await phone.sync();

    expect(await getUploadJob(phone, memoId)).toMatchObject({
      state: 'failed',
      attempts: 0,
      error: { code: 'file_type_refused' },
    });
    expect(phone.device.fileSystem.listPaths()).toHaveLength(1);
  });
});

describe('cancellation', () => {
  it('does not upload the file of a memo that was deleted offline', async () => {
    const { member, folder, phone } = await createPhoneScenario();
    await goOffline(phone);

    await deleteMemo(phone.account, await recordFile(phone, folder));
    await goOnline(phone);

    expect(phone.device.mediaStore.requests).toEqual([]);
    expect(await fetchFolderMemos(member, folder)).toEqual([]);
  });

  it('discards the memo on the device and the server when its first upload is cancelled in progress', async () => {
    const { member, folder, phone } = await createPhoneScenario();
    phone.device.mediaStore.holdTransfers();
    const memoId = await recordFile(phone, folder);
    await expect.poll(() => phone.device.mediaStore.requests).toHaveLength(1);

    await cancelUpload(phone.account, (await getUploadJob(phone, memoId)).id);
    await phone.sync();

    expect(await listTitles(phone)).toEqual([]);
    expect(await fetchFolderMemos(member, folder)).toEqual([]);
    expect(phone.device.fileSystem.listPaths()).toEqual([]);
  });
});
