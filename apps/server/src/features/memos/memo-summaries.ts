import type { MemoSummary } from '@project-documentation/domain';
import { eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { buildJsonObject, parseJsonText, type JsonText } from '../../database/json-text';
import { createPlaceholders, isAnyOf, prepareQuery, type PreparableQuery } from '../../database/queries';
import { memos, memoVersions, projects } from '../../database/schema';
import type { UserScope } from '../../request-context';
import { isMemoUnreadSql } from '../read-marks/unread-conditions';
import { MEMO_FIELDS } from './select-memos';

export interface SummaryRow {
  id: string;
  createdAt: string;
  json: JsonText<MemoSummary>;
}

interface SummarySelection {
  userId: string | Placeholder;
  /** Must include the access check. */
  condition: SQL | undefined;
  order: SQL[];
  limit: number | Placeholder;
}

/** For a query that joins projects. */
export function buildSummaryJson(userId: string | Placeholder): SQL<JsonText<MemoSummary>> {
  const { id, number, fileName, mimeType, sizeBytes, signed, durationSeconds, previewState, thumbhash } = memoVersions;
  const version = buildJsonObject<NonNullable<MemoSummary['currentVersion']>>({
    id,
    number,
    fileName,
    mimeType,
    sizeBytes,
    signed,
    durationSeconds,
    previewState,
    thumbhash,
  });
  return buildJsonObject<MemoSummary>({
    ...MEMO_FIELDS,
    commentCount: memos.commentCount,
    unread: sql`${isMemoUnreadSql(sql`(select last_read_at from read_marks where user_id = ${userId} and memo_id = memos.id)`)}::text`,
    currentVersion: sql`(select ${version} from memo_versions where id = memos.current_version_id)`,
  });
}

export function buildSummaryQuery(
  database: Database,
  { userId, condition, order, limit }: SummarySelection,
): PreparableQuery<SummaryRow[]> {
  return database
    .select({ id: memos.id, createdAt: memos.createdAt, json: buildSummaryJson(userId) })
    .from(memos)
    .innerJoin(projects, eq(projects.id, memos.projectId))
    .where(condition)
    .orderBy(...order)
    .limit(limit);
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
  return new Map(rows.map(({ id, json }) => [id, parseJsonText(json)]));
}
