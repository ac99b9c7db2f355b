import { TagsInput, Textarea, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { routes } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useCompleteList } from '../../api/queries';
import { commonText } from '../../i18n/texts';
import { getListInputProps } from '../../ui/form-errors';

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

export function MemoTextFields<Values>({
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
