import { Flex, Select, Stack, Text, TextInput } from '@mantine/core';
import { hasLevel, matchesSearch, type Folder } from '@project-documentation/domain';
import { FolderIcon, SearchIcon, SearchXIcon } from 'lucide-react';
import { useState, type KeyboardEvent, type ReactNode } from 'react';
import { useCompany } from '../../api/use-company';
import { commonText, desktopText, projectText } from '../../i18n/texts';
import { closeDialog, openDialog } from '../../ui/dialogs';
import { reportFailure } from '../../ui/feedback';
import { listEntityOptions } from '../../ui/inputs';
import { QueryView } from '../../ui/states';
import { VirtualList } from '../../ui/VirtualList';
import { useProjectData } from '../projects/project-data';
import { listTreeRows, TREE_INDENT, TREE_ROW_HEIGHT } from './list-tree-rows';

const VISIBLE_ROW_COUNT = 11.5;

interface FolderPickerProps {
  title: string;
  projectId: string;
  allowsOtherProjects?: boolean;
  /** Defaults to the folders with edit level. */
  isSelectable?: (folder: Folder) => boolean;
  onSelect: (folder: Folder) => unknown;
}

function FolderPicker({
  projectId: initialProjectId,
  allowsOtherProjects,
  isSelectable = ({ level }) => hasLevel(level, 'edit'),
  onSelect,
}: FolderPickerProps): ReactNode {
  const activeProjects = useCompany().projects.filter(({ status }) => status === 'active');
  const [projectId, setProjectId] = useState(initialProjectId);
  const [filterText, setFilterText] = useState('');
  const query = useProjectData(projectId);
  const folders =
    query.data &&
    listTreeRows(query.data.folders, () => true)
      .map(({ folder }) => folder)
      .filter((folder) => !filterText || (isSelectable(folder) && matchesSearch([folder.path], filterText)));

  async function submitFolder(folder: Folder): Promise<void> {
    closeDialog();
    await onSelect(folder);
  }

  function submitOnlyMatch(event: KeyboardEvent): void {
    // The same Enter would otherwise press the button that gets the focus back.
    event.preventDefault();
    if (folders?.[0] && folders.length === 1 && filterText) reportFailure(submitFolder(folders[0]));
  }

  function renderRow(index: number): ReactNode {
    const folder = folders?.[index];
    if (!folder) return null;
    const depth = filterText ? 0 : folder.pathIds.length - 1;
    return (
      <button
        type="button"
        className="navigation-item"
        title={folder.path}
        disabled={!isSelectable(folder)}
        onClick={() => reportFailure(submitFolder(folder))}
      >
        <FolderIcon size={16} style={{ marginLeft: depth * TREE_INDENT }} />
        <Text span truncate>
          {filterText ? folder.path : folder.name}
        </Text>
      </button>
    );
  }

  return (
    <Stack gap="sm">
      {allowsOtherProjects && activeProjects.length > 1 && (
        <Select
          searchable
          limit={200}
          label={commonText.project}
          data={listEntityOptions(activeProjects)}
          value={projectId}
          onChange={(value) => setProjectId(value ?? projectId)}
        />
      )}
      <TextInput
        data-autofocus
        type="search"
        aria-label={desktopText.searchFolders}
        placeholder={desktopText.searchFolders}
        leftSection={<SearchIcon size={16} />}
        value={filterText}
        onChange={(event) => setFilterText(event.target.value)}
        onKeyDown={(event) => event.key === 'Enter' && submitOnlyMatch(event)}
      />
      <Flex h={VISIBLE_ROW_COUNT * TREE_ROW_HEIGHT}>
        <QueryView
          query={{ ...query, data: folders }}
          empty={{ icon: SearchXIcon, title: filterText ? commonText.noMatches : projectText.folder.noneEditable }}
        >
          {({ length }) => <VirtualList rowCount={length} rowHeight={TREE_ROW_HEIGHT} renderRow={renderRow} />}
        </QueryView>
      </Flex>
    </Stack>
  );
}

/** Shows a project's folder tree. One click chooses a folder. */
export function pickFolder(props: FolderPickerProps): void {
  openDialog(props.title, <FolderPicker {...props} />);
}
