import { hasLevel } from '@project-documentation/domain';
import { eq } from 'drizzle-orm';
import { getAccountValue } from '../../database/account-values';
import type { Reader } from '../../database/database';
import { folders, projects } from '../../database/schema';

export interface CaptureFolder {
  id: string;
  projectId: string;
  name: string;
  projectName: string;
}

/** Null unless the user can add memos to the folder. */
export async function findCaptureFolder(reader: Reader, folderId: string): Promise<CaptureFolder | null> {
  const [row] = await reader
    .select({ folder: folders, project: projects })
    .from(folders)
    .innerJoin(projects, eq(projects.id, folders.projectId))
    .where(eq(folders.id, folderId));
  if (row?.project.status !== 'active' || !hasLevel(row.folder.level, 'edit')) return null;
  return { id: folderId, projectId: row.project.id, name: row.folder.name, projectName: row.project.name };
}

/** The folder of the last memo that was created on this device. */
export async function findLastFolder(reader: Reader): Promise<CaptureFolder | null> {
  const folderId = await getAccountValue(reader, 'lastFolderId');
  return folderId ? findCaptureFolder(reader, folderId) : null;
}
