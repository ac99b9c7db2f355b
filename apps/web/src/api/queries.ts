import { fetchAllPages, isTransientError, type UrlParts } from '@project-documentation/api-client';
import type { Page, PageQuery, Route, RouteInput, RouteResponse } from '@project-documentation/domain';
import { keepPreviousData, QueryClient, useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { api } from './session';

const MAX_RETRY_COUNT = 2;
const FIRST_PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 500;

/** A query's key is its route's URL pattern followed by its input. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: (count, error) => count < MAX_RETRY_COUNT && isTransientError(error),
      refetchOnWindowFocus: false,
      networkMode: 'always',
    },
    mutations: { networkMode: 'always' },
  },
});

type PageItem<R extends Route> = RouteResponse<R> extends Page<infer Item> ? Item : never;

export interface PagedList<Item> {
  /** The items of all loaded pages. */
  data: Item[] | undefined;
  error: Error | null;
  refetch: () => unknown;
  /** Undefined after the last page. */
  loadMore: (() => void) | undefined;
  /** Loads the remaining pages, and returns all items. */
  loadAll: () => Promise<Item[]>;
}

interface PagedListOptions {
  /** The project of all items, if the route does not name it. Events of other projects then cause no reload. */
  projectId?: string;
  /** Shows the items of the previous input until those of a new one arrive. */
  keepsPreviousItems?: boolean;
}

interface QueryOptions<Data> {
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: (query: { state: { data: Data | undefined } }) => number | false;
}

/** The client's conditional argument list cannot be resolved for a generic route. */
export const requestRoute = api.request.bind(api) as <R extends Route>(
  route: R,
  input: RouteInput<R> & { idempotencyKey?: string },
) => Promise<RouteResponse<R>>;

function fetchPage<R extends Route>(route: R, input: RouteInput<R>, pageQuery: PageQuery): Promise<Page<PageItem<R>>> {
  const query = { ...(input as UrlParts).query, ...pageQuery };
  return requestRoute(route, Object.assign({}, input, { query })) as Promise<Page<PageItem<R>>>;
}

export function useApiQuery<R extends Route>(
  route: R,
  input: RouteInput<R> & object,
  options: QueryOptions<RouteResponse<R>> = {},
): UseQueryResult<RouteResponse<R>> {
  return useQuery({ queryKey: [route.url, input], queryFn: () => requestRoute(route, input), ...options });
}

export function useCompleteList<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { enabled = true } = {},
): UseQueryResult<PageItem<R>[]> {
  return useQuery({
    queryKey: [route.url, input, 'complete'],
    queryFn: () => fetchAllPages((pageQuery) => fetchPage(route, input, pageQuery)),
    enabled,
  });
}

/** Pages grow, so that a list starts fast and reloading a long one takes few requests. */
export function usePagedList<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { projectId, keepsPreviousItems }: PagedListOptions = {},
): PagedList<PageItem<R>> {
  const firstPageQuery: PageQuery = { limit: FIRST_PAGE_SIZE };
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: [route.url, input, 'paged'],
    queryFn({ pageParam, signal }) {
      // A reload that a newer one has replaced stops between pages only if its signal is read.
      signal.throwIfAborted();
      return fetchPage(route, input, pageParam);
    },
    initialPageParam: firstPageQuery,
    getNextPageParam: ({ nextCursor }, _pages, { limit }) =>
      nextCursor ? { cursor: nextCursor, limit: Math.min(limit * 2, MAX_PAGE_SIZE) } : null,
    meta: { projectId },
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  const loadMore = useCallback(() => {
    if (!isFetching && !error) void fetchNextPage();
  }, [isFetching, error, fetchNextPage]);

  async function loadAll(): Promise<PageItem<R>[]> {
    const result = await fetchNextPage({ cancelRefetch: false, throwOnError: true });
    return result.hasNextPage ? loadAll() : (result.data?.pages.flatMap((page) => page.items) ?? []);
  }

  return { data: items, error, refetch, loadMore: hasNextPage ? loadMore : undefined, loadAll };
}
