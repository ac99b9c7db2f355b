import { createApiClient } from '@project-documentation/api-client';
import { routes } from '@project-documentation/domain';
import { randomUUID } from 'node:crypto';

export const TEST_PASSWORD = 'correct horse';

export const getServerUrl = () => process.env.TEST_SERVER_URL;

/** Returns the user together with an API client that acts as that user. */
async function signUp(baseUrl, fields) {
  let session;
  const tokenStore = {
    getTokens: async () => session,
    saveSession: async (newSession) => void (session = newSession),
    handleSessionEnd: () => undefined,
  };
  const client = createApiClient({ baseUrl, fetch: (url, init) => fetch(url, init), tokenStore });
  const body = { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD, ...fields };
  session = await client.request(routes.signUp, { body });
  return { ...session.user, client };
}

export function createTestAdmin(displayName = 'Anna Admin', serverUrl = getServerUrl()) {
  return signUp(serverUrl, { displayName, companyName: 'Dachbau GmbH' });
}

export async function createTestUser(admin, { role = 'member', displayName = 'Ben Bauer', groupIds = [] } = {}) {
  const invite = await admin.client.request(routes.createInvite, { body: { role, groupIds } });
  return signUp(admin.client.baseUrl, { displayName, inviteCode: invite.code });
}

/** Creates a project for the folder unless projectId is given. */
export async function createTestFolder(
  { client },
  { name = 'Photos', projectName = 'Town hall', projectId, parentId } = {},
) {
  projectId ??= (await client.request(routes.createProject, { body: { name: projectName } })).id;
  return client.request(routes.createFolder, { body: { projectId, parentId, name } });
}

export function createTestMemo({ client }, folder, fields = {}) {
  return client.request(routes.createMemo, { body: { folderId: folder.id, kind: 'note', title: 'Gutter', ...fields } });
}

export function grantFolderAccess(admin, user, folder, level) {
  const body = { folderId: folder.id, principalType: 'user', principalId: user.id, level };
  return admin.client.request(routes.saveGrant, { body });
}

export function fetchMemo({ client }, memoId) {
  return client.request(routes.getMemo, { params: { id: memoId } });
}

export async function fetchFolderMemos({ client }, folder) {
  return (await client.request(routes.listFolderMemos, { params: { id: folder.id } })).items;
}

/** Returns what the server's fake mail or push sender has received. */
export async function fetchSentMessages(channel: 'mails' | 'pushes') {
  return (await fetch(`${process.env.TEST_CONTROL_URL}/${channel}`)).json();
}
