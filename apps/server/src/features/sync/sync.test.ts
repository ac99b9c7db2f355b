import { routes } from '@project-documentation/domain';
import { describe, expect, it } from 'vitest';
import {
  buildIdParams,
  createComment,
  createCompany,
  createFolder,
  createGroup,
  createMemo,
  createProject,
  createUser,
  deleteMemo,
  fetchMemo,
  getErrorCode,
  grantAccess,
  pullProject,
  server,
  updateMemo,
} from '../../../test';
import { replaceEpoch } from './epoch';

const listIds = (items) => items.map(({ id }) => id);

describe('the project feed', () => {
  it('returns the same object as GET /memos/:id', async () => {
    const { admin, project, folder } = await createCompany();
    const memo = await createMemo(admin, folder, { kind: 'checklist', checklistItems: [{ text: 'Gutter' }] });
    await createComment(await createUser(admin, { target: project }), memo);

    const page = await pullProject(admin, project);

    expect(page.memos).toEqual([await fetchMemo(admin, memo)]);
  });

  it('returns only what changed after the cursor', async () => {
    const { admin, project, folder } = await createCompany();
    const changedMemo = await createMemo(admin, folder);
    await createMemo(admin, folder);
    const { cursor } = await pullProject(admin, project);
    await createComment(admin, changedMemo);

    const page = await pullProject(admin, project, { cursor });

    expect(listIds(page.memos)).toEqual([changedMemo.id]);
    expect(page.folders).toBeUndefined();
  });

  it('includes the folder list after a folder changed', async () => {
    const { admin, project, folder } = await createCompany();
    const { cursor } = await pullProject(admin, project);
    const newFolder = await createFolder(admin, project);

    const page = await pullProject(admin, project, { cursor });

    expect(listIds(page.folders)).toEqual([folder.id, newFolder.id]);
  });

  it('misses no memo while writers commit concurrently', async () => {
    const { admin, project, folder } = await createCompany();
    let isWriting = true;
    const writes = Promise.all(Array.from({ length: 40 }, () => createMemo(admin, folder))).finally(
      () => (isWriting = false),
    );

    const receivedIds = [];
    for (let cursor, isComplete = false; !isComplete;) {
      const wasWriting = isWriting;
      const page = await pullProject(admin, project, { cursor, limit: 3 });
      receivedIds.push(...listIds(page.memos));
      cursor = page.cursor;
      isComplete = !wasWriting && !page.hasMore;
    }

    expect(receivedIds.sort()).toEqual(listIds(await writes).sort());
  });

  it('lists a deleted memo as removed', async () => {
    const { admin, project, folder } = await createCompany();
    const memo = await createMemo(admin, folder);
    await deleteMemo(admin, memo);

    expect(await pullProject(admin, project)).toMatchObject({ memos: [], removedMemoIds: [memo.id] });
  });

  it('lists a memo as removed after it moved to an unreadable folder', async () => {
    const { admin, project, folder } = await createCompany();
    const member = await createUser(admin, { target: folder });
    const memo = await createMemo(admin, folder);
    const { cursor } = await pullProject(member, project);
    await updateMemo(admin, memo, { folderId: (await createFolder(admin, project)).id });

    expect(await pullProject(member, project, { cursor })).toMatchObject({ memos: [], removedMemoIds: [memo.id] });
  });

  it('returns a memo that moved to another readable project', async () => {
    const { admin, project, folder } = await createCompany();
    const other = await createProject(admin);
    const memo = await createMemo(admin, folder);
    await updateMemo(admin, memo, { folderId: other.folder.id });

    expect((await pullProject(admin, project)).memos).toMatchObject([{ id: memo.id, projectId: other.project.id }]);
  });

  it('returns the old memos of a folder that moved into a readable one', async () => {
    const { admin, project, folder } = await createCompany();
    const member = await createUser(admin, { target: folder });
    const hiddenFolder = await createFolder(admin, project);
    const memo = await createMemo(admin, await createFolder(admin, hiddenFolder));
    const { cursor } = await pullProject(member, project);
    await admin.request(routes.updateFolder, { ...buildIdParams(hiddenFolder), body: { parentId: folder.id } });

    expect(listIds((await pullProject(member, project, { cursor })).memos)).toEqual([memo.id]);
  });

  it('shows a memo that awaits its upload only to its author', async () => {
    const { admin, project, folder } = await createCompany();
    const member = await createUser(admin, { target: project });
    await createMemo(member, folder, { kind: 'photo' });

    expect((await pullProject(member, project)).memos).toHaveLength(1);
    expect(await pullProject(admin, project)).toMatchObject({ memos: [], removedMemoIds: [] });
  });

  it('resets when the user joins a group with a grant', async () => {
    const { admin, project, folder } = await createCompany();
    const member = await createUser(admin, { target: await createFolder(admin, project) });
    const memo = await createMemo(admin, folder);
    const { cursor } = await pullProject(member, project);
    await grantAccess(admin, folder, await createGroup(admin, 'Site', [member]), 'view');

    expect(await pullProject(member, project, { cursor })).toMatchObject({ reset: true, memos: [{ id: memo.id }] });
  });

  it("does not reset when another user's grants change", async () => {
    const { admin, project } = await createCompany();
    const { cursor } = await pullProject(admin, project);
    await createUser(admin, { target: project });

    expect((await pullProject(admin, project, { cursor })).reset).toBe(false);
  });

  it('resets when the epoch changes', async () => {
    const { admin, project } = await createCompany();
    const { cursor } = await pullProject(admin, project);
    await replaceEpoch(server.services.database);

    expect((await pullProject(admin, project, { cursor })).reset).toBe(true);
  });

  it('refuses a cursor that it did not issue', async () => {
    const { admin, project } = await createCompany();

    expect(await getErrorCode(pullProject(admin, project, { cursor: 'abc' }))).toBe('invalid_cursor');
  });
});

describe('the manifest', () => {
  it('gives the cursor of a device that is up to date', async () => {
    const { admin, project, folder } = await createCompany();
    await createMemo(admin, folder);

    const manifest = await admin.request(routes.getManifest);

    expect(manifest.projects[0].cursor).toBe((await pullProject(admin, project)).cursor);
  });

  it('omits a project without a grant', async () => {
    const { admin } = await createCompany();
    const member = await createUser(admin);

    expect((await member.request(routes.getManifest)).projects).toEqual([]);
  });
});

describe('the user state feed', () => {
  it('pages through the read marks', async () => {
    const { admin, folder } = await createCompany();
    await createMemo(admin, folder);
    const secondMemo = await createMemo(admin, folder);
    const { cursor } = await admin.request(routes.pullUserState, { query: { limit: 1 } });

    const page = await admin.request(routes.pullUserState, { query: { cursor } });

    expect(page).toMatchObject({ readMarks: [{ memoId: secondMemo.id }], hasMore: false });
  });
});

describe('an idempotency key', () => {
  it('applies concurrent repetitions of a write once', async () => {
    const { admin, folder } = await createCompany();
    const memo = await createMemo(admin, folder);
    const input = { ...buildIdParams(memo), body: { body: 'Once' }, idempotencyKey: 'key-1' };

    const [first, second] = await Promise.all([
      admin.request(routes.createComment, input),
      admin.request(routes.createComment, input),
    ]);

    expect(second).toEqual(first);
    expect((await fetchMemo(admin, memo)).comments).toHaveLength(1);
  });

  it('keeps a repeated update from overwriting a later one', async () => {
    const { admin, folder } = await createCompany();
    const memo = await createMemo(admin, folder);
    const input = { ...buildIdParams(memo), body: { title: 'First' }, idempotencyKey: 'key-1' };
    await admin.request(routes.updateMemo, input);
    await updateMemo(admin, memo, { title: 'Second' });

    await admin.request(routes.updateMemo, input);

    expect((await fetchMemo(admin, memo)).title).toBe('Second');
  });

  it('is refused on another route', async () => {
    const { admin, folder } = await createCompany();
    const memo = await createMemo(admin, folder);
    await admin.request(routes.updateMemo, { ...buildIdParams(memo), body: {}, idempotencyKey: 'key-1' });

    const request = admin.request(routes.deleteMemo, { ...buildIdParams(memo), idempotencyKey: 'key-1' });

    expect(await getErrorCode(request)).toBe('idempotency_key_reused');
  });
});
