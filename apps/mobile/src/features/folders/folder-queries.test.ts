import { describe, expect, it } from 'vitest';
import { createFolderMember, createTestCompany } from '../../../test/test-company';
import { startPhone } from '../../../test/test-phone';
import { createTestFolder, createTestMemo } from '../../../test/test-server';
import { buildFolderItems } from './build-folder-items';
import { listFolderCards, listSubfolders } from './folder-queries';

describe('the folder queries', () => {
  it('include the memos of deeper folders in the totals of a folder', async () => {
    const { admin, folder } = await createTestCompany();
    await createTestMemo(
      admin,
      await createTestFolder(admin, { name: 'Roof', projectId: folder.projectId, parentId: folder.id }),
    );
    const { account } = await startPhone(await createFolderMember(admin, folder, 'view'));

    const subfolders = await listSubfolders(account.database, folder.projectId, null);

    expect(subfolders).toMatchObject([{ name: 'Photos', hasUnreadMemos: true, folderCount: 1, memoCount: 1 }]);
  });

  it('start a new grid row for each day', async () => {
    const { admin, folder } = await createTestCompany();
    for (const day of [1, 1, 1, 2]) await createTestMemo(admin, folder, { createdAt: `2020-03-0${day}T10:00:00Z` });
    const { account } = await startPhone(admin);

    const items = buildFolderItems([], await listFolderCards(account.database, folder.id, {}, 10), 2);

    expect(items.map((item) => item.date ?? item.cards.length)).toEqual(['2020-03-02', 1, '2020-03-01', 2, 1]);
  });
});
