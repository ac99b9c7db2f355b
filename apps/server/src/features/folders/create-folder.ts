import { LIMITS, type CreateFolderInput, type Folder } from '@project-documentation/domain';
import { and, count, eq, not, sql } from 'drizzle-orm';
import { getOnlyRow } from '../../database/queries';
import { folders } from '../../database/schema';
import { requireWithinLimit } from '../../errors';
import type { RequestContext } from '../../request-context';
import { runProjectTransaction } from '../../transactions/project-transaction';
import { requireActiveProject, requireFolderLevel } from '../access/require-access';
import { appendAuditEvent } from '../audit/append-audit-event';
import { recordFolderListChange } from '../sync/record-changes';
import { buildFolderRow, getFolderRow } from './folder-rows';
import { toFolder } from './list-folders';

export function createFolder(context: RequestContext, input: CreateFolderInput): Promise<Folder> {
  return runProjectTransaction(context, input.projectId, async (transaction) => {
    const { database, project } = transaction;
    const parent = input.parentId ? await getFolderRow(database, input.parentId) : null;
    requireFolderLevel(transaction, parent, 'manage');
    requireActiveProject(transaction);

    const isSibling = sql`${folders.parentId} is not distinct from ${parent?.id ?? null}`;
    const { folderCount, lastOrder } = await database
      .select({
        folderCount: count(),
        lastOrder: sql<number>`coalesce(max(${folders.order}) filter (where ${isSibling}), -1)`,
      })
      .from(folders)
      .where(and(eq(folders.projectId, project.id), not(folders.deleted)))
      .then(getOnlyRow);
    const folder = buildFolderRow(project, parent, { ...input, order: lastOrder + 1 });
    requireWithinLimit('folder depth', folder.pathIds.length, LIMITS.maxFolderDepth);
    requireWithinLimit('folder count', folderCount + 1, LIMITS.maxFoldersPerProject);

    await database.insert(folders).values(folder);
    await recordFolderListChange(transaction);
    await appendAuditEvent(transaction, { type: 'folder-created', subjectId: folder.id, name: folder.name });
    return toFolder(transaction, folder);
  });
}
