import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { prepareQuery } from '../../database/queries';
import { folders, memos, type MemoRow } from '../../database/schema';
import { requireRow } from '../../errors';

/** A memo with the pathIds of its folder, which decide who can access it. */
export type LocatedMemo = MemoRow & { pathIds: string[] };

const hasMemoId = eq(memos.id, sql.placeholder('memoId'));

const selectMemo = prepareQuery('select_memo', (database) =>
  database
    .select({ ...getTableColumns(memos), pathIds: folders.pathIds })
    .from(memos)
    .innerJoin(folders, eq(folders.id, memos.folderId))
    .where(hasMemoId),
);

const selectMemoProjectId = prepareQuery('select_memo_project_id', (database) =>
  database.select({ projectId: memos.projectId }).from(memos).where(hasMemoId),
);

export async function findMemoRow(database: Database, memoId: string): Promise<LocatedMemo | undefined> {
  const [memo] = await selectMemo(database, { memoId });
  return memo;
}

export async function getMemoRow(database: Database, memoId: string): Promise<LocatedMemo> {
  return requireRow(await findMemoRow(database, memoId), `memo ${memoId}`);
}

export async function getMemoProjectId(database: Database, memoId: string): Promise<string> {
  const [memo] = await selectMemoProjectId(database, { memoId });
  return requireRow(memo, `memo ${memoId}`).projectId;
}
