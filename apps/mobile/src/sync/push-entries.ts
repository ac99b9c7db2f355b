import { routes, type Memo } from '@project-documentation/domain';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { folders, outbox, serverMemos } from '../database/schema';
import { acceptEntries, rejectEntry } from '../outbox/entry-states';
import type { OutboxEntry } from '../outbox/outbox-queries';
import { isRefusal, sendEntry } from '../outbox/send-entry';
import type { AccountContext } from '../runtime/account-context';
import { storeServerMemos } from './store-project-page';
import { pullUserState } from './store-user-state';

type FetchedMemo = Memo | 'deleted' | 'unreadable';

/**
 * Sends the entries of one target, then stores the result and marks them accepted in one transaction. If any step
 * fails they stay pending, and the server recognizes the repetition by its Idempotency-Key.
 */
export async function pushEntries(context: AccountContext, targetId: string, entries: OutboxEntry[]): Promise<void> {
  const sentIds = await sendEntries(context, entries);
  if (sentIds.length === 0) return;

  if (entries.some(({ change }) => change.type === 'saveReadMarks' || change.type === 'setFavorite')) {
    await context.database.runTransaction((transaction) => acceptEntries(transaction, context, sentIds));
    return pullUserState(context);
  }

  const memo = await fetchMemo(context, targetId);
  // The server advances the author's read mark with a change. Without the mark, the memo would show as unread.
  if (typeof memo === 'object' && !memo.awaitingUpload) await pullUserState(context);
  await context.database.runTransaction(async (transaction) => {
    await storeFetchedMemo(transaction, targetId, memo);
    await acceptEntries(transaction, context, sentIds);
  });
}

/** Returns the ids of the entries that need no further request. */
async function sendEntries(context: AccountContext, entries: OutboxEntry[]): Promise<string[]> {
  const sentIds: string[] = [];
  for (const entry of entries) {
    const isPending = await context.database.$count(outbox, and(eq(outbox.id, entry.id), eq(outbox.state, 'pending')));
    if (!isPending) continue;
    try {
      await sendEntry(context.client, entry);
      sentIds.push(entry.id);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (entry.subject === null) sentIds.push(entry.id);
      else await rejectEntry(context, entry, error);
    }
  }
  return sentIds;
}

async function fetchMemo({ client }: AccountContext, memoId: string): Promise<FetchedMemo> {
  try {
    const memo = await client.request(routes.getMemo, { params: { id: memoId } });
    return memo.deleted ? 'deleted' : memo;
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return error.status === 410 ? 'deleted' : 'unreadable';
  }
}

async function storeFetchedMemo(transaction: Transaction, memoId: string, memo: FetchedMemo): Promise<void> {
  // Access may return before the next pull. The feed would then report no change, so the copy has to stay.
  if (memo === 'unreadable') return;
  if (memo === 'deleted') {
    await transaction.delete(serverMemos).where(eq(serverMemos.id, memoId));
    return;
  }
  // A memo in a folder that the device does not know arrives through the feed, together with that folder.
  const isFolderKnown = await transaction.$count(folders, and(eq(folders.id, memo.folderId), isNotNull(folders.level)));
  if (isFolderKnown) await storeServerMemos(transaction, [memo]);
}
