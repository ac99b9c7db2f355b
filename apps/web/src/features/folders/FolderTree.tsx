import { ActionIcon, Group, Text } from '@mantine/core';
import { hasLevel } from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import { ChevronDownIcon, ChevronRightIcon, FolderIcon, FolderPlusIcon } from 'lucide-react';
import { useMemo, useState, type DragEvent, type ReactNode } from 'react';
import { NavLink, useParams } from 'react-router';
import { desktopText, projectText } from '../../i18n/texts';
import { buildProjectPath } from '../../navigation/use-url-parameters';
import { IconButton } from '../../ui/buttons';
import { VirtualList } from '../../ui/VirtualList';
import type { ProjectData } from '../projects/project-data';
import { promptForFolder } from './folder-actions';
import { listTreeRows, TREE_INDENT, TREE_ROW_HEIGHT, type TreeRow } from './list-tree-rows';
import { startDrag, useFolderDrop } from './use-folder-drop';

/** A tree of up to this many folders starts with its first level open. */
const SMALL_TREE_SIZE = 40;

function FolderTreeRow({
  row: { folder, hasChildren, isExpanded },
  projectData,
  onToggle,
}: {
  row: TreeRow;
  projectData: ProjectData;
  onToggle: () => void;
}): ReactNode {
  const dropProps = useFolderDrop(projectData, folder, { acceptsMoves: true });
  const ToggleIcon = isExpanded ? ChevronDownIcon : ChevronRightIcon;
  return (
    <div
      className="navigation-item"
      style={{ margin: '0 8px', gap: 2, paddingLeft: 6 + (folder.pathIds.length - 1) * TREE_INDENT }}
      {...dropProps}
    >
      {hasChildren ? (
        <ActionIcon
          size={24}
          variant="subtle"
          color="neutral"
          aria-expanded={isExpanded}
          aria-label={formatMessage(desktopText.subfoldersOf, { name: folder.name })}
          onClick={onToggle}
        >
          <ToggleIcon size={16} />
        </ActionIcon>
      ) : (
        <FolderIcon size={16} style={{ margin: 4 }} />
      )}
      <Text
        component={NavLink}
        to={buildProjectPath(folder.projectId, folder.id)}
        className="plain-link"
        flex={1}
        lh={`${TREE_ROW_HEIGHT}px`}
        fw="inherit"
        pl={2}
        truncate
        title={folder.name}
        draggable={hasLevel(projectData.getWriteLevel(folder.id), 'manage')}
        onDragStart={(event: DragEvent) => startDrag(event, { folder })}
      >
        {folder.name}
      </Text>
    </div>
  );
}

export function FolderTree({ projectData }: { projectData: ProjectData }): ReactNode {
  const { project, folders, findFolder, getWriteLevel } = projectData;
  const openFolder = findFolder(useParams().folderId);
  const [expansionById, setExpansionById] = useState<Record<string, boolean>>({});
  const [revealedFolderId, setRevealedFolderId] = useState<string>();
  if (openFolder && openFolder.id !== revealedFolderId) {
    setRevealedFolderId(openFolder.id);
    setExpansionById({ ...expansionById, ...Object.fromEntries(openFolder.pathIds.map((id) => [id, true])) });
  }
  const rows = useMemo(
    () =>
      listTreeRows(
        folders,
        ({ id, parentId }) => expansionById[id] ?? (!parentId && folders.length <= SMALL_TREE_SIZE),
      ),
    [folders, expansionById],
  );

  function renderRow(index: number): ReactNode {
    const row = rows[index];
    return (
      row && (
        <FolderTreeRow
          row={row}
          projectData={projectData}
          onToggle={() => setExpansionById({ ...expansionById, [row.folder.id]: !row.isExpanded })}
        />
      )
    );
  }

  return (
    <>
      <Group className="section" justify="space-between" p="4px 8px 0 18px" h={40}>
        <h2 className="section-title">{projectText.folder.folders}</h2>
        {hasLevel(getWriteLevel(), 'manage') && (
          <IconButton
            icon={FolderPlusIcon}
            label={projectText.folder.new}
            onClick={() => promptForFolder(project.id)}
          />
        )}
      </Group>
      <VirtualList
        rowCount={rows.length}
        rowHeight={TREE_ROW_HEIGHT}
        revealedIndex={rows.findIndex(({ folder }) => folder === openFolder)}
        renderRow={renderRow}
      />
    </>
  );
}
