import { routes } from '@project-documentation/domain';
import { describe, expect, it, vi } from 'vitest';
import { dropResponse, respondWithProblem } from '../../test/faulty-transport';
import { createPhoneScenario, goOffline, listTitles, logIn, recordFile } from '../../test/phone-scenario';
import { createTestMemo, fetchFolderMemos } from '../../test/test-server';
import { countUnsentChanges } from '../outbox/outbox-queries';
import { setFavorite } from '../outbox/user-state-actions';
import { serverUrlSchema } from './settings';

async function fetchPhoneSessions({ client, id }) {
  const { items } = await client.request(routes.listDeviceSessions, { params: { id } });
  return items.filter(({ deviceName }) => deviceName === 'Fake phone');
}

describe('cached session', () => {
  it('opens with its data without a connection', async () => {
    const { admin, folder, phone } = await createPhoneScenario();
    await createTestMemo(admin, folder, { title: 'Ridge' });
    await phone.sync();
    await goOffline(phone);

    await phone.restart();

    expect(await listTitles(phone)).toEqual(['Ridge']);
  });

  it('stays signed in when the response to a token refresh is lost', async () => {
    const { member, phone, transport } = await createPhoneScenario();
    transport.addFault(/auth\/refresh/, dropResponse, 1);
    await expect(phone.account.client.refreshAccessToken()).rejects.toThrow();

    transport.addFault(/v1\/me$/, respondWithProblem('unauthenticated'), 1);

    expect(await phone.account.client.request(routes.getCurrentUser)).toMatchObject({ id: member.id });
  });

  it('stays signed in when the keychain is unreadable during a background run', async () => {
    const { member, phone } = await createPhoneScenario();
    phone.device.reportError = vi.fn();
    const getItem = vi
      .spyOn(phone.device.secureStorage, 'getItem')
      .mockRejectedValue(new Error('User interaction is not allowed'));
    await phone.restart();
    await phone.sync();

    getItem.mockRestore();

    expect(await phone.account.client.request(routes.getCurrentUser)).toMatchObject({ id: member.id });
  });

  it('asks for a new sign-in when the keychain has lost the tokens, as after a move to another phone', async () => {
    const { phone } = await createPhoneScenario();
    await phone.device.secureStorage.removeItem('tokens');

    await phone.restart();

    await expect.poll(() => phone.account).toBeNull();
  });

  it('signs out when the device is revoked', async () => {
    const { member, phone } = await createPhoneScenario();
    const [{ id }] = await fetchPhoneSessions(member);

    await member.client.request(routes.revokeDeviceSession, { params: { id } });

    await expect.poll(() => phone.runtime.session.getState()).toMatchObject({ account: null, wasRevoked: true });
  });
});

describe('sign-out', () => {
  it('leaves no company data in the database, the files or the widget', async () => {
    const { member, folder, phone } = await createPhoneScenario();
    await recordFile(phone, folder);
    await setFavorite(phone.account, { targetType: 'folder', targetId: folder.id }, true);
    await phone.sync();

    await phone.runtime.session.signOut();

    const connection = await phone.device.openSqliteConnection(`${member.id}.db`);
    const tables = await connection.execute(
      "SELECT name FROM pragma_table_list WHERE type != 'shadow' AND name NOT LIKE 'sqlite%'",
      [],
    );
    const rows = await Promise.all(tables.map(([name]) => connection.execute(`SELECT * FROM ${name}`, [])));
    expect(rows.flat()).toEqual([['epoch', expect.any(String)]]);
    expect(phone.device.fileSystem.listPaths()).toEqual([]);
    expect(JSON.stringify(phone.device.widgets.snapshot)).not.toContain(folder.id);
  });

  it("keeps unsent work for the user's next sign-in, and hides it from another user", async () => {
    const { admin, member, folder, phone } = await createPhoneScenario();
    await goOffline(phone);
    await recordFile(phone, folder);
    await phone.runtime.session.signOut();

    await logIn(phone, admin);
    expect(await countUnsentChanges(phone.account.database)).toBe(0);

    await logIn(phone, member);
    expect(await fetchFolderMemos(admin, folder)).toMatchObject([{ createdBy: member.id }]);
  });

  it('lasts although the cached data cannot be deleted', async () => {
    const { phone } = await createPhoneScenario();
    phone.device.reportError = vi.fn();
    await phone.restart();
    vi.spyOn(phone.device, 'openSqliteConnection').mockRejectedValueOnce(new Error('database or disk is full'));

    await phone.runtime.session.signOut();
    await phone.restart();

    expect(phone.account).toBeNull();
  });

  it('ends the session on the server at the next start after an offline sign-out', async () => {
    const { member, phone } = await createPhoneScenario();
    await goOffline(phone);
    await phone.runtime.session.signOut();
    await new Promise(setImmediate);

    phone.device.network.setConnectionType('wifi');
    await phone.restart();

    await expect.poll(() => fetchPhoneSessions(member)).toEqual([]);
  });
});

describe('serverUrlSchema', () => {
  it.each([
    [' Docs.Example.com/ ', 'https://docs.example.com'],
    ['HTTP://192.168.1.20:4000', 'http://192.168.1.20:4000'],
    ['ftp://example.com', undefined],
    ['', undefined],
  ])('reads "%s" as %s', (address, expectedUrl) => {
    expect(serverUrlSchema.safeParse(address).data).toBe(expectedUrl);
  });
});
