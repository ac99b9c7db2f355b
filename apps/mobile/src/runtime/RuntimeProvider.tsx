import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { createQueryClient, invalidateQueriesOnCommit, refetchFailedQueriesOnReconnect } from './query-client';
import type { AppRuntime } from './runtime';
import { CurrentAccountContext, RuntimeContext } from './runtime-context';

/** Renders its children once the settings and the cached session are loaded. */
export function RuntimeProvider({ runtime, children }: { runtime: AppRuntime; children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [startResult, setStartResult] = useState<'started' | Error>();
  const account = useStore(runtime.session, (state) => state.account);

  useEffect(() => {
    runtime.start().then(() => setStartResult('started'), setStartResult);
  }, [runtime]);

  useLayoutEffect(() => {
    if (!account) return;
    const stopInvalidating = invalidateQueriesOnCommit(queryClient, account);
    const stopRefetching = refetchFailedQueriesOnReconnect(queryClient, account.sync);
    return () => {
      stopInvalidating();
      stopRefetching();
      queryClient.clear();
    };
  }, [account, queryClient]);

  if (!startResult) return null;
  if (startResult !== 'started') throw startResult;
  return (
    <RuntimeContext value={runtime}>
      <CurrentAccountContext value={account}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </CurrentAccountContext>
    </RuntimeContext>
  );
}
