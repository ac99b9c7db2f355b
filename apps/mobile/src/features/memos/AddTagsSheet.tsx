import { LIMITS, normalizeTags, updateMemoSchema, type Memo } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { updateMemo } from '../../outbox/memo-actions';
import { useAccount } from '../../runtime/runtime-context';
import { Sheet, Stack, SubmitButton, TagInput, useDialogs, useSchemaForm } from '../../ui';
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
  const { showWarning } = useDialogs();
  const suggestions = useTagSuggestions(projectId);
  const form = useSchemaForm({
    schema: updateMemoSchema.pick({ tags: true }).required(),
    defaultValues: { tags: [] },
    onSubmit: ({ tags }) => addTags(tags),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'tags' });

  /** A memo that would exceed the limit stays unchanged, and does not stop the others. */
  async function addTags(addedTags: string[]): Promise<void> {
    let skippedCount = 0;
    for (const memo of memos) {
      const tags = normalizeTags([...memo.tags, ...addedTags]);
      if (tags.length > LIMITS.maxTagsPerMemo) skippedCount++;
      else if (tags.length > memo.tags.length) await updateMemo(account, memo.id, { tags });
    }
    if (skippedCount > 0) showWarning(t('selection.tagLimit', { count: skippedCount, limit: LIMITS.maxTagsPerMemo }));
    onDone();
  }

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
