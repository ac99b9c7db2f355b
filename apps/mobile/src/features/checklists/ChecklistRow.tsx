import type { ChecklistItem } from '@project-documentation/domain';
import { memo, type ReactNode } from 'react';
import { useDates } from '../../i18n/use-dates';
import { updateChecklist } from '../../outbox/memo-actions';
import { useDependencies } from '../../runtime/hooks';
import { useAccount } from '../../runtime/runtime-context';
import { getChoiceIcon, Icon, joinDetails, Row, Text, useDialogs } from '../../ui';
import { usePeople } from '../people/use-people';

interface ChecklistRowProps {
  item: ChecklistItem;
  canEdit: boolean;
}

export const ChecklistRow = memo(function ChecklistRow({ item, canEdit }: ChecklistRowProps): ReactNode {
  const { id, memoId, text, done, doneBy, doneAt } = item;
  const account = useAccount();
  const { haptics } = useDependencies();
  const { getName } = usePeople();
  const { formatTime } = useDates();
  const { runAction } = useDialogs();

  function toggleDone(): void {
    haptics.play('selection');
    runAction(() => updateChecklist(account, memoId, { updatedItems: [{ id, done: !done }] }));
  }

  return (
    <Row
      role="checkbox"
      aria-checked={done}
      leading={<Icon name={getChoiceIcon('checkbox', done)} size={26} color={done ? 'success' : 'borderStrong'} />}
      title={text}
      color={done ? 'textMuted' : 'text'}
      onPress={canEdit ? toggleDone : undefined}
    >
      {doneAt && <Text variant="caption">{joinDetails([getName(doneBy), formatTime(doneAt)])}</Text>}
    </Row>
  );
});
