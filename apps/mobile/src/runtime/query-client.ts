import { QueryClient, type Query } from '@tanstack/react-query';
import type { Database, Topic } from '../database/database';
import type { SyncLoop } from '../sync/sync-loop';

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
export function invalidateQueriesOnCommit(queryClient: QueryClient, database: Database): () => void {
  return database.subscribe((changedTopics) => {
    const filters = {
      predicate: ({ meta }: Query) => ((meta?.topics ?? []) as Topic[]).some((topic) => changedTopics.has(topic)),
    };
    // Invalidation alone would keep the result of a first fetch that started before the commit.
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  });
}

export function refetchFailedQueriesOnReconnect(queryClient: QueryClient, sync: SyncLoop): () => void {
  return sync.status.subscribe((status, previousStatus) => {
    if (previousStatus.isOffline && !status.isOffline) {
      void queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
    }
  });
}
