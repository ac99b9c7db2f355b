import { ApiError, type UpdateUserInput, type User } from '@project-documentation/domain';
import { and, eq, ne } from 'drizzle-orm';
import { apiKeys, invites, shareLinks, users } from '../../database/schema';
import type { RequestContext } from '../../request-context';
import { runCompanyTransaction } from '../../transactions/company-transaction';
import type { Transaction } from '../../transactions/write-transaction';
import { requireAdmin, requireSelfOrAdmin } from '../access/require-access';
import { revokeUserSessions } from '../accounts/device-sessions';
import { appendAuditEvent, listFieldChanges } from '../audit/append-audit-event';
import { getUser } from './list-users';

const isActiveAdmin = (user: User): boolean => user.active && user.role === 'admin';

async function requireOtherAdmin({ database }: Transaction, user: User): Promise<void> {
  const adminCount = await database.$count(
    users,
    and(eq(users.companyId, user.companyId), ne(users.id, user.id), eq(users.role, 'admin'), users.active),
  );
  if (adminCount === 0) throw new ApiError('last_admin', `user ${user.id} is the last active admin`);
}

export async function applyUserChanges(transaction: Transaction, previous: User, values: Partial<User>): Promise<User> {
  const user = { ...previous, ...values };
  if (isActiveAdmin(previous) && !isActiveAdmin(user)) {
    await requireOtherAdmin(transaction, user);
    // A former admin could otherwise return with an invite code of their own.
    await transaction.database.delete(invites).where(eq(invites.createdBy, user.id));
  }
  await transaction.database.update(users).set(user).where(eq(users.id, user.id));
  if (!user.active) await revokeUserSessions(transaction, user.id);
  return user;
}

async function transferUserCredentials({ database, user }: Transaction, previousCreatorId: string): Promise<void> {
  await database.update(shareLinks).set({ createdBy: user.id }).where(eq(shareLinks.createdBy, previousCreatorId));
  await database.update(apiKeys).set({ createdBy: user.id }).where(eq(apiKeys.createdBy, previousCreatorId));
}

export async function updateUser(context: RequestContext, userId: string, input: UpdateUserInput): Promise<User> {
  const { transferCredentials, ...values } = input;
  requireSelfOrAdmin(context.user, userId);
  if (values.role !== undefined || values.active !== undefined || transferCredentials) requireAdmin(context.user);

  return runCompanyTransaction(context, async (transaction) => {
    const previous = await getUser(transaction, userId);
    const user = await applyUserChanges(transaction, previous, values);
    const changes = listFieldChanges(previous, values);
    if (transferCredentials) {
      await transferUserCredentials(transaction, userId);
      changes.push({ field: 'transferCredentials', value: true });
    }
    await appendAuditEvent(transaction, { type: 'user-updated', subjectId: userId, name: user.displayName, changes });
    return user;
  });
}
