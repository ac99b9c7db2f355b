import { and, eq, or, sql } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { isAnyOf, prepareQuery } from '../../database/queries';
import { projects, users } from '../../database/schema';

const selectReaders = prepareQuery('select_readers', (database) => {
  const pathIds = sql`${sql.placeholder('pathIds')}::uuid[]`;
  const hasGrant = sql`exists (
    select from grants g
    where g.project_id = projects.id
      and g.principal_id = any(array(select group_id from group_members where user_id = users.id) || users.id)
      and (${pathIds} is null or g.folder_id is null or g.folder_id = any(${pathIds})))`;
  const hasRoleLevel = sql`users.role = 'admin' or (users.role = 'manager' and users.id = projects.created_by)`;
  return database
    .select({ id: users.id })
    .from(users)
    .innerJoin(projects, and(eq(projects.id, sql.placeholder('projectId')), eq(projects.companyId, users.companyId)))
    .where(and(isAnyOf(users.id, sql.placeholder('userIds')), users.active, or(hasRoleLevel, hasGrant)));
});

/** Returns those of userIds who can read the folder with pathIds or, without pathIds, any part of the project. */
export async function filterReaderIds(
  database: Database,
  userIds: string[],
  { projectId, pathIds }: { projectId: string; pathIds?: string[] },
): Promise<string[]> {
  if (userIds.length === 0) return [];
  const rows = await selectReaders(database, { userIds, projectId, pathIds: pathIds ?? null });
  return rows.map(({ id }) => id);
}
