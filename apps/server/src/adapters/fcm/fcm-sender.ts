import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import type { PushSender } from '../push-sender';

const FCM_URL = 'https://fcm.googleapis.com';
const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const EXPIRY_MARGIN_SECONDS = 60;

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });
const errorDetailSchema = z.object({
  errorCode: z.string().optional(),
  fieldViolations: z.array(z.object({ field: z.string() })).default([]),
});
const errorResponseSchema = z.object({ error: z.object({ details: z.array(errorDetailSchema) }) });

/** INVALID_ARGUMENT also stands for a malformed message, in which case FCM names a field other than the token. */
function isInvalidToken(responseBody: unknown): boolean {
  const details = errorResponseSchema.safeParse(responseBody).data?.error.details ?? [];
  const namesOtherField = details.some(({ fieldViolations }) =>
    fieldViolations.some(({ field }) => field !== 'message.token'),
  );
  return details.some(
    ({ errorCode }) => errorCode === 'UNREGISTERED' || (errorCode === 'INVALID_ARGUMENT' && !namesOtherField),
  );
}

/** FCM's quota is per minute, so that is the delay when the answer names none. */
function getRetryAfterSeconds({ status, headers }: Response): number | undefined {
  return status === 429 || status >= 500 ? Number(headers.get('retry-after')) || 60 : undefined;
}

export async function createFcmSender(
  serviceAccountJson: string,
  { baseUrl = FCM_URL, timeoutMs = 15_000 } = {},
): Promise<PushSender> {
  const account = serviceAccountSchema.parse(JSON.parse(serviceAccountJson));
  const privateKey = await importPKCS8(account.private_key, 'RS256');
  let cachedToken: { value: string; expiresAtMs: number } | undefined;

  async function fetchAccessToken(): Promise<string> {
    if (cachedToken && cachedToken.expiresAtMs > Date.now()) return cachedToken.value;
    const assertion = await new SignJWT({ scope: MESSAGING_SCOPE, iss: account.client_email, aud: account.token_uri })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuedAt()
      .setExpirationTime('30m')
      .sign(privateKey);
    const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
    const response = await fetch(account.token_uri, { method: 'POST', body, signal: AbortSignal.timeout(timeoutMs) });
    if (!response.ok) throw new Error(`the OAuth token request for FCM failed with status ${response.status}`);
    const token = tokenResponseSchema.parse(await response.json());
    cachedToken = {
      value: token.access_token,
      expiresAtMs: Date.now() + (token.expires_in - EXPIRY_MARGIN_SECONDS) * 1000,
    };
    return cachedToken.value;
  }

  return {
    async sendPush({ deviceToken, title, body, payload }) {
      // expo-notifications reads the data from `data.body`, and FCM accepts only strings there.
      const message = {
        token: deviceToken,
        notification: { title, body },
        data: { body: JSON.stringify(payload) },
        android: { priority: 'high' },
      };
      const response = await fetch(`${baseUrl}/v1/projects/${account.project_id}/messages:send`, {
        method: 'POST',
        headers: { authorization: `Bearer ${await fetchAccessToken()}`, 'content-type': 'application/json' },
        body: JSON.stringify({ message }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      const responseBody: unknown = await response.json().catch(() => null);
      if (response.ok) return 'sent';
      if (isInvalidToken(responseBody)) return 'invalid-token';
      if (response.status === 401) {
        cachedToken = undefined;
        throw new Error('FCM refused the access token');
      }
      return { reason: `FCM status ${response.status}`, retryAfterSeconds: getRetryAfterSeconds(response) };
    },
  };
}
