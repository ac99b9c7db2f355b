import { isDeepStrictEqual } from 'node:util';
import { buildRouteUrl, createApiClient, type ApiClient, type UrlParts } from '@project-documentation/api-client';
import { ApiError, type Route, type Session } from '@project-documentation/domain';

/** The real API client. It also fails when a response lacks a field of its schema, or has an undeclared one. */
export function createTestClient(
  baseUrl: string,
  initialTokens: Pick<Session, 'accessToken' | 'refreshToken'> = { accessToken: 'none', refreshToken: null },
) {
  const tokens = { ...initialTokens };
  const client = createApiClient({
    baseUrl,
    fetch,
    tokenStore: {
      getTokens: async () => tokens,
      saveSession: async (session) => void Object.assign(tokens, session),
      handleSessionEnd: () => undefined,
    },
  });

  const sendRequest: ApiClient['request'] = async (route, ...input) => {
    const response = await client.request(route, ...input);
    if (route.response && !isDeepStrictEqual(route.response.parse(response), response)) {
      throw new Error(`the response of ${route.url} differs from its schema: ${JSON.stringify(response)}`);
    }
    return response;
  };

  function fetchFile(route: Route, urlParts: UrlParts = {}, headers: Record<string, string> = {}) {
    return fetch(buildRouteUrl(baseUrl, route, urlParts), {
      headers: { authorization: `Bearer ${tokens.accessToken}`, ...headers },
    });
  }

  async function downloadFile(route: Route, urlParts: UrlParts = {}) {
    const response = await fetchFile(route, urlParts);
    if (!response.ok) throw new Error(`GET ${route.url}: status ${response.status}: ${await response.text()}`);
    return Buffer.from(await response.arrayBuffer());
  }

  return { ...client, request: sendRequest, tokens, fetchFile, downloadFile };
}

export type TestClient = ReturnType<typeof createTestClient>;

/** Returns the refusal of a request, or undefined if it succeeded. */
export async function getRefusal(request: Promise<unknown>) {
  try {
    await request;
    return undefined;
  } catch (error) {
    if (error instanceof ApiError) return error;
    throw error;
  }
}

export async function getErrorCode(request: Promise<unknown>) {
  return (await getRefusal(request))?.code;
}
