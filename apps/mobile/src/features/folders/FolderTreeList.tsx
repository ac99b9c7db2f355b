import type { Folder } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, List, LoadingState, Row } from '../../ui';
import { useProjectFolders } from './folder-hooks';
import { IndentedFolderIcon } from './IndentedFolderIcon';

/** Returns the folders with each parent directly before its subtree. Siblings keep their order. */
function sortAsTree(folders: Folder[]): Folder[] {
  const childrenByParentId = new Map<string | null, Folder[]>();
  for (const folder of folders) {
    const siblings = childrenByParentId.get(folder.parentId) ?? [];
    siblings.push(folder);
    childrenByParentId.set(folder.parentId, siblings);
  }
  const listSubtree = (parentId: string | null): Folder[] =>
    (childrenByParentId.get(parentId) ?? []).flatMap((folder) => [folder, ...listSubtree(folder.id)]);
  return listSubtree(null);
}

interface FolderTreeListProps {
  projectId: string;
  /** Where the moved item lies now. It is marked, and cannot be selected. */
  currentFolderId?: string | null;
  canSelect: (folder: Folder) => boolean;
  onSelect: (folder: Folder) => void;
}

/** All selectable folders of a project at once, so that each is one tap away. */
export function FolderTreeList({ projectId, currentFolderId, canSelect, onSelect }: FolderTreeListProps): ReactNode {
  const { t } = useTranslation('projects');
  const folders = useProjectFolders(projectId);
  if (!folders) return <LoadingState />;
  const visibleIds = new Set(folders.filter(canSelect).flatMap(({ pathIds }) => pathIds));
  return (
    <List
      data={sortAsTree(folders.filter(({ id }) => visibleIds.has(id)))}
      keyExtractor={({ id }) => id}
      estimatedItemSize={56}
      ListEmptyComponent={<EmptyState icon="folder" title={t('folder.noneEditable')} />}
      renderItem={({ item }) => {
        const isCurrent = item.id === currentFolderId;
        const isSelectable = !isCurrent && canSelect(item);
        return (
          <Row
            title={item.name}
            value={isCurrent ? t('folder.current') : undefined}
            color={isSelectable ? 'text' : 'textMuted'}
            leading={
              <IndentedFolderIcon depth={item.pathIds.length - 1} color={isSelectable ? 'primary' : 'textMuted'} />
            }
            onPress={isSelectable ? () => onSelect(item) : undefined}
          />
        );
      }}
    />
  );
}
