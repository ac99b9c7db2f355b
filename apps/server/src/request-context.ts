import type { ApiKey, User } from '@project-documentation/domain';
import type { Database } from './database/database';
import type { Services } from './services';

export interface AuthenticatedUser extends Pick<User, 'id' | 'companyId' | 'displayName' | 'role' | 'language'> {
  /** The user's own id and the ids of their groups. */
  principalIds: string[];
}

export type Credential = { type: 'session'; id: string } | { type: 'api-key'; id: string; scope: ApiKey['scope'] };

export interface Caller {
  user: AuthenticatedUser;
  credential: Credential;
}

/** What an operation needs to act for a user. A job builds one too. */
export interface RequestContext extends Services {
  user: AuthenticatedUser;
  idempotency?: { key: string; requestLine: string };
}

/** For operations that also depend on how the user authenticated. */
export type CallerContext = RequestContext & Caller;

/** Enough to read for a user. Both a request context and a transaction have this shape. */
export interface UserScope {
  database: Database;
  user: AuthenticatedUser;
}

/** For an operation whose result holds a secret, which must not be stored for replay. */
export function omitIdempotency(context: RequestContext): RequestContext {
  return { ...context, idempotency: undefined };
}
