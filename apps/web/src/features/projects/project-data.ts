import {
  routes,
  type AccessLevel,
  type Folder,
  type Project,
  type ProjectAudience,
  type Target,
} from '@project-documentation/domain';
import { useMemo } from 'react';
import { useOutletContext } from 'react-router';
import { useApiQuery } from '../../api/queries';
import { useCompany } from '../../api/use-company';

export interface ProjectData {
  project: Project;
  /** Parents come before their children. */
  folders: Folder[];
  audience: ProjectAudience;
  findFolder: (folderId: string | undefined) => Folder | undefined;
  /** The level for changes in a folder, or in the whole project. It is null in an archived project. */
  getWriteLevel: (folderId?: string) => AccessLevel | null;
}

export function useProjectData(projectId: string | undefined): {
  data: ProjectData | undefined;
  error: Error | null;
  refetch: () => unknown;
} {
  const { findProject, users, groups } = useCompany();
  const project = findProject(projectId);
  // Server events invalidate the list, so a second component that needs it sends no request.
  const {
    data: folderList,
    error,
    refetch,
  } = useApiQuery(
    routes.listFolders,
    { params: { id: projectId ?? '' } },
    { enabled: Boolean(projectId), staleTime: Infinity },
  );
  const data = useMemo((): ProjectData | undefined => {
    if (!project || !folderList) return undefined;
    const foldersById = new Map<string | undefined, Folder>(folderList.items.map((folder) => [folder.id, folder]));
    return {
      project,
      folders: folderList.items,
      audience: { project, users, groups, readerGrants: folderList.readerGrants },
      findFolder: (folderId) => foldersById.get(folderId),
      getWriteLevel: (folderId) =>
        project.status === 'archived' ? null : (foldersById.get(folderId) ?? project).level,
    };
  }, [project, folderList, users, groups]);
  return { data, error, refetch };
}

/** For the pages inside ProjectLayout. */
export const useOpenProject = (): ProjectData => useOutletContext<ProjectData>();

export function buildTarget(project: Project, folder?: Folder): Target {
  return folder ? { targetType: 'folder', targetId: folder.id } : { targetType: 'project', targetId: project.id };
}
