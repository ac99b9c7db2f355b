import { routes, type Route, type RouteInput, type RouteResponse } from '@project-documentation/domain';
import { queryClient, requestRoute } from './queries';

/** `structure` also reloads the manifest and the folder lists, which are large and which no memo changes. */
export type ChangeScope = 'memos' | 'structure';

const STRUCTURE_URLS: unknown[] = [routes.getManifest.url, routes.listFolders.url];

export function invalidateQueries(scope: ChangeScope): Promise<void> {
  return queryClient.invalidateQueries({
    // A version's file is immutable.
    predicate: ({ queryKey: [url] }) =>
      url !== routes.getVersionFile.url && (scope === 'structure' || !STRUCTURE_URLS.includes(url)),
  });
}

function getChangeScope(route: Route): ChangeScope {
  const changesMemosOnly = /\/(memos|comments|read-marks|favorites)\b/.test(route.url) && route !== routes.restoreMemo;
  return changesMemosOnly ? 'memos' : 'structure';
}

/** Sends a change, and resolves once the views show it. */
export async function sendChange<R extends Route>(
  route: R,
  input: RouteInput<R> & { idempotencyKey?: string },
): Promise<RouteResponse<R>> {
  const response = await requestRoute(route, input);
  await invalidateQueries(getChangeScope(route));
  return response;
}
