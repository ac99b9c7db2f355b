import { execFileSync } from 'node:child_process';
import { cp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { routes } from '@project-documentation/domain';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  advanceClock,
  createAdmin,
  createComment,
  createCompany,
  createMemo,
  createTestClient,
  createUser,
  fetchUploadStatus,
  generateEmail,
  getErrorCode,
  pullProject,
  runDelayedJobs,
  sendBytes,
  server,
  startOwnServer,
  startSecondServer,
  startUpload,
  TEST_PASSWORD,
  uploadMemo,
  waitForJobs,
} from '../../../test';
import { createTestResources } from '../../../test/test-server';
import { createLogger } from '../../logger';
import { replaceEpoch } from '../sync/epoch';
import { removeExpiredData } from './remove-expired-data';
import { verifyStoredFiles } from './verify-stored-files';

async function createOwnResources() {
  const resources = await createTestResources();
  onTestFinished(() => resources.dispose());
  return resources;
}

it('migrates once when three processes start together on an empty database', async () => {
  const resources = await createOwnResources();

  const servers = await Promise.all(
    [1, 2, 3].map(() => startOwnServer({ resources, settings: { processRole: 'http' } })),
  );

  expect(await Promise.all(servers.map(async ({ url }) => (await fetch(`${url}/ready`)).status))).toEqual([
    200, 200, 200,
  ]);
});

describe('a backup that is restored into an empty database', () => {
  async function restoreBackup() {
    const original = await startOwnServer();
    const { admin, project, folder } = await createCompany(original.url);
    await createComment(admin, await uploadMemo(admin, folder, Buffer.from('content')));
    await waitForJobs(original);

    const resources = await createOwnResources();
    const dump = execFileSync('pg_dump', ['--format=custom', original.resources.databaseUrl]);
    execFileSync('pg_restore', ['--no-owner', '--exit-on-error', '--dbname', resources.databaseUrl], { input: dump });
    await cp(original.resources.storageDirectory, resources.storageDirectory, { recursive: true });
    const { url, services } = await startOwnServer({ resources, settings: { processRole: 'http' } });
    await replaceEpoch(services.database);
    return {
      ...services,
      resources,
      project,
      page: await pullProject(admin, project),
      client: createTestClient(url, admin.tokens),
    };
  }

  it('has the same memos, and resets the cursors of devices', async () => {
    const { client, project, page } = await restoreBackup();

    expect(await pullProject(client, project, { cursor: page.cursor })).toMatchObject({
      reset: true,
      memos: page.memos,
      folders: page.folders,
    });
  });

  it('passes the file verification until a file changes', async () => {
    const { database, storage, resources, page } = await restoreBackup();
    const { fileKey } = page.memos[0].versions[0];
    expect(await verifyStoredFiles(database, storage)).toEqual({ fileCount: 1, problems: [] });

    await writeFile(path.join(resources.storageDirectory, fileKey), 'Content');

    expect((await verifyStoredFiles(database, storage)).problems).toEqual([`changed: ${fileKey}`]);
  });
});

describe('metrics', () => {
  it('do not exist without METRICS_TOKEN', async () => {
    expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
  });

  it.each([
    ['wrong', /unauthenticated/],
    ['metrics-token', /http_request_duration_seconds_count\{.*route="\/health"/],
  ])('answer the token "%s" with %s', async (token, expectedPattern) => {
    const { url } = await startSecondServer({ settings: { metricsToken: 'metrics-token' } });
    await fetch(`${url}/health`);

    expect(await (await fetch(`${url}/metrics`, { headers: { authorization: `Bearer ${token}` } })).text()).toMatch(
      expectedPattern,
    );
  });
});

it('logs requests without passwords, tokens or addresses', async () => {
  let log = '';
  const { url } = await startSecondServer({ logger: createLogger('debug', { write: (line) => (log += line) }) });
  const { admin, project } = await createCompany(url);
  const link = await admin.request(routes.createShareLink, { body: { targetType: 'project', targetId: project.id } });
  await Promise.all([fetch(link.url), fetch(`${link.url}/unknown`)]);

  await expect.poll(() => log).toContain('"route":"/share/:token"');
  expect(
    [TEST_PASSWORD, link.token, admin.user.email, admin.tokens.accessToken, admin.tokens.refreshToken].filter(
      (secret) => log.includes(secret),
    ),
  ).toEqual([]);
});

describe('the request limit', () => {
  it('counts each device on its own', async () => {
    const { url } = await startSecondServer({ settings: { rateLimitPerMinute: 2 } });
    const admin = await createAdmin();
    const [first, second] = [admin, await createUser(admin)].map(({ tokens }) => createTestClient(url, tokens));

    const codes = [];
    for (const client of [first, first, first, second])
      codes.push(await getErrorCode(client.request(routes.getCompany)));

    expect(codes).toEqual([undefined, undefined, 'rate_limited', undefined]);
  });

  it.each([
    [[], 429],
    [['127.0.0.1'], 404],
  ])('with trusted proxies %j answers a second forwarded address with %i', async (trustedProxies, expectedStatus) => {
    const { url } = await startSecondServer({ settings: { rateLimitPerMinute: 1, trustedProxies } });
    const fetchFrom = (address) => fetch(`${url}/share/unknown`, { headers: { 'x-forwarded-for': address } });
    await fetchFrom('127.0.0.2');

    expect((await fetchFrom('127.0.0.3')).status).toBe(expectedStatus);
  });
});

it.each([
  [6, undefined],
  [8, 'not_found'],
])('an upload that was abandoned %i days ago gives the error %s after the cleanup', async (days, expectedCode) => {
  const { admin, folder } = await createCompany();
  const upload = await startUpload(admin, await createMemo(admin, folder, { kind: 'file' }), Buffer.from('content'));
  await sendBytes(upload, Buffer.from('con'));
  advanceClock({ days });

  await removeExpiredData(server.services);

  expect(await getErrorCode(fetchUploadStatus(admin, upload))).toBe(expectedCode);
});

it('sends a mail once the mail server is back', async () => {
  const admin = await createAdmin();
  await waitForJobs();
  const spy = vi.spyOn(server.services.mailSender, 'sendMail').mockRejectedValueOnce(new Error('ECONNREFUSED'));
  onTestFinished(() => spy.mockRestore());
  const { email } = await admin.request(routes.createInvite, { body: { role: 'member', email: generateEmail() } });

  await runDelayedJobs('sendMail');

  expect(server.mails.filter(({ to }) => to === email)).toHaveLength(1);
});
