import { routes } from '@project-documentation/domain';
import { expect, it, vi } from 'vitest';
import { createApiClient } from './api-client';
import { NetworkError } from './network-error';

const createProblem = (code) =>
  Response.json(
    { code, status: 401, detail: code },
    { status: 401, headers: { 'content-type': 'application/problem+json' } },
  );

/** A client with an expired access token, whose refresh requests are answered by handleRefresh. */
function createClient(handleRefresh) {
  const tokenStore = {
    getTokens: async () => ({ accessToken: 'expired', refreshToken: 'refresh' }),
    saveSession: vi.fn(),
    handleSessionEnd: vi.fn(),
  };
  async function handleRequest(url, { headers }) {
    if (url.endsWith(routes.refreshSession.url)) return handleRefresh();
    return headers.Authorization === 'Bearer new' ? Response.json({ name: 'Acme' }) : createProblem('unauthenticated');
  }
  return { tokenStore, client: createApiClient({ baseUrl: '', fetch: handleRequest, tokenStore }) };
}

it('refreshes once for concurrent requests and repeats them', async () => {
  const handleRefresh = vi.fn(() => Response.json({ accessToken: 'new' }));
  const { client } = createClient(handleRefresh);

  expect(await Promise.all([client.request(routes.getCompany), client.request(routes.getCompany)])).toEqual([
    { name: 'Acme' },
    { name: 'Acme' },
  ]);
  expect(handleRefresh).toHaveBeenCalledOnce();
});

it('ends the session when the server refuses the refresh token', async () => {
  const { client, tokenStore } = createClient(() => createProblem('invalid_refresh_token'));

  await expect(client.request(routes.getCompany)).rejects.toMatchObject({ code: 'invalid_refresh_token' });
  expect(tokenStore.handleSessionEnd).toHaveBeenCalledOnce();
});

it.each([
  ['a lost connection', () => Promise.reject(new TypeError('fetch failed'))],
  ["a proxy's 401 page", () => new Response('<html>', { status: 401 })],
  ["a captive portal's 200 page", () => new Response('<html>')],
])('keeps the session after %s', async (_name, handleRefresh) => {
  const { client, tokenStore } = createClient(handleRefresh);

  await expect(client.request(routes.getCompany)).rejects.toBeInstanceOf(NetworkError);
  expect(tokenStore.handleSessionEnd).not.toHaveBeenCalled();
});
