import { randomUUID } from 'node:crypto';
import {
  routes,
  type AccessLevel,
  type CreateMemoInput,
  type Folder,
  type Project,
  type Role,
  type RouteInput,
  type SignUpInput,
} from '@project-documentation/domain';
import { createTestClient, type TestClient } from './test-client';

export const TEST_PASSWORD = 'correct horse battery';

export const generateEmail = () => `${randomUUID()}@example.com`;
export const buildIdParams = ({ id }: { id: string }) => ({ params: { id } });

export async function signUp(baseUrl: string, fields: Partial<SignUpInput>) {
  const body = { email: generateEmail(), password: TEST_PASSWORD, ...fields };
  const session = await createTestClient(baseUrl).request(routes.signUp, { body });
  return { ...createTestClient(baseUrl, session), user: session.user };
}

export type TestUser = Awaited<ReturnType<typeof signUp>>;

export function grantAccess(
  admin: TestClient,
  target: Project | Folder,
  principal: TestUser | { id: string },
  level: AccessLevel,
) {
  const targetFields = 'projectId' in target ? { folderId: target.id } : { projectId: target.id };
  const principalFields =
    'user' in principal
      ? { principalType: 'user' as const, principalId: principal.user.id }
      : { principalType: 'group' as const, principalId: principal.id };
  return admin.request(routes.saveGrant, { body: { ...targetFields, ...principalFields, level } });
}

interface UserOptions extends Pick<SignUpInput, 'displayName' | 'language'> {
  role?: Role;
  target?: Project | Folder;
  level?: AccessLevel;
}

/** Invites and signs up a colleague, with a grant on `target` if one is given. */
export async function createUser(
  admin: TestClient,
  { role = 'member', target, level = 'edit', ...fields }: UserOptions = {},
) {
  const invite = await admin.request(routes.createInvite, { body: { role } });
  const user = await signUp(admin.baseUrl, { inviteCode: invite.code, ...fields });
  if (target) await grantAccess(admin, target, user, level);
  return user;
}

export function createGroup(admin: TestClient, name: string, members: TestUser[] = []) {
  return admin.request(routes.createGroup, { body: { name, memberIds: members.map(({ user }) => user.id) } });
}

export async function listFolders(client: TestClient, project: Project) {
  return (await client.request(routes.listFolders, buildIdParams(project))).items;
}

export async function createProject(
  client: TestClient,
  fields: Partial<RouteInput<typeof routes.createProject>['body']> = {},
) {
  const project = await client.request(routes.createProject, { body: { name: 'Town hall', ...fields } });
  const [folder] = await listFolders(client, project);
  return { project, folder };
}

export function createFolder(client: TestClient, parent: Project | Folder, name = 'Roof') {
  const location =
    'projectId' in parent ? { projectId: parent.projectId, parentId: parent.id } : { projectId: parent.id };
  return client.request(routes.createFolder, { body: { ...location, name } });
}

export function createMemo(client: TestClient, folder: { id: string }, fields: Partial<CreateMemoInput> = {}) {
  return client.request(routes.createMemo, { body: { folderId: folder.id, kind: 'note', title: 'Note', ...fields } });
}

export const fetchMemo = (client: TestClient, memo: { id: string }) =>
  client.request(routes.getMemo, buildIdParams(memo));

export const deleteMemo = (client: TestClient, memo: { id: string }) =>
  client.request(routes.deleteMemo, buildIdParams(memo));

export function updateMemo(
  client: TestClient,
  memo: { id: string },
  body: RouteInput<typeof routes.updateMemo>['body'],
) {
  return client.request(routes.updateMemo, { ...buildIdParams(memo), body });
}

export function createComment(client: TestClient, memo: { id: string }, body = 'Looks good') {
  return client.request(routes.createComment, { ...buildIdParams(memo), body: { body } });
}

export function pullProject(
  client: TestClient,
  project: { id: string },
  query: { cursor?: string; limit?: number } = {},
) {
  return client.request(routes.pullProject, { ...buildIdParams(project), query });
}

export async function listNotifications(client: TestClient) {
  return (await client.request(routes.listNotifications)).items;
}

export async function searchTitles(client: TestClient, query: string, projectId?: string) {
  return (await client.request(routes.searchMemos, { query: { query, projectId } })).items.map(({ title }) => title);
}

export async function createKeyClient(admin: TestClient, scope: 'read' | 'write') {
  const apiKey = await admin.request(routes.createApiKey, { body: { name: 'ERP', scope } });
  return { ...createTestClient(admin.baseUrl, { accessToken: apiKey.key, refreshToken: null }), apiKey };
}
