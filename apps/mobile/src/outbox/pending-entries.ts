import { and, eq } from 'drizzle-orm';
import { createMutex } from '../concurrency/mutex';
import { isOneOf } from '../database/batch-statements';
import type { Database, Transaction } from '../database/database';
import { outbox } from '../database/schema';
import { listEntries, type EntryWithJob } from './outbox-queries';

const TOPIC_PREFIX = 'outbox:';

/** Every write to `outbox` or `uploadJobs` must call it. */
export function markEntriesChanged(transaction: Transaction, entries: { targetId: string }[]): void {
  for (const { targetId } of entries) transaction.markChanged('outbox', `${TOPIC_PREFIX}${targetId}`);
}

/**
 * Returns a function that lists the pending entries, oldest first. The sync loop and the upload queue call it after
 * every step, so it reads only the targets that have changed since the last call.
 */
export function createPendingEntryList(database: Database): () => Promise<EntryWithJob[]> {
  const runExclusively = createMutex();
  let changedTargetIds = new Set<string>();
  let entries: EntryWithJob[] | undefined;

  database.subscribe((topics) => {
    for (const topic of topics) {
      if (topic.startsWith(TOPIC_PREFIX)) changedTargetIds.add(topic.slice(TOPIC_PREFIX.length));
    }
  });

  async function loadEntries(): Promise<EntryWithJob[]> {
    if (entries && changedTargetIds.size === 0) return entries;
    const isChanged = entries && isOneOf(outbox.targetId, [...changedTargetIds]);
    const unchangedEntries = entries?.filter(({ targetId }) => !changedTargetIds.has(targetId)) ?? [];
    changedTargetIds = new Set();
    // If the query fails, the next call reads everything.
    entries = undefined;
    const changedEntries = await listEntries(database, and(eq(outbox.state, 'pending'), isChanged));
    entries = [...unchangedEntries, ...changedEntries].sort((first, second) => first.sequence - second.sequence);
    return entries;
  }

  return () => runExclusively(loadEntries);
}
