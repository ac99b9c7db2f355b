import type { NotificationItem, Page, PageQuery } from '@project-documentation/domain';
import { and, desc, eq, getTableColumns, not, sql } from 'drizzle-orm';
import { buildPage, decodeTimePosition, getTimePosition } from '../../database/pagination';
import { omitCompanyId } from '../../database/queries';
import { comments, memos, notifications } from '../../database/schema';
import type { UserScope } from '../../request-context';
import { isReadableMemo } from '../access/readable-conditions';
import { isNotificationReadSql } from '../read-marks/unread-conditions';

const notificationColumns = { ...omitCompanyId(getTableColumns(notifications)), read: isNotificationReadSql };

export async function listNotifications(
  { database, user }: UserScope,
  query: PageQuery & { unread?: boolean },
): Promise<Page<NotificationItem>> {
  const position = decodeTimePosition(query.cursor);
  const rows = await database
    .select({
      ...notificationColumns,
      projectId: memos.projectId,
      folderId: memos.folderId,
      memoTitle: memos.title,
      commentBody: comments.body,
    })
    .from(notifications)
    .innerJoin(memos, eq(memos.id, notifications.memoId))
    .leftJoin(comments, eq(comments.id, notifications.commentId))
    .where(
      and(
        eq(notifications.userId, user.id),
        isReadableMemo(user),
        query.unread ? not(isNotificationReadSql) : undefined,
        sql`(${notifications.createdAt}, ${notifications.id}) < (${position.createdAt}, ${position.id})`,
      ),
    )
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(query.limit + 1);
  return buildPage(rows, query.limit, getTimePosition);
}
