import { updateMemoSchema, type Memo } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { updateMemo } from '../../outbox/memo-actions';
import { useAccount } from '../../runtime/runtime-context';
import { Sheet, Stack, SubmitButton, TagInput, useSchemaForm } from '../../ui';
import { useTagSuggestions } from './use-tag-suggestions';

interface AddTagsSheetProps {
  projectId: string;
  memos: Pick<Memo, 'id' | 'tags'>[];
  onDone: () => void;
  onClose: () => void;
}

export function AddTagsSheet({ projectId, memos, onDone, onClose }: AddTagsSheetProps): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const account = useAccount();
  const suggestions = useTagSuggestions(projectId);
  const form = useSchemaForm({
    schema: updateMemoSchema.pick({ tags: true }).required(),
    defaultValues: { tags: [] },
    onSubmit: async ({ tags }) => {
      for (const memo of memos) await updateMemo(account, memo.id, { tags: [...memo.tags, ...tags] });
      onDone();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'tags' });
  return (
    <Sheet title={t('selection.tag')} onClose={onClose}>
      <Stack padding="lg" gap="lg">
        <TagInput
          value={field.value}
          onChange={field.onChange}
          suggestions={suggestions}
          error={fieldState.error?.message}
        />
        <SubmitButton form={form} label={t('common:save')} />
      </Stack>
    </Sheet>
  );
}
