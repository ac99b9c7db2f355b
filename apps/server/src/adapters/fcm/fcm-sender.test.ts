import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify } from 'jose';
import { expect, it } from 'vitest';
import { startLocalHttpServer } from '../../../test/local-http-server';
import { createFcmSender } from './fcm-sender';

const PUSH = {
  deviceToken: 'device',
  title: 'Town hall',
  body: 'Ada mentioned you.',
  payload: { memoId: 'memo', commentId: null },
};
const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** A local OAuth and FCM v1 server. A null status never answers a message. */
async function createSender(status, details = [], headers = {}) {
  const { url, requests } = await startLocalHttpServer((request, response) => {
    if (request.url === '/token') response.end(JSON.stringify({ access_token: 'oauth-token', expires_in: 3599 }));
    else if (status) response.writeHead(status, headers).end(JSON.stringify({ error: { code: status, details } }));
  });
  const account = {
    project_id: 'app',
    client_email: 'push@example.com',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${url}/token`,
  };
  return {
    requests,
    sender: await createFcmSender(JSON.stringify(account), { baseUrl: url, timeoutMs: status ? 30_000 : 100 }),
  };
}

it('sends a notification with the data as a JSON string', async () => {
  const { sender, requests } = await createSender(200);

  await sender.sendPush(PUSH);

  expect(requests[1]).toMatchObject({
    url: '/v1/projects/app/messages:send',
    headers: { authorization: 'Bearer oauth-token' },
  });
  expect(JSON.parse(requests[1].body).message).toMatchObject({
    token: 'device',
    notification: { title: PUSH.title },
    data: { body: JSON.stringify(PUSH.payload) },
  });
});

it('gets its access token with a signed assertion', async () => {
  const { sender, requests } = await createSender(200);

  await sender.sendPush(PUSH);

  const { payload } = await jwtVerify(new URLSearchParams(String(requests[0].body)).get('assertion'), publicKey);
  expect(payload).toMatchObject({ iss: 'push@example.com', scope: expect.stringContaining('firebase.messaging') });
});

it.each([
  [200, 1],
  [401, 2],
])('after two answers with status %i has fetched %i access tokens', async (status, expectedCount) => {
  const { sender, requests } = await createSender(status);

  for (let index = 0; index < 2; index++) await sender.sendPush(PUSH).catch(() => undefined);

  expect(requests.filter(({ url }) => url === '/token')).toHaveLength(expectedCount);
});

it.each([
  [404, 'UNREGISTERED'],
  [400, 'INVALID_ARGUMENT'],
])('reports %i %s as an invalid token', async (status, errorCode) => {
  expect(await (await createSender(status, [{ errorCode }])).sender.sendPush(PUSH)).toBe('invalid-token');
});

it.each([
  [503, { 'retry-after': '120' }, 120],
  [429, {}, 60],
])('after status %i with the headers %j allows a retry in %i seconds', async (status, headers, retryAfterSeconds) => {
  expect(await (await createSender(status, [], headers)).sender.sendPush(PUSH)).toMatchObject({ retryAfterSeconds });
});

it('allows no retry of a malformed message', async () => {
  const details = [{ errorCode: 'INVALID_ARGUMENT' }, { fieldViolations: [{ field: 'message.data' }] }];

  expect(await (await createSender(400, details)).sender.sendPush(PUSH)).toEqual({ reason: 'FCM status 400' });
});

it('throws when FCM hangs', async () => {
  await expect((await createSender(null)).sender.sendPush(PUSH)).rejects.toThrow('timeout');
});
