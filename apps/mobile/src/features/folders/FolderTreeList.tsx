import { spacing } from '@project-documentation/design-tokens';
import type { Folder } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Icon, List, LoadingState, Row } from '../../ui';
import { useProjectFolders } from './folder-hooks';

const MAX_INDENT_DEPTH = 6;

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
  canSelect: (folder: Folder) => boolean;
  onSelect: (folder: Folder) => void;
}

/** All selectable folders of a project at once, so that each is one tap away. */
export function FolderTreeList({ projectId, canSelect, onSelect }: FolderTreeListProps): ReactNode {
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
        const isSelectable = canSelect(item);
        const marginLeft = Math.min(item.pathIds.length - 1, MAX_INDENT_DEPTH) * spacing.xl;
        return (
          <Row
            title={item.name}
            color={isSelectable ? 'text' : 'textMuted'}
            leading={
              <View style={{ marginLeft }}>
                <Icon name="folder" color={isSelectable ? 'primary' : 'textMuted'} />
              </View>
            }
            onPress={isSelectable ? () => onSelect(item) : undefined}
          />
        );
      }}
    />
  );
}
