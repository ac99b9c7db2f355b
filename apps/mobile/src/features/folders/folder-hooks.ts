import type { Folder, Project, ProjectAudience, Target } from '@project-documentation/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { eq } from 'drizzle-orm';
import { readerGrants } from '../../database/schema';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { usePeople } from '../people/use-people';
import { getFolderContext, listCaptureFolders, listProjectFolders, type FolderContext } from './folder-queries';

export function useFolderContext(target: Target): UseQueryResult<FolderContext | null> {
  return useDatabaseQuery({
    key: ['folderContext', target.targetId],
    topics: ['projects', 'folders'],
    query: (reader) => getFolderContext(reader, { targetType: target.targetType, targetId: target.targetId }),
  });
}

export function useProjectFolders(projectId: string): Folder[] | undefined {
  return useDatabaseQuery({
    key: ['projectFolders', projectId],
    topics: ['folders'],
    query: (reader) => listProjectFolders(reader, projectId),
  }).data;
}

/** Up to two folders that accept memos, which tells apart none, one and several. Without projectId, of all projects. */
export function useCaptureFolders(projectId?: string): Pick<Folder, 'id' | 'projectId'>[] {
  const { data = [] } = useDatabaseQuery({
    key: ['captureFolders', projectId],
    topics: ['projects', 'folders'],
    query: (reader) => listCaptureFolders(reader, projectId, 2),
  });
  return data;
}

/** What listReaderIds needs to tell, also offline, who can read a folder. */
export function useProjectAudience(project: Project): ProjectAudience | undefined {
  const { users, groups } = usePeople();
  const { data } = useDatabaseQuery({
    key: ['readerGrants', project.id],
    topics: ['folders'],
    query: (reader) => reader.select().from(readerGrants).where(eq(readerGrants.projectId, project.id)),
  });
  return data && { project, users, groups, readerGrants: data };
}
