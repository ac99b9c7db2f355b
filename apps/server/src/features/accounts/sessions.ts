import { randomUUID } from 'node:crypto';
import { ApiError, type DeviceInput, type User } from '@project-documentation/domain';
import { subDays } from 'date-fns';
import { and, eq, gt, or, type SQL } from 'drizzle-orm';
import { publishMessages } from '../../cluster/cluster-messages';
import { deviceSessions, users } from '../../database/schema';
import type { Services } from '../../services';
import { userColumns } from '../users/list-users';
import { computeSha256, generateToken } from './secrets';

export const SESSION_IDLE_DAYS = 180;

export interface IssuedSession {
  accessToken: string;
  refreshToken: string;
  downloadToken: string;
  user: User;
}

const createRefreshError = (): ApiError =>
  new ApiError('invalid_refresh_token', 'refreshToken is unknown, expired or revoked');

async function issueTokens(
  services: Services,
  session: { id: string; userId: string },
  refreshToken: string,
): Promise<IssuedSession> {
  const [user] = await services.database
    .update(users)
    .set({ lastSeenAt: services.clock.getCurrentTime().toISOString() })
    .where(and(eq(users.id, session.userId), users.active))
    .returning(userColumns);
  if (!user) throw createRefreshError();
  const claims = { sub: user.id, credential: { type: 'session', id: session.id } } as const;
  return {
    accessToken: await services.secrets.signToken('access', claims),
    downloadToken: await services.secrets.signToken('download', claims),
    refreshToken,
    user,
  };
}

export async function startSession(
  services: Services,
  user: Pick<User, 'id' | 'companyId'>,
  device: DeviceInput,
): Promise<IssuedSession> {
  const refreshToken = generateToken();
  const timestamp = services.clock.getCurrentTime().toISOString();
  const session = {
    id: randomUUID(),
    companyId: user.companyId,
    userId: user.id,
    deviceName: device.deviceName,
    refreshTokenHash: computeSha256(refreshToken),
    createdAt: timestamp,
    lastSeenAt: timestamp,
  };
  await services.database.insert(deviceSessions).values(session);
  return issueTokens(services, session, refreshToken);
}

/** The previous token stays valid until its successor is used, so that a lost response signs nobody out. */
function hasRefreshToken(refreshToken: string): SQL | undefined {
  const tokenHash = computeSha256(refreshToken);
  return or(eq(deviceSessions.refreshTokenHash, tokenHash), eq(deviceSessions.previousRefreshTokenHash, tokenHash));
}

export async function refreshSession(services: Services, refreshToken: string): Promise<IssuedSession> {
  // The successor is derived, so that two browser tabs that refresh at once receive the same one.
  const nextRefreshToken = services.secrets.computeHmac(`refresh:${refreshToken}`);
  const currentTime = services.clock.getCurrentTime();
  const [session] = await services.database
    .update(deviceSessions)
    .set({
      previousRefreshTokenHash: computeSha256(refreshToken),
      refreshTokenHash: computeSha256(nextRefreshToken),
      lastSeenAt: currentTime.toISOString(),
    })
    .where(
      and(
        hasRefreshToken(refreshToken),
        gt(deviceSessions.lastSeenAt, subDays(currentTime, SESSION_IDLE_DAYS).toISOString()),
      ),
    )
    .returning();
  if (!session) throw createRefreshError();
  return issueTokens(services, session, nextRefreshToken);
}

export async function endSession({ database }: Services, refreshToken: string): Promise<void> {
  const sessions = await database.delete(deviceSessions).where(hasRefreshToken(refreshToken)).returning();
  await publishMessages(
    database,
    sessions.map(({ companyId, userId }) => ({ type: 'credentials-changed', companyId, userId })),
  );
}
