import type { ApiClient } from '@project-documentation/api-client';

/** For a download that the API client cannot repeat after a 401: its access token has just been issued. */
export async function fetchAuthorizationHeaders(client: ApiClient): Promise<Record<string, string>> {
  return { Authorization: `Bearer ${await client.refreshAccessToken()}` };
}
