import { createApiClient, type ApiClient, type TokenStore } from '@project-documentation/api-client';
import { routes, type Session } from '@project-documentation/domain';
import type { CoreDependencies } from '../adapters/app-dependencies';
import type { KeyValueStorage } from '../adapters/storage';

const TOKENS_KEY = 'tokens';
const ENDED_SESSION_KEY = 'endedSession';

type Tokens = Awaited<ReturnType<TokenStore['getTokens']>>;

const NO_TOKENS: Tokens = { accessToken: null, refreshToken: null };

async function readTokens(secureStorage: KeyValueStorage): Promise<Tokens> {
  const text = await secureStorage.getItem(TOKENS_KEY);
  return text ? (JSON.parse(text) as Tokens) : NO_TOKENS;
}

export function saveTokens(secureStorage: KeyValueStorage, { accessToken, refreshToken }: Session): Promise<void> {
  return secureStorage.setItem(TOKENS_KEY, JSON.stringify({ accessToken, refreshToken }));
}

/** After `close`, a request that is still open can neither use nor replace the tokens of the next user. */
export function createTokenStore(
  secureStorage: KeyValueStorage,
  onSessionEnd: () => void,
): TokenStore & { close: () => void } {
  let tokens: Tokens | undefined;
  let isClosed = false;
  return {
    async getTokens() {
      if (isClosed) throw new Error('the token store is closed');
      tokens ??= await readTokens(secureStorage);
      return tokens;
    },
    async saveSession(session) {
      if (isClosed) return;
      // Using a refresh token invalidates its predecessor, so it must be stored before it is used.
      await saveTokens(secureStorage, session);
      tokens = session;
    },
    handleSessionEnd() {
      if (!isClosed) onSessionEnd();
    },
    close() {
      isClosed = true;
    },
  };
}

/** A client for the routes that need no credentials. */
export function createAnonymousClient({ fetch }: Pick<CoreDependencies, 'fetch'>, baseUrl: string): ApiClient {
  const tokenStore: TokenStore = {
    getTokens: () => Promise.resolve(NO_TOKENS),
    saveSession: () => Promise.resolve(),
    handleSessionEnd: () => undefined,
  };
  return createApiClient({ baseUrl, fetch, tokenStore });
}

/** Keeps the refresh token only for reportEndedSession. */
export async function discardTokens(secureStorage: KeyValueStorage, serverUrl: string): Promise<void> {
  const { refreshToken } = await readTokens(secureStorage);
  if (refreshToken) await secureStorage.setItem(ENDED_SESSION_KEY, JSON.stringify({ serverUrl, refreshToken }));
  await secureStorage.removeItem(TOKENS_KEY);
}

/** Ends the last session on its server, which stops its pushes. After an offline sign-out, the next start does so. */
export async function reportEndedSession(dependencies: CoreDependencies): Promise<void> {
  const text = await dependencies.secureStorage.getItem(ENDED_SESSION_KEY);
  if (!text) return;
  const { serverUrl, refreshToken } = JSON.parse(text) as { serverUrl: string; refreshToken: string };
  await createAnonymousClient(dependencies, serverUrl).request(routes.logOut, { body: { refreshToken } });
  await dependencies.secureStorage.removeItem(ENDED_SESSION_KEY);
}
