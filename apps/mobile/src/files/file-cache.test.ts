import { describe, expect, it } from 'vitest';
import { respondWithProblem } from '../../test/faulty-transport';
import { createPhoneScenario, goOffline, recordFile } from '../../test/phone-scenario';
import { createTestFile, createTestPdf, createTestPhoto } from '../../test/test-files';
import { startPhone } from '../../test/test-phone';
import { createTestMemo, fetchMemo } from '../../test/test-server';
import { setAvailableOffline } from './offline-downloads';

/** The admin uploads the files, and the member's phone syncs their memos. */
async function createDownloadScenario(files = [createTestFile()]) {
  const scenario = await createPhoneScenario();
  const { admin, folder, phone } = scenario;
  const adminPhone = await startPhone(admin);
  const memoIds = await Promise.all(files.map((file) => recordFile(adminPhone, folder, file)));
  await adminPhone.sync();
  await phone.sync();
  const versions = await Promise.all(memoIds.map(async (id) => (await fetchMemo(admin, id)).versions[0]));
  return { ...scenario, ...phone.device, files, versions, fileCache: phone.account.fileCache };
}

describe('file cache', () => {
  it('downloads a file once, and has it offline afterwards', async () => {
    const { phone, fileCache, fileSystem, transport, files, versions } = await createDownloadScenario();
    await Promise.all([1, 2].map(() => fileCache.fetchFile(versions[0], 'file')));
    await goOffline(phone);

    const path = await fileCache.fetchFile(versions[0], 'file');

    expect(fileSystem.readFile(path)).toEqual(files[0].content);
    expect(transport.requests.filter((request) => request.endsWith('/file'))).toHaveLength(1);
  });

  it('repeats a download with a new token after a 401', async () => {
    const { fileCache, fileSystem, transport, files, versions } = await createDownloadScenario();
    transport.addFault(/\/file$/, respondWithProblem('unauthenticated'), 1);

    expect(fileSystem.readFile(await fileCache.fetchFile(versions[0], 'file'))).toEqual(files[0].content);
  });

  it('stores no error response', async () => {
    const { fileCache, fileSystem, transport, versions } = await createDownloadScenario();
    transport.addFault(/\/file$/, respondWithProblem('internal_error'));

    await expect(fileCache.fetchFile(versions[0], 'file')).rejects.toThrow('status 500');

    expect(fileSystem.listPaths()).toEqual([]);
  });

  it('deletes the files of a folder whose grant was revoked', async () => {
    const { phone, fileCache, fileSystem, versions, revokeAccess } = await createDownloadScenario();
    await fileCache.fetchFile(versions[0], 'file');

    await revokeAccess();
    await phone.sync();
    await fileCache.waitUntilIdle();

    expect(fileSystem.listPaths()).toEqual([]);
  });

  it('evicts the least recently used file above the limit', async () => {
    const { phone, clock, fileCache, fileSystem, versions } = await createDownloadScenario(
      [1, 2, 3].map(() => createTestFile()),
    );
    await phone.runtime.settings.update({ cacheLimitBytes: 2_000 });

    for (const index of [0, 1, 0, 2]) {
      await fileCache.fetchFile(versions[index], 'file');
      clock.shiftTime(86_400_000);
    }
    await fileCache.waitUntilIdle();

    expect(fileSystem.listPaths()).toEqual([0, 2].map((index) => expect.stringContaining(versions[index].id)));
  });

  it('never evicts an unsent file', async () => {
    const { folder, phone } = await createPhoneScenario();
    await goOffline(phone);
    await recordFile(phone, folder);

    await phone.runtime.settings.update({ cacheLimitBytes: 0 });
    await phone.account.fileCache.waitUntilIdle();

    expect(phone.device.fileSystem.listPaths()).toHaveLength(1);
  });
});

describe('available offline', () => {
  const getProgress = ({ phone, folder }) => phone.account.offlineDownloads.store.getState()[folder.projectId];

  it("downloads plans and previews, but no original photo, regardless of the cache's limit", async () => {
    const scenario = await createDownloadScenario([createTestPdf(), createTestPhoto()]);
    const { phone, folder, fileCache, fileSystem } = scenario;
    await phone.runtime.settings.update({ cacheLimitBytes: 0 });

    await setAvailableOffline(phone.account, folder.projectId, true);
    await expect.poll(() => getProgress(scenario)).toMatchObject({ state: 'complete', fileCount: 5 });
    await fileCache.waitUntilIdle();

    const variants = fileSystem.listPaths().map((path) => path.split('-').at(-1));
    expect(variants.sort()).toEqual(['file.pdf', 'preview.jpg', 'preview.jpg', 'thumbnail.jpg', 'thumbnail.jpg']);
  });

  it('downloads the excerpt of the plan around each pin', async () => {
    const scenario = await createDownloadScenario([createTestPdf()]);
    const { admin, phone, folder, versions } = scenario;
    await createTestMemo(admin, folder, { pin: { planMemoId: versions[0].memoId, pageIndex: 0, x: 0.5, y: 0.5 } });

    await setAvailableOffline(phone.account, folder.projectId, true);

    await expect.poll(() => getProgress(scenario)).toMatchObject({ state: 'complete', fileCount: 4 });
  });

  it('stops before it takes the space that captures need', async () => {
    const scenario = await createDownloadScenario([createTestPdf()]);
    scenario.fileSystem.freeBytes = 100_000_000;

    await setAvailableOffline(scenario.phone.account, scenario.folder.projectId, true);

    await expect.poll(() => getProgress(scenario)).toMatchObject({ state: 'deviceFull', storedCount: 0 });
  });
});
