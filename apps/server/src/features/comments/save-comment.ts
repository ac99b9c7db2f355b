import { randomUUID } from 'node:crypto';
import {
  ApiError,
  LIMITS,
  listMentionCandidates,
  resolveMentions,
  type Comment,
  type CommentFields,
  type Mention,
} from '@project-documentation/domain';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { createRowPlaceholders, omitCompanyId, prepareQuery } from '../../database/queries';
import { comments, memos } from '../../database/schema';
import { awaitSteps } from '../../database/transaction';
import { requireRow, requireWithinLimit } from '../../errors';
import type { RequestContext } from '../../request-context';
import { runMemoTransaction } from '../../transactions/memo-transaction';
import type { ProjectTransaction } from '../../transactions/project-transaction';
import { requireActiveProject, requireMemoLevel, requirePermission } from '../access/require-access';
import { appendAuditEvent } from '../audit/append-audit-event';
import type { CompanyScope } from '../company/get-company';
import { listGroups } from '../groups/list-groups';
import type { LocatedMemo } from '../memos/memo-rows';
import { notifyMentionedUsers, notifyOfNewComment } from '../notifications/notify-users';
import { indexComment } from '../search/search-index';
import { recordMemoChange } from '../sync/record-changes';
import { listUsers } from '../users/list-users';

const insertComment = prepareQuery('insert_comment', (database) =>
  database.insert(comments).values(createRowPlaceholders(comments)).onConflictDoNothing(),
);

const incrementCommentCount = prepareQuery('increment_comment_count', (database) =>
  database
    .update(memos)
    .set({ commentCount: sql`${memos.commentCount} + 1` })
    .where(eq(memos.id, sql.placeholder('memoId'))),
);

async function getComment(database: Database, commentId: string): Promise<Comment> {
  const [comment] = await database
    .select(omitCompanyId(getTableColumns(comments)))
    .from(comments)
    .where(eq(comments.id, commentId));
  return requireRow(comment, `comment ${commentId}`);
}

/** A picked mention of an unknown or deactivated principal is dropped, so that a queued comment still arrives. */
async function listMentions(scope: CompanyScope, { body, mentions }: CommentFields): Promise<Mention[]> {
  if (mentions.length === 0 && !body.includes('@')) return [];
  return resolveMentions(body, mentions, listMentionCandidates(await listUsers(scope), await listGroups(scope)));
}

async function recordComment(
  transaction: ProjectTransaction,
  memo: LocatedMemo,
  comment: Comment,
  previousBody?: string,
): Promise<void> {
  const type = previousBody === undefined ? 'comment-created' : 'comment-updated';
  const changes = [{ field: 'body', previous: previousBody, value: comment.body }];
  await awaitSteps([
    indexComment(transaction.database, memo, comment),
    recordMemoChange(transaction, memo, type, comment.id),
    appendAuditEvent(transaction, { type, subjectId: comment.id, memo, name: memo.title, changes }),
  ]);
}

export function createComment(
  context: RequestContext,
  memoId: string,
  input: CommentFields & { id?: string },
): Promise<Comment> {
  return runMemoTransaction(context, memoId, async (transaction, memo) => {
    const { database, user, timestamp } = transaction;
    requireMemoLevel(transaction, memo, 'view');
    requireActiveProject(transaction);

    const { id = randomUUID(), body } = input;
    const comment = {
      id,
      memoId,
      authorId: user.id,
      body,
      mentions: await listMentions(transaction, input),
      createdAt: timestamp,
      editedAt: null,
    };
    const { rowCount } = await insertComment(database, { ...comment, companyId: user.companyId });
    if (rowCount === 0) {
      const existingComment = await getComment(database, id);
      if (existingComment.memoId === memoId && existingComment.authorId === user.id) return existingComment;
      throw new ApiError('id_conflict', `id ${id} belongs to another comment`);
    }
    requireWithinLimit('comment count', memo.commentCount + 1, LIMITS.maxCommentsPerMemo);

    await awaitSteps([
      notifyOfNewComment(transaction, memo, comment),
      incrementCommentCount(database, { memoId }),
      recordComment(transaction, memo, comment),
    ]);
    return comment;
  });
}

export async function updateComment(
  context: RequestContext,
  commentId: string,
  input: CommentFields,
): Promise<Comment> {
  const { memoId } = await getComment(context.database, commentId);
  return runMemoTransaction(context, memoId, async (transaction, memo) => {
    const previous = await getComment(transaction.database, commentId);
    requireMemoLevel(transaction, memo, 'view');
    requirePermission(previous.authorId === context.user.id);
    requireActiveProject(transaction);

    const values = {
      body: input.body,
      mentions: await listMentions(transaction, input),
      editedAt: transaction.timestamp,
    };
    await transaction.database.update(comments).set(values).where(eq(comments.id, commentId));
    const comment = { ...previous, ...values };
    await recordComment(transaction, memo, comment, previous.body);
    await notifyMentionedUsers(transaction, memo, comment);
    return comment;
  });
}
