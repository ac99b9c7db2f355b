import type { ApiClient } from '@project-documentation/api-client';
import type { Page } from '@project-documentation/domain';
import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../runtime/runtime-context';

/** The prefix of every query key in this module. */
export const SERVER_QUERY_KEY = 'server';

// A screen that opens again must not show an outdated answer, such as a revoked grant, while it loads.
const QUERY_OPTIONS = { gcTime: 0 };
const POLL_INTERVAL_MS = 2_000;

interface ServerQueryOptions<Data> {
  key: unknown[];
  fetch: (client: ApiClient) => Promise<Data>;
  enabled?: boolean;
}

/** Loads data that is not replicated to the device. */
export function useServerQuery<Data>({ key, fetch, enabled }: ServerQueryOptions<Data>): UseQueryResult<Data> {
  const { client } = useAccount();
  return useQuery({
    ...QUERY_OPTIONS,
    queryKey: [SERVER_QUERY_KEY, ...key],
    queryFn: () => fetch(client),
    enabled,
  });
}

/** Loads a long list page by page. Its data are the items of all loaded pages. */
export function useServerPages<Item>(options: {
  key: unknown[];
  fetchPage: (client: ApiClient, cursor: string | undefined) => Promise<Page<Item>>;
  enabled?: boolean;
  /** The list is polled while this is true for any item. */
  isChanging?: (item: NoInfer<Item>) => boolean;
}): { query: UseInfiniteQueryResult<Item[]>; loadMore: () => void } {
  const { client } = useAccount();
  const query = useInfiniteQuery({
    ...QUERY_OPTIONS,
    queryKey: [SERVER_QUERY_KEY, ...options.key],
    queryFn: ({ pageParam }) => options.fetchPage(client, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    enabled: options.enabled,
    refetchInterval: ({ state }) =>
      state.data?.pages.some(({ items }) => items.some((item) => options.isChanging?.(item)))
        ? POLL_INTERVAL_MS
        : false,
  });
  return { query, loadMore: () => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })) };
}
