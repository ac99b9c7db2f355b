import { Select, TagsInput, Textarea, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import {
  createMemoSchema,
  hasLevel,
  routes,
  updateMemoSchema,
  type CreateMemoInput,
  type Memo,
  type UpdateMemoInput,
} from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { sendChange } from '../../api/invalidation';
import { useCompleteList } from '../../api/queries';
import { useCompany } from '../../api/use-company';
import { commonText, formText } from '../../i18n/texts';
import { closeDialog } from '../../ui/dialogs';
import { getListInputProps } from '../../ui/form-errors';
import { LinesInput, listEntityOptions } from '../../ui/inputs';
import { SchemaForm } from '../../ui/SchemaForm';
import { DefectFields } from '../defects/DefectFields';
import { FolderSelect } from '../folders/FolderPicker';
import type { ProjectData } from '../projects/project-data';
import { updateMemo } from './memo-actions';

export function TagsField({
  projectId,
  ...inputProps
}: {
  projectId: string;
  onChange: (tags: string[]) => void;
}): ReactNode {
  const suggestions = useCompleteList(routes.listProjectTags, { params: { id: projectId } }).data;
  return (
    <TagsInput
      label={commonText.tags}
      placeholder={commonText.addTag}
      data={suggestions}
      limit={5}
      comboboxProps={{ position: 'top' }}
      {...inputProps}
    />
  );
}

function MemoTextFields<Values>({
  form,
  projectId,
}: {
  form: UseFormReturnType<Values>;
  projectId: string;
}): ReactNode {
  return (
    <>
      <TextInput data-autofocus label={commonText.title} {...form.getInputProps('title')} />
      <Textarea
        label={commonText.description}
        autosize
        minRows={3}
        maxRows={14}
        {...form.getInputProps('description')}
      />
      <TagsField projectId={projectId} {...getListInputProps(form, 'tags')} />
    </>
  );
}

export function EditMemoForm({ memo }: { memo: Memo }): ReactNode {
  const { title, description, tags } = memo;
  // Sending only the changed fields keeps what a colleague changed in the others meanwhile.
  const omitUnchangedFields = (input: UpdateMemoInput): UpdateMemoInput => ({
    title: input.title === title ? undefined : input.title,
    description: input.description === description ? undefined : input.description,
    tags: input.tags?.join('\n') === tags.join('\n') ? undefined : input.tags,
  });
  return (
    <SchemaForm
      schema={updateMemoSchema}
      initialValues={{ title, description, tags }}
      onSubmit={(input) => updateMemo(memo.id, omitUnchangedFields(input)).then(closeDialog)}
    >
      {(form) => <MemoTextFields form={form} projectId={memo.projectId} />}
    </SchemaForm>
  );
}

interface NewMemoFormProps {
  projectData: ProjectData;
  initialFields: Pick<CreateMemoInput, 'kind' | 'pin' | 'defect'> & { folderId: string | undefined };
  onCreated?: (memo: Memo) => void;
}

/** Creates a memo without a file: a text note, a checklist or a defect. */
export function NewMemoForm({
  projectData: { project, folders },
  initialFields,
  onCreated,
}: NewMemoFormProps): ReactNode {
  const { checklistTemplates } = useCompany();
  const editableFolders = folders.filter(({ level }) => hasLevel(level, 'edit'));
  const folder = editableFolders.find(({ id }) => id === initialFields.folderId) ?? editableFolders[0];

  async function createMemo(body: CreateMemoInput): Promise<void> {
    const memo = await sendChange(routes.createMemo, { body });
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
            <DefectFields
              projectId={project.id}
              value={form.values.defect}
              onChange={(changes) => form.setFieldValue('defect', { ...form.values.defect, ...changes })}
            />
          )}
          <FolderSelect folders={folders} requiredLevel="edit" {...form.getInputProps('folderId')} />
        </>
      )}
    </SchemaForm>
  );
}
