import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefreshControl } from '../../api/use-refresh-control';
import { useDates } from '../../i18n/use-dates';
import type { MemoCard } from '../../memos/displayed-memo';
import { toFolderTarget, useOpenMemo } from '../../navigation/actions';
import type { ProjectsScreenProps } from '../../navigation/params';
import { useSettings } from '../../runtime/hooks';
import { Chevron, Icon, Inline, joinDetails, List, Row, SectionHeader, UnreadDot } from '../../ui';
import { MemoCardRow } from '../memos/MemoCardRow';
import { MemoTile, TileRow, useGridColumnCount } from '../memos/MemoTile';
import { ProjectFooter, ProjectOverview } from '../projects/ProjectOverview';
import { buildFolderItems, type FolderItem } from './build-folder-items';
import type { FolderContext, Subfolder } from './folder-queries';
import type { MemoSelection } from './use-memo-selection';

interface FolderContentListProps {
  context: FolderContext;
  subfolders: Subfolder[];
  cards: MemoCard[];
  selection: MemoSelection | undefined;
  emptyState: ReactElement;
  onEndReached: () => void;
}

export function FolderContentList(props: FolderContentListProps): ReactNode {
  const { context, subfolders, cards, selection, emptyState, onEndReached } = props;
  const { t } = useTranslation('projects');
  const { formatDay } = useDates();
  const refreshControl = useRefreshControl();
  const openMemo = useOpenMemo();
  const isGrid = useSettings().folderLayout === 'grid';
  const gridColumnCount = useGridColumnCount();
  const columnCount = isGrid ? gridColumnCount : 1;

  const selectedIds = selection?.memoIds;

  function renderItem({ item }: { item: FolderItem }): ReactNode {
    if (item.type === 'folder') return <SubfolderRow folder={item.folder} />;
    if (item.type === 'day') {
      const action = selectedIds && { label: t('selection.selectDay'), onPress: () => selection.selectDay(item.date) };
      return <SectionHeader title={formatDay(item.date)} action={action ?? undefined} />;
    }
    const Card = isGrid ? MemoTile : MemoCardRow;
    const elements = item.cards.map((card) => (
      <Card
        key={card.id}
        card={card}
        isSelected={selectedIds?.includes(card.id)}
        onPress={selectedIds ? selection.toggleMemo : openMemo}
        onLongPress={selection?.toggleMemo}
      />
    ));
    return isGrid ? <TileRow>{elements}</TileRow> : elements;
  }

  return (
    <List
      key={columnCount}
      data={buildFolderItems(subfolders, cards, columnCount)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      ListEmptyComponent={emptyState}
      ListHeaderComponent={
        context.folder ? null : (
          <>
            <ProjectOverview project={context.project} />
            <SectionHeader title={t('folder.folders')} />
          </>
        )
      }
      ListFooterComponent={context.folder ? null : <ProjectFooter projectId={context.project.id} />}
    />
  );
}

function SubfolderRow({ folder }: { folder: Subfolder }): ReactNode {
  const { t } = useTranslation(['common', 'projects']);
  const navigation = useNavigation<ProjectsScreenProps<'Folder'>['navigation']>();
  return (
    <Row
      leading={<Icon name="folder" size={26} color="primary" />}
      title={folder.name}
      subtitle={joinDetails([
        folder.folderCount > 0 && t('folderCount', { count: folder.folderCount }),
        folder.memoCount > 0 && t('memoCount', { count: folder.memoCount }),
      ])}
      trailing={
        <Inline>
          {folder.hasUnreadMemos && <UnreadDot label={t('projects:folder.hasUnread')} />}
          <Chevron />
        </Inline>
      }
      onPress={() => navigation.push('Folder', toFolderTarget(folder.id))}
    />
  );
}
