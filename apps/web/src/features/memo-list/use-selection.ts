import type { MemoSummary } from '@project-documentation/domain';
import { useState } from 'react';
import type { MemoSelection } from './selection';

/** A memo that leaves the list also leaves the selection. */
export function useSelection(memos: MemoSummary[] = []): {
  selection: MemoSelection;
  selectedMemos: MemoSummary[];
  setSelection: (selection: MemoSelection) => void;
} {
  const [{ ids, anchorId }, setSelection] = useState<MemoSelection>({ ids: [] });
  const idSet = new Set(ids);
  const selectedMemos = memos.filter(({ id }) => idSet.has(id));
  const selection = { ids: selectedMemos.map(({ id }) => id), anchorId };
  if (selection.ids.length < ids.length) setSelection(selection);
  return { selection, selectedMemos, setSelection };
}
