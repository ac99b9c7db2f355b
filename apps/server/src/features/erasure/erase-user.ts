import type { User } from '@project-documentation/domain';
import { documentTranslations } from '@project-documentation/translations/generated-documents';
import { and, eq } from 'drizzle-orm';
import {
  auditEvents,
  favorites,
  groupMembers,
  invites,
  notifications,
  readMarks,
  signInCodes,
  users,
} from '../../database/schema';
import type { RequestContext } from '../../request-context';
import { runCompanyTransaction } from '../../transactions/company-transaction';
import type { Transaction } from '../../transactions/write-transaction';
import { requireAdmin } from '../access/require-access';
import { requireOwnPassword } from '../accounts/passwords';
import { appendAuditEvent } from '../audit/append-audit-event';
import { getUser, listUsers } from '../users/list-users';
import { applyUserChanges } from '../users/update-user';
import { scheduleCompanyDeletion } from './delete-company';
import { deleteStoredResponses } from './erase-memo';
import { eraseMentions } from './erase-mentions';

/** The user's memos and comments are the company's records, and stay under a neutral name. */
async function erasePersonalData(transaction: Transaction, userId: string): Promise<User> {
  const { database } = transaction;
  const previous = await getUser(transaction, userId);
  const displayName = documentTranslations[transaction.user.language].anonymizedUser;
  await eraseMentions(transaction, previous, displayName);
  const user = await applyUserChanges(transaction, previous, {
    active: false,
    displayName,
    email: `${userId}@erased.invalid`,
  });

  await database.update(users).set({ passwordHash: null }).where(eq(users.id, userId));
  for (const table of [groupMembers, readMarks, favorites, notifications, signInCodes])
    await database.delete(table).where(eq(table.userId, userId));
  await database.delete(invites).where(and(eq(invites.companyId, user.companyId), eq(invites.email, previous.email)));
  await database
    .update(auditEvents)
    .set({ details: null, nonce: null })
    .where(and(eq(auditEvents.companyId, user.companyId), eq(auditEvents.subjectId, userId)));
  for (const text of [previous.email, `@${previous.displayName}`]) await deleteStoredResponses(transaction, text);
  await appendAuditEvent(transaction, { type: 'user-anonymized', subjectId: userId });
  return user;
}

export async function anonymizeUser(context: RequestContext, userId: string): Promise<User> {
  requireAdmin(context.user);
  return runCompanyTransaction(context, (transaction) => erasePersonalData(transaction, userId));
}

export async function deleteAccount(context: RequestContext, password: string): Promise<void> {
  await requireOwnPassword(context, password);
  await runCompanyTransaction(context, async (transaction) => {
    const hasColleagues = (await listUsers(transaction)).some(({ id, active }) => active && id !== context.user.id);
    if (hasColleagues) await erasePersonalData(transaction, context.user.id);
    else await scheduleCompanyDeletion(transaction);
  });
}
