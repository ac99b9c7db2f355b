import type { ChecklistItem, Comment, Memo } from '@project-documentation/domain';

export type MemoItem = { key: string } & (
  | { type: 'checklistHeading' | 'newChecklistItem' | 'commentHeading' }
  | { type: 'checklistItem'; checklistItem: ChecklistItem }
  | { type: 'comment'; comment: Comment }
);

/** The virtualized rows of the Memo detail: the checklist, then the comments. */
export function buildMemoItems({ kind, checklistItems, comments }: Memo, canEdit: boolean): MemoItem[] {
  const items: MemoItem[] = [];
  if (kind === 'checklist' || checklistItems.length > 0) {
    items.push({ key: 'checklistHeading', type: 'checklistHeading' });
    for (const checklistItem of checklistItems)
      items.push({ key: checklistItem.id, type: 'checklistItem', checklistItem });
    if (canEdit) items.push({ key: 'newChecklistItem', type: 'newChecklistItem' });
  }
  items.push({ key: 'commentHeading', type: 'commentHeading' });
  for (const comment of comments) items.push({ key: comment.id, type: 'comment', comment });
  return items;
}
