import { LIMITS } from '@project-documentation/domain';
import { describe, expect, it, vi } from 'vitest';
import {
  createPhoneScenario,
  createSourceFile,
  getUploadJob,
  goOnline,
  listTitles,
  recordFile,
} from '../../test/phone-scenario';
import { createTestFile } from '../../test/test-files';
import { fetchMemo } from '../../test/test-server';

const createVideo = () => createTestFile('roof.mov', 10_000, 'video/quicktime');
const createPhoto = () => createTestFile('roof.heic', 10_000, 'image/heic');

async function createCompressionScenario() {
  const scenario = await createPhoneScenario();
  const compressFile = async () => createSourceFile(scenario.phone, createTestFile('output', 2_000)).uri;
  Object.assign(scenario.phone.device.compressor, { compressVideo: compressFile, compressPhoto: compressFile });
  return scenario;
}

async function uploadFile({ admin, folder, phone }, file) {
  const memoId = await recordFile(phone, folder, file);
  await phone.sync();
  return (await fetchMemo(admin, memoId)).versions[0];
}

const reportNextSize = (phone, sizeBytes) =>
  vi.spyOn(phone.device.fileSystem, 'getSizeBytes').mockResolvedValueOnce(sizeBytes);

describe('staging', () => {
  it.each([
    ['file_empty', 'plan.pdf', 0],
    ['file_too_large', 'plan.pdf', LIMITS.maxFileSizeBytes + 1],
    ['file_type_refused', 'setup.EXE', 1_000],
  ])('refuses with %s before anything is queued', async (code, fileName, sizeBytes) => {
    const { folder, phone } = await createPhoneScenario();
    reportNextSize(phone, sizeBytes);

    await expect(recordFile(phone, folder, createTestFile(fileName))).rejects.toMatchObject({ code });

    expect(await listTitles(phone)).toEqual([]);
  });

  it('shortens a file name over the limit and keeps its extension', async () => {
    const version = await uploadFile(await createPhoneScenario(), createTestFile(`${'ü'.repeat(300)}.txt`));

    expect(version.fileName).toMatch(/^ü+\.txt$/);
  });
});

describe('compression', () => {
  it('sends the compressed video and deletes the original', async () => {
    const scenario = await createCompressionScenario();

    expect(await uploadFile(scenario, createVideo())).toMatchObject({ fileName: 'roof.mp4', sizeBytes: 2_000 });
    expect(scenario.phone.device.fileSystem.listPaths()).toHaveLength(1);
  });

  it('sends the original video when compression fails', async () => {
    expect(await uploadFile(await createPhoneScenario(), createVideo())).toMatchObject({
      fileName: 'roof.mov',
      sizeBytes: 10_000,
    });
  });

  it('sends the original video after the process has died twice while compressing it', async () => {
    const { admin, folder, phone } = await createPhoneScenario();
    const compressVideo = vi
      .spyOn(phone.device.compressor, 'compressVideo')
      .mockReturnValue(new Promise(() => undefined));
    const memoId = await recordFile(phone, folder, createVideo());

    for (const callCount of [1, 2]) {
      await expect.poll(() => compressVideo).toHaveBeenCalledTimes(callCount);
      await phone.restart();
    }
    await phone.sync();

    expect((await fetchMemo(admin, memoId)).versions).toMatchObject([{ fileName: 'roof.mov' }]);
  });

  it('deletes at the next start an original that outlived its compression', async () => {
    const scenario = await createCompressionScenario();
    const { fileSystem } = scenario.phone.device;
    vi.spyOn(fileSystem, 'deletePath').mockResolvedValueOnce();
    await uploadFile(scenario, createVideo());

    await scenario.phone.restart();

    expect(fileSystem.listPaths()).toEqual([expect.stringMatching(/\.mp4$/)]);
  });

  it('applies the size limit to a video after compression', async () => {
    const scenario = await createCompressionScenario();
    reportNextSize(scenario.phone, 2 * LIMITS.maxFileSizeBytes);

    expect(await uploadFile(scenario, createVideo())).toMatchObject({ sizeBytes: 2_000 });
  });

  it.each([
    [false, 10_000],
    [true, 2_000],
  ])('sends a photo with savesMobileData %s as %i bytes', async (savesMobileData, sizeBytes) => {
    const scenario = await createCompressionScenario();
    await scenario.phone.runtime.settings.update({ savesMobileData });

    expect(await uploadFile(scenario, createPhoto())).toMatchObject({ sizeBytes });
  });
});

describe('videos on Wi-Fi only', () => {
  it('holds back only the video until there is Wi-Fi', async () => {
    const { folder, phone } = await createPhoneScenario();
    await phone.runtime.settings.update({ uploadsVideosOnWifiOnly: true });
    phone.device.network.setConnectionType('cellular');
    const memoIds = [await recordFile(phone, folder, createVideo()), await recordFile(phone, folder, createPhoto())];
    const listStates = () => Promise.all(memoIds.map(async (id) => (await getUploadJob(phone, id)).state));

    await phone.sync();
    expect(await listStates()).toEqual(['paused', 'done']);

    await goOnline(phone);
    expect(await listStates()).toEqual(['done', 'done']);
  });

  it("keeps only the video out of iOS's background session, which would use mobile data", async () => {
    const scenario = await createPhoneScenario({ platform: 'ios' });
    await scenario.phone.runtime.settings.update({ uploadsVideosOnWifiOnly: true });

    await uploadFile(scenario, createVideo());
    await recordFile(scenario.phone, scenario.folder, createPhoto());

    await expect
      .poll(() => scenario.phone.device.mediaStore.requests)
      .toMatchObject([{ isDetached: false }, { isDetached: true }]);
  });

  it("takes a video back from iOS's background session when the setting is turned on", async () => {
    const { folder, phone } = await createPhoneScenario({ platform: 'ios' });
    const { mediaStore } = phone.device;
    mediaStore.holdTransfers();
    await recordFile(phone, folder, createVideo());
    await expect.poll(() => mediaStore.requests).toHaveLength(1);

    await phone.runtime.settings.update({ uploadsVideosOnWifiOnly: true });

    await expect.poll(() => mediaStore.requests).toMatchObject([{ signal: { aborted: true } }, { isDetached: false }]);
  });
});
