import { randomUUID } from 'node:crypto';
import { routes } from '@project-documentation/domain';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  buildIdParams,
  createComment,
  createCompany,
  createGroup,
  createMemo,
  createUser,
  listNotifications,
  runDelayedJobs,
  server,
  uploadVersion,
  waitForJobs,
} from '../../../test';

/** Returns a function that lists the pushes to the new device token. */
async function enablePush(client, token = randomUUID()) {
  await client.request(routes.setPushToken, { body: { platform: 'ios', token } });
  return async () => {
    await waitForJobs();
    return server.pushes.filter(({ deviceToken }) => deviceToken === token);
  };
}

async function createThread(memoFields) {
  const { admin, project, folder } = await createCompany();
  const member = await createUser(admin, { target: project, displayName: 'Ben Berg' });
  await createGroup(admin, 'Site', [admin, member]);
  return { admin, project, member, memo: await createMemo(admin, folder, memoFields) };
}

function spyOnSender() {
  const spy = vi.spyOn(server.services.pushSenders.ios, 'sendPush');
  onTestFinished(() => spy.mockRestore());
  return spy;
}

describe('a mention', () => {
  it('of a group typed in full pushes to its members but not to the author', async () => {
    const { admin, member, memo } = await createThread();
    const [listAuthorPushes, listMemberPushes] = [await enablePush(admin), await enablePush(member)];

    const comment = await createComment(admin, memo, '@Site check');

    expect(await listAuthorPushes()).toEqual([]);
    expect(await listMemberPushes()).toMatchObject([
      {
        body: 'Ada Admin mentioned you.',
        payload: { memoId: memo.id, commentId: comment.id, projectName: 'Town hall', authorName: 'Ada Admin' },
      },
    ]);
  });

  it('notifies once when a user is named, in a named group and an earlier commenter', async () => {
    const { admin, member, memo } = await createThread();
    await createComment(member, memo);

    await createComment(admin, memo, '@Site and @ben berg');

    expect(await listNotifications(member)).toMatchObject([{ kind: 'mention' }]);
  });

  it('does not reach a user who cannot view the memo', async () => {
    const { admin, memo } = await createThread();
    const listPushes = await enablePush(await createUser(admin, { displayName: 'Olga' }));

    await createComment(admin, memo, '@Olga');

    expect(await listPushes()).toEqual([]);
  });

  it('waits until the memo is visible', async () => {
    const { admin, member, memo } = await createThread({ kind: 'photo' });
    const listPushes = await enablePush(member);
    await createComment(admin, memo, '@Site check');
    expect(await listPushes()).toHaveLength(0);

    await uploadVersion(admin, memo, Buffer.from('x'));

    expect(await listPushes()).toHaveLength(1);
  });

  it('that an edit adds notifies too', async () => {
    const { admin, member, memo } = await createThread();
    const comment = await createComment(admin, memo);

    await admin.request(routes.updateComment, { ...buildIdParams(comment), body: { body: '@Ben Berg' } });

    expect(await listNotifications(member)).toMatchObject([{ kind: 'mention', commentBody: '@Ben Berg' }]);
  });
});

it("notifies the memo's author and earlier commenters of a comment", async () => {
  const { admin, project, member, memo } = await createThread();
  await createComment(member, memo);

  const { id } = await createComment(await createUser(admin, { target: project, level: 'view' }), memo);

  for (const client of [admin, member])
    expect((await listNotifications(client))[0]).toMatchObject({ kind: 'comment', commentId: id });
});

describe('a push', () => {
  it('holds no name when the company omits them', async () => {
    const { admin, member, memo } = await createThread();
    await admin.request(routes.updateCompany, { body: { omitNamesInPush: true } });
    const listPushes = await enablePush(member);

    await createComment(admin, memo, '@Site check');

    expect(JSON.stringify((await listPushes())[0])).not.toMatch(/Ada|Town hall/);
  });

  it('is retried after a failure', async () => {
    const { admin, member, memo } = await createThread();
    const listPushes = await enablePush(member);
    spyOnSender().mockRejectedValueOnce(new Error('timeout'));
    await createComment(admin, memo, '@Site check');

    await runDelayedJobs('sendPush');

    expect(await listPushes()).toHaveLength(1);
  });

  it('is sent again when the push service asks for a later attempt', async () => {
    const { admin, member, memo } = await createThread();
    const listPushes = await enablePush(member);
    spyOnSender().mockResolvedValueOnce({ reason: 'TooManyRequests', retryAfterSeconds: 60 });
    await createComment(admin, memo, '@Site check');

    await runDelayedJobs('sendPush');

    expect(await listPushes()).toHaveLength(1);
  });

  it('is not sent again to a token that was invalid', async () => {
    const { admin, member, memo } = await createThread();
    const listPushes = await enablePush(member);
    spyOnSender().mockResolvedValueOnce('invalid-token');
    await createComment(admin, memo, '@Site first');
    await waitForJobs();

    await createComment(admin, memo, '@Site second');

    expect(await listPushes()).toEqual([]);
  });

  it('no longer reaches a device that another user registered', async () => {
    const { admin, member, memo } = await createThread();
    const token = randomUUID();
    const listPushes = await enablePush(member, token);
    await enablePush(admin, token);

    await createComment(admin, memo, '@Ben Berg');

    expect(await listPushes()).toEqual([]);
  });
});
