import diagnosticsChannel from 'node:diagnostics_channel';
import { routes } from '@project-documentation/domain';
import { describe, expect, it } from 'vitest';
import {
  buildIdParams,
  createComment,
  createFolder,
  createMemo,
  deleteMemo,
  sendBytes,
  startSecondServer,
  updateMemo,
  waitForJobs,
} from '..';
import { buildMemoReportInput, buildText } from '../document-requests';
import { openEventSocket } from '../event-socket';
import { CONFIDENTIAL_TEXT, createActors, createResources } from './fixture';
import { COMPANY, MATRIX, PROJECT_READERS, READERS } from './matrix';
import { sendRawRequest } from './send-raw-request';

const resources = await createResources();
const actors = await createActors(resources);

const UNAUTHENTICATED_ACTORS = ['deactivatedAdmin', 'shareToken', 'uploadToken', 'noCredentials'];

/** Routes outside the route table, by the test that covers them. */
const OTHER_ROUTES = {
  'this file': ['PATCH /api/v1/tus/:id', 'GET /api/v1/events'],
  'share-page.test.ts': [
    '',
    '/logo',
    '/folders/:id',
    '/memos/:id',
    '/memos/:id/thumbnail',
    '/memos/:id/preview',
    '/memos/:id/file',
    '/memos/:id/download',
  ].map((path) => `GET /share/:token${path}`),
  'operations.test.ts': ['GET /health', 'GET /ready', 'GET /metrics'],
  'api-reference.test.ts': [
    'GET /openapi.json',
    'GET /docs',
    'GET /docs/start.js',
    'GET /docs/swagger-ui.css',
    'GET /docs/swagger-ui-bundle.js',
  ],
};

function getExpectedOutcome(actorName, route, { allowed }) {
  if (allowed === 'public') return 'success';
  if (UNAUTHENTICATED_ACTORS.includes(actorName)) return 'unauthenticated';
  const isRefusedKey =
    (actorName.endsWith('Key') && route.authentication === 'session') ||
    (actorName === 'readKey' && route.method !== 'GET');
  return allowed.includes(actorName) && !isRefusedKey ? 'success' : 'no_access';
}

function isLeak(actorName, text) {
  const { memo, project, admin } = resources;
  const secrets = [
    ...(READERS.includes(actorName) ? [] : [CONFIDENTIAL_TEXT, memo.id]),
    ...(PROJECT_READERS.includes(actorName) ? [] : [project.id]),
    ...(COMPANY.includes(actorName) ? [] : [admin.user.id]),
  ];
  return secrets.some((secret) => text.includes(secret));
}

it('has a row for every route of the server', async () => {
  const registeredRoutes = [];
  const recordRoutes = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => registeredRoutes.push(`${method} ${url}`));
  diagnosticsChannel.subscribe('fastify.initialization', recordRoutes);
  await startSecondServer({ settings: { metricsToken: 'token' } });
  diagnosticsChannel.unsubscribe('fastify.initialization', recordRoutes);

  const coveredRoutes = [
    ...Object.keys(MATRIX).map((name) => `${routes[name].method} ${routes[name].url}`),
    ...Object.values(OTHER_ROUTES).flat(),
  ];

  expect(registeredRoutes.filter((line) => !/^(HEAD|OPTIONS) /.test(line)).sort()).toEqual(coveredRoutes.sort());
});

it('keeps API keys from managing users, invites, keys and webhooks', () => {
  const isRestricted = ({ method, url }) =>
    /\/(invites|api-keys|webhook)/.test(url) || (url.includes('/users') && method !== 'GET');

  expect(Object.values(routes).filter((route) => isRestricted(route) && route.authentication !== 'session')).toEqual(
    [],
  );
});

it.each(Object.entries(MATRIX))('%s admits exactly the allowed actors and shows others nothing', async (name, row) => {
  const outcomes = {};
  const expectedOutcomes = {};
  const inputForRefusals = await row.buildInput?.(resources);
  for (const [actorName, client] of Object.entries(
    row.allowed === 'public' ? { noCredentials: actors.noCredentials } : actors,
  )) {
    expectedOutcomes[actorName] = getExpectedOutcome(actorName, routes[name], row);
    const input = expectedOutcomes[actorName] === 'success' ? await row.buildInput?.(resources) : inputForRefusals;
    const { outcome, text } = await sendRawRequest(client, routes[name], input);
    outcomes[actorName] = isLeak(actorName, text) ? 'leak' : outcome.replace(row.allowedCode, 'success');
  }
  await row.cleanUp?.(resources);

  expect(outcomes).toEqual(expectedOutcomes);
});

it('admits only the upload token to the tus route', async () => {
  const admittedActors = [];
  for (const [actorName, { tokens }] of Object.entries(actors)) {
    if ((await sendBytes({ ...resources.upload, uploadToken: tokens.accessToken }, Buffer.alloc(0))).ok)
      admittedActors.push(actorName);
  }

  expect(admittedActors).toEqual(['uploadToken']);
});

describe('an event', () => {
  const { admin, project, folder, memo, comment } = resources;

  it.each([
    ['memo-created', READERS, () => createMemo(admin, folder)],
    ['memo-created', ['admin', 'readKey', 'writeKey'], () => createMemo(admin, folder, { kind: 'photo' })],
    ['memo-updated', READERS, () => updateMemo(admin, memo, { description: 'Event' })],
    ['memo-deleted', READERS, async () => deleteMemo(admin, await createMemo(admin, folder))],
    ['comment-created', READERS, () => createComment(admin, memo)],
    [
      'comment-updated',
      READERS,
      () => admin.request(routes.updateComment, { ...buildIdParams(comment), body: { body: 'Event' } }),
    ],
    [
      'project-updated',
      PROJECT_READERS,
      () => admin.request(routes.updateProject, { ...buildIdParams(project), body: { name: 'Event' } }),
    ],
    ['folders-updated', PROJECT_READERS, () => createFolder(admin, project)],
    ['manifest-updated', COMPANY, () => admin.request(routes.updateCompany, { body: {} })],
    [
      'user-state-updated',
      ['viewGrant'],
      () => actors.viewGrant.request(routes.addFavorite, { params: { targetType: 'folder', targetId: folder.id } }),
    ],
  ])('%s reaches exactly %j', async (type, expectedActors, causeEvent) => {
    await waitForJobs();
    const clients = Object.entries(actors).filter(([actorName]) => actorName !== 'noCredentials');
    const sockets = await Promise.all(
      clients.map(async ([actorName, client]) => ({ actorName, ...(await openEventSocket(client)) })),
    );
    const listReceivers = () =>
      sockets.filter(({ events }) => events.some((event) => event.type === type)).map(({ actorName }) => actorName);

    await causeEvent();
    await expect.poll(listReceivers).not.toEqual([]);
    await Promise.all(sockets.map(({ flushEvents }) => flushEvents()));

    expect(listReceivers().sort()).toEqual(expectedActors.toSorted());
  });

  it("is filtered by the subscriber's projectId", async () => {
    const filtered = await openEventSocket(admin, `?projectId=${crypto.randomUUID()}`);
    const unfiltered = await openEventSocket(admin);

    const { id } = await createMemo(admin, folder);
    await expect.poll(unfiltered.listMemoIds).toContain(id);
    await filtered.flushEvents();

    expect(filtered.listMemoIds()).toEqual([]);
  });
});

describe("another company's id in a request body", async () => {
  const foreign = await createResources();
  const { admin, project, folder, memo, group, report } = resources;
  const note = { folderId: folder.id, kind: 'note', title: 'Note' };
  const grant = { projectId: project.id, principalType: 'group', principalId: group.id, level: 'view' };
  const defaultGrants = [{ groupId: foreign.group.id, level: 'view' }];

  it.each([
    ['createMemo', 'folderId', undefined, { ...note, folderId: foreign.folder.id }],
    ['createMemo', 'id', undefined, { ...note, id: foreign.memo.id }],
    [
      'createMemo',
      'formTemplateVersionId',
      undefined,
      { ...note, formTemplateVersionId: foreign.manifest.formTemplates[0].versions[0].id },
    ],
    ['updateMemo', 'folderId', memo, { folderId: foreign.folder.id }],
    ['updateMemo', 'pin', memo, { pin: foreign.memo.pin }],
    ['updateMemo', 'repairOfMemoId', memo, { repairOfMemoId: foreign.memo.id }],
    ['updateMemo', 'defect.assignee', memo, { defect: { assignee: { type: 'user', id: foreign.colleague.id } } }],
    ['createComment', 'id', memo, { id: foreign.comment.id, body: 'Text' }],
    ['createUpload', 'id', memo, { id: foreign.upload.id, fileName: 'a', sizeBytes: 1, sha256: '0'.repeat(64) }],
    [
      'createEdit',
      'id',
      memo,
      { id: foreign.memo.currentVersionId, baseVersionId: memo.currentVersionId, operations: [buildText('A')] },
    ],
    [
      'createEdit',
      'baseVersionId',
      memo,
      { baseVersionId: foreign.memo.currentVersionId, operations: [buildText('A')] },
    ],
    ['createProject', 'id', undefined, { id: foreign.project.id, name: 'A' }],
    ['createProject', 'templateId', undefined, { name: 'A', templateId: foreign.manifest.templates[0].id }],
    ['createFolder', 'parentId', undefined, { projectId: project.id, parentId: foreign.folder.id, name: 'A' }],
    ['updateFolder', 'parentId', folder, { parentId: foreign.folder.id }],
    ['saveGrant', 'principalId', undefined, { ...grant, principalId: foreign.group.id }],
    ['saveGrant', 'folderId', undefined, { ...grant, folderId: foreign.folder.id }],
    ['updateGroup', 'memberIds', group, { memberIds: [foreign.colleague.id] }],
    ['createInvite', 'groupIds', undefined, { role: 'member', groupIds: [foreign.group.id] }],
    ['createTemplate', 'defaultGrants', undefined, { name: 'A', folderTree: [{ name: 'A', defaultGrants }] }],
    ['createReport', 'memoIds', undefined, { ...buildMemoReportInput(project), memoIds: [foreign.memo.id] }],
    [
      'createReport',
      'templateId',
      undefined,
      { ...buildMemoReportInput(project), templateId: foreign.reportTemplate.id },
    ],
    ['saveReportAsMemo', 'folderId', report, { folderId: foreign.folder.id, allowWiderAudience: true }],
  ])('is refused by %s as %s', async (name, _field, target, body) => {
    const { outcome } = await sendRawRequest(admin, routes[name], { ...(target && buildIdParams(target)), body });

    expect(outcome).toBeOneOf(['no_access', 'validation_failed', 'id_conflict', 'report_empty']);
  });
});

it('refuses exactly the content writes in an archived project', async () => {
  const ownResources = await createResources();
  const requests = [];
  for (const [name, row] of Object.entries(MATRIX).filter(([name]) => name !== 'restoreProject'))
    requests.push([name, await row.buildInput?.(ownResources)]);
  await ownResources.admin.request(routes.archiveProject, buildIdParams(ownResources.project));

  const refusedNames = [];
  for (const [name, input] of requests) {
    if ((await sendRawRequest(ownResources.admin, routes[name], input)).outcome === 'project_archived')
      refusedNames.push(name);
  }

  expect(refusedNames.join(' ')).toBe(
    'updateProject createFolder updateFolder deleteFolder createMemo updateMemo deleteMemo restoreMemo updateChecklist ' +
      'createComment updateComment uploadFile createUpload createEdit saveReportAsMemo',
  );
});
