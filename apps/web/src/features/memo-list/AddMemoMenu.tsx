import { Button, Stack, Text } from '@mantine/core';
import { listUsableFormTemplates, type Folder, type FormTemplate, type MemoKind } from '@project-documentation/domain';
import { ClipboardPenIcon, FolderUpIcon, UploadIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { useCompany } from '../../api/use-company';
import { language } from '../../i18n/language';
import { commonText, desktopText, formText, projectText } from '../../i18n/texts';
import { buildProjectPath, useUrlParameters } from '../../navigation/use-url-parameters';
import { ActionMenu, type MenuAction } from '../../ui/ActionMenu';
import { AddButton } from '../../ui/buttons';
import { closeDialog, openDialog } from '../../ui/dialogs';
import { reportFailure } from '../../ui/feedback';
import { pickFiles } from '../../ui/pick-files';
import { pickFolder } from '../folders/FolderPicker';
import { importFiles } from '../import/import-actions';
import { listPickedEntries } from '../import/import-entries';
import { NewMemoForm } from '../memos/NewMemoForm';
import { KIND_ICONS } from '../memos/Thumbnail';
import { useOpenProject } from '../projects/project-data';

function FormTemplateList({ onSelect }: { onSelect: (template: FormTemplate) => void }): ReactNode {
  const templates = listUsableFormTemplates(useCompany().formTemplates, language);
  if (templates.length === 0) return <Text c="dimmed">{formText.templates.emptyMessage}</Text>;
  return (
    <Stack gap={8}>
      {templates.map((template) => (
        <Button
          key={template.id}
          variant="default"
          justify="start"
          leftSection={<ClipboardPenIcon size={16} />}
          onClick={() => onSelect(template)}
        >
          {template.name}
        </Button>
      ))}
    </Stack>
  );
}

export function AddMemoMenu({ folder }: { folder: Folder | undefined }): ReactNode {
  const projectData = useOpenProject();
  const { openMemo } = useUrlParameters();
  const navigate = useNavigate();

  async function importPickedFiles(webkitdirectory: boolean): Promise<void> {
    const files = await pickFiles({ multiple: true, webkitdirectory });
    importFiles(projectData, folder, listPickedEntries(files));
  }

  function openMemoForm(kind: MemoKind): void {
    openDialog(
      commonText.kinds[kind],
      <NewMemoForm
        projectData={projectData}
        initialFields={{ kind, folderId: folder?.id }}
        onCreated={({ id }) => openMemo(id)}
      />,
      'lg',
    );
  }

  function startForm({ versions }: FormTemplate): void {
    const openForm = ({ projectId, id }: Folder): void =>
      void navigate(`${buildProjectPath(projectId, id)}?newForm=${versions.at(-1)?.id}`);
    closeDialog();
    if (folder) openForm(folder);
    else pickFolder({ title: projectText.folder.choose, projectId: projectData.project.id, onSelect: openForm });
  }

  const actions: MenuAction[] = [
    { label: desktopText.import.files, icon: UploadIcon, onClick: () => reportFailure(importPickedFiles(false)) },
    { label: desktopText.import.directory, icon: FolderUpIcon, onClick: () => reportFailure(importPickedFiles(true)) },
    { label: commonText.kinds.note, icon: KIND_ICONS.note, onClick: () => openMemoForm('note') },
    { label: commonText.kinds.checklist, icon: KIND_ICONS.checklist, onClick: () => openMemoForm('checklist') },
    {
      label: commonText.kinds.form,
      icon: KIND_ICONS.form,
      onClick: () => openDialog(formText.chooseTemplate, <FormTemplateList onSelect={startForm} />),
    },
  ];
  return (
    <ActionMenu actions={actions}>
      <AddButton>{commonText.add}</AddButton>
    </ActionMenu>
  );
}
