import type { DeviceSession, PushRegistration } from '@project-documentation/domain';
import { and, desc, eq, ne, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { deviceSessions } from '../../database/schema';
import type { CallerContext, RequestContext } from '../../request-context';
import { runUserTransaction, type Transaction } from '../../transactions/write-transaction';
import { requireCompanyRow, requireSelfOrAdmin } from '../access/require-access';
import { appendAuditEvent } from '../audit/append-audit-event';
import { publishCredentialChange } from '../events/publish-events';
import { getUser } from '../users/list-users';

export async function listDeviceSessions(context: CallerContext, userId: string): Promise<DeviceSession[]> {
  requireSelfOrAdmin(context.user, userId);
  await getUser(context, userId);
  const sessions = await context.database
    .select()
    .from(deviceSessions)
    .where(eq(deviceSessions.userId, userId))
    .orderBy(desc(deviceSessions.lastSeenAt));
  return sessions.map(({ id, deviceName, createdAt, lastSeenAt }) => ({
    id,
    userId,
    deviceName,
    current: id === context.credential.id,
    createdAt,
    lastSeenAt,
  }));
}

export function revokeDeviceSession(context: RequestContext, sessionId: string): Promise<void> {
  return runUserTransaction(context, async (transaction) => {
    const { database, user } = transaction;
    const hasId = eq(deviceSessions.id, sessionId);
    const session = requireCompanyRow(
      user,
      await database.select().from(deviceSessions).where(hasId),
      `device session ${sessionId}`,
    );
    requireSelfOrAdmin(user, session.userId);
    await database.delete(deviceSessions).where(hasId);
    await appendAuditEvent(transaction, { type: 'device-revoked', subjectId: session.userId });
    publishCredentialChange(transaction, session.userId);
  });
}

export async function revokeUserSessions(
  transaction: Transaction,
  userId: string,
  retainedSessionId?: string,
): Promise<void> {
  await transaction.database
    .delete(deviceSessions)
    .where(
      and(eq(deviceSessions.userId, userId), retainedSessionId ? ne(deviceSessions.id, retainedSessionId) : undefined),
    );
  publishCredentialChange(transaction, userId);
}

async function clearPushTokens(database: Database, condition: SQL): Promise<void> {
  await database.update(deviceSessions).set({ pushPlatform: null, pushToken: null }).where(condition);
}

export function removePushToken(database: Database, token: string): Promise<void> {
  return clearPushTokens(database, eq(deviceSessions.pushToken, token));
}

export function disablePush({ database, credential }: CallerContext): Promise<void> {
  return clearPushTokens(database, eq(deviceSessions.id, credential.id));
}

export async function enablePush(
  { database, credential }: CallerContext,
  { platform, token }: PushRegistration,
): Promise<void> {
  // A user who signed out offline still has a session with this device's token.
  await removePushToken(database, token);
  await database
    .update(deviceSessions)
    .set({ pushPlatform: platform, pushToken: token })
    .where(eq(deviceSessions.id, credential.id));
}
