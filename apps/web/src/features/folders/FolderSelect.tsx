import { Select, type SelectProps } from '@mantine/core';
import { hasLevel, type AccessLevel, type Folder } from '@project-documentation/domain';
import { useMemo, type ReactNode } from 'react';
import { commonText } from '../../i18n/texts';
import { listTreeRows } from './list-tree-rows';

/** Offers the folders on which the user has `requiredLevel`, by their paths. */
export function FolderSelect({
  folders,
  requiredLevel,
  ...props
}: SelectProps & { folders: Folder[]; requiredLevel: AccessLevel }): ReactNode {
  const options = useMemo(
    () =>
      listTreeRows(folders, () => true).flatMap(({ folder }) =>
        hasLevel(folder.level, requiredLevel) ? { value: folder.id, label: folder.path } : [],
      ),
    [folders, requiredLevel],
  );
  return (
    <Select
      searchable
      limit={200}
      allowDeselect={false}
      label={commonText.folder}
      nothingFoundMessage={commonText.noMatches}
      data={options}
      {...props}
    />
  );
}
