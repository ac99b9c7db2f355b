import { LIMITS, truncateText, type MemoVersion } from '@project-documentation/domain';
import { documentTranslations } from '@project-documentation/translations/generated-documents';
import type { ProjectTransaction } from '../../transactions/project-transaction';
import { restoreFolders } from '../folders/delete-folder';
import { getFolderRow } from '../folders/folder-rows';
import { insertMemo } from '../memos/create-memo';
import type { LocatedMemo } from '../memos/memo-rows';
import { notifyUsers } from '../notifications/notify-users';
import { appendVersion, type NewVersion } from './append-version';

/** Saves a change that cannot be applied to the original as a new memo beside it, and tells its author. */
export async function insertConflictCopy(
  transaction: ProjectTransaction,
  original: LocatedMemo,
  { source, version }: { source?: NewVersion; version: NewVersion },
): Promise<MemoVersion> {
  await restoreFolders(transaction, original.pathIds);
  const suffix = ` (${documentTranslations[transaction.user.language].conflictCopy})`;
  const { folderId, kind, description, tags, lat, lng } = original;
  const { row } = await insertMemo(transaction, await getFolderRow(transaction.database, folderId), {
    ...{ folderId, kind, description, tags, lat, lng },
    title: truncateText(original.title, LIMITS.maxTitleLength - suffix.length) + suffix,
    formTemplateVersionId: original.formTemplateVersionId ?? undefined,
    diaryDate: original.diaryDate ?? undefined,
    conflictOfMemoId: original.conflictOfMemoId ?? original.id,
  });

  const rowWithSource = source ? (await appendVersion(transaction, row, source)).row : row;
  const result = await appendVersion(transaction, rowWithSource, version);
  await notifyUsers(transaction, result.row, { kind: 'conflict-copy', userIds: [transaction.user.id] });
  return result.version;
}
