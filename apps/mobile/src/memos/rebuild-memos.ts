import { buildSearchText, DEFAULT_TIME_ZONE, listSearchableTexts, type Memo } from '@project-documentation/domain';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { getManifest } from '../database/account-values';
import { isOneOf, upsertRows } from '../database/batch-statements';
import type { Transaction } from '../database/database';
import { folders, memoRowId, memos, memoSearch, outbox, readMarks, serverMemos } from '../database/schema';
import type { OutboxEntry } from '../outbox/outbox-queries';
import { applyChange, type ChangeContext } from './apply-change';
import { buildMemoRow } from './build-memo-row';
import type { DisplayedMemo } from './displayed-memo';

/**
 * Writes the displayed copy and the search entry of each memo from its server copy, pending changes and read mark,
 * or deletes them. storedMemos saves reading server copies that the caller has just written.
 */
export async function rebuildMemos(
  transaction: Transaction,
  userId: string,
  memoIds: string[],
  storedMemos: Memo[] = [],
): Promise<void> {
  if (memoIds.length === 0) return;
  const memosById = await loadServerCopies(transaction, memoIds, storedMemos);
  const changedIds = await applyPendingChanges(transaction, userId, memosById);
  const marks = await transaction.select().from(readMarks).where(isOneOf(readMarks.memoId, memoIds));
  const readMarksByMemoId = new Map(marks.map((mark) => [mark.memoId, mark]));

  const displayedMemos = [...memosById.values()].filter((memo) => memo !== null);
  const rows = displayedMemos.map((memo) =>
    buildMemoRow(memo, {
      userId,
      readMark: readMarksByMemoId.get(memo.id),
      hasPendingChanges: changedIds.has(memo.id),
    }),
  );

  const previousRows = await deleteDisplayedCopies(transaction, memoIds);
  await upsertRows(transaction, memos, rows);
  await insertSearchEntries(transaction, displayedMemos);

  for (const { id, folderId, projectId } of [...previousRows, ...rows]) {
    transaction.markChanged('memos', `memo:${id}`, `folderMemos:${folderId}`, `projectMemos:${projectId}`);
  }
  if (previousRows.some(({ id }) => !memosById.get(id))) transaction.markChanged('cachedFiles');
}

type MemosById = Map<string, DisplayedMemo | null>;

async function loadServerCopies(transaction: Transaction, memoIds: string[], storedMemos: Memo[]): Promise<MemosById> {
  const storedIds = new Set(storedMemos.map(({ id }) => id));
  const otherIds = memoIds.filter((id) => !storedIds.has(id));
  const rows = await transaction
    .select({ memo: serverMemos.memo })
    .from(serverMemos)
    .where(isOneOf(serverMemos.id, otherIds));

  const memosById: MemosById = new Map(memoIds.map((id) => [id, null]));
  for (const memo of [...storedMemos, ...rows.map((row) => row.memo)])
    memosById.set(memo.id, { ...memo, pendingIds: [] });
  return memosById;
}

/** Returns the ids of the memos that have pending changes. */
async function applyPendingChanges(
  transaction: Transaction,
  userId: string,
  memosById: MemosById,
): Promise<Set<string>> {
  const entries = await transaction
    .select()
    .from(outbox)
    .where(and(eq(outbox.state, 'pending'), isOneOf(outbox.targetId, [...memosById.keys()])))
    .orderBy(outbox.sequence);
  if (entries.length > 0) {
    const context = await loadChangeContext(transaction, userId, entries);
    for (const entry of entries) {
      memosById.set(entry.targetId, applyChange(memosById.get(entry.targetId) ?? null, entry, context));
    }
  }
  return new Set(entries.map(({ targetId }) => targetId));
}

async function loadChangeContext(
  transaction: Transaction,
  userId: string,
  entries: OutboxEntry[],
): Promise<ChangeContext> {
  const folderIds = entries.flatMap(({ change }) =>
    change.type === 'createMemo' || change.type === 'updateMemo' ? (change.fields.folderId ?? []) : [],
  );
  const folderRows = await transaction
    .select({ id: folders.id, projectId: folders.projectId })
    .from(folders)
    .where(and(isOneOf(folders.id, folderIds), isNotNull(folders.level)));
  return {
    userId,
    timeZone: (await getManifest(transaction))?.company.timeZone ?? DEFAULT_TIME_ZONE,
    projectIdsByFolderId: new Map(folderRows.map(({ id, projectId }) => [id, projectId])),
  };
}

async function deleteDisplayedCopies(
  transaction: Transaction,
  memoIds: string[],
): Promise<Pick<Memo, 'id' | 'folderId' | 'projectId'>[]> {
  const rows = await transaction
    .delete(memos)
    .where(isOneOf(memos.id, memoIds))
    .returning({ rowId: memoRowId, id: memos.id, folderId: memos.folderId, projectId: memos.projectId });
  const rowIds = rows.map(({ rowId }) => rowId);
  if (rowIds.length > 0) await transaction.delete(memoSearch).where(isOneOf(memoSearch.rowid, rowIds));
  return rows;
}

async function insertSearchEntries(transaction: Transaction, displayedMemos: DisplayedMemo[]): Promise<void> {
  const bodiesById = Object.fromEntries(
    displayedMemos.map((memo) => [memo.id, buildSearchText(listSearchableTexts(memo))]),
  );
  await transaction.run(sql`
    INSERT INTO ${memoSearch} (rowid, title, body)
    SELECT ${memoRowId}, ${memos.searchTitle}, body.value
    FROM json_each(${JSON.stringify(bodiesById)}) AS body CROSS JOIN ${memos} ON ${memos.id} = body.key`);
}
