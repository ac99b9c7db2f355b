import { describe, expect, it } from 'vitest';
import { createPhoneScenario, createSourceFile, logIn } from '../../test/phone-scenario';
import { createTestFile } from '../../test/test-files';
import { fetchFolderMemos } from '../../test/test-server';
import { captures } from '../database/schema';
import { captureMemo } from './captures';

const INTERRUPTED_VIDEO = {
  title: 'Ridge',
  description: expect.stringContaining('interrupted'),
  currentVersion: { fileName: expect.stringMatching(/\.mov$/), sizeBytes: 1_000 },
};

async function createCaptureScenario() {
  const scenario = await createPhoneScenario();
  const { admin, folder, phone } = scenario;
  const getFields = () => ({ folderId: folder.id, title: 'Ridge' });
  const captureVideo = (recordFile) => captureMemo(phone.account, { kind: 'video', getFields, recordFile });
  return {
    ...scenario,
    captureVideo,
    writeVideo: (sizeBytes = 1_000) => createSourceFile(phone, createTestFile('1.mov', sizeBytes, 'video/quicktime')),
    async startRecording() {
      void captureVideo(() => new Promise(() => undefined));
      await expect.poll(() => phone.account.database.$count(captures)).toBe(1);
    },
    async fetchMemos() {
      await phone.sync();
      return fetchFolderMemos(admin, folder);
    },
  };
}

describe('a recording during which the app is killed', () => {
  it('becomes one memo at the next start', async () => {
    const { phone, startRecording, writeVideo, fetchMemos } = await createCaptureScenario();
    await startRecording();
    writeVideo();

    await phone.restart();
    await phone.restart();

    expect(await fetchMemos()).toMatchObject([INTERRUPTED_VIDEO]);
    expect(phone.device.notifications.shown).toMatchObject([{ title: 'An interrupted recording was saved' }]);
  });

  it('is reported if it left no file', async () => {
    const { phone, startRecording } = await createCaptureScenario();
    await startRecording();

    await phone.restart();

    expect(phone.device.notifications.shown).toMatchObject([{ title: 'A recording was not saved' }]);
  });
});

describe('captureMemo', () => {
  it('saves what a failing recorder has written', async () => {
    const { captureVideo, writeVideo, fetchMemos } = await createCaptureScenario();

    await captureVideo(async () => {
      writeVideo();
      throw new Error('Video recording failed');
    });

    expect(await fetchMemos()).toMatchObject([INTERRUPTED_VIDEO]);
  });

  it("keeps the file for its user's next sign-in when the session ends during the recording", async () => {
    const { admin, member, phone, captureVideo, writeVideo, fetchMemos } = await createCaptureScenario();
    await expect(captureVideo(() => phone.runtime.session.signOut().then(() => writeVideo()))).rejects.toThrow();
    await logIn(phone, admin);

    await logIn(phone, member);

    expect(await fetchMemos()).toMatchObject([{ createdBy: member.id, currentVersion: { sizeBytes: 1_000 } }]);
  });

  it.each([
    ['a saved', 1_000],
    ['an empty', 0],
  ])('leaves nothing to recover after %s recording', async (_description, sizeBytes) => {
    const { phone, captureVideo, writeVideo } = await createCaptureScenario();
    await Promise.allSettled([captureVideo(async () => writeVideo(sizeBytes))]);

    await phone.restart();

    expect(phone.device.notifications.shown).toEqual([]);
  });
});
