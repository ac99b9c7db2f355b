import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** The SQL form of the domain's isMemoUnread. */
export function isMemoUnreadSql(lastReadAt: SQLWrapper): SQL<boolean> {
  return sql`(memos.updated_at > greatest(${lastReadAt}, memos.imported_at, '-infinity'))`;
}

/** For a query that left-joins the user's read_marks to comments. */
export const isCommentUnreadSql = sql<boolean>`(comments.created_at > coalesce(read_marks.comments_read_at, '-infinity'))`;

/** Reading a memo reads its notifications, so they need no state of their own. */
export const isNotificationReadSql = sql<boolean>`exists (
  select from read_marks r
  where r.user_id = notifications.user_id and r.memo_id = notifications.memo_id and r.comments_read_at >= notifications.created_at)`;
