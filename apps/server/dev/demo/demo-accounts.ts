import { createApiClient, type ApiClient } from '@project-documentation/api-client';
import { routes, type Session, type SignUpInput } from '@project-documentation/domain';

export const DEMO_PASSWORD = 'baustelle';

export const DEMO_ACCOUNTS = {
  admin: { displayName: 'Sabine Brandt', email: 'sabine@brandt.example', role: 'admin' },
  manager: { displayName: 'Markus Köhler', email: 'markus@brandt.example', role: 'manager' },
  roofer: { displayName: 'Emre Yılmaz', email: 'emre@brandt.example', role: 'member' },
  carpenter: { displayName: 'Lena Vogt', email: 'lena@brandt.example', role: 'member' },
} as const;

export type DemoUser = ApiClient & { userId: string };
export type DemoUsers = Record<keyof typeof DEMO_ACCOUNTS, DemoUser>;

async function signUp(baseUrl: string, fields: Omit<SignUpInput, 'password'>): Promise<DemoUser> {
  const client = createApiClient({
    baseUrl,
    fetch,
    tokenStore: {
      getTokens: () => Promise.resolve(session),
      saveSession: () => Promise.resolve(),
      handleSessionEnd: () => undefined,
    },
  });
  const session: Session = await client.request(routes.signUp, {
    body: { ...fields, password: DEMO_PASSWORD, language: 'de', deviceName: 'Baustellenhandy' },
  });
  return { ...client, userId: session.user.id };
}

export async function createDemoUsers(baseUrl: string): Promise<DemoUsers> {
  const admin = await signUp(baseUrl, { ...DEMO_ACCOUNTS.admin, companyName: 'Brandt Dach & Bau GmbH' });
  async function inviteUser(account: (typeof DEMO_ACCOUNTS)[keyof DemoUsers]): Promise<DemoUser> {
    const { code } = await admin.request(routes.createInvite, { body: { role: account.role } });
    return signUp(baseUrl, { ...account, inviteCode: code });
  }
  return {
    admin,
    manager: await inviteUser(DEMO_ACCOUNTS.manager),
    roofer: await inviteUser(DEMO_ACCOUNTS.roofer),
    carpenter: await inviteUser(DEMO_ACCOUNTS.carpenter),
  };
}
