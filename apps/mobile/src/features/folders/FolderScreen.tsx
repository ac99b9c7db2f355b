import type { ApiClient } from '@project-documentation/api-client';
import { routes } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import type { ProjectsScreenProps } from '../../navigation/params';
import { PendingState } from '../../ui';
import { useFolderContext } from './folder-hooks';
import { FolderView } from './FolderView';
import { MissingContent } from './MissingContent';

export function FolderScreen({ route }: ProjectsScreenProps<'Folder'>): ReactNode {
  const target = route.params;
  const query = useFolderContext(target);
  if (query.data) return <FolderView key={target.targetId} context={query.data} />;
  if (query.data === undefined) return <PendingState query={query} />;

  async function fetchProjectId(client: ApiClient): Promise<string> {
    const params = { id: target.targetId };
    if (target.targetType === 'project') return (await client.request(routes.getProject, { params })).id;
    return (await client.request(routes.getFolder, { params })).projectId;
  }
  return <MissingContent id={target.targetId} fetchProjectId={fetchProjectId} />;
}
