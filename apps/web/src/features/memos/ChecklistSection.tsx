import { Checkbox, Group, TextInput } from '@mantine/core';
import {
  checklistChangesSchema,
  hasLevel,
  LIMITS,
  moveItem,
  routes,
  type ChecklistChanges,
  type ChecklistItem,
  type Memo,
} from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import { useMutation } from '@tanstack/react-query';
import { ArrowDownIcon, ArrowUpIcon, PencilIcon, XIcon } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { sendChange } from '../../api/invalidation';
import { useCompany } from '../../api/use-company';
import { formatTimestamp } from '../../i18n/language';
import { commonText, formText, memoText } from '../../i18n/texts';
import { ActionMenu, type MenuAction } from '../../ui/ActionMenu';
import { closeDialog, openDialog } from '../../ui/dialogs';
import { showError } from '../../ui/feedback';
import { Section } from '../../ui/layout';
import { SchemaForm } from '../../ui/SchemaForm';
import type { MemoContext } from './memo-context';

export function ChecklistSection({ memo, writeLevel }: MemoContext): ReactNode {
  const { getName } = useCompany();
  const [newText, setNewText] = useState('');
  const items = memo.checklistItems;
  const canEdit = hasLevel(writeLevel, 'edit');
  const saveChanges = (body: ChecklistChanges): Promise<Memo> =>
    sendChange(routes.updateChecklist, { params: { id: memo.id }, body });
  const { mutate, isPending, variables } = useMutation({ mutationFn: saveChanges, onError: showError });
  const pendingItem = isPending ? variables.updatedItems?.[0] : undefined;

  function addItem(): void {
    if (!newText.trim()) return;
    setNewText('');
    mutate({ addedItems: [{ text: newText }] }, { onError: () => setNewText(newText) });
  }

  function editItem({ id, text }: ChecklistItem): void {
    openDialog(
      commonText.edit,
      <SchemaForm
        schema={checklistChangesSchema}
        initialValues={{ updatedItems: [{ id, text }] }}
        onSubmit={(changes) => saveChanges(changes).then(closeDialog)}
      >
        {(form) => (
          <TextInput data-autofocus label={formText.fieldTypes.text} {...form.getInputProps('updatedItems.0.text')} />
        )}
      </SchemaForm>,
    );
  }

  function listItemActions(item: ChecklistItem, index: number): MenuAction[] {
    const moveBy = (offset: number): void =>
      mutate({ orderedItemIds: moveItem(items, index, offset).map(({ id }) => id) });
    return [
      { label: commonText.edit, icon: PencilIcon, onClick: () => editItem(item) },
      { label: commonText.moveUp, icon: ArrowUpIcon, isAvailable: index > 0, onClick: () => moveBy(-1) },
      {
        label: commonText.moveDown,
        icon: ArrowDownIcon,
        isAvailable: index < items.length - 1,
        onClick: () => moveBy(1),
      },
      {
        label: commonText.remove,
        icon: XIcon,
        isDestructive: true,
        onClick: () => mutate({ removedItemIds: [item.id] }),
      },
    ];
  }

  return (
    <Section
      isRuled
      title={formatMessage(memoText.checklist.progress, {
        done: items.filter(({ done }) => done).length,
        total: items.length,
      })}
    >
      {items.map((item, index) => (
        <Group key={item.id} wrap="nowrap" gap={4}>
          <Checkbox
            flex={1}
            className="user-text"
            label={item.text}
            description={item.doneBy && item.doneAt && `${getName(item.doneBy)} · ${formatTimestamp(item.doneAt)}`}
            aria-readonly={!canEdit}
            checked={pendingItem?.id === item.id ? pendingItem.done : item.done}
            onChange={(event) => canEdit && mutate({ updatedItems: [{ id: item.id, done: event.target.checked }] })}
          />
          {canEdit && <ActionMenu name={item.text} actions={listItemActions(item, index)} />}
        </Group>
      ))}
      {canEdit && (
        <TextInput
          aria-label={memoText.checklist.addItem}
          placeholder={memoText.checklist.addItem}
          maxLength={LIMITS.maxChecklistItemLength}
          value={newText}
          onChange={(event) => setNewText(event.target.value)}
          onBlur={addItem}
          onKeyDown={(event) => event.key === 'Enter' && addItem()}
        />
      )}
    </Section>
  );
}
