import { routes } from '@project-documentation/domain';
import { and, eq, not, type SQL } from 'drizzle-orm';
import { isOneOf } from '../database/batch-statements';
import type { Reader, Transaction } from '../database/database';
import { outbox, serverMemos, uploadJobs } from '../database/schema';
import { rebuildMemos } from '../memos/rebuild-memos';
import type { AccountContext } from '../runtime/account-context';
import { insertEntry } from './enqueue-changes';
import { deleteEntries, deleteEntryFiles, isInitialChange } from './entry-states';
import { listEntries, type EntryWithJob } from './outbox-queries';

/** Whether the memo can never become visible to others without these entries. */
export async function dependsOnEntries(reader: Reader, memoId: string, entries: EntryWithJob[]): Promise<boolean> {
  if (!entries.some(({ change }) => isInitialChange(change))) return false;
  const [serverCopy] = await reader.select().from(serverMemos).where(eq(serverMemos.id, memoId));
  const isOtherJob = not(
    isOneOf(
      uploadJobs.id,
      entries.map(({ id }) => id),
    ),
  );
  const otherUploadCount = await reader.$count(uploadJobs, and(eq(uploadJobs.memoId, memoId), isOtherJob));
  return otherUploadCount === 0 && serverCopy?.memo.awaitingUpload !== false;
}

/** Deletes entries of one memo, and the whole memo if it depends on them. Returns all deleted entries. */
export async function discardEntries(
  transaction: Transaction,
  context: AccountContext,
  memoId: string,
  condition: SQL,
): Promise<EntryWithJob[]> {
  const isOfMemo = eq(outbox.targetId, memoId);
  const deletedEntries = await deleteEntries(transaction, and(isOfMemo, condition));
  if (await dependsOnEntries(transaction, memoId, deletedEntries)) {
    // A pending creation stays queued, because the server may have received it although no response arrived.
    const creationIds = (await listEntries(transaction, isOfMemo))
      .filter(({ change, state }) => change.type === 'createMemo' && state !== 'rejected')
      .map(({ id }) => id);
    deletedEntries.push(...(await deleteEntries(transaction, and(isOfMemo, not(isOneOf(outbox.id, creationIds))))));
    await transaction.update(outbox).set({ subject: null }).where(isOfMemo);
    await insertEntry(transaction, context, { targetId: memoId, change: { type: 'deleteMemo' } });
  }
  await rebuildMemos(transaction, context.userId, [memoId]);
  return deletedEntries;
}

async function discardEntriesAndFiles(context: AccountContext, memoId: string, condition: SQL): Promise<void> {
  const entries = await context.database.runTransaction((transaction) =>
    discardEntries(transaction, context, memoId, condition),
  );
  await deleteEntryFiles(context, entries);
  for (const { job } of entries) {
    // Without a connection, the server removes the partial file when it expires.
    if (job) context.client.request(routes.cancelUpload, { params: { id: job.id } }).catch(() => undefined);
  }
}

/** Cancelling a memo's first upload also discards the memo. Returns false if the upload is no longer pending. */
export async function cancelUpload(context: AccountContext, jobId: string): Promise<boolean> {
  const [entry] = await listEntries(context.database, and(eq(outbox.id, jobId), eq(outbox.state, 'pending')));
  if (entry) await discardEntriesAndFiles(context, entry.targetId, eq(outbox.id, jobId));
  return entry !== undefined;
}

export function discardRejectedChanges(context: AccountContext, memoId: string): Promise<void> {
  return discardEntriesAndFiles(context, memoId, eq(outbox.state, 'rejected'));
}
