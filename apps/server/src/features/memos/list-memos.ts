import { hasLevel, type MemoListQuery, type MemoSummary } from '@project-documentation/domain';
import { and, desc, eq, gte, isNotNull, isNull, lte, not, or, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { JsonList } from '../../database/json-text';
import { buildPage, decodeTimePosition, getTimePosition } from '../../database/pagination';
import { createPlaceholders, isAnyOf, prepareQuery } from '../../database/queries';
import { folders, memos } from '../../database/schema';
import type { UserScope } from '../../request-context';
import { getEffectiveLevel, type ProjectAccess } from '../access/project-access';
import { isMemoVisibleTo, isReadableMemo } from '../access/readable-conditions';
import { getFolder } from '../folders/list-folders';
import { getVisibleProjectAccess } from '../projects/list-projects';
import { buildSummaryQuery, type SummaryRow } from './memo-summaries';

const NEWEST_FIRST = [desc(memos.createdAt), desc(memos.id)];

interface SummaryPage {
  items: JsonList<MemoSummary>;
  nextCursor: string | null;
}

function buildSummaryPage(rows: SummaryRow[], limit: number): SummaryPage {
  const { items, nextCursor } = buildPage(rows, limit, getTimePosition);
  return { items: new JsonList(items.map(({ json }) => json)), nextCursor };
}

function isBeforePosition({ createdAt, id }: Record<'createdAt' | 'id', string | Placeholder>): SQL {
  return sql`(${memos.createdAt}, ${memos.id}) < (${createdAt}, ${id})`;
}

function buildFilterCondition(query: MemoListQuery): SQL | undefined {
  return and(
    query.kind ? eq(memos.kind, query.kind) : undefined,
    query.tag ? sql`${memos.tags} ? ${query.tag}` : undefined,
    query.authorId ? eq(memos.createdBy, query.authorId) : undefined,
    query.fromDate ? gte(memos.captureDate, query.fromDate) : undefined,
    query.toDate ? lte(memos.captureDate, query.toDate) : undefined,
    query.isDefect || query.defectStatus ? isNotNull(memos.defect) : undefined,
    query.isDefect === false ? isNull(memos.defect) : undefined,
    query.defectStatus ? sql`${memos.defect} ->> 'status' = ${query.defectStatus}` : undefined,
    query.planMemoId ? and(isNotNull(memos.pin), sql`${memos.pin} ->> 'planMemoId' = ${query.planMemoId}`) : undefined,
    query.repairOfMemoId ? eq(memos.repairOfMemoId, query.repairOfMemoId) : undefined,
  );
}

/** Manage level restores any deleted memo, and edit level the user's own. */
async function buildRestorableCondition(database: Database, access: ProjectAccess): Promise<SQL | undefined> {
  const rows = await database.select().from(folders).where(eq(folders.projectId, access.project.id));
  function isInFolderWithLevel(level: 'edit' | 'manage'): SQL {
    const folderIds = rows
      .filter(({ pathIds }) => hasLevel(getEffectiveLevel(access, pathIds), level))
      .map(({ id }) => id);
    return isAnyOf(memos.folderId, folderIds);
  }
  const isOwnEditableMemo = and(isInFolderWithLevel('edit'), eq(memos.createdBy, access.user.id));
  return and(
    memos.deleted,
    not(memos.erased),
    not(memos.awaitingUpload),
    or(isInFolderWithLevel('manage'), isOwnEditableMemo),
  );
}

export async function listProjectMemos(
  scope: UserScope,
  projectId: string,
  query: MemoListQuery & { folderId?: string },
): Promise<SummaryPage> {
  const { database, user } = scope;
  const access = await getVisibleProjectAccess(scope, projectId);
  const condition = and(
    query.folderId ? eq(memos.folderId, query.folderId) : eq(memos.projectId, projectId),
    query.deleted ? await buildRestorableCondition(database, access) : isReadableMemo(user),
    buildFilterCondition(query),
    isBeforePosition(decodeTimePosition(query.cursor)),
  );
  const rows = await buildSummaryQuery(database, {
    userId: user.id,
    condition,
    order: NEWEST_FIRST,
    limit: query.limit + 1,
  });
  return buildSummaryPage(rows, query.limit);
}

const selectFolderPage = prepareQuery('select_folder_page', (database) => {
  const { userId, folderId, limit, ...position } = createPlaceholders('userId', 'folderId', 'limit', 'createdAt', 'id');
  const condition = and(
    eq(memos.folderId, folderId),
    not(memos.deleted),
    isMemoVisibleTo({ id: userId }),
    isBeforePosition(position),
  );
  return buildSummaryQuery(database, { userId, condition, order: NEWEST_FIRST, limit });
});

export async function listFolderMemos(scope: UserScope, folderId: string, query: MemoListQuery): Promise<SummaryPage> {
  const { projectId } = await getFolder(scope, folderId);
  const { cursor, limit, ...filters } = query;
  if (Object.keys(filters).length > 0) return listProjectMemos(scope, projectId, { ...query, folderId });
  const rows = await selectFolderPage(scope.database, {
    userId: scope.user.id,
    folderId,
    limit: limit + 1,
    ...decodeTimePosition(cursor),
  });
  return buildSummaryPage(rows, limit);
}

export async function listProjectTags(scope: UserScope, projectId: string): Promise<string[]> {
  await getVisibleProjectAccess(scope, projectId);
  const { rows } = await scope.database.execute<{ tag: string }>(sql`
    select tag from ${memos}, jsonb_array_elements_text(${memos.tags}) as tag
    where ${and(eq(memos.projectId, projectId), isReadableMemo(scope.user))}
    group by tag order by count(*) desc, tag`);
  return rows.map(({ tag }) => tag);
}
