import { Checkbox, Group, Pagination, TextInput } from '@mantine/core';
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

const ITEMS_PER_PAGE = 100;

/** Holds the typed text itself, so that typing does not render the items again. */
function NewItemInput({ onAdd }: { onAdd: (text: string) => Promise<unknown> }): ReactNode {
  const [text, setText] = useState('');

  function addItem(): void {
    if (!text.trim()) return;
    setText('');
    onAdd(text).catch((error: unknown) => {
      setText(text);
      showError(error);
    });
  }

  return (
    <TextInput
      aria-label={memoText.checklist.addItem}
      placeholder={memoText.checklist.addItem}
      maxLength={LIMITS.maxChecklistItemLength}
      value={text}
      onChange={(event) => setText(event.target.value)}
      onBlur={addItem}
      onKeyDown={(event) => event.key === 'Enter' && addItem()}
    />
  );
}

export function ChecklistSection({ memo, writeLevel }: MemoContext): ReactNode {
  const { getName } = useCompany();
  const [requestedPage, setPage] = useState(1);
  const items = memo.checklistItems;
  const canEdit = hasLevel(writeLevel, 'edit');
  const saveChanges = (body: ChecklistChanges): Promise<Memo> =>
    sendChange(routes.updateChecklist, { params: { id: memo.id }, body });
  const { mutate, isPending, variables } = useMutation({ mutationFn: saveChanges, onError: showError });
  const pendingItem = isPending ? variables.updatedItems?.[0] : undefined;

  const pageCount = Math.max(1, Math.ceil(items.length / ITEMS_PER_PAGE));
  const page = Math.min(requestedPage, pageCount);
  const firstIndex = (page - 1) * ITEMS_PER_PAGE;

  async function addItem(text: string): Promise<void> {
    const { checklistItems } = await saveChanges({ addedItems: [{ text }] });
    setPage(Math.ceil(checklistItems.length / ITEMS_PER_PAGE));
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
      {items.slice(firstIndex, firstIndex + ITEMS_PER_PAGE).map((item, index) => (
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
          {canEdit && <ActionMenu name={item.text} actions={listItemActions(item, firstIndex + index)} />}
        </Group>
      ))}
      <Pagination hideWithOnePage withControls={false} size="sm" total={pageCount} value={page} onChange={setPage} />
      {canEdit && <NewItemInput onAdd={addItem} />}
    </Section>
  );
}
