import { QueryClient, type Query } from '@tanstack/react-query';
import { createWorker } from '../concurrency/worker';
import type { Topic } from '../database/database';
import type { SyncLoop } from '../sync/sync-loop';
import type { AccountContext } from './account-context';

export function createQueryClient(): QueryClient {
  // The sync loop knows whether the server answers, so react-query must not hold requests back by its own guess.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Runs a query again after each commit that marked one of the topics in its `meta`. */
export function invalidateQueriesOnCommit(
  queryClient: QueryClient,
  { database, dependencies }: AccountContext,
): () => void {
  let pendingTopics = new Set<Topic>();

  // Commits that arrive while queries run are handled together afterwards.
  async function refetchQueries(): Promise<boolean> {
    const changedTopics = pendingTopics;
    pendingTopics = new Set();
    const filters = {
      predicate: ({ meta }: Query) => ((meta?.topics ?? []) as Topic[]).some((topic) => changedTopics.has(topic)),
    };
    // Invalidation alone would keep the result of a first fetch that started before the commit.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
    return false;
  }

  const worker = createWorker({ runStep: refetchQueries, onError: dependencies.reportError });
  return database.subscribe((topics) => {
    topics.forEach((topic) => pendingTopics.add(topic));
    worker.wake();
  });
}

export function refetchFailedQueriesOnReconnect(queryClient: QueryClient, sync: SyncLoop): () => void {
  return sync.status.subscribe((status, previousStatus) => {
    if (previousStatus.isOffline && !status.isOffline) {
      void queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
    }
  });
}
