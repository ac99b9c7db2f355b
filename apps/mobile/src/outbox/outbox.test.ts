import { routes } from '@project-documentation/domain';
import { describe, expect, it } from 'vitest';
import { dropResponse, respondWithProblem } from '../../test/faulty-transport';
import {
  countSearchEntries,
  createPhoneScenario,
  goOffline,
  goOnline,
  listRejectedEntries,
  listTitles,
  recordFile,
} from '../../test/phone-scenario';
import { createTestMemo, fetchFolderMemos, fetchMemo } from '../../test/test-server';
import { getMemo } from '../memos/get-memo';
import { createComment, createMemo, deleteMemo, updateChecklist, updateMemo } from './memo-actions';
import { countUnsentChanges, listEntries } from './outbox-queries';

const DAY_MS = 86_400_000;

const createNote = (phone, folder, title = 'Ridge') =>
  createMemo(phone.account, { folderId: folder.id, kind: 'note', title });

async function createOfflineScenario(memoFields) {
  const scenario = await createPhoneScenario();
  const memo = await createTestMemo(scenario.admin, scenario.folder, memoFields);
  await scenario.phone.sync();
  await goOffline(scenario.phone);
  return { ...scenario, memo };
}

describe('outbox', () => {
  it('shows and indexes a memo that was created offline', async () => {
    const { folder, phone } = await createPhoneScenario();
    await goOffline(phone);

    await createNote(phone, folder, 'Dachrinne');

    expect(await listTitles(phone)).toEqual(['Dachrinne']);
    expect(await countSearchEntries(phone, 'rinne')).toBe(1);
  });

  it("sends a memo's changes in order after a restart", async () => {
    const { admin, folder, phone } = await createPhoneScenario();
    await goOffline(phone);
    const memoId = await createNote(phone, folder);
    await updateMemo(phone.account, memoId, { title: 'Second' });
    await updateMemo(phone.account, memoId, { title: 'Third' });

    await phone.restart();
    await goOnline(phone);

    expect((await fetchMemo(admin, memoId)).title).toBe('Third');
  });

  it('refuses a title over the limit before anything is queued', async () => {
    const { folder, phone } = await createPhoneScenario();

    const creation = createNote(phone, folder, 'x'.repeat(201));

    await expect(creation).rejects.toMatchObject({ errors: [{ field: 'title', code: 'too_long', limit: 200 }] });
    expect(await countUnsentChanges(phone.account.database)).toBe(0);
  });

  it('creates one comment and one notification when the response is lost', async () => {
    const { admin, memo, phone, transport } = await createOfflineScenario();
    transport.addFault(/POST .*comments/, dropResponse, 1);

    await createComment(phone.account, memo.id, { body: 'Leaks' });
    await goOnline(phone);
    await phone.sync();

    expect(await fetchMemo(admin, memo.id)).toMatchObject({
      comments: [{ body: 'Leaks' }],
      notifications: [{ kind: 'comment' }],
    });
    expect(await countUnsentChanges(phone.account.database)).toBe(0);
  });

  it("keeps a colleague's change of another field", async () => {
    const { admin, memo, phone } = await createOfflineScenario();

    await updateMemo(phone.account, memo.id, { title: 'Ridge' });
    await admin.client.request(routes.updateMemo, { params: { id: memo.id }, body: { description: 'North side' } });
    await goOnline(phone);

    expect(await getMemo(phone.account.database, memo.id)).toMatchObject({ title: 'Ridge', description: 'North side' });
  });

  it('merges checklist toggles per item', async () => {
    const { admin, memo, phone } = await createOfflineScenario({
      kind: 'checklist',
      checklistItems: [{ text: 'A' }, { text: 'B' }],
    });
    const [first, second] = memo.checklistItems.map(({ id }) => ({ updatedItems: [{ id, done: true }] }));

    await updateChecklist(phone.account, memo.id, first);
    await admin.client.request(routes.updateChecklist, { params: { id: memo.id }, body: second });
    await goOnline(phone);

    expect((await getMemo(phone.account.database, memo.id)).checklistItems).toMatchObject([
      { done: true },
      { done: true },
    ]);
  });

  it.each(['internal_error', 'rate_limited'])('sends other memos while one waits after %s', async (code) => {
    const { admin, folder, memo, phone, transport } = await createOfflineScenario();
    transport.addFault(/POST .*comments/, respondWithProblem(code));

    await createComment(phone.account, memo.id, { body: 'Leaks' });
    await createNote(phone, folder);
    await goOnline(phone);

    expect(await fetchFolderMemos(admin, folder)).toHaveLength(2);
    expect(await listRejectedEntries(phone)).toEqual([]);
  });

  it('sends a pinned memo only after the plan that it refers to', async () => {
    const { admin, folder, phone, transport } = await createOfflineScenario();
    transport.addFault(/POST \/api\/v1\/memos$/, respondWithProblem('internal_error'), 1);
    const pin = { planMemoId: await createNote(phone, folder), pageIndex: 0, x: 0.5, y: 0.5 };

    const memoId = await createMemo(phone.account, {
      folderId: folder.id,
      kind: 'note',
      title: 'Crack',
      pin,
      defect: {},
    });
    await goOnline(phone);
    await phone.sync();

    expect(await fetchMemo(admin, memoId)).toMatchObject({ pin, defect: { number: 1 } });
  });

  it('accepts the deletion of a memo that a colleague has already deleted', async () => {
    const { admin, folder, phone } = await createPhoneScenario();
    const memoId = await createNote(phone, folder);
    await phone.sync();
    await goOffline(phone);

    await deleteMemo(phone.account, memoId);
    await admin.client.request(routes.deleteMemo, { params: { id: memoId } });
    await goOnline(phone);

    expect(await countUnsentChanges(phone.account.database)).toBe(0);
  });

  it('keeps the server copy when the fetch after an accepted change gets a 403', async () => {
    const { memo, phone, transport } = await createOfflineScenario({ title: 'Ridge' });
    transport.addFault(/GET .*memos/, respondWithProblem('no_access'));
    transport.addFault(/sync\/projects/, respondWithProblem('internal_error'));

    await createComment(phone.account, memo.id, { body: 'Leaks' });
    await goOnline(phone);

    expect(await listTitles(phone)).toEqual(['Ridge']);
  });

  it.each([
    [6, 1],
    [8, 0],
  ])('has after %i days %i of 1 sent files left for a restore', async (dayCount, expectedCount) => {
    const { folder, phone } = await createPhoneScenario();
    await recordFile(phone, folder);
    await phone.sync();

    phone.device.clock.advance(dayCount * DAY_MS);
    await phone.sync();

    expect((await listEntries(phone.account.database)).filter(({ job }) => job)).toHaveLength(expectedCount);
    expect(phone.device.fileSystem.listPaths()).toHaveLength(expectedCount);
  });
});
