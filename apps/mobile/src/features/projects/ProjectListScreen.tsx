import { isManagerOrAdmin, matchesProject, type Project } from '@project-documentation/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefreshControl } from '../../api/use-refresh-control';
import { toProjectTarget } from '../../navigation/actions';
import type { ProjectsScreenProps } from '../../navigation/params';
import { useCurrentUser } from '../../runtime/hooks';
import {
  Button,
  Chip,
  ChipBar,
  EmptyState,
  Header,
  Inset,
  List,
  PendingState,
  Screen,
  SearchField,
  Toolbar,
} from '../../ui';
import { NoProjectsState } from './NoProjectsState';
import { ProjectRow } from './ProjectRow';
import { useProjects } from './use-projects';

export function ProjectListScreen({ navigation }: ProjectsScreenProps<'ProjectList'>): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const { role } = useCurrentUser();
  const query = useProjects();
  const refreshControl = useRefreshControl();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<Project['status']>('active');
  const matchingProjects = (query.data ?? []).filter((project) => matchesProject(project, searchText));
  const visibleProjects = matchingProjects.filter((project) => project.status === status);

  function renderEmptyState(): ReactElement {
    if (!query.data) return <PendingState query={query} />;
    if (status === 'active' && matchingProjects.length > 0) {
      return (
        <EmptyState
          icon="archive"
          title={t('list.noActive')}
          action={{ label: t('list.showArchived'), variant: 'secondary', onPress: () => setStatus('archived') }}
        />
      );
    }
    if (searchText !== '')
      return <EmptyState icon="search" title={t('common:noMatches')} message={t('list.noMatchesMessage')} />;
    if (status === 'active') return <NoProjectsState />;
    return <EmptyState icon="archive" title={t('list.noArchived')} message={t('list.noArchivedMessage')} />;
  }

  const footer = isManagerOrAdmin(role) && status === 'active' && matchingProjects.length > 0 && (
    <Button
      label={t('project.new')}
      icon="plus"
      variant="secondary"
      onPress={() => navigation.navigate('ProjectEditor')}
    />
  );
  return (
    <Screen footer={footer}>
      <Header title={t('common:tabs.projects')} />
      <Toolbar>
        <Inset>
          <SearchField label={t('list.search')} value={searchText} onChange={setSearchText} />
        </Inset>
        <ChipBar>
          <Chip label={t('list.active')} isSelected={status === 'active'} onPress={() => setStatus('active')} />
          <Chip
            label={t('list.archived')}
            icon="archive"
            isSelected={status === 'archived'}
            onPress={() => setStatus('archived')}
          />
        </ChipBar>
      </Toolbar>
      <List
        data={visibleProjects}
        keyExtractor={({ id }) => id}
        refreshControl={refreshControl}
        ListEmptyComponent={renderEmptyState()}
        renderItem={({ item }) => (
          <ProjectRow project={item} onPress={() => navigation.navigate('Folder', toProjectTarget(item.id))} />
        )}
      />
    </Screen>
  );
}
