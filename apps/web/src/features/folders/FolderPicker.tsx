import { Button, Select, Stack, type SelectProps } from '@mantine/core';
import { hasLevel, type AccessLevel, type Folder } from '@project-documentation/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { useCompany } from '../../api/use-company';
import { commonText, projectText } from '../../i18n/texts';
import { closeDialog, openDialog } from '../../ui/dialogs';
import { reportFailure } from '../../ui/feedback';
import { listEntityOptions } from '../../ui/inputs';
import { useProjectData } from '../projects/project-data';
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

interface FolderPickerProps {
  title: string;
  projectId: string;
  allowsOtherProjects?: boolean;
  onSelect: (folder: Folder) => unknown;
}

function FolderPicker({ projectId: initialProjectId, allowsOtherProjects, onSelect }: FolderPickerProps): ReactNode {
  const activeProjects = useCompany().projects.filter(({ status }) => status === 'active');
  const [projectId, setProjectId] = useState(initialProjectId);
  const [folderId, setFolderId] = useState<string | null>(null);
  const projectData = useProjectData(projectId).data;
  const folder = projectData?.findFolder(folderId ?? undefined);

  async function submitFolder(): Promise<void> {
    closeDialog();
    if (folder) await onSelect(folder);
  }

  return (
    <Stack>
      {allowsOtherProjects && (
        <Select
          searchable
          limit={200}
          label={commonText.project}
          data={listEntityOptions(activeProjects)}
          value={projectId}
          onChange={(value) => setProjectId(value ?? projectId)}
        />
      )}
      <FolderSelect
        key={projectId}
        folders={projectData?.folders ?? []}
        requiredLevel="edit"
        placeholder={projectText.folder.choose}
        value={folderId}
        onChange={setFolderId}
      />
      <Button variant="filled" ml="auto" disabled={!folder} onClick={() => reportFailure(submitFolder())}>
        {commonText.choose}
      </Button>
    </Stack>
  );
}

export function pickFolder(props: FolderPickerProps): void {
  openDialog(props.title, <FolderPicker {...props} />);
}
