import { ApiError } from '@project-documentation/domain';
import { and, eq, not } from 'drizzle-orm';
import { isAnyOf } from '../../database/queries';
import { folders, memos } from '../../database/schema';
import type { RequestContext } from '../../request-context';
import type { ProjectTransaction } from '../../transactions/project-transaction';
import { appendAuditEvent } from '../audit/append-audit-event';
import { recordFolderListChange } from '../sync/record-changes';
import { listChildFolders } from './folder-rows';
import { runFolderTransaction } from './folder-transaction';

/** A memo that another user is still uploading counts as content. */
export function deleteFolder(context: RequestContext, folderId: string): Promise<void> {
  return runFolderTransaction(context, { folderId, level: 'manage' }, async (transaction, folder) => {
    const { database } = transaction;
    const memoCount = await database.$count(memos, and(eq(memos.folderId, folderId), not(memos.deleted)));
    const children = await listChildFolders(database, folder.projectId, folderId);
    if (memoCount > 0 || children.length > 0) {
      throw new ApiError(
        'folder_not_empty',
        `folder ${folderId} holds ${memoCount} memos and ${children.length} folders`,
      );
    }
    await database.update(folders).set({ deleted: true }).where(eq(folders.id, folderId));
    await recordFolderListChange(transaction);
    await appendAuditEvent(transaction, { type: 'folder-deleted', subjectId: folderId, name: folder.name });
  });
}

export async function restoreFolders(transaction: ProjectTransaction, folderIds: string[]): Promise<void> {
  const restoredFolders = await transaction.database
    .update(folders)
    .set({ deleted: false })
    .where(and(isAnyOf(folders.id, folderIds), folders.deleted))
    .returning();
  if (restoredFolders.length > 0) await recordFolderListChange(transaction);
  for (const { id, name } of restoredFolders)
    await appendAuditEvent(transaction, { type: 'folder-created', subjectId: id, name });
}
