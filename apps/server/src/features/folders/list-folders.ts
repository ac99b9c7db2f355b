import type { Folder, ReaderGrant } from '@project-documentation/domain';
import { and, eq, not } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { groupRows } from '../../database/queries';
import { folders, grants, type FolderRow } from '../../database/schema';
import { awaitSteps } from '../../database/transaction';
import type { UserScope } from '../../request-context';
import { getEffectiveLevel, getFolderAccess, type ProjectAccess } from '../access/project-access';
import { requireFolderLevel } from '../access/require-access';

export function toFolder(access: ProjectAccess, { companyId, deleted, ...folder }: FolderRow): Folder {
  return { ...folder, level: getEffectiveLevel(access, folder.pathIds) };
}

export async function getFolder({ database, user }: UserScope, folderId: string): Promise<Folder> {
  const { access, folder } = await getFolderAccess(database, user, folderId);
  requireFolderLevel(access, folder, 'view');
  return toFolder(access, folder);
}

/** Returns the readable folders and their ancestors, in depth-first order. */
export async function listVisibleFolders(
  database: Database,
  access: ProjectAccess,
  { includeDeleted = false } = {},
): Promise<Folder[]> {
  const rows = await database
    .select()
    .from(folders)
    .where(and(eq(folders.projectId, access.project.id), includeDeleted ? undefined : not(folders.deleted)))
    .orderBy(folders.order, folders.id);
  const allFolders = rows.map((row) => toFolder(access, row));
  const visibleIds = new Set(allFolders.flatMap((folder) => (folder.level ? folder.pathIds : [])));
  const foldersByParentId = groupRows(
    allFolders.filter(({ id }) => visibleIds.has(id)),
    (folder) => folder.parentId,
  );
  const listSubtree = (parentId: string | null): Folder[] =>
    (foldersByParentId.get(parentId) ?? []).flatMap((folder) => [folder, ...listSubtree(folder.id)]);
  return listSubtree(null);
}

export async function listFoldersWithReaders(
  database: Database,
  access: ProjectAccess,
): Promise<{ folders: Folder[]; readerGrants: ReaderGrant[] }> {
  const [visibleFolders, projectGrants] = await awaitSteps([
    listVisibleFolders(database, access),
    database
      .select({ folderId: grants.folderId, principalId: grants.principalId })
      .from(grants)
      .where(eq(grants.projectId, access.project.id)),
  ]);
  const visibleIds = new Set(visibleFolders.map(({ id }) => id));
  return {
    folders: visibleFolders,
    readerGrants: projectGrants.filter(({ folderId }) => folderId === null || visibleIds.has(folderId)),
  };
}
