import { isMemoUnread, type Memo, type MemoEventType } from '@project-documentation/domain';
import { eq } from 'drizzle-orm';
import { memos, type MemoRow } from '../../database/schema';
import { awaitSteps } from '../../database/transaction';
import type { ProjectTransaction } from '../../transactions/project-transaction';
import { findLastReadAt, markOwnChangeAsRead } from '../read-marks/save-read-marks';
import { indexMemo, updateSearchScope } from '../search/search-index';
import { recordMemoChange } from '../sync/record-changes';
import { getWholeMemo } from './select-memos';
import type { LocatedMemo } from './memo-rows';

/** Writes a user's change of a memo, with all that follows from it: updatedAt, search, feed, event and read mark. */
export async function saveMemoUpdate(
  transaction: ProjectTransaction,
  previous: LocatedMemo,
  { pathIds = previous.pathIds, ...values }: Partial<MemoRow> & { pathIds?: string[] },
  eventType: MemoEventType = 'memo-updated',
): Promise<{ row: LocatedMemo; memo: Memo }> {
  const { database, timestamp } = transaction;
  const row = { ...previous, ...values, pathIds, updatedAt: timestamp };
  await database
    .update(memos)
    .set({ ...values, updatedAt: timestamp })
    .where(eq(memos.id, row.id));

  const [memo, lastReadAt] = await awaitSteps([getWholeMemo(transaction, row.id), findLastReadAt(transaction, row.id)]);
  await awaitSteps([
    indexMemo(database, row, memo),
    updateSearchScope(database, row),
    recordMemoChange(transaction, row, eventType),
    isMemoUnread(previous, lastReadAt) ? undefined : markOwnChangeAsRead(transaction, row.id),
  ]);
  return { row, memo };
}
