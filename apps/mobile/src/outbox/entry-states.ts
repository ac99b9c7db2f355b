import type { ApiError } from '@project-documentation/domain';
import { and, eq, lt, not, type SQL } from 'drizzle-orm';
import { isOneOf } from '../database/batch-statements';
import type { Transaction } from '../database/database';
import { outbox, uploadJobs } from '../database/schema';
import { rebuildMemos } from '../memos/rebuild-memos';
import type { AccountContext } from '../runtime/account-context';
import type { Change } from './changes';
import { listEntries, listUnsentMemoIds, type EntryWithJob, type OutboxEntry } from './outbox-queries';
import { markEntriesChanged } from './pending-entries';

/** A restore from a backup that is at most this old loses nothing that a phone sent. */
const ACCEPTED_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

export const RESTARTED_JOB_FIELDS = { state: 'queued', attempts: 0, nextAttemptAt: null, error: null } as const;

/** Whether the memo does not exist for others without this change. */
export function isInitialChange(change: Change): boolean {
  return change.type === 'createMemo' || (change.type === 'uploadFile' && !change.baseVersionId);
}

/** Returns the ids of the changed entries. */
async function updateEntries(
  transaction: Transaction,
  userId: string,
  condition: SQL | undefined,
  fields: Partial<OutboxEntry>,
): Promise<string[]> {
  const rows = await transaction
    .update(outbox)
    .set(fields)
    .where(condition)
    .returning({ id: outbox.id, targetId: outbox.targetId });
  await rebuildMemos(
    transaction,
    userId,
    rows.map(({ targetId }) => targetId),
  );
  markEntriesChanged(transaction, rows);
  return rows.map(({ id }) => id);
}

export async function acceptEntries(
  transaction: Transaction,
  context: AccountContext,
  entryIds: string[],
): Promise<void> {
  const acceptedAt = context.dependencies.clock.getTime();
  await updateEntries(transaction, context.userId, isOneOf(outbox.id, entryIds), { state: 'accepted', acceptedAt });
}

/** The refusal of a memo or its first file also rejects the memo's other pending entries, which keeps them together. */
export function rejectEntry(context: AccountContext, entry: OutboxEntry, refusal: ApiError): Promise<void> {
  const error = { code: refusal.code, parameters: refusal.parameters };
  const isAffected = isInitialChange(entry.change) ? eq(outbox.targetId, entry.targetId) : eq(outbox.id, entry.id);
  return context.database.runTransaction(async (transaction) => {
    const condition = and(eq(outbox.state, 'pending'), isAffected);
    const entryIds = await updateEntries(transaction, context.userId, condition, { state: 'rejected', error });
    await transaction.update(uploadJobs).set({ state: 'failed', error }).where(isOneOf(uploadJobs.id, entryIds));
  });
}

export async function requeueEntries(transaction: Transaction, userId: string, condition?: SQL): Promise<void> {
  const entryIds = await updateEntries(transaction, userId, condition, {
    state: 'pending',
    error: null,
    acceptedAt: null,
  });
  await transaction.update(uploadJobs).set(RESTARTED_JOB_FIELDS).where(isOneOf(uploadJobs.id, entryIds));
}

/** Returns the deleted entries. Pass them to deleteEntryFiles after the commit. */
export async function deleteEntries(transaction: Transaction, condition: SQL | undefined): Promise<EntryWithJob[]> {
  const entries = await listEntries(transaction, condition);
  if (entries.length === 0) return [];
  const entryIds = entries.map(({ id }) => id);
  await transaction.delete(outbox).where(isOneOf(outbox.id, entryIds));
  await transaction.delete(uploadJobs).where(isOneOf(uploadJobs.id, entryIds));
  markEntriesChanged(transaction, entries);
  transaction.markChanged('cachedFiles');
  return entries;
}

/** Keeps those of a memo with unsent entries: if its file is refused, saving it elsewhere needs its text. */
export async function deleteAcceptedEntries(transaction: Transaction, condition?: SQL): Promise<EntryWithJob[]> {
  const isFullySent = not(isOneOf(outbox.targetId, await listUnsentMemoIds(transaction)));
  return deleteEntries(transaction, and(eq(outbox.state, 'accepted'), isFullySent, condition));
}

export async function deleteEntryFiles({ dependencies }: AccountContext, entries: EntryWithJob[]): Promise<void> {
  for (const { job } of entries) {
    if (job) await dependencies.fileSystem.deletePath(job.localUri);
  }
}

export async function deleteExpiredEntries(context: AccountContext): Promise<void> {
  const oldestRetainedTime = context.dependencies.clock.getTime() - ACCEPTED_RETENTION_MS;
  const isExpired = lt(outbox.acceptedAt, oldestRetainedTime);
  const entries = await context.database.runTransaction((transaction) => deleteAcceptedEntries(transaction, isExpired));
  await deleteEntryFiles(context, entries);
}
