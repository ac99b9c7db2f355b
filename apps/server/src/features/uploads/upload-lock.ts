import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '@project-documentation/domain';
import { publishMessages, type ClusterMessage } from '../../cluster/cluster-messages';
import type { Services } from '../../services';

const RETRY_DELAY_MS = 100;
const MAX_LOCK_ATTEMPTS = 150;

/**
 * Runs an operation while no other request in any process works on the upload. A client repeats a request when its
 * connection died, so a newer request aborts the signal of the current holder instead of waiting for its timeout.
 */
export async function runWithUploadLock<Result>(
  { cluster, database }: Services,
  uploadId: string,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const lockName = `upload:${uploadId}`;
  for (let attemptCount = 1; !(await cluster.tryLock(lockName)); attemptCount++) {
    if (attemptCount === MAX_LOCK_ATTEMPTS)
      throw new ApiError('upload_locked', `another request is completing upload ${uploadId}`);
    await publishMessages(database, [{ type: 'upload-lock-requested', uploadId }]);
    await sleep(RETRY_DELAY_MS);
  }

  const controller = new AbortController();
  const abortOperation = (): void => controller.abort();
  function handleMessage(message: ClusterMessage): void {
    if (message.type === 'upload-lock-requested' && message.uploadId === uploadId) abortOperation();
  }
  cluster.on('message', handleMessage).on('disconnect', abortOperation);
  try {
    return await operation(controller.signal);
  } finally {
    cluster.off('message', handleMessage).off('disconnect', abortOperation);
    await cluster.releaseLock(lockName);
  }
}
