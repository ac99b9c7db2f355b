import { findMentionRanges, type User } from '@project-documentation/domain';
import { and, eq, sql } from 'drizzle-orm';
import { auditEvents, comments, memos } from '../../database/schema';
import { lockProject } from '../../transactions/project-transaction';
import type { Transaction } from '../../transactions/write-transaction';
import { getMemoRow } from '../memos/memo-rows';
import { indexComment } from '../search/search-index';
import { recordMemoChange } from '../sync/record-changes';

/** Replaces the user's name in the comments that mention them, and erases the history values of those comments. */
export async function eraseMentions(transaction: Transaction, user: User, replacementName: string): Promise<void> {
  const { database } = transaction;
  const rows = await database
    .select({ comment: comments, projectId: memos.projectId })
    .from(comments)
    .innerJoin(memos, eq(memos.id, comments.memoId))
    .where(
      and(eq(comments.companyId, user.companyId), sql`${comments.mentions} @> ${JSON.stringify([{ id: user.id }])}`),
    )
    .orderBy(memos.projectId);

  for (const { comment, projectId } of rows) {
    const ranges = findMentionRanges(comment.body, [{ type: 'user', id: user.id, name: user.displayName }]);
    if (ranges.length === 0) continue;
    const body = ranges.reduceRight(
      (text, { start, end }) => `${text.slice(0, start)}@${replacementName}${text.slice(end)}`,
      comment.body,
    );

    const projectTransaction = await lockProject(transaction, projectId);
    const memo = await getMemoRow(database, comment.memoId);
    await database.update(comments).set({ body }).where(eq(comments.id, comment.id));
    await database
      .update(auditEvents)
      .set({ details: null, nonce: null })
      .where(and(eq(auditEvents.memoId, memo.id), eq(auditEvents.subjectId, comment.id)));
    await indexComment(database, memo, { ...comment, body });
    await recordMemoChange(projectTransaction, memo, 'comment-updated', comment.id);
  }
}
