import type { MemoSummary } from '@project-documentation/domain';
import { and, eq, type Placeholder, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { createPlaceholders, isAnyOf, prepareQuery, type PreparableQuery } from '../../database/queries';
import { memos, memoVersions, projects, readMarks } from '../../database/schema';
import type { UserScope } from '../../request-context';
import { isMemoUnreadSql } from '../read-marks/unread-conditions';
import { toMemoFields, type MemoWithProjectName } from './assemble-memos';

type SummaryRow = MemoWithProjectName & Pick<MemoSummary, 'unread' | 'currentVersion'>;

interface SummarySelection {
  userId: string | Placeholder;
  /** Must include the access check. */
  condition: SQL | undefined;
  order: SQL[];
  limit: number | Placeholder;
}

const { id, number, fileName, mimeType, sizeBytes, signed, durationSeconds, previewState, thumbhash } = memoVersions;

export function buildSummaryQuery(
  database: Database,
  { userId, condition, order, limit }: SummarySelection,
): PreparableQuery<SummaryRow[]> {
  return database
    .select({
      memo: memos,
      projectName: projects.name,
      unread: isMemoUnreadSql,
      currentVersion: { id, number, fileName, mimeType, sizeBytes, signed, durationSeconds, previewState, thumbhash },
    })
    .from(memos)
    .innerJoin(projects, eq(projects.id, memos.projectId))
    .leftJoin(memoVersions, eq(memoVersions.id, memos.currentVersionId))
    .leftJoin(readMarks, and(eq(readMarks.userId, userId), eq(readMarks.memoId, memos.id)))
    .where(condition)
    .orderBy(...order)
    .limit(limit);
}

export function toMemoSummary(row: SummaryRow): MemoSummary {
  return {
    ...toMemoFields(row),
    commentCount: row.memo.commentCount,
    unread: row.unread,
    currentVersion: row.currentVersion,
  };
}

export async function selectMemoSummaries(database: Database, selection: SummarySelection): Promise<MemoSummary[]> {
  return (await buildSummaryQuery(database, selection)).map(toMemoSummary);
}

const selectSummariesById = prepareQuery('select_summaries_by_id', (database) => {
  const { userId, memoIds, limit } = createPlaceholders('userId', 'memoIds', 'limit');
  return buildSummaryQuery(database, { userId, condition: isAnyOf(memos.id, memoIds), order: [], limit });
});

/** The caller has checked access. */
export async function getSummariesById(
  { database, user }: UserScope,
  memoIds: string[],
): Promise<Map<string, MemoSummary>> {
  const rows = await selectSummariesById(database, { userId: user.id, memoIds, limit: memoIds.length });
  return new Map(rows.map((row) => [row.memo.id, toMemoSummary(row)]));
}
