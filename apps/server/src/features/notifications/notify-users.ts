import { listMentionedUserIds, type Comment, type Mention, type Notification } from '@project-documentation/domain';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { createPlaceholders, prepareQuery } from '../../database/queries';
import { comments, deviceSessions, notifications } from '../../database/schema';
import { awaitSteps } from '../../database/transaction';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { Transaction } from '../../transactions/write-transaction';
import { filterReaderIds } from '../access/list-readers';
import { listGroups } from '../groups/list-groups';
import type { LocatedMemo } from '../memos/memo-rows';

/** Returns the devices to push to. The unique constraint drops a second notification of one user for one comment. */
const insertNotifications = prepareQuery('insert_notifications', (database) => {
  const row = createPlaceholders('companyId', 'userIds', 'memoId', 'commentId', 'actorId', 'kind', 'createdAt');
  const newRows = sql`
    select gen_random_uuid(), ${row.companyId}, user_id, ${row.memoId}, ${row.commentId}, ${row.actorId}, ${row.kind}, ${row.createdAt}
    from unnest(${row.userIds}::uuid[]) as user_id`;
  const inserted = database
    .$with('inserted')
    .as(database.insert(notifications).select(newRows).onConflictDoNothing().returning());
  return database
    .with(inserted)
    .select({ notificationId: inserted.id, deviceSessionId: deviceSessions.id })
    .from(inserted)
    .innerJoin(deviceSessions, and(eq(deviceSessions.userId, inserted.userId), isNotNull(deviceSessions.pushToken)));
});

const selectCommentAuthors = prepareQuery('select_comment_authors', (database) =>
  database
    .selectDistinct({ authorId: comments.authorId })
    .from(comments)
    .where(eq(comments.memoId, sql.placeholder('memoId'))),
);

/** Notifies those of userIds who can read the memo. The caller records the memo change that carries it to devices. */
export async function notifyUsers(
  { database, user, timestamp }: Transaction,
  memo: LocatedMemo,
  { kind, userIds, commentId = null }: { kind: Notification['kind']; userIds: string[]; commentId?: string | null },
): Promise<void> {
  const readerIds = memo.awaitingUpload ? [] : await filterReaderIds(database, userIds, memo);
  if (readerIds.length === 0) return;
  const pushTargets = await insertNotifications(database, {
    companyId: memo.companyId,
    userIds: readerIds,
    memoId: memo.id,
    commentId,
    actorId: user.id,
    kind,
    createdAt: timestamp,
  });
  await awaitSteps(pushTargets.map((target) => enqueueJob(database, 'sendPush', target)));
}

/** Returns the users behind the mentions, without the transaction's own user. */
export async function expandMentions(transaction: Transaction, mentions: Mention[]): Promise<string[]> {
  const groups = mentions.some(({ type }) => type === 'group') ? await listGroups(transaction) : [];
  return listMentionedUserIds(mentions, groups, transaction.user.id);
}

export async function notifyMentionedUsers(
  transaction: Transaction,
  memo: LocatedMemo,
  comment: Comment,
): Promise<void> {
  await notifyUsers(transaction, memo, {
    kind: 'mention',
    userIds: await expandMentions(transaction, comment.mentions),
    commentId: comment.id,
  });
}

/** Notifies the mentioned users, and then the memo's author and earlier commenters who are not among them. */
export async function notifyOfNewComment(transaction: Transaction, memo: LocatedMemo, comment: Comment): Promise<void> {
  await notifyMentionedUsers(transaction, memo, comment);
  const authors = await selectCommentAuthors(transaction.database, { memoId: memo.id });
  const userIds = [memo.createdBy, ...authors.map(({ authorId }) => authorId)].filter((id) => id !== comment.authorId);
  await notifyUsers(transaction, memo, { kind: 'comment', userIds, commentId: comment.id });
}
