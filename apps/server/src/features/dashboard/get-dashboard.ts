import type { Dashboard, MemoSummary } from '@project-documentation/domain';
import { and, desc, eq, getTableColumns, isNotNull, ne, sql, type SQL } from 'drizzle-orm';
import { isAnyOf, omitCompanyId } from '../../database/queries';
import { comments, memos, projects, readMarks } from '../../database/schema';
import type { UserScope } from '../../request-context';
import { isReadableMemo } from '../access/readable-conditions';
import { getSummariesById } from '../memos/memo-summaries';
import { listChangedProjects } from '../read-marks/read-projects';
import { isCommentUnreadSql, isMemoUnreadSql } from '../read-marks/unread-conditions';

const SECTION_SIZE = 24;
const MAX_UNREAD_COUNT = 1_000;
const MAX_DEFECT_COUNT = 100;

async function listSummaries(scope: UserScope, rows: { id: string }[]): Promise<MemoSummary[]> {
  const memoIds = rows.map(({ id }) => id);
  const summariesById = await getSummariesById(scope, memoIds);
  return memoIds.flatMap((id) => summariesById.get(id) ?? []);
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
  return { unreadCount: rows.length, unreadMemos: await listSummaries(scope, rows.slice(0, SECTION_SIZE)) };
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

async function listAssignedDefects(scope: UserScope): Promise<Dashboard['assignedDefects']> {
  const { database, user } = scope;
  const isOpenDefect = and(
    eq(memos.companyId, user.companyId),
    isNotNull(memos.defect),
    sql`${memos.defect} ->> 'status' = 'open'`,
  );
  const isAssigned = isAnyOf(sql`(${memos.defect} -> 'assignee' ->> 'id')::uuid`, user.principalIds);
  // The planner expects one row from conditions on JSON, so a join would scan all projects for each defect.
  const isInActiveProject = sql`(select status from projects where id = memos.project_id) = 'active'`;
  const rows = await database
    .select({ id: memos.id })
    .from(memos)
    .where(and(isOpenDefect, isAssigned, isInActiveProject, isReadableMemo(user)))
    .orderBy(sql`${memos.defect} ->> 'dueDate' nulls last`, desc(memos.createdAt))
    .limit(MAX_DEFECT_COUNT);
  return listSummaries(scope, rows);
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
