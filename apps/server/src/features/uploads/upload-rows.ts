import type { UploadStatus } from '@project-documentation/domain';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { prepareQuery } from '../../database/queries';
import { uploads, type UploadRow } from '../../database/schema';
import { requireRow } from '../../errors';
import type { RequestContext, UserScope } from '../../request-context';
import { requirePermission } from '../access/require-access';

const hasUploadId = eq(uploads.id, sql.placeholder('id'));

const selectUpload = prepareQuery('select_upload', (database) => database.select().from(uploads).where(hasUploadId));

const updateUploadState = prepareQuery('update_upload_state', (database) =>
  database
    .update(uploads)
    .set({
      state: sql`${sql.placeholder('state')}`,
      errorCode: sql`${sql.placeholder('errorCode')}`,
      memoId: sql`${sql.placeholder('memoId')}`,
    })
    .where(hasUploadId),
);

export async function findUpload(database: Database, id: string): Promise<UploadRow | undefined> {
  const [upload] = await selectUpload(database, { id });
  return upload;
}

export async function getOwnUpload({ database, user }: UserScope, uploadId: string): Promise<UploadRow> {
  const upload = requireRow(await findUpload(database, uploadId), `upload ${uploadId}`);
  requirePermission(upload.createdBy === user.id);
  return upload;
}

export async function saveUploadState(database: Database, upload: UploadRow): Promise<UploadRow> {
  await updateUploadState(database, upload);
  return upload;
}

export async function getUploadStatus(
  { storage }: RequestContext,
  { id, memoId, state, sizeBytes, errorCode }: UploadRow,
): Promise<UploadStatus> {
  return {
    id,
    memoId,
    state,
    sizeBytes,
    errorCode,
    offsetBytes: state === 'done' ? sizeBytes : await storage.getUploadOffset(id),
  };
}
