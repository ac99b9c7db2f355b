import { randomUUID } from 'node:crypto';
import { ApiError, type CreateUploadInput, type Upload } from '@project-documentation/domain';
import { sql } from 'drizzle-orm';
import { createRowPlaceholders, prepareQuery } from '../../database/queries';
import { uploads, type UploadRow } from '../../database/schema';
import { awaitSteps } from '../../database/transaction';
import { omitIdempotency, type CallerContext, type RequestContext } from '../../request-context';
import { runMemoTransaction } from '../../transactions/memo-transaction';
import { requireStorageQuota } from '../company/storage-usage';
import { findVersion } from '../versions/version-rows';
import { checkUploadTarget } from './check-upload-target';
import { requireAcceptableFile } from './file-checks';
import { transferUpload } from './transfer-upload';
import { findUpload, getUploadStatus } from './upload-rows';

export const TUS_PATH = '/api/v1/tus';

const upsertUpload = prepareQuery('upsert_upload', (database) =>
  database
    .insert(uploads)
    .values(createRowPlaceholders(uploads))
    .onConflictDoUpdate({
      target: uploads.id,
      set: { state: 'uploading', errorCode: null, renewedAt: sql`excluded.renewed_at` },
    }),
);

/** Without TLS the server is on a local network, where clients reach it under different names and addresses. */
function getUploadOrigin(publicUrl: string, requestHost: string): string {
  return publicUrl.startsWith('https:') ? publicUrl : `http://${requestHost}`;
}

function saveUpload(context: RequestContext, memoId: string, input: CreateUploadInput): Promise<UploadRow> {
  const { id = randomUUID(), fileName, sizeBytes, sha256, capturedAt = null } = input;
  return runMemoTransaction(context, memoId, async (transaction, memo) => {
    const { database, user, timestamp } = transaction;
    const [existingUpload, existingVersion] = await awaitSteps([findUpload(database, id), findVersion(database, id)]);
    const isSameFile =
      existingUpload?.createdBy === user.id &&
      existingUpload.sha256 === sha256 &&
      existingUpload.sizeBytes === sizeBytes;
    if (isSameFile && existingUpload.state === 'done') return existingUpload;
    if (existingVersion || (existingUpload && !(isSameFile && existingUpload.memoId === memoId))) {
      throw new ApiError('id_conflict', `id ${id} belongs to another file`);
    }

    // Without a stated base, the author is taken to see the current version.
    const baseVersionId =
      existingUpload?.baseVersionId ?? input.baseVersionId ?? (memo.deleted ? null : memo.currentVersionId);
    await checkUploadTarget(transaction, memo, { baseVersionId });
    if (existingUpload?.state !== 'uploading')
      await requireStorageQuota(transaction, sizeBytes, context.settings.companyStorageLimitBytes);

    const file = { fileName, sizeBytes, sha256, capturedAt, baseVersionId };
    const upload: UploadRow = {
      id,
      companyId: user.companyId,
      memoId,
      ...file,
      state: 'uploading',
      errorCode: null,
      createdBy: user.id,
      renewedAt: timestamp,
    };
    await upsertUpload(database, upload);
    return upload;
  });
}

/** Repeating the call with the same id renews the token and keeps the offset, so it needs no idempotency key. */
export async function createUpload(
  callerContext: CallerContext,
  memoId: string,
  input: CreateUploadInput,
  requestHost: string,
): Promise<Upload> {
  requireAcceptableFile(input);
  const context = omitIdempotency(callerContext);
  const status = await getUploadStatus(context, await saveUpload(context, memoId, input));
  // A process that was killed right after the commit has left the received bytes behind.
  if (status.state === 'done') await context.storage.deleteUpload(status.id);
  const awaitsCompletion = status.state === 'uploading' && status.offsetBytes >= status.sizeBytes;

  const { user, credential, secrets, settings } = callerContext;
  return {
    ...(awaitsCompletion ? await transferUpload(context, status.id) : status),
    uploadUrl: `${getUploadOrigin(settings.publicUrl, requestHost)}${TUS_PATH}/${status.id}`,
    uploadToken: await secrets.signToken('upload', { sub: user.id, credential, uploadId: status.id }),
  };
}
