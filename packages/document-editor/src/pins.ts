import { pinColors } from '@project-documentation/design-tokens';
import type { Memo } from '@project-documentation/domain';
import type { EditorPin } from './protocol';

/** Returns a marker for each pinned memo. A defect shows its number and the colour of its status. */
export function buildEditorPins(memos: Pick<Memo, 'id' | 'title' | 'pin' | 'defect'>[]): EditorPin[] {
  return memos.flatMap(({ id, title, pin, defect }) => {
    if (!pin) return [];
    const { pageIndex, x, y } = pin;
    return { id, title, pageIndex, x, y, color: pinColors[defect?.status ?? 'memo'], label: `${defect?.number ?? ''}` };
  });
}
