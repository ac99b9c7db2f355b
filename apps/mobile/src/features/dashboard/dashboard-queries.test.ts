import { routes } from '@project-documentation/domain';
import { describe, expect, it } from 'vitest';
import { createFolderMember, createTestCompany } from '../../../test/test-company';
import { startPhone } from '../../../test/test-phone';
import { createTestMemo } from '../../../test/test-server';
import { listActivities, listAssignedDefects, listUnreadMemos } from './dashboard-queries';

async function createCrew() {
  const { admin, folder } = await createTestCompany();
  return { admin, folder, member: await createFolderMember(admin, folder, 'edit') };
}

const getDatabase = async (user) => (await startPhone(user)).account.database;

describe('the Dashboard queries', () => {
  it('keep showing a mention after a later comment', async () => {
    const { admin, folder, member } = await createCrew();
    const memo = await createTestMemo(member, folder);
    for (const body of ['@Ben Bauer please check', 'No hurry'])
      await admin.client.request(routes.createComment, { params: { id: memo.id }, body: { body } });

    const activities = await listActivities(await getDatabase(member), member.id, 10);

    expect(activities).toMatchObject([{ kind: 'mention', comment: { body: '@Ben Bauer please check' } }]);
  });

  it('omit the unread memos of a project once it is archived', async () => {
    const { admin, folder, member } = await createCrew();
    await createTestMemo(admin, folder);
    const phone = await startPhone(member);

    await admin.client.request(routes.archiveProject, { params: { id: folder.projectId } });
    await phone.sync();

    expect(await listUnreadMemos(phone.account.database, 10)).toEqual([]);
  });

  it('list open assigned defects by due date, with undated ones last', async () => {
    const { admin, folder, member } = await createCrew();
    const assignee = { type: 'user', id: member.id };
    await createTestMemo(admin, folder, { title: 'Undated', defect: { assignee } });
    await createTestMemo(admin, folder, { title: 'Overdue', defect: { assignee, dueDate: '2020-01-01' } });
    await createTestMemo(admin, folder, { title: 'Resolved', defect: { assignee, status: 'resolved' } });

    const defects = await listAssignedDefects(await getDatabase(member), [member.id], 10);

    expect(defects.map(({ card }) => card.title)).toEqual(['Overdue', 'Undated']);
  });
});
