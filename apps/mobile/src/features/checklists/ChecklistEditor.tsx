import { moveItem, removeItem, replaceItem, type EditableItem } from '@project-documentation/domain';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { useDependencies } from '../../runtime/hooks';
import { Button, Field, ItemMenuButton, Stack, TextField } from '../../ui';

/** Each item is a native input, so a long checklist is revealed page by page. */
const PAGE_SIZE = 50;

const getIdsAfterFirstPage = (items: EditableItem[]): Set<string> =>
  new Set(items.slice(PAGE_SIZE).map(({ id }) => id));

interface ChecklistEditorProps {
  /** May hold items without text. Pass them through listFilledItems or buildChecklistChanges before saving. */
  items: EditableItem[];
  onChange: (items: EditableItem[]) => void;
  error?: string;
}

/** The last input is always empty, and typing in it adds an item. Return moves on to the next input. */
export function ChecklistEditor({ items, onChange, error }: ChecklistEditorProps): ReactNode {
  const { t } = useTranslation(['memos', 'forms', 'common']);
  const { createId } = useDependencies();
  const [newItemId, setNewItemId] = useState(createId);
  const [hiddenIds, setHiddenIds] = useState(() => getIdsAfterFirstPage(items));
  const hiddenItems = items.filter(({ id }) => hiddenIds.has(id));
  const inputs = useRef<(TextInput | null)[]>([]);

  function setItemText(index: number, id: string, text: string): void {
    if (id !== newItemId) return onChange(replaceItem(items, index, { id, text }));
    setNewItemId(createId());
    onChange([...items, { id, text }]);
  }

  return (
    <Field label={t('forms:checklists.items')} error={error}>
      <Stack gap="sm">
        {[...items, { id: newItemId, text: '' }].map(({ id, text }, index) => {
          if (id === hiddenItems[0]?.id) {
            const showNextPage = (): void => setHiddenIds(getIdsAfterFirstPage(hiddenItems));
            return <Button key={id} label={t('common:showMore')} variant="secondary" onPress={showNextPage} />;
          }
          if (hiddenIds.has(id)) return null;
          const isNew = id === newItemId;
          const label = isNew ? t('checklist.addItem') : t('checklist.item', { number: index + 1 });
          return (
            <TextField
              key={id}
              ref={(input) => void (inputs.current[index] = input)}
              label={label}
              isLabelHidden
              placeholder={label}
              icon={isNew ? 'plus' : 'square'}
              multiline
              minLineCount={1}
              value={text}
              onChangeText={(value) => setItemText(index, id, value)}
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => inputs.current[index + 1]?.focus()}
              trailing={
                !isNew && (
                  <ItemMenuButton
                    name={text || label}
                    index={index}
                    count={items.length}
                    onMove={(offset) => onChange(moveItem(items, index, offset))}
                    onRemove={() => onChange(removeItem(items, index))}
                  />
                )
              }
            />
          );
        })}
      </Stack>
    </Field>
  );
}
