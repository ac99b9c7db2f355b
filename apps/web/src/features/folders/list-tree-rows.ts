import type { Folder } from '@project-documentation/domain';

export const TREE_ROW_HEIGHT = 32;
export const TREE_INDENT = 14;

export interface TreeRow {
  folder: Folder;
  hasChildren: boolean;
  isExpanded: boolean;
}

/** Returns the folders whose ancestors are all expanded, in display order. */
export function listTreeRows(folders: Folder[], isFolderExpanded: (folder: Folder) => boolean): TreeRow[] {
  const childrenByParentId = Map.groupBy(
    folders.toSorted((first, second) => first.order - second.order),
    ({ parentId }) => parentId,
  );
  const listRows = (parentId: string | null): TreeRow[] =>
    (childrenByParentId.get(parentId) ?? []).flatMap((folder) => {
      const row = { folder, hasChildren: childrenByParentId.has(folder.id), isExpanded: isFolderExpanded(folder) };
      return row.isExpanded ? [row, ...listRows(folder.id)] : row;
    });
  return listRows(null);
}
