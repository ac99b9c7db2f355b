import { ApiError } from '@project-documentation/domain';
import type { UploadRow } from '../../database/schema';
import type { ProjectTransaction } from '../../transactions/project-transaction';
import { requireActiveProject, requireMemoLevel } from '../access/require-access';
import { listVersions } from '../memos/select-memos';
import type { LocatedMemo } from '../memos/memo-rows';

/**
 * Authorizes an upload, when it starts and again when it completes. A replacement becomes a conflict copy if the memo
 * was signed or deleted after its author last saw it.
 */
export async function checkUploadTarget(
  transaction: ProjectTransaction,
  memo: LocatedMemo,
  { baseVersionId }: Pick<UploadRow, 'baseVersionId'>,
): Promise<'new-version' | 'conflict-copy'> {
  requireMemoLevel(transaction, memo, 'edit', { allowDeleted: baseVersionId !== null });
  requireActiveProject(transaction);
  const versions = memo.currentVersionId ? await listVersions(transaction.database, memo.id) : [];
  if (versions.some(({ id, signed }) => id === baseVersionId && signed))
    throw new ApiError('version_signed', `version ${baseVersionId} is signed`);
  if (memo.formTemplateVersionId)
    throw new ApiError('document_not_editable', `memo ${memo.id} is a digital form, whose file is generated`);
  return memo.deleted || versions.at(-1)?.signed ? 'conflict-copy' : 'new-version';
}
