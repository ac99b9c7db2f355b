import { toggleItem } from '@project-documentation/domain';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { and, eq } from 'drizzle-orm';
import { useCallback, useState } from 'react';
import { isOneOf } from '../../database/batch-statements';
import { memos } from '../../database/schema';
import type { MemoCard } from '../../memos/displayed-memo';
import { useDependencies } from '../../runtime/hooks';
import { useAccount } from '../../runtime/runtime-context';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { useDialogs } from '../../ui';
import { listCards } from '../memos/card-queries';
import { buildFilterCondition, type MemoFilter } from './folder-queries';

export interface MemoSelection {
  /** Null outside the selection mode. */
  memoIds: string[] | null;
  /** The selected memos that are still in the folder and pass the filter. */
  cards: MemoCard[];
  start: () => void;
  close: () => void;
  toggleMemo: (memoId: string) => void;
  /** Includes the memos that the list has not loaded yet. */
  selectDay: (date: string) => void;
}

/** Undefined while the user cannot change memos in the folder. */
export function useMemoSelection(folderId: string, filter: MemoFilter, isEnabled: boolean): MemoSelection | undefined {
  const navigation = useNavigation();
  const { database } = useAccount();
  const { haptics } = useDependencies();
  const { runAction } = useDialogs();
  const [memoIds, setMemoIds] = useState<string[] | null>(null);
  const isListed = buildFilterCondition(folderId, filter);
  const { data: cards = [] } = useDatabaseQuery({
    key: ['selectedCards', folderId, filter, memoIds],
    topics: [`folderMemos:${folderId}`],
    query: async (reader) => (memoIds ? listCards(reader, and(isListed, isOneOf(memos.id, memoIds))) : []),
    keepsPreviousData: true,
  });

  // Going back ends the selection mode. Any other navigation, such as a link, proceeds.
  usePreventRemove(isEnabled && memoIds !== null, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') setMemoIds(null);
    else navigation.dispatch(action);
  });

  const toggleMemo = useCallback(
    (memoId: string) => {
      haptics.play('selection');
      setMemoIds((ids) => toggleItem(ids ?? [], memoId));
    },
    [haptics],
  );

  async function selectDay(date: string): Promise<void> {
    const rows = await database
      .select({ id: memos.id })
      .from(memos)
      .where(and(isListed, eq(memos.captureDate, date)));
    setMemoIds((ids) => [...new Set([...(ids ?? []), ...rows.map(({ id }) => id)])]);
  }

  if (!isEnabled) return undefined;
  return {
    memoIds,
    cards,
    start: () => setMemoIds([]),
    close: () => setMemoIds(null),
    toggleMemo,
    selectDay: (date) => runAction(() => selectDay(date)),
  };
}
