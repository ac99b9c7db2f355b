import { routes } from '@project-documentation/domain';
import { describe, expect, it } from 'vitest';
import { dropRequest, respondWithProblem } from '../../test/faulty-transport';
import {
  countSearchEntries,
  createPhoneScenario,
  goOffline,
  goOnline,
  listCards,
  listTitles,
} from '../../test/phone-scenario';
import { startPhone } from '../../test/test-phone';
import { createTestFolder, createTestMemo, grantFolderAccess } from '../../test/test-server';
import { favorites } from '../database/schema';
import { getMemo } from '../memos/get-memo';
import { createMemo } from '../outbox/memo-actions';
import { markAllAsRead, markMemosAsRead, setFavorite } from '../outbox/user-state-actions';

const isProjectPull = (request) => request.includes('/sync/projects/');

async function createSharedFolder({ admin, member }, options) {
  const folder = await createTestFolder(admin, options);
  await grantFolderAccess(admin, member, folder, 'edit');
  return folder;
}

const moveMemo = (user, memo, folder) =>
  user.client.request(routes.updateMemo, { params: { id: memo.id }, body: { folderId: folder.id } });

describe('pulling', () => {
  it("stores a colleague's memo after its event, without a refresh", async () => {
    const { admin, folder, phone } = await createPhoneScenario();

    await createTestMemo(admin, folder, { title: 'Ridge' });

    await expect.poll(() => listTitles(phone)).toEqual(['Ridge']);
  });

  it('stores what others wrote while only the WebSocket was down', async () => {
    const { admin, folder, phone } = await createPhoneScenario();
    const { createSocket } = phone.device;
    let isRefused = true;
    phone.device.createSocket = (url, protocols) => {
      if (isRefused) throw new Error('Connection refused');
      return createSocket(url, protocols);
    };
    await phone.restart();
    await phone.sync();
    await createTestMemo(admin, folder, { title: 'Ridge' });

    isRefused = false;

    await expect.poll(() => listTitles(phone)).toEqual(['Ridge']);
  });

  it('stores what others wrote while the phone was offline', async () => {
    const { admin, folder, phone } = await createPhoneScenario();
    await goOffline(phone);
    await createTestMemo(admin, folder, { title: 'Ridge' });

    phone.device.network.setConnectionType('cellular');

    await expect.poll(() => listTitles(phone)).toEqual(['Ridge']);
  });

  it('pulls no project whose cursor equals that of the manifest', async () => {
    const { phone, transport } = await createPhoneScenario();
    transport.requests.length = 0;

    await phone.sync();

    expect(transport.requests.filter(isProjectPull)).toEqual([]);
  });

  it('removes the memos and search entries of a folder whose grant was revoked', async () => {
    const scenario = await createPhoneScenario();
    const { admin, folder, phone } = scenario;
    const otherFolder = await createSharedFolder(scenario, { projectId: folder.projectId, name: 'Plans' });
    await createTestMemo(admin, folder, { title: 'Invoice' });
    await createTestMemo(admin, otherFolder, { title: 'Ridge' });
    await phone.sync();

    await scenario.revokeAccess();
    await phone.sync();

    expect(await listTitles(phone)).toEqual(['Ridge']);
    expect(await countSearchEntries(phone, 'invoice')).toBe(0);
  });

  it('removes a memo that was moved to an unreadable folder', async () => {
    const { admin, folder, phone } = await createPhoneScenario();
    const memo = await createTestMemo(admin, folder);
    await phone.sync();

    await moveMemo(admin, memo, await createTestFolder(admin, { projectId: folder.projectId, name: 'Office' }));
    await phone.sync();

    expect(await listTitles(phone)).toEqual([]);
  });

  it('keeps a memo that was moved to another readable project', async () => {
    const scenario = await createPhoneScenario();
    const { admin, folder, phone } = scenario;
    const otherFolder = await createSharedFolder(scenario, { projectName: 'School' });
    const memo = await createTestMemo(admin, folder);
    await phone.sync();

    await moveMemo(admin, memo, otherFolder);
    await phone.sync();

    expect(await listCards(phone)).toMatchObject([{ id: memo.id, projectId: otherFolder.projectId }]);
  });

  it('keeps showing all memos while a reset is interrupted after its first page', async () => {
    const { admin, member, folder, phone, transport } = await createPhoneScenario();
    for (const title of ['A', 'B', 'C']) await createTestMemo(admin, folder, { title });
    await phone.sync();
    transport.addFault(/sync\/projects/, (url, init) => fetch(`${url}&limit=1`, init), 1);
    transport.addFault(/sync\/projects/, dropRequest);

    await grantFolderAccess(admin, member, folder, 'view');
    await phone.sync();

    expect(await listTitles(phone)).toEqual(['A', 'B', 'C']);
  });

  it('pulls the open project, then favourites, then the others', async () => {
    const scenario = await createPhoneScenario();
    const { admin, phone, transport } = scenario;
    const folders = [scenario.folder, await createSharedFolder(scenario), await createSharedFolder(scenario)];
    await phone.sync();
    await goOffline(phone);
    for (const folder of folders) await createTestMemo(admin, folder);
    await setFavorite(phone.account, { targetType: 'folder', targetId: folders[1].id }, true);
    phone.account.sync.setOpenProject(folders[2].projectId);
    transport.requests.length = 0;

    await goOnline(phone);

    const pulledIds = transport.requests.filter(isProjectPull).map((request) => request.split('/').at(-1));
    expect(pulledIds).toEqual(folders.map(({ projectId }) => projectId).reverse());
  });

  it('loads an archived project only when it is opened', async () => {
    const { admin, folder } = await createPhoneScenario();
    await createTestMemo(admin, folder, { title: 'Ridge' });
    await admin.client.request(routes.archiveProject, { params: { id: folder.projectId } });
    const phone = await startPhone(admin);
    expect(await listTitles(phone)).toEqual([]);

    phone.account.sync.setOpenProject(folder.projectId);

    await expect.poll(() => listTitles(phone)).toEqual(['Ridge']);
  });

  it('pulls other projects while one feed keeps failing', async () => {
    const scenario = await createPhoneScenario();
    const { admin, folder, phone, transport } = scenario;
    transport.addFault(new RegExp(folder.projectId), respondWithProblem('internal_error'));
    phone.account.sync.setOpenProject(folder.projectId);
    await createTestMemo(admin, folder);

    await createTestMemo(admin, await createSharedFolder(scenario), { title: 'Ridge' });
    await phone.sync();

    expect(await listTitles(phone)).toEqual(['Ridge']);
  });

  it('derives the project name tag from the renamed project', async () => {
    const { admin, folder, phone } = await createPhoneScenario();
    const memo = await createTestMemo(admin, folder);
    await phone.sync();

    await admin.client.request(routes.updateProject, { params: { id: folder.projectId }, body: { name: 'School' } });
    await phone.sync();

    expect((await getMemo(phone.account.database, memo.id)).autoTags).toContain('School');
  });
});

describe('read marks and favourites', () => {
  it("keeps the user's own new memo read after the server has it", async () => {
    const { folder, phone } = await createPhoneScenario();

    await createMemo(phone.account, { folderId: folder.id, kind: 'note', title: 'Ridge' });
    await phone.sync();

    expect(await listCards(phone)).toMatchObject([{ unread: false, hasPendingChanges: false }]);
  });

  it("marks a memo read on the user's other device although the clock is a year behind", async () => {
    const { admin, member, folder, phone } = await createPhoneScenario();
    const memo = await createTestMemo(admin, folder);
    phone.device.clock.shiftTime(-365 * 86_400_000);
    await phone.sync();

    await markMemosAsRead(phone.account, [memo.id]);
    await phone.sync();

    expect(await listCards(await startPhone(member))).toMatchObject([{ unread: false }]);
  });

  it('leaves a memo unread that arrives after "mark all as read" was queued', async () => {
    const { admin, folder, phone } = await createPhoneScenario();
    await createTestMemo(admin, folder, { title: 'A' });
    await phone.sync();
    await goOffline(phone);

    await markAllAsRead(phone.account);
    await createTestMemo(admin, folder, { title: 'B' });
    await goOnline(phone);

    expect(await listCards(phone)).toMatchObject([{ unread: false }, { unread: true }]);
  });

  it("keeps a pending favourite when the server's list arrives without it", async () => {
    const { folder, phone, transport } = await createPhoneScenario();
    transport.addFault(/favorites/, respondWithProblem('internal_error'));

    await setFavorite(phone.account, { targetType: 'folder', targetId: folder.id }, true);
    await phone.sync();

    expect(await phone.account.database.select().from(favorites)).toMatchObject([{ targetId: folder.id }]);
  });
});
