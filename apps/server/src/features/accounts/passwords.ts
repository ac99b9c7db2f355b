import { hash, verify } from '@node-rs/argon2';
import { ApiError, type ChangePasswordInput } from '@project-documentation/domain';
import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../database/queries';
import { users } from '../../database/schema';
import type { CallerContext, RequestContext } from '../../request-context';
import { runUserTransaction } from '../../transactions/write-transaction';
import { appendAuditEvent } from '../audit/append-audit-event';
import { countAttempt, resetAttempts } from './attempt-limits';
import { revokeUserSessions } from './device-sessions';

export const MAX_PASSWORD_ATTEMPTS = 10;

/** The library's defaults are argon2id with OWASP's parameters. */
export const hashPassword = (password: string): Promise<string> => hash(password);

/** Takes as long without a passwordHash as with one, so that timing does not reveal whether an account exists. */
export async function verifyPassword(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}

export async function requireOwnPassword(context: RequestContext, password: string): Promise<void> {
  const attemptKey = `confirm-password:${context.user.id}`;
  await countAttempt(context, attemptKey, MAX_PASSWORD_ATTEMPTS);
  const user = await context.database.select().from(users).where(eq(users.id, context.user.id)).then(getOnlyRow);
  if (!(await verifyPassword(user.passwordHash, password)))
    throw new ApiError('wrong_password', 'password does not match');
  await resetAttempts(context, attemptKey);
}

/** Signs out every device of the user except retainedSessionId. */
export async function replacePassword(
  context: RequestContext,
  password: string,
  retainedSessionId?: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await runUserTransaction(context, async (transaction) => {
    const userId = context.user.id;
    await transaction.database.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await revokeUserSessions(transaction, userId, retainedSessionId);
    await appendAuditEvent(transaction, { type: 'password-changed', subjectId: userId });
  });
}

export async function changePassword(context: CallerContext, input: ChangePasswordInput): Promise<void> {
  await requireOwnPassword(context, input.currentPassword);
  await replacePassword(context, input.newPassword, context.credential.id);
}
