import { ApiError } from '@project-documentation/domain';
import type { FileStorage } from '../../adapters/file-storage';
import type { UploadRow } from '../../database/schema';
import { awaitSteps } from '../../database/transaction';
import type { RequestContext } from '../../request-context';
import { runMemoTransaction } from '../../transactions/memo-transaction';
import { computeStreamSha256 } from '../accounts/secrets';
import { getMemoProjectId } from '../memos/memo-rows';
import { appendVersion } from '../versions/append-version';
import { commitStoredFiles } from '../versions/commit-stored-files';
import { insertConflictCopy } from '../versions/insert-conflict-copy';
import { buildFileKey } from '../versions/version-rows';
import { checkUploadTarget } from './check-upload-target';
import { detectMimeType } from './file-checks';
import { getOwnUpload, saveUploadState } from './upload-rows';

const DETECTION_BYTES = 256 * 1024;

async function readFirstBytes(storage: FileStorage, uploadId: string): Promise<Buffer> {
  let bytes = Buffer.alloc(0);
  for await (const chunk of storage.readUpload(uploadId)) {
    bytes = Buffer.concat([bytes, chunk]);
    if (bytes.length >= DETECTION_BYTES) break;
  }
  return bytes;
}

/** Returns the MIME type. Bytes that fail the verification are discarded. */
async function verifyContent(storage: FileStorage, upload: UploadRow): Promise<string> {
  try {
    const sha256 = await computeStreamSha256(storage.readUpload(upload.id));
    if (sha256 !== upload.sha256)
      throw new ApiError('checksum_mismatch', `expected sha256 ${upload.sha256}, received ${sha256}`);
    return await detectMimeType(await readFirstBytes(storage, upload.id), upload.fileName);
  } catch (error) {
    if (error instanceof ApiError) await storage.deleteUpload(upload.id);
    throw error;
  }
}

function commitVersion(
  context: RequestContext,
  upload: UploadRow,
  file: { fileKey: string; mimeType: string },
): Promise<UploadRow> {
  return runMemoTransaction(context, upload.memoId, async (transaction, memo) => {
    // The upload's lock is lost with the database connection, so another process may have completed it meanwhile.
    const currentUpload = await getOwnUpload(transaction, upload.id);
    if (currentUpload.state === 'done') return currentUpload;

    const { id, fileName, sizeBytes, sha256, capturedAt } = upload;
    const version = { id, fileName, sizeBytes, sha256, capturedAt, ...file };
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
    const completedUpload = await commitStoredFiles(storage, [fileKey], async () => {
      // Hashing needs the processor and flushing waits for the disk, so they overlap.
      const [mimeType] = await awaitSteps([
        verifyContent(storage, upload),
        storage.copyUploadToFile(upload.id, fileKey),
      ]);
      return commitVersion(context, upload, { fileKey, mimeType });
    });
    await storage.deleteUpload(upload.id);
    return completedUpload;
  } catch (error) {
    if (error instanceof ApiError && error.status < 500)
      await saveUploadState(database, { ...upload, state: 'failed', errorCode: error.code });
    throw error;
  }
}
