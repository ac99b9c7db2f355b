import { hasLevel } from '@project-documentation/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenProject } from '../../runtime/hooks';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { Banner, EmptyState, Inline, PendingState, Screen, Toolbar, useRowLimit } from '../../ui';
import { FirstSyncState } from '../projects/FirstSyncState';
import { AddMemoBar } from './AddMemoBar';
import { Breadcrumb } from './Breadcrumb';
import { useCaptureFolders } from './folder-hooks';
import { listFolderCards, listSubfolders, type FolderContext, type MemoFilter } from './folder-queries';
import { FolderContentList } from './FolderContentList';
import { FolderHeader } from './FolderHeader';
import { MemoListControls } from './MemoListControls';
import { ProjectCameraButton } from './ProjectCameraButton';
import { SelectionBar } from './SelectionBar';
import { useMemoSelection } from './use-memo-selection';

const PAGE_SIZE = 60;

export function FolderView({ context }: { context: FolderContext }): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const { project, folder, target } = context;
  const { isLoaded } = useOpenProject(project.id);
  const captureFolders = useCaptureFolders(project.id);
  const { limit, loadMore } = useRowLimit(PAGE_SIZE);
  const [filter, setFilter] = useState<MemoFilter>({});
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
  const selection = useMemoSelection(target.targetId, filter, canAdd);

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
    if (!folder) return <EmptyState icon="folder" title={t('folder.noSubfolders')} />;
    if (project.status === 'archived') return <EmptyState icon="archive" title={t('folder.emptyArchived')} />;
    return (
      <EmptyState
        icon="images"
        title={t('folder.emptyTitle')}
        message={t(canAdd ? 'folder.emptyMessage' : 'folder.emptyReadOnly')}
      />
    );
  }

  function renderFooter(): ReactNode {
    if (!folder)
      return captureFolders.length > 0 && <ProjectCameraButton label={t('folder.camera')} folders={captureFolders} />;
    if (!canAdd) return null;
    if (!selection?.memoIds) return <AddMemoBar folderId={folder.id} />;
    return <SelectionBar context={context} cards={selection.cards} onClose={selection.close} />;
  }

  return (
    <Screen footer={renderFooter()}>
      {!selection?.memoIds && (
        <FolderHeader context={context} onSelectMemos={cards.length > 0 ? selection?.start : undefined} />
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
        selection={selection}
        emptyState={renderEmptyState()}
        onEndReached={() => loadMore(cards.length)}
      />
    </Screen>
  );
}
