import { randomUUID } from 'node:crypto';
import { and, eq, isNull, not, sql } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { prepareQuery } from '../../database/queries';
import { folders, type FolderRow, type ProjectRow } from '../../database/schema';
import { requireRow } from '../../errors';
import { generateQrCode } from '../projects/qr-codes';

const selectFolder = prepareQuery('select_folder', (database) =>
  database
    .select()
    .from(folders)
    .where(eq(folders.id, sql.placeholder('folderId'))),
);

export async function getFolderRow(database: Database, folderId: string): Promise<FolderRow> {
  const [folder] = await selectFolder(database, { folderId });
  return requireRow(folder, `folder ${folderId}`);
}

export function listChildFolders(database: Database, projectId: string, parentId: string | null): Promise<FolderRow[]> {
  return database
    .select()
    .from(folders)
    .where(
      and(
        eq(folders.projectId, projectId),
        parentId ? eq(folders.parentId, parentId) : isNull(folders.parentId),
        not(folders.deleted),
      ),
    )
    .orderBy(folders.order, folders.id);
}

export function buildFolderPath(
  parent: FolderRow | null,
  { id, name }: Pick<FolderRow, 'id' | 'name'>,
): Pick<FolderRow, 'parentId' | 'path' | 'pathIds'> {
  if (!parent) return { parentId: null, path: name, pathIds: [id] };
  return { parentId: parent.id, path: `${parent.path}/${name}`, pathIds: [...parent.pathIds, id] };
}

export function buildFolderRow(
  project: ProjectRow,
  parent: FolderRow | null,
  { id = randomUUID(), name, order }: { id?: string; name: string; order: number },
): FolderRow {
  return {
    id,
    companyId: project.companyId,
    projectId: project.id,
    name,
    ...buildFolderPath(parent, { id, name }),
    order,
    qrCode: generateQrCode(),
    deleted: false,
  };
}
