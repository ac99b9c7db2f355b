import { hasLevel } from '@project-documentation/domain';
import { getAccountValue } from '../../database/account-values';
import type { Reader } from '../../database/database';
import { getFolderContext } from '../folders/folder-queries';

export interface CaptureFolder {
  id: string;
  projectId: string;
  name: string;
  projectName: string;
}

/** Null unless the user can add memos to the folder. */
export async function findCaptureFolder(reader: Reader, folderId: string): Promise<CaptureFolder | null> {
  const context = await getFolderContext(reader, { targetType: 'folder', targetId: folderId });
  if (!context || !hasLevel(context.writeLevel, 'edit')) return null;
  return { id: folderId, projectId: context.project.id, name: context.name, projectName: context.project.name };
}

/** The folder of the last memo that was created on this device. */
export async function findLastFolder(reader: Reader): Promise<CaptureFolder | null> {
  const folderId = await getAccountValue(reader, 'lastFolderId');
  return folderId ? findCaptureFolder(reader, folderId) : null;
}
