import type { ApiClient } from '@project-documentation/api-client';
import {
  routes,
  type LogInInput,
  type LogInWithCodeInput,
  type Session,
  type SignUpInput,
} from '@project-documentation/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreDependencies } from '../adapters/app-dependencies';
import { createMutex } from '../concurrency/mutex';
import { buildSignedOutSnapshot } from '../features/widgets/widget-updates';
import { openAccount, type Account, type CachedSession } from './account';
import { deleteCachedData } from './delete-cached-data';
import type { SettingsStore } from './settings';
import { createAnonymousClient, discardTokens, reportEndedSession, saveTokens } from './token-storage';

// The cached session is not in the keychain, so an unreadable keychain cannot sign the user out.
const STORAGE_KEY = 'session';

export interface SessionState {
  account: Account | null;
  /** Whether the server ended the last session. */
  wasRevoked: boolean;
  lastEmail: string | null;
}

export interface SessionStore extends StoreApi<SessionState> {
  load: () => Promise<void>;
  signUp: (input: SignUpInput) => Promise<void>;
  logIn: (input: LogInInput) => Promise<void>;
  logInWithCode: (input: LogInWithCodeInput) => Promise<void>;
  requestSignInCode: (email: string) => Promise<void>;
  /** Unsent work stays on the device for this user's next sign-in. */
  signOut: () => Promise<void>;
  /** Also deletes unsent work. For an account that no longer exists. */
  signOutAndErase: () => Promise<void>;
}

export function createSessionStore(dependencies: CoreDependencies, settings: SettingsStore): SessionStore {
  const { device, notifications, preferences, reportError, secureStorage, widgets } = dependencies;
  const store = createStore<SessionState>(() => ({ account: null, wasRevoked: false, lastEmail: null }));
  const runExclusively = createMutex();
  let lastUserId: string | undefined;

  const createClient = (): ApiClient => createAnonymousClient(dependencies, settings.getState().serverUrl);
  const clearWidgets = (): Promise<void> => widgets.publishSnapshot(buildSignedOutSnapshot(settings.getLanguage()));
  // A failure keeps the token for the next start.
  const tryReportEndedSession = (): void => void reportEndedSession(dependencies).catch(() => undefined);

  async function openSession(session: CachedSession): Promise<void> {
    const handleSessionEnd = (): void => void endSession(true).catch(reportError);
    const account = await openAccount({ ...session, dependencies, settings, onSessionEnd: handleSessionEnd });
    lastUserId = account.userId;
    store.setState({ account, wasRevoked: false, lastEmail: session.user.email });
  }

  async function startSession(fetchSession: (client: ApiClient) => Promise<Session>): Promise<void> {
    const client = createClient();
    const session = await fetchSession(client);
    const cachedSession = { serverUrl: client.baseUrl, user: session.user };
    await endSession(false);
    await runExclusively(async () => {
      await saveTokens(secureStorage, session);
      await preferences.setItem(STORAGE_KEY, JSON.stringify(cachedSession));
      await openSession(cachedSession);
    });
  }

  function endSession(wasRevoked: boolean): Promise<void> {
    return runExclusively(async () => {
      const { account } = store.getState();
      if (account) {
        store.setState({ account: null, wasRevoked });
        await account.close();
        // On a full device this can fail. The next start must not sign the user in again.
        await deleteCachedData(dependencies, account.userId, false).catch(reportError);
        await preferences.removeItem(STORAGE_KEY);
        await clearWidgets();
        await notifications.dismissAll();
        await discardTokens(secureStorage, account.serverUrl);
      }
      tryReportEndedSession();
    });
  }

  const deviceName = device.name;
  return {
    ...store,
    async load() {
      const text = await preferences.getItem(STORAGE_KEY);
      if (text) await openSession(JSON.parse(text) as CachedSession);
      else await clearWidgets();
      tryReportEndedSession();
    },
    signUp: (input) =>
      startSession((client) =>
        client.request(routes.signUp, { body: { language: settings.getLanguage(), deviceName, ...input } }),
      ),
    logIn: (input) => startSession((client) => client.request(routes.logIn, { body: { deviceName, ...input } })),
    logInWithCode: (input) =>
      startSession((client) => client.request(routes.logInWithCode, { body: { deviceName, ...input } })),
    requestSignInCode: (email) => createClient().request(routes.requestSignInCode, { body: { email } }),
    signOut: () => endSession(false),
    async signOutAndErase() {
      // The server may already have ended the session of the deleted account.
      await endSession(false);
      store.setState({ wasRevoked: false, lastEmail: null });
      if (lastUserId) await deleteCachedData(dependencies, lastUserId, true);
    },
  };
}
