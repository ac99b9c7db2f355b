import { buildAutoTags } from '@project-documentation/domain';
import { eq, type SQL } from 'drizzle-orm';
import type { Reader } from '../database/database';
import { memos, projects, readMarks, serverMemos } from '../database/schema';
import type { DisplayedMemo } from './displayed-memo';

/** Returns the whole memos that match a condition on the `memos` table, oldest first. */
export async function listMemos(reader: Reader, condition: SQL | undefined): Promise<DisplayedMemo[]> {
  const rows = await reader
    .select({
      changedMemo: memos.changedMemo,
      serverMemo: serverMemos.memo,
      projectName: projects.name,
      commentsReadAt: readMarks.commentsReadAt,
    })
    .from(memos)
    .leftJoin(serverMemos, eq(serverMemos.id, memos.id))
    .leftJoin(projects, eq(projects.id, memos.projectId))
    .leftJoin(readMarks, eq(readMarks.memoId, memos.id))
    .where(condition)
    .orderBy(memos.createdAt);

  return rows.flatMap(({ changedMemo, serverMemo, projectName, commentsReadAt }) => {
    const memo = changedMemo ?? (serverMemo && { ...serverMemo, pendingIds: [] });
    if (!memo) return [];
    const notifications = memo.notifications.map((notification) => ({
      ...notification,
      read: notification.createdAt <= (commentsReadAt ?? ''),
    }));
    return { ...memo, notifications, autoTags: projectName ? buildAutoTags(memo, projectName) : memo.autoTags };
  });
}

export async function getMemo(reader: Reader, memoId: string): Promise<DisplayedMemo | null> {
  const [memo] = await listMemos(reader, eq(memos.id, memoId));
  return memo ?? null;
}
