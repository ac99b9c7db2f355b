import { updateMemoSchema, type Memo, type UpdateMemoInput } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { closeDialog } from '../../ui/dialogs';
import { SchemaForm } from '../../ui/SchemaForm';
import { updateMemo } from './memo-actions';
import { MemoTextFields } from './memo-fields';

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
