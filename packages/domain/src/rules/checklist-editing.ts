import type { ChecklistChanges, ChecklistItem } from '../schemas/memos';

export type EditableItem = Pick<ChecklistItem, 'id' | 'text'>;

export function listFilledItems(items: EditableItem[]): EditableItem[] {
  return items.map(({ id, text }) => ({ id, text: text.trim() })).filter(({ text }) => text !== '');
}

/** Names only what an editor changed, so that a colleague's ticks and new items survive. Null without a change. */
export function buildChecklistChanges(
  previousItems: EditableItem[],
  editedItems: EditableItem[],
): ChecklistChanges | null {
  const items = listFilledItems(editedItems);
  const itemIds = items.map(({ id }) => id);
  const previousTextsById = new Map(previousItems.map(({ id, text }) => [id, text]));
  const addedItems = items.filter(({ id }) => !previousTextsById.has(id));
  const updatedItems = items.filter(({ id, text }) => (previousTextsById.get(id) ?? text) !== text);
  const removedItemIds = [...previousTextsById.keys()].filter((id) => !itemIds.includes(id));
  const isReordered = [...previousItems, ...addedItems]
    .filter(({ id }) => !removedItemIds.includes(id))
    .some(({ id }, index) => id !== itemIds[index]);

  const changes = { addedItems, updatedItems, removedItemIds, orderedItemIds: isReordered ? itemIds : [] };
  return Object.values(changes).some((list) => list.length > 0) ? changes : null;
}
