import { ApiError, normalizeCode, type LogInWithCodeInput } from '@project-documentation/domain';
import { addMinutes } from 'date-fns';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { signInCodes } from '../../database/schema';
import { runTransaction } from '../../database/transaction';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { Services } from '../../services';
import { buildSignInCodeMail } from '../mail/build-mails';
import { enqueueMails } from '../mail/mail-queue';
import { countAddressAttempt, countAttempt } from './attempt-limits';
import { findActiveUser } from './find-caller';
import { findActiveAccount } from './log-in';
import { replacePassword } from './passwords';
import { generateCode } from './secrets';
import { startSession, type IssuedSession } from './sessions';

const CODE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_CODE_REQUESTS = 5;

const hashCode = ({ secrets }: Services, code: string): string => secrets.computeHmac(`sign-in:${normalizeCode(code)}`);

/** A job looks the account up, so that neither the response nor its timing reveals whether it exists. */
export async function requestSignInCode(services: Services, email: string, ipAddress: string): Promise<void> {
  if (!services.mailSender) throw new ApiError('mail_not_configured', 'SMTP_URL is not set');
  await countAddressAttempt(services, ipAddress);
  await countAttempt(services, `sign-in-code:${email}`, MAX_CODE_REQUESTS);
  await enqueueJob(services.database, 'issueSignInCode', { email });
}

export async function issueSignInCode(services: Services, { email }: { email: string }): Promise<void> {
  const user = await findActiveAccount(services.database, email);
  if (!user) return;
  const code = generateCode('0123456789', 2);
  const row = {
    userId: user.id,
    codeHash: hashCode(services, code),
    attemptCount: 0,
    expiresAt: addMinutes(services.clock.getCurrentTime(), CODE_LIFETIME_MINUTES).toISOString(),
  };
  await runTransaction(services.database, async (database) => {
    await database.insert(signInCodes).values(row).onConflictDoUpdate({ target: signInCodes.userId, set: row });
    await enqueueMails(services, database, [buildSignInCodeMail(user, code)]);
  });
}

async function consumeCode(services: Services, userId: string, code: string): Promise<boolean> {
  const { database, clock } = services;
  const belongsToUser = eq(signInCodes.userId, userId);
  const { rowCount: openCodeCount } = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        belongsToUser,
        lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
        gt(signInCodes.expiresAt, clock.getCurrentTime().toISOString()),
      ),
    );
  if (openCodeCount === 0) return false;
  const { rowCount } = await database
    .delete(signInCodes)
    .where(and(belongsToUser, eq(signInCodes.codeHash, hashCode(services, code))));
  return rowCount === 1;
}

export async function logInWithCode(
  services: Services,
  input: LogInWithCodeInput,
  ipAddress: string,
): Promise<IssuedSession> {
  await countAddressAttempt(services, ipAddress);
  const account = await findActiveAccount(services.database, input.email);
  const user = account && (await findActiveUser(services.database, account.id));
  if (!user || !(await consumeCode(services, user.id, input.code))) {
    throw new ApiError('invalid_sign_in_code', 'code is wrong, used or expired');
  }
  if (input.newPassword !== undefined) await replacePassword({ ...services, user }, input.newPassword);
  return startSession(services, user, input);
}
