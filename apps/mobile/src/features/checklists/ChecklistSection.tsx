import { hasLevel } from '@project-documentation/domain';
import { describeError } from '@project-documentation/translations';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import { useLanguage } from '../../i18n/use-language';
import { updateChecklist } from '../../outbox/memo-actions';
import { useDependencies } from '../../runtime/hooks';
import { useAccount } from '../../runtime/runtime-context';
import { useDraft } from '../../runtime/use-draft';
import {
  getChoiceIcon,
  Icon,
  IconButton,
  joinDetails,
  Panel,
  Row,
  Section,
  Sheet,
  Text,
  TextField,
  useDialogs,
} from '../../ui';
import type { MemoContext } from '../memos/memo-context';
import { usePeople } from '../people/use-people';

export function ChecklistSection({ context: { memo, writeLevel } }: { context: MemoContext }): ReactNode {
  const { t } = useTranslation('memos');
  const account = useAccount();
  const { haptics } = useDependencies();
  const { getName } = usePeople();
  const { formatTime } = useDates();
  const { runAction } = useDialogs();
  const [isAdding, setIsAdding] = useState(false);
  const items = memo.checklistItems;
  const canEdit = hasLevel(writeLevel, 'edit');

  function setItemDone(id: string, done: boolean): void {
    haptics.play('selection');
    runAction(() => updateChecklist(account, memo.id, { updatedItems: [{ id, done }] }));
  }

  return (
    <Section title={t('checklist.progress', { done: items.filter(({ done }) => done).length, total: items.length })}>
      {items.map(({ id, text, done, doneBy, doneAt }) => (
        <Row
          key={id}
          role="checkbox"
          aria-checked={done}
          leading={<Icon name={getChoiceIcon('checkbox', done)} size={26} color={done ? 'success' : 'borderStrong'} />}
          title={text}
          color={done ? 'textMuted' : 'text'}
          onPress={canEdit ? () => setItemDone(id, !done) : undefined}
        >
          {doneAt && <Text variant="caption">{joinDetails([getName(doneBy), formatTime(doneAt)])}</Text>}
        </Row>
      ))}
      {canEdit && (
        <Row
          leading={<Icon name="plus" size={26} color="primary" />}
          color="primary"
          title={t('checklist.addItem')}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <Sheet title={memo.title} onClose={() => setIsAdding(false)}>
          {items.slice(-1).map(({ id, text, done }) => (
            <Row key={id} icon={getChoiceIcon('checkbox', done)} title={text} />
          ))}
          <NewItemField memoId={memo.id} />
        </Sheet>
      )}
    </Section>
  );
}

/** Keeps the keyboard open, so that several items can be typed in a row. */
function NewItemField({ memoId }: { memoId: string }): ReactNode {
  const { t } = useTranslation(['memos', 'common']);
  const account = useAccount();
  const language = useLanguage();
  const draft = useDraft(`checklistItem:${memoId}`, '');
  const addition = useMutation({
    mutationFn: (text: string) => updateChecklist(account, memoId, { addedItems: [{ text }] }),
    onSuccess: draft.clear,
  });
  const canAdd = draft.value.trim() !== '' && !addition.isPending;

  function addItem(): void {
    if (canAdd) addition.mutate(draft.value);
  }

  return (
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
  );
}
