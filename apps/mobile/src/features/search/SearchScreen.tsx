import { findMatchRanges, parseSearchTerms, type Project } from '@project-documentation/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenMemo } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/params';
import {
  Banner,
  Chip,
  ChipBar,
  EmptyState,
  Header,
  HighlightedText,
  Inset,
  QueryList,
  Screen,
  SearchField,
  Sheet,
  Toolbar,
} from '../../ui';
import { MemoCardRow } from '../memos/MemoCardRow';
import { ProjectChoiceList } from '../projects/ProjectChoiceList';
import { useProjects } from '../projects/use-projects';
import { useSearch } from './use-search';

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactNode {
  const { t } = useTranslation(['home', 'common', 'projects']);
  const projects = useProjects().data ?? [];
  const [text, setText] = useState('');
  const [projectId, setProjectId] = useState(route.params?.projectId);
  const [isChoosingProject, setIsChoosingProject] = useState(false);
  const project = projects.find(({ id }) => id === projectId);

  function selectProject(id: string): void {
    setIsChoosingProject(false);
    setProjectId(id);
  }

  return (
    <Screen>
      <Header title={t('common:search')} />
      <Toolbar>
        <Inset>
          <SearchField label={t('search.field')} value={text} onChange={setText} autoFocus />
        </Inset>
        <ChipBar>
          {project ? (
            <Chip
              label={project.name}
              accessibilityLabel={t('common:removeItem', { name: project.name })}
              trailingIcon="x"
              isSelected
              onPress={() => setProjectId(undefined)}
            />
          ) : (
            <Chip
              label={t('projects:folder.allProjects')}
              trailingIcon="chevron-down"
              onPress={() => setIsChoosingProject(true)}
            />
          )}
        </ChipBar>
      </Toolbar>
      {parseSearchTerms(text).length === 0 ? (
        <View>
          <EmptyState icon="search" title={t('search.startTitle')} message={t('search.startMessage')} />
        </View>
      ) : (
        <SearchResults text={text} projectId={projectId} projects={projects} />
      )}
      {isChoosingProject && (
        <Sheet title={t('common:project')} isFullHeight onClose={() => setIsChoosingProject(false)}>
          <ProjectChoiceList projects={projects} onSelect={selectProject} />
        </Sheet>
      )}
    </Screen>
  );
}

function SearchResults({
  text,
  projectId,
  projects,
}: {
  text: string;
  projectId?: string;
  projects: Project[];
}): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const { query, isServerUnavailable, loadMore } = useSearch(text, projectId);
  const openMemo = useOpenMemo();
  const terms = parseSearchTerms(text);
  return (
    <QueryList
      query={query}
      header={isServerUnavailable ? <Banner tone="neutral" message={t('search.deviceOnly')} /> : undefined}
      emptyState={<EmptyState icon="search" title={t('common:noMatches')} message={t('search.noMatchesMessage')} />}
      onEndReached={loadMore}
      renderItem={({ card, snippet }) => (
        <MemoCardRow
          card={card}
          caption={projects.find(({ id }) => id === card.projectId)?.name}
          searchTerms={terms}
          onPress={openMemo}
        >
          {snippet && (
            <HighlightedText
              variant="secondary"
              numberOfLines={2}
              text={snippet}
              ranges={findMatchRanges(snippet, terms)}
            />
          )}
        </MemoCardRow>
      )}
    />
  );
}
