import { routes, type ReadMark, type UserStatePage } from '@project-documentation/domain';
import { and, eq } from 'drizzle-orm';
import { getAccountValue, setAccountValue } from '../database/account-values';
import { isOneOf, upsertRows } from '../database/batch-statements';
import type { Transaction } from '../database/database';
import { favorites, outbox, readMarks } from '../database/schema';
import { rebuildMemos } from '../memos/rebuild-memos';
import type { ChangeOfType } from '../outbox/changes';
import { listEntries } from '../outbox/outbox-queries';
import type { AccountContext } from '../runtime/account-context';

const READ_MARKS_PER_PAGE = 5_000;

const getLaterTimestamp = (first: string, second = ''): string => (first > second ? first : second);

/** A read mark never moves back, so local and server marks merge in any order. */
export async function advanceReadMarks(transaction: Transaction, userId: string, marks: ReadMark[]): Promise<void> {
  if (marks.length === 0) return;
  const memoIds = marks.map(({ memoId }) => memoId);
  const storedMarks = await transaction.select().from(readMarks).where(isOneOf(readMarks.memoId, memoIds));
  const storedMarksByMemoId = new Map(storedMarks.map((mark) => [mark.memoId, mark]));

  const advancedMarks = marks.flatMap((mark) => {
    const stored = storedMarksByMemoId.get(mark.memoId);
    const lastReadAt = getLaterTimestamp(mark.lastReadAt, stored?.lastReadAt);
    const commentsReadAt = getLaterTimestamp(mark.commentsReadAt, stored?.commentsReadAt);
    const isUnchanged = lastReadAt === stored?.lastReadAt && commentsReadAt === stored.commentsReadAt;
    return isUnchanged ? [] : { memoId: mark.memoId, lastReadAt, commentsReadAt };
  });
  await upsertRows(transaction, readMarks, advancedMarks);
  await rebuildMemos(
    transaction,
    userId,
    advancedMarks.map(({ memoId }) => memoId),
  );
}

export async function applyFavoriteChange(
  transaction: Transaction,
  change: ChangeOfType<'setFavorite'>,
): Promise<void> {
  if (change.isFavorite) await upsertRows(transaction, favorites, [change.target]);
  else await transaction.delete(favorites).where(eq(favorites.targetId, change.target.targetId));
  transaction.markChanged('favorites');
}

async function storeFavorites(transaction: Transaction, targets: UserStatePage['favorites']): Promise<void> {
  const previousTargets = await transaction.delete(favorites).returning();
  await upsertRows(transaction, favorites, targets);
  const joinIds = (list: typeof targets): string =>
    list
      .map(({ targetId }) => targetId)
      .sort()
      .join();
  if (joinIds(previousTargets) !== joinIds(targets)) transaction.markChanged('favorites');

  const isPendingFavorite = and(eq(outbox.state, 'pending'), eq(outbox.targetId, 'favorites'));
  for (const { change } of await listEntries(transaction, isPendingFavorite)) {
    if (change.type === 'setFavorite') await applyFavoriteChange(transaction, change);
  }
}

export async function pullUserState({ client, database, userId }: AccountContext): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const cursor = await getAccountValue(database, 'userStateCursor');
    const page = await client.request(routes.pullUserState, { query: { cursor, limit: READ_MARKS_PER_PAGE } });
    await database.runTransaction(async (transaction) => {
      await advanceReadMarks(transaction, userId, page.readMarks);
      await storeFavorites(transaction, page.favorites);
      await setAccountValue(transaction, 'userStateCursor', page.cursor);
    });
    hasMore = page.hasMore;
  }
}
