import { getNewestTimestamp, LIMITS, type Target } from '@project-documentation/domain';
import { and, eq, isNotNull, or } from 'drizzle-orm';
import { isOneOf, splitIntoBatches } from '../database/batch-statements';
import { memos, serverMemos } from '../database/schema';
import type { AccountContext } from '../runtime/account-context';
import { advanceReadMarks, applyFavoriteChange } from '../sync/store-user-state';
import { insertEntry } from './enqueue-changes';

const hasUnreadContent = or(eq(memos.unread, true), isNotNull(memos.newCommentAt), isNotNull(memos.newNotificationAt));

/** Does nothing for a memo that is already read, so a screen can call it whenever its memo changes. */
export async function markMemosAsRead(context: AccountContext, memoIds: string[]): Promise<void> {
  for (const batch of splitIntoBatches(memoIds, LIMITS.maxIdsPerRequest)) {
    await context.database.runTransaction(async (transaction) => {
      const rows = await transaction
        .select({ memo: serverMemos.memo })
        .from(serverMemos)
        .crossJoin(memos)
        .where(and(isOneOf(serverMemos.id, batch), eq(memos.id, serverMemos.id), hasUnreadContent));
      if (rows.length === 0) return;
      const readMarks = rows.map(({ memo }) => ({ memoId: memo.id, lastReadAt: getNewestTimestamp(memo) }));
      await insertEntry(transaction, context, { targetId: 'readMarks', change: { type: 'saveReadMarks', readMarks } });
      const storedMarks = readMarks.map((mark) => ({ ...mark, commentsReadAt: mark.lastReadAt }));
      await advanceReadMarks(transaction, context.userId, storedMarks);
    });
  }
}

/** Marks what is on the device now. What arrives while the change is queued stays unread. */
export async function markAllAsRead(context: AccountContext): Promise<void> {
  const rows = await context.database.select({ id: memos.id }).from(memos).where(hasUnreadContent);
  await markMemosAsRead(
    context,
    rows.map(({ id }) => id),
  );
}

export function setFavorite(
  context: AccountContext,
  { targetType, targetId }: Target,
  isFavorite: boolean,
): Promise<void> {
  const change = { type: 'setFavorite', target: { targetType, targetId }, isFavorite } as const;
  return context.database.runTransaction(async (transaction) => {
    await insertEntry(transaction, context, { targetId: 'favorites', change });
    await applyFavoriteChange(transaction, change);
  });
}
