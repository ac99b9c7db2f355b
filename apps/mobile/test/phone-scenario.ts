import { routes } from '@project-documentation/domain';
import { eq, sql } from 'drizzle-orm';
import { memos, memoSearch, outbox, uploadJobs } from '../src/database/schema';
import { listEntries } from '../src/outbox/outbox-queries';
import { createFileMemo } from '../src/uploads/upload-actions';
import { createFaultyTransport } from './faulty-transport';
import { createTestFile } from './test-files';
import { startPhone } from './test-phone';
import { createTestAdmin, createTestFolder, createTestUser, grantFolderAccess, TEST_PASSWORD } from './test-server';

/** A new company with one folder, and the synced phone of a member who can edit it. */
export async function createPhoneScenario({ platform } = {}) {
  const admin = await createTestAdmin();
  const [member, folder] = await Promise.all([createTestUser(admin), createTestFolder(admin)]);
  const grant = await grantFolderAccess(admin, member, folder, 'edit');
  const transport = createFaultyTransport();
  const phone = await startPhone(member, { platform, fetch: transport.fetch });
  const revokeAccess = () => admin.client.request(routes.deleteGrant, { params: { id: grant.id } });
  return { admin, member, folder, transport, phone, revokeAccess };
}

export async function goOffline(phone) {
  phone.device.network.setConnectionType('none');
  await phone.sync();
}

export async function goOnline(phone) {
  phone.device.network.setConnectionType('wifi');
  await phone.sync();
}

export async function logIn(phone, { email }) {
  phone.device.network.setConnectionType('wifi');
  await phone.runtime.session.logIn({ email, password: TEST_PASSWORD });
  await phone.sync();
}

export function createSourceFile(phone, { fileName, mimeType, content } = createTestFile()) {
  return phone.device.fileSystem.createSourceFile(fileName, mimeType, content);
}

/** Returns the id of the new memo. */
export function recordFile(phone, folder, file = createTestFile()) {
  return createFileMemo(phone.account, createSourceFile(phone, file), { folderId: folder.id, title: 'Recording' });
}

export async function listCards(phone) {
  return (await phone.account.database.select().from(memos).orderBy(memos.searchTitle)).map(({ card }) => card);
}

export async function listTitles(phone) {
  return (await listCards(phone)).map(({ title }) => title);
}

export function countSearchEntries(phone, term) {
  return phone.account.database.$count(memoSearch, sql`memoSearch MATCH ${term}`);
}

export function listRejectedEntries(phone) {
  return listEntries(phone.account.database, eq(outbox.state, 'rejected'));
}

export async function getUploadJob(phone, memoId) {
  return (await phone.account.database.select().from(uploadJobs).where(eq(uploadJobs.memoId, memoId))).at(-1);
}
