import { describe, expect, it, vi } from 'vitest';
import { createPhoneScenario, getUploadJob, goOffline, recordFile } from '../../test/phone-scenario';
import { createTestFile } from '../../test/test-files';
import { fetchMemo } from '../../test/test-server';
import { updateMemo } from '../outbox/memo-actions';

async function createHeldUploads(platform, files = [createTestFile()]) {
  const scenario = await createPhoneScenario({ platform });
  const { folder, phone } = scenario;
  phone.device.mediaStore.holdTransfers();
  const [memoId] = await Promise.all(files.map((file) => recordFile(phone, folder, file)));
  await expect.poll(() => phone.device.mediaStore.requests).toHaveLength(files.length);
  return { ...scenario, ...phone.device, memoId };
}

describe('on Android', () => {
  it('runs the foreground service until the queue is empty', async () => {
    const { backgroundTask, clock, mediaStore } = await createHeldUploads('android');

    clock.advance(60_000);
    expect(backgroundTask.status).toMatchObject({ title: 'Uploading', description: 'Files left: 1' });

    await mediaStore.releaseTransfers();
    await expect.poll(() => backgroundTask.status).toBeNull();
  });

  it('drains the queue in a background wake-up after the app was terminated offline', async () => {
    const { folder, phone } = await createPhoneScenario();
    await goOffline(phone);
    const memoId = await recordFile(phone, folder);
    await phone.kill();
    phone.device.appLifecycle.setForeground(false);
    phone.device.network.setConnectionType('cellular');

    await phone.restart();
    await phone.sync();

    expect((await getUploadJob(phone, memoId)).state).toBe('done');
  });
});

describe('on iOS', () => {
  it('submits every ready job to the system, and then ends the background task', async () => {
    const { backgroundTask } = await createHeldUploads(
      'ios',
      Array.from({ length: 8 }, () => createTestFile()),
    );

    await expect.poll(() => backgroundTask.status).toBeNull();
  });

  it('keeps JavaScript running while a text change is being sent', async () => {
    const { phone, backgroundTask, clock, transport, memoId } = await createHeldUploads('ios');
    transport.addFault(/PATCH .*memos/, () => new Promise(() => undefined));

    await updateMemo(phone.account, memoId, { title: 'Ridge' });
    await expect.poll(() => transport.requests).toContain(`PATCH /api/v1/memos/${memoId}`);
    for (let count = 0; count < 3; count++) clock.advance(1_000);
    await new Promise(setImmediate);

    expect(backgroundTask.status).not.toBeNull();
  });

  it('sends a title while the system still has the file', async () => {
    const { member, phone, memoId } = await createHeldUploads('ios');

    await updateMemo(phone.account, memoId, { title: 'Ridge' });
    await phone.sync();

    expect(await fetchMemo(member, memoId)).toMatchObject({ title: 'Ridge', awaitingUpload: true });
  });

  it('does not send a large file again while its transfer survives a relaunch', async () => {
    const { phone, clock, mediaStore, transport, memoId } = await createHeldUploads('ios', [
      createTestFile('large.txt', 6_000_000),
    ]);
    await phone.restart();
    await expect.poll(() => transport.requests).toContainEqual(expect.stringMatching(/GET .*uploads/));

    await mediaStore.releaseTransfers();
    clock.advance(10_000);

    await expect.poll(() => getUploadJob(phone, memoId)).toMatchObject({ state: 'done' });
    expect(mediaStore.requests).toHaveLength(1);
  });

  it('asks the user to open the app when the task expires before a job is submitted', async () => {
    const { folder, phone } = await createPhoneScenario({ platform: 'ios' });
    const { backgroundTask, compressor, notifications } = phone.device;
    compressor.compressVideo = vi.fn(() => new Promise(() => undefined));
    await recordFile(phone, folder, createTestFile('roof.mov', 1_000, 'video/quicktime'));
    await expect.poll(() => compressor.compressVideo).toHaveBeenCalled();

    backgroundTask.expire();

    await expect.poll(() => notifications.shown).toMatchObject([{ title: 'Uploads are waiting' }]);
  });
});
