import { routes, type Memo, type ProjectFeedPage } from '@project-documentation/domain';
import { and, eq, isNotNull, notInArray, or, type SQL } from 'drizzle-orm';
import { isOneOf, upsertRows } from '../database/batch-statements';
import type { Transaction } from '../database/database';
import { folders, projectFeeds, projects, readerGrants, serverMemos } from '../database/schema';
import { rebuildMemos } from '../memos/rebuild-memos';
import { listUnsentMemoIds } from '../outbox/outbox-queries';
import type { AccountContext } from '../runtime/account-context';

/** Returns whether the feed has another page. */
export async function pullProjectPage(context: AccountContext, projectId: string): Promise<boolean> {
  const { client, database, userId } = context;
  const [feed] = await database.select().from(projectFeeds).where(eq(projectFeeds.projectId, projectId));
  const page = await client.request(routes.pullProject, { params: { id: projectId }, query: { cursor: feed?.cursor } });
  await database.runTransaction((transaction) =>
    storeProjectPage(transaction, userId, projectId, { ...page, reset: page.reset || !feed }),
  );
  return page.hasMore;
}

/** After a reset, rows stay visible as stale rows until the last page shows which of them no longer exist. */
export async function storeProjectPage(
  transaction: Transaction,
  userId: string,
  projectId: string,
  page: ProjectFeedPage,
): Promise<void> {
  const isInProject = eq(serverMemos.projectId, projectId);
  if (page.reset) await transaction.update(serverMemos).set({ isStale: true }).where(isInProject);
  await storeFolders(transaction, projectId, page);
  const { memos, removedMemoIds } = await separateUnlistedMemos(transaction, page);
  await storeServerMemos(transaction, memos);

  const changedIds = [
    ...memos.map(({ id }) => id),
    // A copy under another project is newer than this removal, or that project's feed removes it.
    ...(await deleteServerMemos(transaction, and(isOneOf(serverMemos.id, removedMemoIds), isInProject))),
    ...(page.hasMore ? [] : await deleteUnlistedRows(transaction, projectId)),
    // A pending memo is displayed only while its folder is on the device.
    ...(page.folders ? await listUnsentMemoIds(transaction) : []),
  ];
  await rebuildMemos(transaction, userId, changedIds, memos);
  await upsertRows(transaction, projectFeeds, [{ projectId, cursor: page.cursor, hasMore: page.hasMore }]);
  transaction.markChanged(`projectFeed:${projectId}`);
}

/** A memo that moved to a project which the manifest does not list counts as removed. That project's feed brings it. */
async function separateUnlistedMemos(
  transaction: Transaction,
  { memos, removedMemoIds }: ProjectFeedPage,
): Promise<Pick<ProjectFeedPage, 'memos' | 'removedMemoIds'>> {
  const projectIds = [...new Set(memos.map(({ projectId }) => projectId))];
  const listedProjects = await transaction
    .select({ id: projects.id })
    .from(projects)
    .where(isOneOf(projects.id, projectIds));
  const isListed = (memo: Memo): boolean => listedProjects.some(({ id }) => id === memo.projectId);
  return {
    memos: memos.filter(isListed),
    removedMemoIds: [...removedMemoIds, ...memos.filter((memo) => !isListed(memo)).map(({ id }) => id)],
  };
}

export function storeServerMemos(transaction: Transaction, memos: Memo[]): Promise<void> {
  const rows = memos.map((memo) => ({
    id: memo.id,
    projectId: memo.projectId,
    folderId: memo.folderId,
    isStale: false,
    memo,
  }));
  return upsertRows(transaction, serverMemos, rows);
}

/** Returns the ids of the deleted copies. */
export async function deleteServerMemos(transaction: Transaction, condition: SQL | undefined): Promise<string[]> {
  const rows = await transaction.delete(serverMemos).where(condition).returning({ id: serverMemos.id });
  return rows.map(({ id }) => id);
}

async function storeFolders(transaction: Transaction, projectId: string, page: ProjectFeedPage): Promise<void> {
  if (!page.folders) return;
  await transaction.update(folders).set({ isStale: true }).where(eq(folders.projectId, projectId));
  await upsertRows(
    transaction,
    folders,
    page.folders.map((folder) => ({ ...folder, isStale: false })),
  );
  await transaction.delete(readerGrants).where(eq(readerGrants.projectId, projectId));
  await upsertRows(
    transaction,
    readerGrants,
    (page.readerGrants ?? []).map((grant) => ({ ...grant, projectId })),
  );
  transaction.markChanged('folders');
}

/** Returns the ids of the memos to rebuild. */
async function deleteUnlistedRows(transaction: Transaction, projectId: string): Promise<string[]> {
  const isProjectFolder = eq(folders.projectId, projectId);
  const deletedFolders = await transaction
    .delete(folders)
    .where(and(isProjectFolder, eq(folders.isStale, true)))
    .returning({ id: folders.id });
  const readableFolderIds = transaction
    .select({ id: folders.id })
    .from(folders)
    .where(and(isProjectFolder, isNotNull(folders.level)));
  const isUnlisted = or(eq(serverMemos.isStale, true), notInArray(serverMemos.folderId, readableFolderIds));
  const deletedIds = await deleteServerMemos(transaction, and(eq(serverMemos.projectId, projectId), isUnlisted));
  if (deletedFolders.length === 0) return deletedIds;
  transaction.markChanged('folders');
  return [...deletedIds, ...(await listUnsentMemoIds(transaction))];
}
