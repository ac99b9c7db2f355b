import { ApiError, LIMITS, type Folder, type UpdateFolderInput } from '@project-documentation/domain';
import { and, arrayContains, eq, sql } from 'drizzle-orm';
import { isAnyOf } from '../../database/queries';
import { folders, type FolderRow } from '../../database/schema';
import { requireWithinLimit } from '../../errors';
import type { RequestContext } from '../../request-context';
import type { ProjectTransaction } from '../../transactions/project-transaction';
import { requireFolderLevel } from '../access/require-access';
import { appendAuditEvent, listFieldChanges } from '../audit/append-audit-event';
import { recordFolderListChange, renumberSubtreeChanges } from '../sync/record-changes';
import { buildFolderPath, getFolderRow, listChildFolders } from './folder-rows';
import { runFolderTransaction } from './folder-transaction';
import { toFolder } from './list-folders';

/** Replaces the beginning of path and pathIds in the folder and in every folder below it. */
async function rewriteSubtreePaths(
  { database }: ProjectTransaction,
  previous: FolderRow,
  folder: FolderRow,
): Promise<void> {
  const rows = await database
    .update(folders)
    .set({
      path: sql`${folder.path}::text || substr(${folders.path}, length(${previous.path}::text) + 1)`,
      pathIds: sql`${sql.param(folder.pathIds)}::uuid[] || ${folders.pathIds}[${previous.pathIds.length + 1}:]`,
    })
    .where(and(eq(folders.projectId, folder.projectId), arrayContains(folders.pathIds, [folder.id])))
    .returning({ pathIds: folders.pathIds });
  requireWithinLimit('folder depth', Math.max(...rows.map(({ pathIds }) => pathIds.length)), LIMITS.maxFolderDepth);
}

/** Inserts the folder among its siblings at requestedIndex, or last. Returns its index. */
async function reorderSiblings(
  { database }: ProjectTransaction,
  folder: FolderRow,
  requestedIndex = Infinity,
): Promise<number> {
  const siblings = await listChildFolders(database, folder.projectId, folder.parentId);
  const orderedIds = siblings
    .map(({ id }) => id)
    .filter((id) => id !== folder.id)
    .toSpliced(requestedIndex, 0, folder.id);
  await database
    .update(folders)
    .set({ order: sql`array_position(${sql.param(orderedIds)}::uuid[], ${folders.id}) - 1` })
    .where(isAnyOf(folders.id, orderedIds));
  return orderedIds.indexOf(folder.id);
}

export function updateFolder(context: RequestContext, folderId: string, input: UpdateFolderInput): Promise<Folder> {
  return runFolderTransaction(context, { folderId, level: 'manage' }, async (transaction, previous) => {
    const { name = previous.name, parentId = previous.parentId } = input;
    const parent = parentId ? await getFolderRow(transaction.database, parentId) : null;
    const isMove = parentId !== previous.parentId;
    if (isMove) requireFolderLevel(transaction, parent, 'manage');
    if (parent?.pathIds.includes(folderId))
      throw new ApiError('folder_cycle', `parentId ${parent.id} is folder ${folderId} or lies below it`);

    const folder = { ...previous, name, ...buildFolderPath(parent, { id: folderId, name }) };
    await transaction.database.update(folders).set({ name, parentId }).where(eq(folders.id, folderId));
    await rewriteSubtreePaths(transaction, previous, folder);
    if (isMove || input.order !== undefined) folder.order = await reorderSiblings(transaction, folder, input.order);
    if (isMove) await renumberSubtreeChanges(transaction, folderId);

    await recordFolderListChange(transaction);
    await appendAuditEvent(transaction, {
      type: 'folder-updated',
      subjectId: folderId,
      name,
      changes: listFieldChanges(previous, input),
    });
    return toFolder(transaction, folder);
  });
}
