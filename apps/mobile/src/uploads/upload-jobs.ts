import { getKindForMimeType } from '@project-documentation/domain';
import { eq } from 'drizzle-orm';
import { uploadJobs } from '../database/schema';
import type { ChangeOfType } from '../outbox/changes';
import type { EntryWithJob, UploadJob } from '../outbox/outbox-queries';
import { markEntriesChanged } from '../outbox/pending-entries';
import type { AccountContext } from '../runtime/account-context';

export const RETRY_DELAYS_MS = [10_000, 30_000, 2 * 60_000, 10 * 60_000, 30 * 60_000];

export interface UploadEntry extends EntryWithJob {
  change: ChangeOfType<'uploadFile'>;
  job: UploadJob;
}

export function isUploadEntry(entry: EntryWithJob): entry is UploadEntry {
  return entry.job !== null;
}

export function requiresWifi({ settings }: AccountContext, job: UploadJob): boolean {
  return getKindForMimeType(job.mimeType) === 'video' && settings.getState().uploadsVideosOnWifiOnly;
}

/** Returns the changed job, or undefined if the user has cancelled it. */
export function updateJob(
  { database }: AccountContext,
  jobId: string,
  fields: Partial<UploadJob>,
): Promise<UploadJob | undefined> {
  return database.runTransaction(async (transaction) => {
    const [job] = await transaction.update(uploadJobs).set(fields).where(eq(uploadJobs.id, jobId)).returning();
    if (job) markEntriesChanged(transaction, [{ targetId: job.memoId }]);
    return job;
  });
}
