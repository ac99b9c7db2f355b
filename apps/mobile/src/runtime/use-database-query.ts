import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Reader, Topic } from '../database/database';
import { useAccount } from './runtime-context';

interface DatabaseQueryOptions<Result> {
  /** The query's name and all of its arguments. */
  key: unknown[];
  topics: Topic[];
  /** Must not return undefined. */
  query: (reader: Reader) => PromiseLike<Result>;
  enabled?: boolean;
  /** Shows the result for the previous key until the new one is loaded. */
  keepsPreviousData?: boolean;
}

/** Reads SQLite, and reads again after each transaction that changes one of the topics. */
export function useDatabaseQuery<Result>(options: DatabaseQueryOptions<Result>): UseQueryResult<Result> {
  const { database } = useAccount();
  return useQuery({
    queryKey: ['database', ...options.key],
    queryFn: async () => options.query(database),
    meta: { topics: options.topics },
    enabled: options.enabled,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    staleTime: Infinity,
    // A screen that opens again reads the current rows instead of showing outdated ones first.
    gcTime: 0,
  });
}
