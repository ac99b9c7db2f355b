import { createPublicKey } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import http2 from 'node:http2';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { expect, it, onTestFinished } from 'vitest';
import { createCertificate } from '../../../test/local-timestamp-authority';
import { createTestDirectory } from '../../../test/test-directory';
import { createApnsSender } from './apns-sender';

const PUSH = {
  deviceToken: 'ab12',
  title: 'Town hall',
  body: 'Ada mentioned you.',
  payload: { memoId: 'memo', commentId: null },
};

/** A local HTTP/2 server that answers as APNs documents. A null status never answers. */
async function createSender(status, reason) {
  const directory = await createTestDirectory();
  createCertificate(directory, 'subjectAltName=DNS:localhost');
  const [key, cert] = await Promise.all(
    ['key.pem', 'certificate.pem'].map((name) => readFile(path.join(directory, name))),
  );

  const requests = [];
  const sessions = [];
  const server = http2.createSecureServer({ key, cert }, async (request, response) => {
    requests.push({ headers: request.headers, body: await json(request) });
    if (status) response.writeHead(status).end(reason && JSON.stringify({ reason }));
  });
  await once(server.on('session', (session) => sessions.push(session)).listen(0, 'localhost'), 'listening');
  onTestFinished(() => {
    server.close();
    for (const session of sessions) session.destroy();
  });

  const { port } = server.address();
  const options = {
    token: { key, keyId: 'KEY', teamId: 'TEAM' },
    address: `localhost:${port}`,
    port,
    ca: [cert],
    requestTimeout: status ? 30_000 : 50,
  };
  return { sender: createApnsSender('com.example.app', options), requests, publicKey: createPublicKey(key) };
}

it('sends an alert with the data under a top-level body', async () => {
  const { sender, requests } = await createSender(200);

  await sender.sendPush(PUSH);

  expect(requests).toMatchObject([
    {
      headers: { ':path': '/3/device/ab12', 'apns-topic': 'com.example.app', 'apns-push-type': 'alert' },
      body: { aps: { alert: { title: PUSH.title, body: PUSH.body } }, body: PUSH.payload },
    },
  ]);
});

it("authenticates with a token signed by the team's key", async () => {
  const { sender, requests, publicKey } = await createSender(200);

  await sender.sendPush(PUSH);

  expect(await jwtVerify(requests[0].headers.authorization.split(' ')[1], publicKey)).toMatchObject({
    payload: { iss: 'TEAM' },
    protectedHeader: { alg: 'ES256', kid: 'KEY' },
  });
});

it.each([
  [410, 'Unregistered'],
  [400, 'BadDeviceToken'],
])('reports %i %s as an invalid token', async (status, reason) => {
  expect(await (await createSender(status, reason)).sender.sendPush(PUSH)).toBe('invalid-token');
});

it.each([
  [400, 'DeviceTokenNotForTopic', undefined],
  [429, 'TooManyRequests', 60],
  [500, 'InternalServerError', 900],
  [503, 'ServiceUnavailable', 900],
])('after %i %s reports the retry delay %s', async (status, reason, retryAfterSeconds) => {
  const outcome = await (await createSender(status, reason)).sender.sendPush(PUSH);

  expect(outcome).toEqual({ reason: expect.stringContaining(String(status)), retryAfterSeconds });
});

it('does not repeat a refused request by itself', async () => {
  const { sender, requests } = await createSender(503, 'ServiceUnavailable');

  await sender.sendPush(PUSH);

  expect(requests).toHaveLength(1);
});

it('throws when APNs hangs', async () => {
  await expect((await createSender(null)).sender.sendPush(PUSH)).rejects.toThrow('APNs did not answer');
});
