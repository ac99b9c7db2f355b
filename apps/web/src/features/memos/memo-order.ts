import { useEffect } from 'react';
import { create } from 'zustand';
import { useUrlParameters } from '../../navigation/use-url-parameters';

const useMemoOrderStore = create<{ memos: { id: string }[] }>(() => ({ memos: [] }));

/** Tells the memo panel and the viewer which list the arrow keys step through. */
export function useProvideMemoOrder(memos: { id: string }[] | undefined): void {
  useEffect(() => {
    useMemoOrderStore.setState({ memos: memos ?? [] });
    return () => useMemoOrderStore.setState({ memos: [] });
  }, [memos]);
}

/** Each function is undefined at its end of the list. After a memo that has left the list comes the first one. */
export function useMemoStepping(): Record<'showPrevious' | 'showNext', (() => void) | undefined> {
  const { memos } = useMemoOrderStore();
  const { parameters, openMemo } = useUrlParameters();
  const index = memos.findIndex(({ id }) => id === parameters.memo);
  const createStep = (offset: number): (() => void) | undefined => {
    const memo = memos[index + offset];
    return memo && (() => openMemo(memo.id, parameters.view ? { view: 'file' } : {}));
  };
  return { showPrevious: createStep(-1), showNext: createStep(1) };
}
