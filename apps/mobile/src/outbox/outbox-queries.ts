import { and, eq, getTableColumns, isNotNull, ne, type SQL } from 'drizzle-orm';
import type { Reader } from '../database/database';
import { outbox, uploadJobs } from '../database/schema';

export type OutboxEntry = typeof outbox.$inferSelect;
export type UploadJob = typeof uploadJobs.$inferSelect;

export interface EntryWithJob extends OutboxEntry {
  /** Set for an `uploadFile` entry. */
  job: UploadJob | null;
}

/** Oldest first. */
export function listEntries(reader: Reader, condition?: SQL): Promise<EntryWithJob[]> {
  return reader
    .select({ ...getTableColumns(outbox), job: uploadJobs })
    .from(outbox)
    .leftJoin(uploadJobs, eq(uploadJobs.id, outbox.id))
    .where(condition)
    .orderBy(outbox.sequence);
}

/** The ids of the memos that have pending or rejected changes. */
export async function listUnsentMemoIds(reader: Reader): Promise<string[]> {
  const rows = await reader
    .selectDistinct({ targetId: outbox.targetId })
    .from(outbox)
    .where(and(ne(outbox.state, 'accepted'), isNotNull(outbox.subject)));
  return rows.map(({ targetId }) => targetId);
}

/** Counts the changes of one memo as one. */
export async function countUnsentChanges(reader: Reader): Promise<number> {
  return (await listUnsentMemoIds(reader)).length;
}

export function groupByTarget<Entry extends Pick<OutboxEntry, 'targetId'>>(entries: Entry[]): Map<string, Entry[]> {
  const entriesByTargetId = new Map<string, Entry[]>();
  for (const entry of entries) {
    const group = entriesByTargetId.get(entry.targetId);
    if (group) group.push(entry);
    else entriesByTargetId.set(entry.targetId, [entry]);
  }
  return entriesByTargetId;
}
