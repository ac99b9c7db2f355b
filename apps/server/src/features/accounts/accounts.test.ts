import { routes } from '@project-documentation/domain';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  advanceClock,
  buildIdParams,
  createAdmin,
  createGroup,
  createTestClient,
  createUser,
  generateEmail,
  getErrorCode,
  getRefusal,
  server,
  signUp,
  startSecondServer,
  TEST_PASSWORD,
  waitForJobs,
} from '../../../test';
import { openEventSocket } from '../../../test/event-socket';
import { users } from '../../database/schema';

const anonymous = createTestClient(server.url);
const logIn = (email, password = TEST_PASSWORD, client = anonymous) =>
  client.request(routes.logIn, { body: { email, password } });
const refreshSession = (refreshToken) => anonymous.request(routes.refreshSession, { body: { refreshToken } });
const fetchStatus = async (client) => (await client.fetchFile(routes.getCurrentUser)).status;
const updateUser = (client, { user }, body) => client.request(routes.updateUser, { ...buildIdParams(user), body });

describe('sign-up', () => {
  it('gives a new company three folder templates and the forms in both languages', async () => {
    const { templates, formTemplates } = await (await createAdmin()).request(routes.getManifest);

    expect([templates.length, formTemplates.length]).toEqual([3, 8]);
  });

  it('stores the password as an argon2id hash', async () => {
    const { user } = await createAdmin();

    const [row] = await server.services.database.select().from(users).where(eq(users.id, user.id));

    expect(row.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('refuses an address that differs only in case and spaces', async () => {
    const { user } = await createAdmin();

    expect(
      await getErrorCode(signUp(server.url, { email: ` ${user.email.toUpperCase()} `, companyName: 'Other' })),
    ).toBe('email_taken');
  });

  it('names the field and limit of a short password', async () => {
    const refusal = await getRefusal(signUp(server.url, { password: '1234567', companyName: 'Acme' }));

    expect(refusal.errors).toMatchObject([{ field: 'password', code: 'too_short', limit: 8 }]);
  });

  it('refuses a new company when the operator closed it', async () => {
    const closedServer = await startSecondServer({ settings: { isSignUpOpen: false } });

    expect(await getErrorCode(createAdmin(closedServer.url))).toBe('signup_closed');
  });
});

describe('an invite code', () => {
  async function createInvite(fields = {}) {
    const admin = await createAdmin();
    const group = await createGroup(admin, 'Site');
    return {
      admin,
      ...(await admin.request(routes.createInvite, { body: { role: 'manager', groupIds: [group.id], ...fields } })),
    };
  }

  it('gives its role and groups, however it is typed', async () => {
    const { admin, code } = await createInvite();

    const { user } = await signUp(server.url, { inviteCode: code.toLowerCase().replaceAll('-', ' ') });

    expect(user).toMatchObject({ role: 'manager', companyId: admin.user.companyId });
    expect((await admin.request(routes.listGroups)).items[0].memberIds).toEqual([user.id]);
  });

  it('works once, also for concurrent sign-ups', async () => {
    const { code } = await createInvite();

    const codes = await Promise.all([1, 2].map(() => getErrorCode(signUp(server.url, { inviteCode: code }))));

    expect(codes.sort()).toEqual(['invite_used', undefined]);
  });

  it('expires after 14 days', async () => {
    const { code } = await createInvite();
    advanceClock({ days: 14, hours: 2 });

    expect(await getErrorCode(signUp(server.url, { inviteCode: code }))).toBe('invite_expired');
  });

  it('is mailed in the chosen language', async () => {
    const { code, email } = await createInvite({ email: generateEmail(), language: 'de' });
    await waitForJobs();

    expect(server.mails.find(({ to }) => to === email).text).toContain(`Ihr Einladungscode lautet:\n\n${code}`);
  });

  it('is still created when mail is not configured, and says so', async () => {
    const admin = await createAdmin((await startSecondServer({ mailSender: null })).url);

    expect(
      (await admin.request(routes.createInvite, { body: { role: 'member', email: generateEmail() } })).mailState,
    ).toBe('not_configured');
  });
});

describe('login', () => {
  it('gives the same refusal for a wrong password and an unknown address', async () => {
    const { user } = await createAdmin();

    const refusal = await getRefusal(logIn(user.email, 'wrong password'));

    expect(refusal.code).toBe('invalid_credentials');
    expect(await getRefusal(logIn(generateEmail()))).toEqual(refusal);
  });

  it('is limited after 10 failures, counted across processes', async () => {
    const { user } = await createAdmin();
    const secondClient = createTestClient((await startSecondServer()).url);
    for (let attempt = 0; attempt < 10; attempt++)
      await getRefusal(logIn(user.email, 'wrong', attempt % 2 ? anonymous : secondClient));

    expect(await getErrorCode(logIn(user.email))).toBe('rate_limited');
  });

  it("is not limited by colleagues' failures from the same address", async () => {
    const { user } = await createAdmin();
    const otherEmail = generateEmail();
    for (let attempt = 0; attempt < 30; attempt++) await getRefusal(logIn(otherEmail));

    expect((await logIn(user.email)).user.id).toBe(user.id);
  });

  it('keeps the refresh token in an HttpOnly cookie for a browser', async () => {
    const { user } = await createAdmin();
    const body = JSON.stringify({ email: user.email, password: TEST_PASSWORD, useCookie: true });

    const response = await fetch(`${server.url}/auth/login`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body,
    });

    expect((await response.json()).refreshToken).toBeNull();
    expect(response.headers.getSetCookie()[0]).toMatch(/^refresh_token=.*HttpOnly; SameSite=Strict/);
  });
});

describe('tokens', () => {
  it('for access expire after 15 minutes', async () => {
    const admin = await createAdmin();
    advanceClock({ minutes: 16 });

    expect(await fetchStatus(admin)).toBe(401);
  });

  it('for refresh stay valid when the response is lost', async () => {
    const { refreshToken } = (await createAdmin()).tokens;
    const lostSession = await refreshSession(refreshToken);

    expect((await refreshSession(refreshToken)).refreshToken).toBe(lostSession.refreshToken);
  });

  it('for refresh end once their successor is used', async () => {
    const { refreshToken } = (await createAdmin()).tokens;
    await refreshSession((await refreshSession(refreshToken)).refreshToken);

    expect(await getErrorCode(refreshSession(refreshToken))).toBe('invalid_refresh_token');
  });
});

describe.each([
  [
    'logout',
    (_admin, member) => anonymous.request(routes.logOut, { body: { refreshToken: member.tokens.refreshToken } }),
  ],
  ['deactivation', (admin, member) => updateUser(admin, member, { active: false })],
  [
    "an admin's revocation of the device",
    async (admin, member) => {
      const { items } = await admin.request(routes.listDeviceSessions, buildIdParams(member.user));
      await admin.request(routes.revokeDeviceSession, buildIdParams(items[0]));
    },
  ],
  [
    'a password change on another device',
    async (_admin, member) => {
      const otherDevice = createTestClient(server.url, await logIn(member.user.email));
      await otherDevice.request(routes.changePassword, {
        body: { currentPassword: TEST_PASSWORD, newPassword: 'a new password' },
      });
    },
  ],
])('%s', (_name, endAccess) => {
  it('refuses the next request and closes the socket', async () => {
    const admin = await createAdmin();
    const member = await createUser(admin);
    const { closeCode } = await openEventSocket(member);

    await endAccess(admin, member);

    expect([await fetchStatus(member), await closeCode]).toEqual([401, 4401]);
  });
});

describe('a sign-in code', () => {
  async function requestCode() {
    const { email } = (await createAdmin()).user;
    await anonymous.request(routes.requestSignInCode, { body: { email } });
    await waitForJobs();
    const [code] = server.mails.find(({ to }) => to === email).text.match(/\d{4}-\d{4}/);
    return {
      email,
      submitCode: (fields) => anonymous.request(routes.logInWithCode, { body: { email, code, ...fields } }),
    };
  }

  it('sets a new password', async () => {
    const { email, submitCode } = await requestCode();

    await submitCode({ newPassword: 'a new password' });

    expect((await logIn(email, 'a new password')).user.email).toBe(email);
  });

  it.each([
    ['it was used', (submitCode) => submitCode()],
    ['15 minutes', () => advanceClock({ minutes: 16 })],
    [
      'five wrong attempts',
      (submitCode) => Promise.allSettled([1, 2, 3, 4, 5].map(() => submitCode({ code: 'wrong' }))),
    ],
  ])('is refused after %s', async (_name, invalidateCode) => {
    const { submitCode } = await requestCode();
    await invalidateCode(submitCode);

    expect(await getErrorCode(submitCode())).toBe('invalid_sign_in_code');
  });

  it('can be requested for an unknown address, which gets no mail', async () => {
    const email = generateEmail();

    await anonymous.request(routes.requestSignInCode, { body: { email } });
    await waitForJobs();

    expect(server.mails.filter(({ to }) => to === email)).toEqual([]);
  });
});

describe('changing a user', () => {
  it.each([{ role: 'member' }, { active: false }])('refuses %o for the last admin', async (body) => {
    const admin = await createAdmin();

    expect(await getErrorCode(updateUser(admin, admin, body))).toBe('last_admin');
  });

  it('does not let members raise their own role', async () => {
    const member = await createUser(await createAdmin());

    expect(await getErrorCode(updateUser(member, member, { role: 'admin' }))).toBe('no_access');
  });
});
