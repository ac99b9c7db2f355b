import { buildInviteLink, routes } from '@project-documentation/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createMemo } from '../../src/outbox/memo-actions';
import { pressButton, renderApp, typeText } from '../render-app';
import { openTab, pressButtons, renderAppAt, scanCode } from '../screen-actions';
import { createTestCompany } from '../test-company';
import {
  createTestAdmin,
  createTestMemo,
  createTestUser,
  fetchSentMessages,
  getServerUrl,
  TEST_PASSWORD,
} from '../test-server';

async function signIn(email, password = TEST_PASSWORD) {
  await typeText('E-mail', email);
  await typeText('Password', password);
  await pressButton('Sign in');
}

async function submitSignUp(password = TEST_PASSWORD) {
  await typeText('E-mail', `${randomUUID()}@example.com`);
  await typeText('Password', password);
  await pressButton('Create account');
}

describe('signing up', () => {
  it('acceptance check 1: a new admin sees "Create your first project" and no memos', async () => {
    await renderApp(null);

    await pressButton('Sign up');
    await typeText('Company name', 'Dachbau GmbH');
    await submitSignUp();

    expect(await screen.findByText('Create your first project')).toBeVisible();
    expect(screen.queryByText('Unread memos')).toBeNull();
  });

  it('joins a company by scanning an invite', async () => {
    const admin = await createTestAdmin();
    const { code } = await admin.client.request(routes.createInvite, { body: { role: 'member' } });
    await renderApp(null);

    await pressButton('Sign up');
    await pressButton('I have an invite', 'radio');
    await pressButton('Scan invite');
    await scanCode(buildInviteLink(getServerUrl(), code));
    await submitSignUp();

    expect(await screen.findByText('No projects shared with you yet')).toBeVisible();
  });

  it('does not store the server address of an invite link before the user submits', async () => {
    const phone = await renderAppAt(null, 'invite?code=ABCD&server=https://other.example');

    await screen.findByText('https://other.example');

    expect(phone.runtime.settings.getState().serverUrl).toBe(getServerUrl());
  });

  it('names the limit beside a password that is too short', async () => {
    await renderApp(null);

    await pressButton('Sign up');
    await typeText('Company name', 'Dachbau GmbH');
    await submitSignUp('short');

    expect(await screen.findByText('Use at least 8 characters.')).toBeVisible();
  });
});

describe('signing in', () => {
  it('shows "Wrong e-mail or password" after a refusal', async () => {
    await renderApp(null);

    await signIn(`${randomUUID()}@example.com`);

    expect(await screen.findByText('Wrong e-mail or password')).toBeVisible();
  });

  it('accepts a mailed code', async () => {
    const admin = await createTestAdmin();
    await renderApp(null);

    await typeText('E-mail', admin.email);
    await pressButtons('Forgot your password?', 'Send code');
    const [code] = await waitFor(async () =>
      (await fetchSentMessages('mails')).find(({ to }) => to === admin.email).text.match(/\d{4}-\d{4}/),
    );
    await typeText('Code', code);
    await pressButton('Sign in');

    expect(await screen.findByText('Create your first project')).toBeVisible();
  });

  it('then opens the link that started the app', async () => {
    const { admin, folder } = await createTestCompany();
    const memo = await createTestMemo(admin, folder, { description: 'Leaks at the corner' });
    await renderAppAt(null, `memos/${memo.id}`);

    await signIn(admin.email);

    expect(await screen.findByText('Leaks at the corner')).toBeVisible();
  });
});

describe('the Profile', () => {
  it('says what happens to unsent work before signing out', async () => {
    const { admin, folder } = await createTestCompany();
    const phone = await renderApp(admin);
    phone.device.network.setConnectionType('none');
    await createMemo(phone.account, { folderId: folder.id, kind: 'note', title: 'Gutter' });

    await openTab('Profile');
    await pressButton('Sign out');

    expect(await screen.findByText(/1 change has not been sent yet. It stays on this device/)).toBeVisible();
  });

  it('returns to Sign in after signing out', async () => {
    await renderApp(await createTestAdmin());

    await openTab('Profile');
    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    await pressButton('Sign out');

    expect(await screen.findByLabelText('Password')).toBeVisible();
  });

  it('switches the language', async () => {
    await renderApp(await createTestAdmin());

    await openTab('Profile');
    await pressButtons(/Language/, 'Deutsch');

    expect(await screen.findByText('Abmelden')).toBeVisible();
  });

  it('shows a wrong current password beside its field', async () => {
    await renderApp(await createTestAdmin());

    await openTab('Profile');
    await pressButton('Change password');
    await typeText('Current password', 'not the password');
    await typeText('New password', 'a new password');
    await pressButton('Change password');

    expect(await screen.findByText('The password is wrong.')).toBeVisible();
  });

  it('signs another device out', async () => {
    const admin = await createTestAdmin();
    await renderApp(admin);

    await openTab('Profile');
    await pressButtons('Devices', 'Sign out Unknown device', 'Sign out');

    await waitFor(() => expect(admin.client.request(routes.getCurrentUser)).rejects.toMatchObject({ status: 401 }));
  });

  it('deletes the own account', async () => {
    const admin = await createTestAdmin();
    const member = await createTestUser(admin);
    await renderApp(member);

    await openTab('Profile');
    await pressButton('Delete account');
    await typeText('Password', TEST_PASSWORD);
    await pressButton('Delete for good');
    await screen.findByText('Sign up');

    expect(JSON.stringify(await admin.client.request(routes.listUsers))).not.toContain(member.email);
  });
});
