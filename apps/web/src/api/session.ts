import { buildRouteUrl, createApiClient, type UrlParts } from '@project-documentation/api-client';
import { routes, type Route, type Session } from '@project-documentation/domain';
import { create } from 'zustand';

interface SessionState {
  /** Undefined until the server has answered whether the refresh cookie is valid. */
  session: Session | null | undefined;
  restoreError: Error | null;
}

export const useSessionStore = create<SessionState>(() => ({ session: undefined, restoreError: null }));

export function saveSession(session: Session): void {
  const previousUserId = useSessionStore.getState().session?.user.id;
  // Tabs share the cookie, so another tab may have signed in as a different user.
  if (previousUserId && previousUserId !== session.user.id) window.location.assign('/');
  else useSessionStore.setState({ session });
}

/** Tabs refresh one after the other, so that the shared cookie ends up with the newest rotated token. */
async function fetchWithRefreshLock(url: string, init: RequestInit): Promise<Response> {
  const needsLock = window.isSecureContext && url.endsWith(routes.refreshSession.url);
  return needsLock ? navigator.locks.request(url, () => fetch(url, init)) : fetch(url, init);
}

export const api = createApiClient({
  baseUrl: window.location.origin,
  fetch: fetchWithRefreshLock,
  tokenStore: {
    getTokens: () =>
      Promise.resolve({ accessToken: useSessionStore.getState().session?.accessToken ?? null, refreshToken: null }),
    saveSession: (session) => Promise.resolve(saveSession(session)),
    handleSessionEnd() {
      // Loading the page again removes the company's data from memory.
      if (useSessionStore.getState().session) window.location.reload();
      else useSessionStore.setState({ session: null });
    },
  },
});

export async function restoreSession(): Promise<void> {
  useSessionStore.setState({ restoreError: null });
  await api.refreshAccessToken().catch((restoreError: Error) => useSessionStore.setState({ restoreError }));
}

export async function signOut(): Promise<void> {
  await api.request(routes.logOut, { body: {} });
  window.location.assign('/login');
}

/** For `<img>`, `<video>` and `<a>`, which authenticate with the download cookie. */
export function buildFileUrl(route: Route & { returnsFile: true }, id?: string, query?: UrlParts['query']): string {
  return buildRouteUrl('', route, { params: { id }, query });
}
