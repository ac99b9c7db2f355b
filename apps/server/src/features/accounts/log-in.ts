import { ApiError, type LogInInput } from '@project-documentation/domain';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { users } from '../../database/schema';
import type { Services } from '../../services';
import { countAddressAttempt, countAttempt, resetAttempts } from './attempt-limits';
import { MAX_PASSWORD_ATTEMPTS, verifyPassword } from './passwords';
import { startSession, type IssuedSession } from './sessions';

const MAX_ATTEMPTS_FROM_ALL_ADDRESSES = 100;

export async function findActiveAccount(
  database: Database,
  email: string,
): Promise<typeof users.$inferSelect | undefined> {
  const [user] = await database
    .select()
    .from(users)
    .where(and(eq(users.email, email), users.active));
  return user;
}

export async function logIn(services: Services, input: LogInInput, ipAddress: string): Promise<IssuedSession> {
  // The tight limit includes the address, so that wrong attempts from elsewhere do not lock the owner out.
  const accountKey = `login:${input.email}`;
  const accountAddressKey = `${accountKey}:${ipAddress}`;
  await countAddressAttempt(services, ipAddress);
  await countAttempt(services, accountAddressKey, MAX_PASSWORD_ATTEMPTS);
  await countAttempt(services, accountKey, MAX_ATTEMPTS_FROM_ALL_ADDRESSES);

  const user = await findActiveAccount(services.database, input.email);
  const isPasswordValid = await verifyPassword(user?.passwordHash, input.password);
  if (!user || !isPasswordValid)
    throw new ApiError('invalid_credentials', 'email and password match no active account');

  await resetAttempts(services, accountAddressKey);
  await resetAttempts(services, accountKey);
  return startSession(services, user, input);
}
