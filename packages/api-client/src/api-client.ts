import {
  ApiError,
  routes,
  type Route,
  type RouteInput,
  type RouteResponse,
  type Session,
} from '@project-documentation/domain';
import { sendRequest, type Connection, type RequestOptions, type UntypedRequest } from './send-request';

export interface TokenStore {
  /** In a browser, refreshToken is null because the cookie holds it. A missing accessToken causes a refresh. */
  getTokens(): Promise<{ accessToken: string | null; refreshToken: string | null }>;
  saveSession(session: Session): Promise<void>;
  /** Called only when the server refuses the refresh token, never after a network or storage error. */
  handleSessionEnd(): void;
}

type RequestArguments<R extends Route> =
  object extends RouteInput<R> ? [input?: RouteInput<R> & RequestOptions] : [input: RouteInput<R> & RequestOptions];

export interface ApiClient {
  baseUrl: string;
  /** Sends a request, and repeats it once with a new access token after a 401. */
  request<R extends Route>(route: R, ...input: RequestArguments<R>): Promise<RouteResponse<R>>;
  getAccessToken(): Promise<string>;
  /** Concurrent calls share one refresh request. */
  refreshAccessToken(): Promise<string>;
}

export function createApiClient(options: Connection & { tokenStore: TokenStore }): ApiClient {
  const { tokenStore } = options;
  let pendingRefresh: Promise<string> | null = null;

  async function fetchAccessToken(): Promise<string> {
    const { refreshToken } = await tokenStore.getTokens();
    try {
      const body = { refreshToken: refreshToken ?? undefined };
      const session = (await sendRequest(options, routes.refreshSession, { body })) as Session;
      await tokenStore.saveSession(session);
      return session.accessToken;
    } catch (error) {
      if (error instanceof ApiError && error.code === 'invalid_refresh_token') tokenStore.handleSessionEnd();
      throw error;
    }
  }

  function refreshAccessToken(): Promise<string> {
    pendingRefresh ??= fetchAccessToken().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  async function getAccessToken(): Promise<string> {
    return (await tokenStore.getTokens()).accessToken ?? refreshAccessToken();
  }

  async function sendWithCredentials(route: Route, request: UntypedRequest): Promise<unknown> {
    if (route.authentication === 'none') return sendRequest(options, route, request);
    try {
      return await sendRequest(options, route, request, await getAccessToken());
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'unauthenticated')) throw error;
      return sendRequest(options, route, request, await refreshAccessToken());
    }
  }

  return {
    baseUrl: options.baseUrl,
    getAccessToken,
    refreshAccessToken,
    request: <R extends Route>(route: R, ...[input]: RequestArguments<R>) =>
      sendWithCredentials(route, input ?? {}) as Promise<RouteResponse<R>>,
  };
}
