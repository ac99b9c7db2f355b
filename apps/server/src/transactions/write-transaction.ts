import { ApiError } from '@project-documentation/domain';
import { and, eq, sql } from 'drizzle-orm';
import { publishMessages, type ClusterMessage } from '../cluster/cluster-messages';
import type { Database } from '../database/database';
import { createPlaceholders, prepareQuery } from '../database/queries';
import { idempotencyKeys } from '../database/schema';
import { runTransaction } from '../database/transaction';
import { createKeyedLimiter } from '../keyed-limiter';
import type { AuthenticatedUser, RequestContext } from '../request-context';

/**
 * One transaction holds a row's lock, and the next waits for it in PostgreSQL. The others wait here. Otherwise a burst
 * of writes to one project would take every connection, and stall all other companies.
 */
const limitPerLockedRow = createKeyedLimiter(2);

/** It offers neither storage nor senders, because no file or network I/O may happen while a lock is held. */
export interface Transaction {
  database: Database;
  user: AuthenticatedUser;
  /** The time of every row that the transaction writes. */
  timestamp: string;
  /** Published after the commit. */
  messages: ClusterMessage[];
}

const selectIdempotencyKey = prepareQuery('select_idempotency_key', (database) =>
  database
    .select()
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.userId, sql.placeholder('userId')), eq(idempotencyKeys.key, sql.placeholder('key')))),
);

const insertIdempotencyKey = prepareQuery('insert_idempotency_key', (database) =>
  database.insert(idempotencyKeys).values(createPlaceholders('userId', 'key', 'requestLine', 'response', 'createdAt')),
);

/** Returns the stored result for a known idempotency key. Call it after taking the lock, so that retries queue up. */
export async function runOnce<Result>(
  { database, user, timestamp }: Transaction,
  idempotency: RequestContext['idempotency'],
  operation: () => Promise<Result>,
): Promise<Result> {
  if (!idempotency) return operation();
  const [storedKey] = await selectIdempotencyKey(database, { userId: user.id, key: idempotency.key });
  if (storedKey) {
    if (storedKey.requestLine === idempotency.requestLine) return storedKey.response.body as Result;
    throw new ApiError('idempotency_key_reused', `Idempotency-Key was first used for ${storedKey.requestLine}`);
  }
  const result = await operation();
  await insertIdempotencyKey(database, {
    ...idempotency,
    userId: user.id,
    response: { body: result },
    createdAt: timestamp,
  });
  return result;
}

/** lockedRowId is the id of the first row that the operation locks. */
export async function runWriteTransaction<Result>(
  context: RequestContext,
  lockedRowId: string,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const messages: ClusterMessage[] = [];
  const timestamp = context.clock.getCurrentTime().toISOString();
  const result = await limitPerLockedRow(lockedRowId, () =>
    runTransaction(context.database, (database) => operation({ database, user: context.user, timestamp, messages })),
  );
  // The write is committed. A lost message only delays other devices until their next pull.
  await publishMessages(context.database, messages).catch((error: unknown) => {
    context.logger.warn({ error }, 'publishing cluster messages failed');
  });
  return result;
}

/** For writes to one user's own state. */
export function runUserTransaction<Result>(
  context: RequestContext,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runWriteTransaction(context, context.user.id, operation);
}
