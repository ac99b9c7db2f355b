import type { ChecklistChanges, ChecklistItem } from '../schemas/memos';

export interface ChecklistAuthor {
  memoId: string;
  userId: string;
  changedAt: string;
  /** Called for an added item without an id. */
  createId: () => string;
}

/** Returns the items after the changes. The server and a device's pending copy both use it. */
export function applyChecklistChanges(
  items: ChecklistItem[],
  changes: ChecklistChanges,
  author: ChecklistAuthor,
): ChecklistItem[] {
  const getDoneFields = (done: boolean): Pick<ChecklistItem, 'done' | 'doneBy' | 'doneAt'> => ({
    done,
    doneBy: done ? author.userId : null,
    doneAt: done ? author.changedAt : null,
  });

  const itemsById = new Map(items.map((item) => [item.id, item]));
  for (const { id = author.createId(), text, done = false } of changes.addedItems ?? []) {
    if (!itemsById.has(id)) itemsById.set(id, { id, memoId: author.memoId, text, order: 0, ...getDoneFields(done) });
  }
  for (const { id, text, done } of changes.updatedItems ?? []) {
    const item = itemsById.get(id);
    if (!item) continue;
    const doneFields = done === undefined || done === item.done ? {} : getDoneFields(done);
    itemsById.set(id, { ...item, text: text ?? item.text, ...doneFields });
  }
  for (const id of changes.removedItemIds ?? []) itemsById.delete(id);

  const orderedIds = new Set([...(changes.orderedItemIds ?? []), ...itemsById.keys()]);
  return [...orderedIds].flatMap((id) => itemsById.get(id) ?? []).map((item, order) => ({ ...item, order }));
}
