import type { MemoSummary } from '@project-documentation/domain';
import { useState } from 'react';
import type { MemoSelection } from './selection';

/** A memo that leaves the list also leaves the selection. */
export function useSelection(memos: MemoSummary[] | undefined): {
  selection: MemoSelection;
  selectedMemos: MemoSummary[];
  setSelection: (selection: MemoSelection) => void;
} {
  const [{ ids, anchorId }, setSelection] = useState<MemoSelection>({ ids: [] });
  const [previousMemos, setPreviousMemos] = useState(memos);
  const idSet = new Set(ids);
  const selectedMemos = memos?.filter(({ id }) => idSet.has(id)) ?? [];
  const selection = { ids: selectedMemos.map(({ id }) => id), anchorId };
  // Only a new list removes ids, because "Select all" can set them one render before its last page is shown.
  if (memos !== previousMemos) {
    setPreviousMemos(memos);
    setSelection(selection);
  }
  return { selection, selectedMemos, setSelection };
}
