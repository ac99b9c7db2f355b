import { hasLevel } from '@project-documentation/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenProject } from '../../runtime/hooks';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { Banner, EmptyState, Inline, PendingState, Screen, Toolbar, useRowLimit } from '../../ui';
import { FirstSyncState } from '../projects/FirstSyncState';
import { AddMemoBar } from './AddMemoBar';
import { Breadcrumb } from './Breadcrumb';
import { listFolderCards, listSubfolders, type FolderContext, type MemoFilter } from './folder-queries';
import { FolderContentList } from './FolderContentList';
import { FolderHeader } from './FolderHeader';
import { MemoListControls } from './MemoListControls';
import { ProjectCameraButton } from './ProjectCameraButton';
import { SelectionBar } from './SelectionBar';

const PAGE_SIZE = 60;

export function FolderView({ context }: { context: FolderContext }): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const { project, folder, target } = context;
  const { isLoaded } = useOpenProject(project.id);
  const { limit, loadMore } = useRowLimit(PAGE_SIZE);
  const [filter, setFilter] = useState<MemoFilter>({});
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const subfolderQuery = useDatabaseQuery({
    key: ['subfolders', target.targetId],
    topics: ['folders', `projectMemos:${project.id}`],
    query: (reader) => listSubfolders(reader, project.id, folder?.id ?? null),
  });
  const cardQuery = useDatabaseQuery({
    key: ['folderCards', target.targetId, filter, limit],
    topics: [`folderMemos:${target.targetId}`],
    query: (reader) => listFolderCards(reader, target.targetId, filter, limit),
    keepsPreviousData: true,
  });
  const cards = cardQuery.data ?? [];
  const isFiltered = Object.values(filter).some(Boolean);
  const canAdd = folder !== null && hasLevel(context.writeLevel, 'edit');

  function renderEmptyState(): ReactElement {
    if (!cardQuery.data || !subfolderQuery.data)
      return <PendingState query={cardQuery.data ? subfolderQuery : cardQuery} />;
    if (!isLoaded) return <FirstSyncState />;
    if (isFiltered) {
      return (
        <EmptyState
          icon="list-filter"
          title={t('common:noMatches')}
          action={{ label: t('filter.clear'), variant: 'secondary', onPress: () => setFilter({}) }}
        />
      );
    }
    return (
      <EmptyState
        icon="images"
        title={t('folder.emptyTitle')}
        message={t(canAdd ? 'folder.emptyMessage' : 'folder.emptyReadOnly')}
      />
    );
  }

  function renderFooter(): ReactNode {
    if (!folder) return hasLevel(context.writeLevel, 'edit') && <ProjectCameraButton projectId={project.id} />;
    if (!canAdd) return null;
    if (!selectedIds) return <AddMemoBar folderId={folder.id} />;
    const selectedCards = cards.filter(({ id }) => selectedIds.includes(id));
    return <SelectionBar context={context} cards={selectedCards} onClose={() => setSelectedIds(null)} />;
  }

  return (
    <Screen footer={renderFooter()}>
      {!(canAdd && selectedIds) && (
        <FolderHeader
          context={context}
          onSelectMemos={canAdd && cards.length > 0 ? () => setSelectedIds([]) : undefined}
        />
      )}
      {folder && (
        <Toolbar>
          <Inline gap="xs">
            <Breadcrumb project={project} folder={folder} />
            {(cards.length > 0 || isFiltered) && (
              <MemoListControls folderId={folder.id} filter={filter} onChange={setFilter} />
            )}
          </Inline>
        </Toolbar>
      )}
      {project.status === 'archived' && <Banner tone="neutral" icon="archive" message={t('project.archivedNotice')} />}
      <FolderContentList
        context={context}
        subfolders={isFiltered ? [] : (subfolderQuery.data ?? [])}
        cards={cards}
        selectedIds={canAdd ? selectedIds : null}
        onChangeSelection={canAdd ? setSelectedIds : undefined}
        emptyState={renderEmptyState()}
        onEndReached={() => loadMore(cards.length)}
      />
    </Screen>
  );
}
