import type { Dashboard } from '@project-documentation/domain';
import { and, desc, eq, getTableColumns, isNotNull, ne, sql, type SQL } from 'drizzle-orm';
import { parseJsonText } from '../../database/json-text';
import { isAnyOf, omitCompanyId } from '../../database/queries';
import { comments, memos, projects, readMarks } from '../../database/schema';
import type { AuthenticatedUser, UserScope } from '../../request-context';
import { isReadableMemo } from '../access/readable-conditions';
import { buildSummaryQuery, getSummariesById } from '../memos/memo-summaries';
import { listChangedProjects } from '../read-marks/read-projects';
import { isCommentUnreadSql, isMemoUnreadSql } from '../read-marks/unread-conditions';

const SECTION_SIZE = 24;
const MAX_UNREAD_COUNT = 1_000;
const MAX_DEFECT_COUNT = 100;

function isInActiveProject(user: AuthenticatedUser): SQL | undefined {
  const activeProjectIds = sql`select id from projects where company_id = ${user.companyId} and status = 'active'`;
  return and(
    eq(memos.companyId, user.companyId),
    isReadableMemo(user),
    sql`${memos.projectId} in (${activeProjectIds})`,
  );
}

async function getUnreadSection(
  scope: UserScope,
  isCandidate: SQL | undefined,
): Promise<Pick<Dashboard, 'unreadCount' | 'unreadMemos'>> {
  const { database, user } = scope;
  const rows = await database
    .select({ id: memos.id })
    .from(memos)
    .leftJoin(readMarks, and(eq(readMarks.userId, user.id), eq(readMarks.memoId, memos.id)))
    .where(and(isCandidate, isMemoUnreadSql(readMarks.lastReadAt)))
    .orderBy(desc(memos.updatedAt))
    .limit(MAX_UNREAD_COUNT);
  const memoIds = rows.slice(0, SECTION_SIZE).map(({ id }) => id);
  const summariesById = await getSummariesById(scope, memoIds);
  return { unreadCount: rows.length, unreadMemos: memoIds.flatMap((id) => summariesById.get(id) ?? []) };
}

async function listNewComments(scope: UserScope, isCandidate: SQL | undefined): Promise<Dashboard['newComments']> {
  const { database, user } = scope;
  const rows = await database
    .select(omitCompanyId(getTableColumns(comments)))
    .from(comments)
    .innerJoin(memos, eq(memos.id, comments.memoId))
    .leftJoin(readMarks, and(eq(readMarks.userId, user.id), eq(readMarks.memoId, comments.memoId)))
    .where(and(eq(comments.companyId, user.companyId), ne(comments.authorId, user.id), isCandidate, isCommentUnreadSql))
    .orderBy(desc(comments.createdAt))
    .limit(SECTION_SIZE);
  const summariesById = await getSummariesById(
    scope,
    rows.map(({ memoId }) => memoId),
  );
  return rows.flatMap((comment) => {
    const memo = summariesById.get(comment.memoId);
    return memo ? [{ memo, comment }] : [];
  });
}

async function listAssignedDefects({ database, user }: UserScope): Promise<Dashboard['assignedDefects']> {
  const isAssigned = isAnyOf(sql`(${memos.defect} -> 'assignee' ->> 'id')::uuid`, user.principalIds);
  const rows = await buildSummaryQuery(database, {
    userId: user.id,
    condition: and(
      isInActiveProject(user),
      isNotNull(memos.defect),
      sql`${memos.defect} ->> 'status' = 'open'`,
      isAssigned,
    ),
    order: [sql`${memos.defect} ->> 'dueDate' nulls last`, desc(memos.createdAt)],
    limit: MAX_DEFECT_COUNT,
  });
  return rows.map(({ json }) => parseJsonText(json));
}

export async function getDashboard(scope: UserScope): Promise<Dashboard> {
  const projectIds = (await listChangedProjects(scope, eq(projects.status, 'active'))).map(
    ({ projectId }) => projectId,
  );
  const isCandidate = and(
    eq(memos.companyId, scope.user.companyId),
    isAnyOf(memos.projectId, projectIds),
    isReadableMemo(scope.user),
  );
  const [unreadSection, newComments, assignedDefects] = await Promise.all([
    getUnreadSection(scope, isCandidate),
    listNewComments(scope, isCandidate),
    listAssignedDefects(scope),
  ]);
  return { ...unreadSection, newComments, assignedDefects };
}
