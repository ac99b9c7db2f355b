import { randomUUID } from 'node:crypto';
import { ApiError, LIMITS, truncateText, type Role, type SignUpInput } from '@project-documentation/domain';
import { users } from '../../database/schema';
import type { AuthenticatedUser } from '../../request-context';
import type { Services } from '../../services';
import { runCompanyTransaction } from '../../transactions/company-transaction';
import { runUserTransaction, type Transaction } from '../../transactions/write-transaction';
import { appendAuditEvent } from '../audit/append-audit-event';
import { insertCompany } from '../company/insert-company';
import { getOpenInvite, redeemInvite } from '../invites/redeem-invite';
import { countAddressAttempt } from './attempt-limits';
import { hashPassword } from './passwords';
import { startSession, type IssuedSession } from './sessions';

function buildUser(input: SignUpInput, companyId: string, role: Role): AuthenticatedUser {
  const id = randomUUID();
  const displayName = input.displayName ?? truncateText(input.email.replace(/@.*/, ''), LIMITS.maxNameLength);
  return { id, companyId, role, displayName, language: input.language ?? 'en', principalIds: [id] };
}

async function insertUser(transaction: Transaction, email: string, passwordHash: string): Promise<void> {
  const { database, user, timestamp } = transaction;
  await database.insert(users).values({ ...user, email, passwordHash, lastSeenAt: timestamp });
  await appendAuditEvent(transaction, { type: 'user-joined', subjectId: user.id });
}

async function createCompanyAdmin(
  services: Services,
  input: SignUpInput,
  companyName: string,
): Promise<AuthenticatedUser> {
  if (!services.settings.isSignUpOpen)
    throw new ApiError('signup_closed', 'sign-up requires an inviteCode on this server');
  const user = buildUser(input, randomUUID(), 'admin');
  const passwordHash = await hashPassword(input.password);
  await runUserTransaction({ ...services, user }, async (transaction) => {
    await insertCompany(transaction, companyName);
    await insertUser(transaction, input.email, passwordHash);
  });
  return user;
}

async function createInvitedUser(
  services: Services,
  input: SignUpInput,
  inviteCode: string,
): Promise<AuthenticatedUser> {
  const invite = await getOpenInvite(services, inviteCode);
  const user = buildUser(input, invite.companyId, invite.role);
  const passwordHash = await hashPassword(input.password);
  await runCompanyTransaction({ ...services, user }, async (transaction) => {
    await insertUser(transaction, input.email, passwordHash);
    await redeemInvite(transaction, invite.id);
  });
  return user;
}

export async function signUp(services: Services, input: SignUpInput, ipAddress: string): Promise<IssuedSession> {
  await countAddressAttempt(services, ipAddress);
  const user =
    input.companyName === undefined
      ? await createInvitedUser(services, input, input.inviteCode ?? '')
      : await createCompanyAdmin(services, input, input.companyName);
  return startSession(services, user, input);
}
