import type { MemoSummary, Page, Route, RouteInput, RouteResponse } from '@project-documentation/domain';
import type { InfiniteData, Query } from '@tanstack/react-query';
import { isQueryAffected, type Change, type QuerySubject } from './affected-queries';
import { queryClient, requestRoute } from './queries';

/** Empty unless the query comes from usePagedList. */
const listLoadedPages = ({ state }: Query): Page<Partial<MemoSummary>>[] =>
  (state.data as Partial<InfiniteData<Page<Partial<MemoSummary>>>> | undefined)?.pages ?? [];

function describeQuery(query: Query): QuerySubject {
  const [url, input] = query.queryKey as [string, { params?: { id?: string } }];
  const findId = (entityPath: string): string | undefined => (url.includes(entityPath) ? input.params?.id : undefined);
  return {
    url,
    projectId: findId('/projects/:id') ?? (query.meta?.projectId as string | undefined),
    memoId: findId('/memos/:id'),
    // A response that is under way may predate a read mark.
    mayHoldUnreadMemos:
      (url.endsWith('/memos') && query.state.fetchStatus === 'fetching') ||
      listLoadedPages(query).some(({ items }) => items.some(({ unread }) => unread)),
  };
}

function listAffectedQueries(changes: Change[]): Query[] {
  return queryClient.getQueryCache().findAll({
    predicate(query) {
      const subject = describeQuery(query);
      return changes.some((change) => isQueryAffected(subject, change));
    },
  });
}

function reloadQueries(queries: Query[]): Promise<void> {
  const querySet = new Set(queries);
  return queryClient.invalidateQueries({ predicate: (query) => querySet.has(query) });
}

/** Resolves once every affected view is reloaded. */
export const reloadViews = (changes: Change[]): Promise<void> => reloadQueries(listAffectedQueries(changes));

/** Resolves once the views show the user's own change. A list of several pages follows, so that it delays no action. */
export function showOwnChange(scope: Change['scope']): Promise<void> {
  const { long = [], short = [] } = Object.groupBy(listAffectedQueries([{ scope }]), (query) =>
    listLoadedPages(query).length > 1 ? 'long' : 'short',
  );
  void reloadQueries(long);
  return reloadQueries(short);
}

function getChangeScope({ url }: Route): Change['scope'] {
  if (/\/(read-marks|favorites)\b/.test(url)) return 'user-state';
  if (/\/(memos|comments|reports)\b/.test(url)) return 'memos';
  return /\/folders\b/.test(url) ? 'folders' : 'company';
}

/** Sends a change, and resolves once the views show it. */
export async function sendChange<R extends Route>(
  route: R,
  input: RouteInput<R> & { idempotencyKey?: string },
): Promise<RouteResponse<R>> {
  const response = await requestRoute(route, input);
  await showOwnChange(getChangeScope(route));
  return response;
}
