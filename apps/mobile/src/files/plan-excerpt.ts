import type { MemoCard } from '../memos/displayed-memo';
import type { VersionReference } from './file-cache';

/** Names the server's image of the plan around a memo's pin. Null while the server may not have the pin. */
export function getPlanExcerptReference(card: MemoCard, plan: MemoCard): VersionReference | null {
  const { pin } = card;
  if (!pin || card.hasPendingChanges) return null;
  const revision = [plan.previewVersionId, pin.pageIndex, pin.x, pin.y, card.defect?.status ?? 'memo'].join('-');
  return { id: card.id, memoId: plan.id, fileName: '', revision };
}
