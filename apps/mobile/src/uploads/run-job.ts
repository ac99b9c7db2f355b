import { ApiError, routes, type ErrorCode } from '@project-documentation/domain';
import { eq } from 'drizzle-orm';
import { uploadJobs } from '../database/schema';
import type { StoredError } from '../outbox/changes';
import { rejectEntry } from '../outbox/entry-states';
import { isRefusal } from '../outbox/send-entry';
import type { AccountContext } from '../runtime/account-context';
import { prepareJob } from './prepare-file';
import { transferFile, type TransferControl } from './transfer-file';
import { RETRY_DELAYS_MS, updateJob, type UploadEntry } from './upload-jobs';
import { showUploadNotification } from './upload-notifications';

const CONNECTION_RETRY_DELAY_MS = 5_000;

/** Refusals of one transfer, not of the file. */
const RETRYABLE_CODES: ErrorCode[] = ['checksum_mismatch', 'upload_offset_mismatch', 'malformed_request'];

/** Runs a job's next stage, preparation or transfer, and records the outcome in its row. */
export async function runJob(context: AccountContext, entry: UploadEntry, control: TransferControl): Promise<void> {
  const { fileSystem } = context.dependencies;
  const { job } = entry;
  try {
    if ((await fileSystem.getSizeBytes(fileSystem.getUri(job.localUri))) !== job.totalBytes) {
      await failJob(context, job.id, { code: 'file_missing' });
    } else if (job.sha256 === null) {
      await prepareJob(context, job);
    } else {
      await transferFile(context, entry, control);
      await updateJob(context, job.id, { state: 'done', bytesSent: job.totalBytes, nextAttemptAt: null, error: null });
    }
  } catch (error) {
    if (!control.signal.aborted) await recordFailure(context, entry, error);
  }
}

async function recordFailure(context: AccountContext, entry: UploadEntry, error: unknown): Promise<void> {
  const { clock } = context.dependencies;
  if (isRefusal(error) && !RETRYABLE_CODES.includes(error.code)) {
    await rejectEntry(context, entry, error);
    return showUploadNotification(context, 'failed');
  }
  if (!(await canReachServer(context))) {
    await updateJob(context, entry.id, { state: 'paused', nextAttemptAt: clock.getTime() + CONNECTION_RETRY_DELAY_MS });
    return;
  }

  const storedError: StoredError = { code: error instanceof ApiError ? error.code : 'transfer_failed' };
  // The transfer may have reset the attempts.
  const [{ attempts } = entry.job] = await context.database
    .select()
    .from(uploadJobs)
    .where(eq(uploadJobs.id, entry.id));
  const delayMs = RETRY_DELAYS_MS[attempts];
  if (delayMs === undefined) return failJob(context, entry.id, storedError);
  const nextAttemptAt = clock.getTime() + delayMs;
  await updateJob(context, entry.id, { state: 'queued', attempts: attempts + 1, nextAttemptAt, error: storedError });
}

async function failJob(context: AccountContext, jobId: string, error: StoredError): Promise<void> {
  if (await updateJob(context, jobId, { state: 'failed', nextAttemptAt: null, error })) {
    await showUploadNotification(context, 'failed');
  }
}

/** Tells a failing upload from a missing connection. The system reports a connection also without a usable signal. */
function canReachServer({ client }: AccountContext): Promise<boolean> {
  return client.request(routes.getCurrentUser).then(
    () => true,
    (error: unknown) => error instanceof ApiError && error.status !== 401,
  );
}
