import { ApiError, type ErrorCode } from '@project-documentation/domain';
import type { UploadRow } from '../../database/schema';
import { awaitSteps } from '../../database/transaction';
import type { RequestContext } from '../../request-context';
import { runMemoTransaction } from '../../transactions/memo-transaction';
import { getRenditionKey } from '../media/renditions';
import { getMemoProjectId } from '../memos/memo-rows';
import { appendVersion, type NewVersion } from '../versions/append-version';
import { commitStoredFiles } from '../versions/commit-stored-files';
import { insertConflictCopy } from '../versions/insert-conflict-copy';
import { buildFileKey } from '../versions/version-rows';
import { checkUploadTarget } from './check-upload-target';
import { inspectUpload } from './inspect-upload';
import { getOwnUpload, saveUploadState } from './upload-rows';

/** Bytes that are refused with one of these codes are of no use to a later attempt. */
const CONTENT_ERROR_CODES: ErrorCode[] = ['checksum_mismatch', 'file_type_refused'];

function commitVersion(context: RequestContext, upload: UploadRow, version: NewVersion): Promise<UploadRow> {
  return runMemoTransaction(context, upload.memoId, async (transaction, memo) => {
    // The upload's lock is lost with the database connection, so another process may have completed it meanwhile.
    const currentUpload = await getOwnUpload(transaction, upload.id);
    if (currentUpload.state === 'done') return currentUpload;

    const { memoId } =
      (await checkUploadTarget(transaction, memo, upload)) === 'conflict-copy'
        ? await insertConflictCopy(transaction, memo, { version })
        : (await appendVersion(transaction, memo, version)).version;
    return saveUploadState(transaction.database, { ...upload, state: 'done', memoId });
  });
}

/** Verifies the bytes, makes them durable, and commits the version. It can be repeated after a crash at any point. */
export async function completeUpload(context: RequestContext, upload: UploadRow): Promise<UploadRow> {
  const { database, storage } = context;
  try {
    const projectId = await getMemoProjectId(database, upload.memoId);
    const fileKey = buildFileKey({ id: upload.memoId, companyId: upload.companyId, projectId }, upload.id);
    const fileKeys = [fileKey, getRenditionKey(fileKey, 'thumbnail')];
    const completedUpload = await commitStoredFiles(storage, fileKeys, async () => {
      // The inspection needs the processor and flushing waits for the disk, so they overlap.
      const [version] = await awaitSteps([
        inspectUpload(context, upload, fileKey),
        storage.copyUploadToFile(upload.id, fileKey),
      ]);
      return commitVersion(context, upload, version);
    });
    await storage.deleteUpload(upload.id);
    return completedUpload;
  } catch (error) {
    if (error instanceof ApiError && error.status < 500) {
      if (CONTENT_ERROR_CODES.includes(error.code)) await storage.deleteUpload(upload.id);
      await saveUploadState(database, { ...upload, state: 'failed', errorCode: error.code });
    }
    throw error;
  }
}
