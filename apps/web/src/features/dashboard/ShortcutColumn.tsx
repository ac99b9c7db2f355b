import { routes, type Dashboard } from '@project-documentation/domain';
import { FolderIcon, FoldersIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { useCompany } from '../../api/use-company';
import { commonText, defectText, homeText } from '../../i18n/texts';
import { buildProjectPath } from '../../navigation/use-url-parameters';
import { Row, RowSection } from '../../ui/layout';
import { MemoRow } from '../memos/MemoRow';

const MAX_LISTED_PROJECTS = 8;

export function ShortcutColumn({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { projects, findProject } = useCompany();
  const favorites = useApiQuery(routes.listFavorites, {}).data?.items ?? [];
  const newestProjects = projects
    .filter(({ id, status }) => status === 'active' && !favorites.some(({ targetId }) => targetId === id))
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt))
    .slice(0, MAX_LISTED_PROJECTS);
  const favoriteRows = favorites.map(({ targetType, targetId, projectId, name }) => {
    const isFolder = targetType === 'folder';
    const project = findProject(projectId);
    return (
      <Row
        key={targetId}
        icon={isFolder ? FolderIcon : FoldersIcon}
        title={name}
        details={[isFolder ? project?.name : project?.address]}
        to={buildProjectPath(projectId, isFolder ? targetId : null)}
      />
    );
  });
  return (
    <>
      <RowSection title={homeText.dashboard.favorites} rows={favoriteRows} />
      <RowSection
        title={defectText.assignedToMe}
        rows={dashboard.assignedDefects.map((memo) => (
          <MemoRow key={memo.id} memo={memo} />
        ))}
      />
      <RowSection
        title={commonText.tabs.projects}
        rows={newestProjects.map(({ id, name, address }) => (
          <Row key={id} icon={FoldersIcon} title={name} details={[address]} to={buildProjectPath(id)} />
        ))}
      />
    </>
  );
}
