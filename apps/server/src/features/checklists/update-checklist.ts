import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  applyChecklistChanges,
  LIMITS,
  type ChecklistChanges,
  type ChecklistItem,
  type FieldChange,
  type Memo,
} from '@project-documentation/domain';
import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../../database/queries';
import { checklistItems, type MemoRow } from '../../database/schema';
import { requireWithinLimit } from '../../errors';
import type { RequestContext } from '../../request-context';
import { runMemoTransaction } from '../../transactions/memo-transaction';
import type { Transaction } from '../../transactions/write-transaction';
import { requireActiveProject, requireMemoLevel } from '../access/require-access';
import { appendAuditEvent } from '../audit/append-audit-event';
import { getWholeMemo, listChecklistItems } from '../memos/select-memos';
import { resolveDeviceTime } from '../memos/device-time';
import { saveMemoUpdate } from '../memos/save-memo-update';

/** `previous` is missing for an added item, and `current` for a removed one. */
interface ItemDifference {
  id: string;
  previous?: ChecklistItem;
  current?: ChecklistItem;
}

export async function saveChecklistChanges(
  { database, user, timestamp }: Transaction,
  memo: MemoRow,
  changes: ChecklistChanges,
): Promise<ItemDifference[]> {
  const previousItems = await listChecklistItems(database, memo.id);
  const changedAt = resolveDeviceTime(changes.changedAt, timestamp);
  const items = applyChecklistChanges(previousItems, changes, {
    memoId: memo.id,
    userId: user.id,
    changedAt,
    createId: randomUUID,
  });
  requireWithinLimit('checklist item count', items.length, LIMITS.maxChecklistItemsPerMemo);

  const pairsById = new Map<string, ItemDifference>(
    previousItems.map((item) => [item.id, { id: item.id, previous: item }]),
  );
  for (const item of items) pairsById.set(item.id, { ...pairsById.get(item.id), id: item.id, current: item });
  const differences = [...pairsById.values()].filter(({ previous, current }) => !isDeepStrictEqual(previous, current));

  const rows = differences.flatMap(({ current }) => (current ? [{ ...current, companyId: memo.companyId }] : []));
  await database.delete(checklistItems).where(
    and(
      eq(checklistItems.memoId, memo.id),
      isAnyOf(
        checklistItems.id,
        differences.map(({ id }) => id),
      ),
    ),
  );
  if (rows.length > 0) await database.insert(checklistItems).values(rows);
  return differences;
}

/** Items that only changed their order are left out. */
function listHistoryChanges(differences: ItemDifference[]): FieldChange[] {
  const describeItem = (item?: ChecklistItem): object | undefined => item && { text: item.text, done: item.done };
  return differences
    .map(({ previous, current }) => ({
      field: 'checklistItem',
      previous: describeItem(previous),
      value: describeItem(current),
    }))
    .filter(({ previous, value }) => !isDeepStrictEqual(previous, value));
}

export function updateChecklist(context: RequestContext, memoId: string, input: ChecklistChanges): Promise<Memo> {
  return runMemoTransaction(context, memoId, async (transaction, row) => {
    requireMemoLevel(transaction, row, 'edit');
    requireActiveProject(transaction);
    const differences = await saveChecklistChanges(transaction, row, input);
    if (differences.length === 0) return getWholeMemo(transaction, row.id);
    await appendAuditEvent(transaction, {
      type: 'checklist-updated',
      subjectId: memoId,
      memo: row,
      name: row.title,
      changes: listHistoryChanges(differences),
    });
    return (await saveMemoUpdate(transaction, row, {})).memo;
  });
}
