import type { DiaryDay, Memo } from '@project-documentation/domain';
import { and, between, desc, eq, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import { memos } from '../../database/schema';
import type { UserScope } from '../../request-context';
import { isReadableMemo } from '../access/readable-conditions';
import { getCompany } from '../company/get-company';
import { selectMemos } from '../memos/select-memos';
import { getVisibleProjectAccess } from '../projects/list-projects';

export async function listDiaryDays(
  scope: UserScope,
  projectId: string,
  { fromDate, toDate }: { fromDate: string; toDate: string },
): Promise<DiaryDay[]> {
  await getVisibleProjectAccess(scope, projectId);
  const date = sql<string>`coalesce(diary_date, capture_date)`;
  return scope.database
    .select({
      date,
      memoCount: sql<number>`(count(*) filter (where diary_date is null))::int`,
      reportMemoIds: sql<
        string[]
      >`coalesce(json_agg(id order by created_at) filter (where diary_date is not null), '[]')`,
    })
    .from(memos)
    .where(and(eq(memos.projectId, projectId), isReadableMemo(scope.user), between(date, fromDate, toDate)))
    .groupBy(date)
    .orderBy(date);
}

export async function getDiarySources(
  scope: UserScope,
  projectId: string,
  date: string,
): Promise<{ memos: Memo[]; previousReport: Memo | null }> {
  await getVisibleProjectAccess(scope, projectId);
  const { timeZone } = await getCompany(scope);
  const isInProject = and(eq(memos.projectId, projectId), isReadableMemo(scope.user));
  const isOnDate = (timestamp: SQL): SQL => sql`((${timestamp})::timestamptz at time zone ${timeZone})::date = ${date}`;

  const hasActivity = or(
    eq(memos.captureDate, date),
    isOnDate(sql`${memos.defect} ->> 'openedAt'`),
    isOnDate(sql`${memos.defect} ->> 'resolvedAt'`),
    sql`exists (select from checklist_items where memo_id = ${memos.id} and ${isOnDate(sql`done_at`)})`,
  );
  const [previous] = await scope.database
    .select({ id: memos.id })
    .from(memos)
    .where(and(isInProject, lt(memos.diaryDate, date)))
    .orderBy(desc(memos.diaryDate), desc(memos.createdAt))
    .limit(1);
  const [previousReport = null] = previous ? await selectMemos(scope, eq(memos.id, previous.id)) : [];
  return { memos: await selectMemos(scope, and(isInProject, isNull(memos.diaryDate), hasActivity)), previousReport };
}
