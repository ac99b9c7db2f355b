import { hasLevel, type Comment, type Notification, type Target } from '@project-documentation/domain';
import { and, countDistinct, desc, eq, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import { isOneOf } from '../../database/batch-statements';
import type { Reader } from '../../database/database';
import { favorites, folders, memos, outbox, projects, uploadJobs } from '../../database/schema';
import type { DisplayedMemo, MemoCard } from '../../memos/displayed-memo';
import { listMemos } from '../../memos/get-memo';
import { isUnread } from '../memos/card-queries';

export interface DashboardMemo {
  card: MemoCard;
  projectName: string;
}

/** A memo with its newest unread comment or notification. */
export interface Activity extends DashboardMemo {
  kind: Notification['kind'];
  actorId: string;
  comment: Comment | undefined;
}

export interface Favorite extends Target {
  name: string;
  projectName: string;
  /** Whether the user can add memos directly to it. */
  canCapture: boolean;
}

/** CROSS JOIN makes SQLite walk an index of `memos` and stop at the limit, instead of starting from `projects`. */
function listActiveMemos(
  reader: Reader,
  condition: SQL | undefined,
  order: SQL,
  limit: number,
): Promise<DashboardMemo[]> {
  return reader
    .select({ card: memos.card, projectName: projects.name })
    .from(memos)
    .crossJoin(projects)
    .where(and(condition, eq(projects.id, memos.projectId), eq(projects.status, 'active')))
    .orderBy(order)
    .limit(limit);
}

export function listUnreadMemos(reader: Reader, limit: number): Promise<DashboardMemo[]> {
  return listActiveMemos(reader, isUnread, desc(memos.updatedAt), limit);
}

/** Open defects by due date, so that overdue ones come first. */
export function listAssignedDefects(reader: Reader, assigneeIds: string[], limit: number): Promise<DashboardMemo[]> {
  const isAssigned = and(
    isOneOf(memos.defectAssigneeId, assigneeIds),
    isNotNull(memos.defectAssigneeId),
    eq(memos.defectStatus, 'open'),
  );
  return listActiveMemos(reader, isAssigned, sql`${memos.defectDueDate} nulls last`, limit);
}

/** A mention outranks later comments, so that a reply does not hide it. */
function describeActivity(memo: DisplayedMemo, userId: string): Omit<Activity, keyof DashboardMemo> | undefined {
  const notifications = memo.notifications.filter(({ read, kind }) => !read && kind !== 'comment');
  const notification = notifications.findLast(({ kind }) => kind === 'mention') ?? notifications.at(-1);
  if (notification) {
    const { kind, actorId, commentId } = notification;
    return { kind, actorId, comment: memo.comments.find(({ id }) => id === commentId) };
  }
  const comment = memo.comments.findLast(({ authorId }) => authorId !== userId);
  return comment && { kind: 'comment', actorId: comment.authorId, comment };
}

/** One entry per memo that has an unread notification or a new comment. */
export async function listActivities(reader: Reader, userId: string, limit: number): Promise<Activity[]> {
  const hasOnlyComments = and(isNotNull(memos.newCommentAt), isNull(memos.newNotificationAt));
  const rows = [
    ...(await listActiveMemos(reader, isNotNull(memos.newNotificationAt), desc(memos.newNotificationAt), limit)),
    ...(await listActiveMemos(reader, hasOnlyComments, desc(memos.newCommentAt), limit)),
  ];
  const wholeMemos = await listMemos(
    reader,
    isOneOf(
      memos.id,
      rows.map(({ card }) => card.id),
    ),
  );
  const activitiesByMemoId = new Map(wholeMemos.map((memo) => [memo.id, describeActivity(memo, userId)]));
  return rows.flatMap((row) => {
    const activity = activitiesByMemoId.get(row.card.id);
    return activity ? { ...row, ...activity } : [];
  });
}

/** Counts the memos with a rejected change or a failed upload. Neither is sent again without the user. */
export async function countFailedMemos(reader: Reader): Promise<number> {
  const [row] = await reader
    .select({ memoCount: countDistinct(outbox.targetId) })
    .from(outbox)
    .leftJoin(uploadJobs, eq(uploadJobs.id, outbox.id))
    .where(and(isNotNull(outbox.subject), or(eq(outbox.state, 'rejected'), eq(uploadJobs.state, 'failed'))));
  return row?.memoCount ?? 0;
}

export async function listFavorites(reader: Reader): Promise<Favorite[]> {
  const rows = await reader
    .select()
    .from(favorites)
    .leftJoin(folders, eq(folders.id, favorites.targetId))
    .innerJoin(projects, eq(projects.id, sql`coalesce(${folders.projectId}, ${favorites.targetId})`))
    .orderBy(projects.name, folders.path);
  return rows.map((row) => ({
    ...row.favorites,
    name: (row.folders ?? row.projects).name,
    projectName: row.projects.name,
    canCapture: row.projects.status === 'active' && hasLevel(row.folders?.level, 'edit'),
  }));
}
