import { toggleItem } from '@project-documentation/domain';

export interface MemoSelection {
  ids: string[];
  /** Where a range starts: the last memo that was clicked without Shift. */
  anchorId?: string;
}

export function toggleSelection({ ids }: MemoSelection, id: string): MemoSelection {
  return { ids: toggleItem(ids, id), anchorId: id };
}

export function selectRange({ ids, anchorId }: MemoSelection, id: string, orderedIds: string[]): MemoSelection {
  const startId = anchorId && orderedIds.includes(anchorId) ? anchorId : id;
  const indexes = [orderedIds.indexOf(startId), orderedIds.indexOf(id)];
  return {
    ids: [...new Set([...ids, ...orderedIds.slice(Math.min(...indexes), Math.max(...indexes) + 1)])],
    anchorId: startId,
  };
}
