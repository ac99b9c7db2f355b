import type { Memo } from '@project-documentation/domain';
import { describeError } from '@project-documentation/translations';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { updateChecklist } from '../../outbox/memo-actions';
import { useAccount } from '../../runtime/runtime-context';
import { useDraft } from '../../runtime/use-draft';
import { getChoiceIcon, IconButton, Panel, Row, Sheet, TextField } from '../../ui';

/** Shows the last item and keeps the keyboard open, so that several items can be typed in a row. */
export function NewItemSheet({ memo, onClose }: { memo: Memo; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['memos', 'common']);
  const account = useAccount();
  const language = useLanguage();
  const draft = useDraft(`checklistItem:${memo.id}`, '');
  const addition = useMutation({
    mutationFn: (text: string) => updateChecklist(account, memo.id, { addedItems: [{ text }] }),
    onSuccess: draft.clear,
  });
  const lastItem = memo.checklistItems.at(-1);
  const canAdd = draft.value.trim() !== '' && !addition.isPending;

  function addItem(): void {
    if (canAdd) addition.mutate(draft.value);
  }

  return (
    <Sheet title={memo.title} onClose={onClose}>
      {lastItem && <Row icon={getChoiceIcon('checkbox', lastItem.done)} title={lastItem.text} />}
      <Panel>
        <TextField
          label={t('checklist.addItem')}
          isLabelHidden
          placeholder={t('checklist.addItem')}
          value={draft.value}
          onChangeText={draft.setValue}
          error={addition.error ? describeError(addition.error, language) : undefined}
          onSubmitEditing={addItem}
          submitBehavior="submit"
          autoFocus
          returnKeyType="next"
          trailing={<IconButton icon="plus" label={t('common:add')} isDisabled={!canAdd} onPress={addItem} />}
        />
      </Panel>
    </Sheet>
  );
}
