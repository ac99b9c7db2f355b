import { matchesProject } from '@project-documentation/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, List, Panel, SearchField } from '../../ui';
import type { ProjectListItem } from './project-queries';
import { ProjectRow } from './ProjectRow';

/** A searchable list of projects, for a sheet. Favourites come first. */
export function ProjectChoiceList({
  projects,
  onSelect,
}: {
  projects: ProjectListItem[];
  onSelect: (projectId: string) => void;
}): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const [searchText, setSearchText] = useState('');
  const matches = projects.filter((project) => matchesProject(project, searchText));
  return (
    <>
      <Panel>
        <SearchField label={t('list.search')} value={searchText} onChange={setSearchText} />
      </Panel>
      <List
        data={matches.sort((first, second) => Number(second.isFavorite) - Number(first.isFavorite))}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={<EmptyState icon="folders" title={t('common:noMatches')} />}
        renderItem={({ item }) => <ProjectRow project={item} onPress={() => onSelect(item.id)} />}
      />
    </>
  );
}
