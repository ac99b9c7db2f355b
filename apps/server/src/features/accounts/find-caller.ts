import { differenceInSeconds } from 'date-fns';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { getOnlyRow, prepareQuery } from '../../database/queries';
import { apiKeys, deviceSessions, users } from '../../database/schema';
import type { AuthenticatedUser, Caller } from '../../request-context';
import type { Services } from '../../services';
import { computeSha256, type TokenClaims } from './secrets';

export const API_KEY_PREFIX = 'pdk_';
const LAST_USE_RESOLUTION_SECONDS = 60;

const authenticatedUserColumns = {
  id: users.id,
  companyId: users.companyId,
  displayName: users.displayName,
  role: users.role,
  language: users.language,
  principalIds: sql<string[]>`to_json(array(select group_id from group_members where user_id = users.id) || users.id)`,
};

const selectSessionUser = prepareQuery('select_session_user', (database) =>
  database
    .select(authenticatedUserColumns)
    .from(deviceSessions)
    .innerJoin(users, eq(users.id, deviceSessions.userId))
    .where(and(eq(deviceSessions.id, sql.placeholder('id')), users.active)),
);

const selectUser = prepareQuery('select_user', (database) =>
  database
    .select(authenticatedUserColumns)
    .from(users)
    .where(eq(users.id, sql.placeholder('userId'))),
);

/** For work on a user's behalf outside their request. Returns undefined for a deactivated user. */
export async function findActiveUser(database: Database, userId: string): Promise<AuthenticatedUser | undefined> {
  const [user] = await database
    .select(authenticatedUserColumns)
    .from(users)
    .where(and(eq(users.id, userId), users.active));
  return user;
}

/** For a job that completes a user's earlier write, even if that user has been deactivated since. */
export function getUserForJob(database: Database, userId: string): Promise<AuthenticatedUser> {
  return selectUser(database, { userId }).then(getOnlyRow);
}

async function findApiKeyCaller({ database, clock }: Services, condition: SQL): Promise<Caller | null> {
  const [row] = await database
    .select({ user: authenticatedUserColumns, id: apiKeys.id, scope: apiKeys.scope, lastUsedAt: apiKeys.lastUsedAt })
    .from(apiKeys)
    .innerJoin(users, eq(users.id, apiKeys.createdBy))
    .where(and(condition, users.active));
  if (!row) return null;
  const currentTime = clock.getCurrentTime();
  if (row.lastUsedAt === null || differenceInSeconds(currentTime, row.lastUsedAt) >= LAST_USE_RESOLUTION_SECONDS) {
    await database.update(apiKeys).set({ lastUsedAt: currentTime.toISOString() }).where(eq(apiKeys.id, row.id));
  }
  return { user: row.user, credential: { type: 'api-key', id: row.id, scope: row.scope } };
}

/** Returns null when the session or key is revoked, or its user is deactivated. */
export async function findCaller(services: Services, { type, id }: TokenClaims['credential']): Promise<Caller | null> {
  if (type === 'api-key') return findApiKeyCaller(services, eq(apiKeys.id, id));
  const [user] = await selectSessionUser(services.database, { id });
  return user ? { user, credential: { type, id } } : null;
}

/** bearerToken is an access token or an API key. */
export async function findBearerCaller(services: Services, bearerToken: string): Promise<Caller | null> {
  if (bearerToken.startsWith(API_KEY_PREFIX))
    return findApiKeyCaller(services, eq(apiKeys.keyHash, computeSha256(bearerToken)));
  const claims = await services.secrets.verifyToken('access', bearerToken);
  return claims && findCaller(services, claims.credential);
}
