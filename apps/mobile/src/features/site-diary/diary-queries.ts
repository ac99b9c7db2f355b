import { getMonthRange, isDiarySource, shiftDate, type DiaryDay } from '@project-documentation/domain';
import { and, between, count, desc, eq, gte, isNotNull, isNull, lt, or, sql } from 'drizzle-orm';
import type { Reader } from '../../database/database';
import { memos } from '../../database/schema';
import type { DisplayedMemo } from '../../memos/displayed-memo';
import { getMemo, listMemos } from '../../memos/get-memo';

export async function listDiaryDays(reader: Reader, projectId: string, month: string): Promise<DiaryDay[]> {
  const { fromDate, toDate } = getMonthRange(month);
  const isInProject = eq(memos.projectId, projectId);
  const memoCounts = await reader
    .select({ date: memos.captureDate, memoCount: count() })
    .from(memos)
    .where(and(isInProject, between(memos.captureDate, fromDate, toDate), isNull(memos.diaryDate)))
    .groupBy(memos.captureDate);
  const reports = await reader
    .select({ id: memos.id, date: sql<string>`${memos.diaryDate}` })
    .from(memos)
    .where(and(isInProject, between(memos.diaryDate, fromDate, toDate)));

  return [...new Set([...memoCounts, ...reports].map(({ date }) => date))].map((date) => ({
    date,
    memoCount: memoCounts.find((row) => row.date === date)?.memoCount ?? 0,
    reportMemoIds: reports.flatMap((report) => (report.date === date ? report.id : [])),
  }));
}

export interface DiarySources {
  /** The memos that were recorded on the date, or whose checklist or defect changed on it. */
  memos: DisplayedMemo[];
  previousReport: DisplayedMemo | null;
}

export async function getDiarySources(
  reader: Reader,
  projectId: string,
  date: string,
  timeZone: string,
): Promise<DiarySources> {
  const isInProject = eq(memos.projectId, projectId);
  // A change on the date moved updatedAt to at least the previous UTC day, whatever the time zone.
  const mayHaveChanged = and(
    gte(memos.updatedAt, shiftDate(date, -1)),
    or(eq(memos.kind, 'checklist'), isNotNull(memos.defectStatus)),
  );
  const candidates = await listMemos(
    reader,
    and(
      isInProject,
      isNull(memos.diaryDate),
      or(eq(memos.captureDate, date), mayHaveChanged, isNotNull(memos.changedMemo)),
    ),
  );
  const [previous] = await reader
    .select({ id: memos.id })
    .from(memos)
    .where(and(isInProject, lt(memos.diaryDate, date)))
    .orderBy(desc(memos.diaryDate), desc(memos.createdAt))
    .limit(1);
  return {
    memos: candidates.filter((memo) => isDiarySource(memo, date, timeZone)),
    previousReport: previous ? await getMemo(reader, previous.id) : null,
  };
}
