import { routes } from '@project-documentation/domain';
import { Webhook } from 'standardwebhooks';
import { describe, expect, it } from 'vitest';
import {
  buildIdParams,
  createAdmin,
  createComment,
  createCompany,
  createMemo,
  createUser,
  getErrorCode,
  listNotifications,
  runDelayedJobs,
  startSecondServer,
  uploadVersion,
  waitForJobs,
} from '../../../test';
import { startLocalHttpServer } from '../../../test/local-http-server';
import { postWebhook } from './post-webhook';

async function createSubscription(events, handleRequest) {
  const company = await createCompany();
  const receiver = await startLocalHttpServer(handleRequest);
  const webhook = await company.admin.request(routes.createWebhook, { body: { url: receiver.url, events } });
  async function listDeliveries() {
    await waitForJobs();
    return (await company.admin.request(routes.listWebhookDeliveries, buildIdParams(webhook))).items;
  }
  return {
    ...company,
    receiver,
    webhook,
    listDeliveries,
    sendTestEvent: () => company.admin.request(routes.sendTestEvent, buildIdParams(webhook)),
  };
}

describe('a delivery', () => {
  it('is verified by the Standard Webhooks library', async () => {
    const { admin, project, folder, receiver, webhook } = await createSubscription(['memo-created']);
    const memo = await createMemo(admin, folder);
    await waitForJobs();

    const [{ body, headers }] = receiver.requests;

    expect(new Webhook(webhook.secret).verify(body, headers)).toMatchObject({
      type: 'memo-created',
      data: { id: memo.id, projectId: project.id },
    });
  });

  it('announces a photo memo only after its upload', async () => {
    const { admin, folder, listDeliveries } = await createSubscription(['memo-created', 'version-created']);
    const memo = await createMemo(admin, folder, { kind: 'photo' });
    expect(await listDeliveries()).toEqual([]);

    await uploadVersion(admin, memo, Buffer.from('x'));

    expect((await listDeliveries()).map(({ eventType }) => eventType).sort()).toEqual([
      'memo-created',
      'version-created',
    ]);
  });

  it('and a notification happen once when a device repeats a comment', async () => {
    const { admin, project, folder, listDeliveries } = await createSubscription(['comment-created']);
    const member = await createUser(admin, { target: project });
    const input = {
      ...buildIdParams(await createMemo(admin, folder)),
      body: { body: 'Once' },
      idempotencyKey: 'key-1',
    };

    await member.request(routes.createComment, input);
    await member.request(routes.createComment, input);

    expect([(await listDeliveries()).length, (await listNotifications(admin)).length]).toEqual([1, 1]);
  });

  it('fails after 5 retries', async () => {
    const { listDeliveries, sendTestEvent } = await createSubscription(['memo-created'], (_request, response) =>
      response.writeHead(500).end(),
    );
    await sendTestEvent();

    for (let retry = 0; retry < 6; retry++) await runDelayedJobs('deliverWebhook');

    expect(await listDeliveries()).toMatchObject([{ state: 'failed', attemptCount: 6, responseStatus: 500 }]);
  });

  it('can be sent again with the same id', async () => {
    const { admin, receiver, sendTestEvent } = await createSubscription(['memo-created']);
    const delivery = await sendTestEvent();
    await waitForJobs();

    await admin.request(routes.redeliverWebhook, buildIdParams(delivery));
    await waitForJobs();

    expect(receiver.requests.map(({ headers }) => headers['webhook-id'])).toEqual([delivery.id, delivery.id]);
  });

  it('is not delayed by a receiver that hangs', async () => {
    let isHanging = true;
    const slow = await createSubscription(['comment-created'], async (_request, response) => {
      await expect.poll(() => isHanging).toBe(false);
      response.end();
    });
    const fast = await createSubscription(['memo-created']);
    const memo = await createMemo(slow.admin, slow.folder);
    for (let index = 0; index < 15; index++) await createComment(slow.admin, memo);

    await fast.sendTestEvent();

    await expect.poll(() => [fast.receiver.requests.length, slow.receiver.requests.length]).toEqual([1, 1]);
    isHanging = false;
    await waitForJobs();
  });
});

describe('the request', () => {
  const postTo = (url, options) =>
    postWebhook({ url, headers: {}, body: '{}', allowPrivateAddress: true, timeoutMs: 10_000, ...options });

  it.each(['127.0.0.1', 'localhost'])('to %s is refused unless the operator allows it', async (host) => {
    const receiver = await startLocalHttpServer();

    await expect(postTo(receiver.url.replace('127.0.0.1', host), { allowPrivateAddress: false })).rejects.toThrow(
      'not allowed',
    );
    expect(receiver.requests).toEqual([]);
  });

  it('follows no redirect', async () => {
    const receiver = await startLocalHttpServer((_request, response) =>
      response.writeHead(307, { location: '/other' }).end(),
    );

    expect([await postTo(receiver.url), receiver.requests.length]).toEqual([307, 1]);
  });

  it('times out', async () => {
    const receiver = await startLocalHttpServer(() => undefined);

    await expect(postTo(receiver.url, { timeoutMs: 50 })).rejects.toThrow('timeout');
  });
});

it('refuses to save a loopback address unless the operator allows it', async () => {
  const admin = await createAdmin((await startSecondServer({ settings: { allowPrivateWebhooks: false } })).url);
  const { url } = await startLocalHttpServer();

  expect(await getErrorCode(admin.request(routes.createWebhook, { body: { url, events: ['memo-created'] } }))).toBe(
    'webhook_address_refused',
  );
});
