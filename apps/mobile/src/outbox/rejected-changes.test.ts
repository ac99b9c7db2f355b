import { routes } from '@project-documentation/domain';
import { describe, expect, it } from 'vitest';
import { respondWithProblem } from '../../test/faulty-transport';
import {
  createPhoneScenario,
  createSourceFile,
  goOffline,
  goOnline,
  listRejectedEntries,
  recordFile,
} from '../../test/phone-scenario';
import { createTestFile } from '../../test/test-files';
import {
  createTestFolder,
  createTestMemo,
  fetchFolderMemos,
  fetchMemo,
  grantFolderAccess,
} from '../../test/test-server';
import { getMemo } from '../memos/get-memo';
import { replaceFile } from '../uploads/upload-actions';
import { discardRejectedChanges } from './discard-changes';
import { createComment, updateChecklist, updateMemo } from './memo-actions';
import { countUnsentChanges } from './outbox-queries';
import { retryRejectedChanges, saveRejectedChangesToFolder } from './rejected-changes';

/** The member records a file and describes it offline, while their access is revoked. */
async function createRejectedRecording() {
  const scenario = await createPhoneScenario();
  const { folder, phone } = scenario;
  await goOffline(phone);
  const memoId = await recordFile(phone, folder, createTestFile('roof.txt'));
  await updateMemo(phone.account, memoId, { title: 'Ridge', tags: ['roof'] });
  await scenario.revokeAccess();
  await goOnline(phone);
  return { ...scenario, memoId };
}

/** The server accepts the memo and a comment on it, and then refuses its file. */
async function createRefusedUpload() {
  const scenario = await createPhoneScenario();
  const { folder, phone, transport } = scenario;
  transport.addFault(/POST .*uploads/, respondWithProblem('storage_quota_exceeded'), 1);
  await goOffline(phone);
  const memoId = await recordFile(phone, folder);
  await createComment(phone.account, memoId, { body: 'Leaks' });
  await goOnline(phone);
  return { ...scenario, memoId };
}

/** Returns the memo that arrives on the server. */
async function saveToNewFolder({ admin, member, phone }, memoId) {
  const folder = await createTestFolder(admin, { projectName: 'School' });
  await grantFolderAccess(admin, member, folder, 'edit');
  await phone.sync();
  await saveRejectedChangesToFolder(phone.account, memoId, folder);
  await phone.sync();
  const [summary] = await fetchFolderMemos(admin, folder);
  return fetchMemo(admin, summary.id);
}

describe('rejected changes', () => {
  it('keeps the text, the file and the reason after access was revoked', async () => {
    const { phone } = await createRejectedRecording();

    const entries = await listRejectedEntries(phone);

    expect(entries.map(({ change, error }) => [change.type, error.code])).toEqual([
      ['createMemo', 'no_access'],
      ['uploadFile', 'no_access'],
      ['updateMemo', 'no_access'],
    ]);
    expect(phone.device.fileSystem.listPaths()).toEqual([entries[1].job.localUri]);
  });

  it('sends everything on retry once access has returned', async () => {
    const { admin, member, folder, phone, memoId } = await createRejectedRecording();
    await grantFolderAccess(admin, member, folder, 'edit');

    await retryRejectedChanges(phone.account, memoId);
    await phone.sync();

    expect(await fetchMemo(admin, memoId)).toMatchObject({ title: 'Ridge', versions: [{ fileName: 'roof.txt' }] });
  });

  it('saves the memo with its file and later changes to another folder', async () => {
    const scenario = await createRejectedRecording();

    const memo = await saveToNewFolder(scenario, scenario.memoId);

    expect(memo).toMatchObject({ title: 'Ridge', tags: ['roof'], versions: [{ fileName: 'roof.txt' }] });
    expect(await countUnsentChanges(scenario.phone.account.database)).toBe(0);
  });

  it('saves a comment on a deleted memo as a note in another folder', async () => {
    const scenario = await createPhoneScenario();
    const { admin, folder, phone } = scenario;
    const { id } = await createTestMemo(admin, folder, { title: 'Ridge' });
    await phone.sync();
    await goOffline(phone);
    await createComment(phone.account, id, { body: 'Leaks' });
    await admin.client.request(routes.deleteMemo, { params: { id } });
    await goOnline(phone);

    const memo = await saveToNewFolder(scenario, id);

    expect(memo).toMatchObject({ kind: 'note', title: 'Ridge', comments: [{ body: 'Leaks' }] });
  });

  it('saves the ticks in an archived project as a copy of the checklist', async () => {
    const scenario = await createPhoneScenario();
    const { admin, folder, phone } = scenario;
    const { id, checklistItems } = await createTestMemo(admin, folder, {
      kind: 'checklist',
      checklistItems: [{ text: 'A' }, { text: 'B' }],
    });
    await phone.sync();
    await goOffline(phone);
    await updateChecklist(phone.account, id, { updatedItems: [{ id: checklistItems[1].id, done: true }] });
    await admin.client.request(routes.archiveProject, { params: { id: folder.projectId } });
    await goOnline(phone);

    const memo = await saveToNewFolder(scenario, id);

    expect(memo.checklistItems).toMatchObject([{ done: false }, { text: 'B', done: true }]);
  });

  it('keeps the accepted text of a refused file beyond the retention time', async () => {
    const scenario = await createRefusedUpload();
    await scenario.revokeAccess();
    scenario.phone.device.clock.advance(8 * 86_400_000);

    expect(await saveToNewFolder(scenario, scenario.memoId)).toMatchObject({ comments: [{ body: 'Leaks' }] });
  });

  it('keeps a memo that got another file when its refused first file is discarded', async () => {
    const { admin, phone, memoId } = await createRefusedUpload();
    await replaceFile(phone.account, await getMemo(phone.account.database, memoId), createSourceFile(phone));
    await phone.sync();

    await discardRejectedChanges(phone.account, memoId);
    await phone.sync();

    expect((await fetchMemo(admin, memoId)).versions).toHaveLength(1);
  });

  it('deletes the entries and the file on discard', async () => {
    const { phone, memoId } = await createRejectedRecording();

    await discardRejectedChanges(phone.account, memoId);
    await phone.sync();

    expect(await countUnsentChanges(phone.account.database)).toBe(0);
    expect(phone.device.fileSystem.listPaths()).toEqual([]);
  });
});
