import { FileInput, Select } from '@mantine/core';
import { createMemoSchema, hasLevel, routes, type CreateMemoInput, type Memo } from '@project-documentation/domain';
import { ImageIcon } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { sendChange, showOwnChange } from '../../api/invalidation';
import { useCompany } from '../../api/use-company';
import { commonText, desktopText, formText } from '../../i18n/texts';
import { closeDialog } from '../../ui/dialogs';
import { getListInputProps } from '../../ui/form-errors';
import { LinesInput, listEntityOptions, markOptional } from '../../ui/inputs';
import { SchemaForm } from '../../ui/SchemaForm';
import { DefectFields } from '../defects/DefectFields';
import { FolderSelect } from '../folders/FolderSelect';
import type { ProjectData } from '../projects/project-data';
import { MemoTextFields } from './memo-fields';

interface NewMemoFormProps {
  projectData: ProjectData;
  initialFields: Pick<CreateMemoInput, 'kind' | 'pin' | 'defect'> & { folderId: string | undefined };
  onCreated?: (memo: Memo) => void;
}

async function createPhotoMemo(photo: File, fields: CreateMemoInput): Promise<Memo> {
  const { checkFile, uploadNewMemo } = await import('../import/upload-memo');
  const memo = await uploadNewMemo(await checkFile(photo), fields);
  await showOwnChange('memos');
  return memo;
}

/** Creates a text note, a checklist, or a defect with an optional photo. */
export function NewMemoForm({
  projectData: { project, folders },
  initialFields,
  onCreated,
}: NewMemoFormProps): ReactNode {
  const { checklistTemplates } = useCompany();
  const [photo, setPhoto] = useState<File | null>(null);
  const editableFolders = folders.filter(({ level }) => hasLevel(level, 'edit'));
  const folder = editableFolders.find(({ id }) => id === initialFields.folderId) ?? editableFolders[0];

  async function createMemo(body: CreateMemoInput): Promise<void> {
    const memo = await (photo ? createPhotoMemo(photo, body) : sendChange(routes.createMemo, { body }));
    closeDialog();
    onCreated?.(memo);
  }

  return (
    <SchemaForm
      schema={createMemoSchema}
      initialValues={{
        ...initialFields,
        folderId: folder?.id,
        title: '',
        description: '',
        tags: [],
        checklistItems: [] as string[],
      }}
      toInput={(values) => ({ ...values, checklistItems: values.checklistItems.map((text) => ({ text })) })}
      onSubmit={createMemo}
    >
      {(form) => (
        <>
          {initialFields.kind === 'checklist' && checklistTemplates.length > 0 && (
            <Select
              label={formText.checklists.template}
              placeholder={formText.checklists.blank}
              data={listEntityOptions(checklistTemplates)}
              onChange={(templateId) => {
                const template = checklistTemplates.find(({ id }) => id === templateId);
                if (template) form.setValues({ title: template.name, checklistItems: template.items });
              }}
            />
          )}
          <MemoTextFields form={form} projectId={project.id} />
          {initialFields.kind === 'checklist' && (
            <LinesInput label={formText.checklists.items} {...getListInputProps(form, 'checklistItems')} />
          )}
          {form.values.defect && (
            <>
              <DefectFields
                projectId={project.id}
                value={form.values.defect}
                onChange={(changes) => form.setFieldValue('defect', { ...form.values.defect, ...changes })}
              />
              <FileInput
                clearable
                accept="image/*"
                label={markOptional(commonText.kinds.photo)}
                placeholder={desktopText.choosePhoto}
                leftSection={<ImageIcon size={16} />}
                leftSectionPointerEvents="none"
                clearButtonProps={{ 'aria-label': commonText.remove }}
                value={photo}
                onChange={setPhoto}
              />
            </>
          )}
          <FolderSelect folders={folders} requiredLevel="edit" {...form.getInputProps('folderId')} />
        </>
      )}
    </SchemaForm>
  );
}
