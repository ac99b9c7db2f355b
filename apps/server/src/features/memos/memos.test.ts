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
  getRefusal,
  grantAccess,
  listNotifications,
  updateMemo,
  uploadMemo,
} from '../../../test';

const listMemos = (client, folder, query) =>
  client.request(routes.listFolderMemos, { ...buildIdParams(folder), query });
const updateChecklist = (client, memo, body) =>
  client.request(routes.updateChecklist, { ...buildIdParams(memo), body });

async function createSharedMemo(fields) {
  const company = await createCompany();
  const member = await createUser(company.admin, { target: company.project });
  return { ...company, member, memo: await createMemo(company.admin, company.folder, fields) };
}

describe('a memo', () => {
  it('keeps concurrent changes of different fields', async () => {
    const { admin, member, memo } = await createSharedMemo();

    await Promise.all([
      updateMemo(admin, memo, { title: 'Ridge' }),
      updateMemo(member, memo, { tags: [' Roof ', 'roof'] }),
    ]);

    expect(await fetchMemo(admin, memo)).toMatchObject({ title: 'Ridge', tags: ['roof'] });
  });

  it('keeps an overwritten value in its history', async () => {
    const { admin, member, memo } = await createSharedMemo({ title: 'First' });
    await updateMemo(member, memo, { title: 'Second' });

    const { items } = await admin.request(routes.listMemoHistory, buildIdParams(memo));

    expect(items[0]).toMatchObject({
      actorId: member.user.id,
      details: { changes: [{ field: 'title', previous: 'First', value: 'Second' }] },
    });
  });

  it("cannot be moved with edit level when it is a colleague's", async () => {
    const { admin, project, member, memo } = await createSharedMemo();

    expect(await getErrorCode(updateMemo(member, memo, { folderId: (await createFolder(admin, project)).id }))).toBe(
      'no_access',
    );
  });

  it('answers 410 once deleted', async () => {
    const { admin, memo } = await createSharedMemo();
    await deleteMemo(admin, memo);

    expect(await getRefusal(fetchMemo(admin, memo))).toMatchObject({ status: 410, code: 'memo_deleted' });
  });

  it('takes the receipt time instead of a creation time in the future', async () => {
    const { memo } = await createSharedMemo({ createdAt: '2999-01-01T00:00:00Z' });

    expect(memo.createdAt).toBe(memo.updatedAt);
  });
});

describe('a folder page', () => {
  it('continues at its cursor, newest first, with comment counts', async () => {
    const { admin, folder, memo } = await createSharedMemo({ title: 'Older' });
    await createComment(admin, memo);
    await createMemo(admin, folder, { title: 'Newer' });
    const { nextCursor } = await listMemos(admin, folder, { limit: 1 });

    expect(await listMemos(admin, folder, { cursor: nextCursor })).toMatchObject({
      items: [{ title: 'Older', commentCount: 1 }],
      nextCursor: null,
    });
  });

  it.each([{ kind: 'checklist' }, { tag: 'Roof' }, { toDate: '2020-01-01' }, { isDefect: true }])(
    'filters by %o',
    async (query) => {
      const { admin, folder, memo } = await createSharedMemo({
        kind: 'checklist',
        tags: ['roof'],
        createdAt: '2020-01-01T10:00:00Z',
        defect: {},
      });
      await createMemo(admin, folder);

      expect((await listMemos(admin, folder, query)).items).toMatchObject([{ id: memo.id }]);
    },
  );
});

it('merges checklist toggles per item and records who ticked', async () => {
  const { admin, member, memo } = await createSharedMemo({
    kind: 'checklist',
    checklistItems: [{ text: 'A' }, { text: 'B' }],
  });

  await Promise.all(
    [admin, member].map((client, index) =>
      updateChecklist(client, memo, { updatedItems: [{ id: memo.checklistItems[index].id, done: true }] }),
    ),
  );

  expect((await fetchMemo(admin, memo)).checklistItems.map(({ doneBy }) => doneBy)).toEqual([
    admin.user.id,
    member.user.id,
  ]);
});

describe('the unread state', () => {
  const fetchDashboard = (client) => client.request(routes.getDashboard);
  const markAsRead = (client, memo, lastReadAt = memo.updatedAt) =>
    client.request(routes.saveReadMarks, { body: { readMarks: [{ memoId: memo.id, lastReadAt }] } });

  it('starts as unread for everyone but the author', async () => {
    const { admin, member } = await createSharedMemo();

    expect([(await fetchDashboard(admin)).unreadCount, (await fetchDashboard(member)).unreadCount]).toEqual([0, 1]);
  });

  it('never moves back to an older read mark', async () => {
    const { member, memo } = await createSharedMemo();
    await markAsRead(member, memo);

    await markAsRead(member, memo, '2000-01-01T00:00:00Z');

    expect((await fetchDashboard(member)).unreadCount).toBe(0);
  });

  it("returns with a colleague's update, even after a read mark from a fast clock", async () => {
    const { admin, member, memo } = await createSharedMemo();
    await markAsRead(member, memo, '2999-01-01T00:00:00Z');

    await updateMemo(admin, memo, { title: 'Changed' });

    expect((await fetchDashboard(member)).unreadMemos).toMatchObject([{ id: memo.id, unread: true }]);
  });

  it("stays read after an own update, and leaves a colleague's comment new", async () => {
    const { admin, member, memo } = await createSharedMemo();
    const comment = await createComment(member, memo);

    await updateMemo(admin, memo, { title: 'Changed' });

    expect(await fetchDashboard(admin)).toMatchObject({ unreadCount: 0, newComments: [{ comment }] });
  });

  it('includes an old memo whose folder is granted after "Mark all as read"', async () => {
    const { admin, project, folder } = await createSharedMemo();
    const member = await createUser(admin, { target: await createFolder(admin, project) });
    await member.request(routes.markAllAsRead);

    await grantAccess(admin, folder, member, 'view');

    expect((await fetchDashboard(member)).unreadCount).toBe(1);
  });

  it('starts as read for an imported file', async () => {
    const { admin, project, folder } = await createCompany();
    await uploadMemo(admin, folder, Buffer.from('x'), { imported: true });

    expect((await fetchDashboard(await createUser(admin, { target: project }))).unreadCount).toBe(0);
  });

  it('is cleared for memos, comments and notifications by "Mark all as read"', async () => {
    const { admin, member, memo } = await createSharedMemo();
    await createComment(admin, memo, `@${member.user.displayName}`);

    await member.request(routes.markAllAsRead);

    expect(await fetchDashboard(member)).toMatchObject({ unreadCount: 0, newComments: [] });
    expect(await listNotifications(member)).toMatchObject([{ read: true }]);
  });
});

describe('a defect', () => {
  it('gets the next number of its project, also under concurrency', async () => {
    const { admin, folder } = await createCompany();

    const defects = await Promise.all([1, 2, 3].map(() => createMemo(admin, folder, { defect: {} })));

    expect(defects.map(({ defect }) => defect.number).sort()).toEqual([1, 2, 3]);
  });

  it('gets a new number and loses its pin in another project', async () => {
    const { admin, folder, memo: plan } = await createSharedMemo({ defect: {} });
    const memo = await createMemo(admin, folder, {
      defect: {},
      pin: { planMemoId: plan.id, pageIndex: 0, x: 0, y: 0 },
    });

    const movedMemo = await updateMemo(admin, memo, { folderId: (await createProject(admin)).folder.id });

    expect(movedMemo).toMatchObject({ pin: null, defect: { number: 1 } });
  });

  it.each([
    ['open', 'resolved', undefined],
    ['resolved', 'accepted', 'no_access'],
    ['resolved', 'open', 'no_access'],
  ])('going from %s to %s with edit level gives the error %s', async (previousStatus, status, expectedCode) => {
    const { member, memo } = await createSharedMemo({ defect: { status: previousStatus } });

    expect(await getErrorCode(updateMemo(member, memo, { defect: { status } }))).toBe(expectedCode);
  });

  it("reaches the assigned group's members", async () => {
    const { admin, member, memo } = await createSharedMemo();
    const group = await createGroup(admin, 'Site', [member]);

    await updateMemo(admin, memo, { defect: { assignee: { type: 'group', id: group.id } } });

    expect(await listNotifications(member)).toMatchObject([{ kind: 'defect-assigned' }]);
    expect((await member.request(routes.getDashboard)).assignedDefects).toMatchObject([{ id: memo.id }]);
  });

  it('notifies its author of a status change', async () => {
    const { admin, member, memo } = await createSharedMemo({ defect: {} });

    await updateMemo(member, memo, { defect: { status: 'resolved' } });

    expect(await listNotifications(admin)).toMatchObject([{ kind: 'defect-status', actorId: member.user.id }]);
  });

  it('has a pin that only readers of its memo see', async () => {
    const { admin, project, folder, memo: plan } = await createSharedMemo();
    await createMemo(admin, await createFolder(admin, project), {
      defect: {},
      pin: { planMemoId: plan.id, pageIndex: 0, x: 0, y: 0 },
    });
    const countPins = async (client) =>
      (await client.request(routes.listProjectMemos, { ...buildIdParams(project), query: { planMemoId: plan.id } }))
        .items.length;

    expect([await countPins(admin), await countPins(await createUser(admin, { target: folder }))]).toEqual([1, 0]);
  });
});
