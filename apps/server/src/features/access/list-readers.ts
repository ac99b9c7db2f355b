import { sql } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { prepareQuery } from '../../database/queries';
import { projects, users } from '../../database/schema';

const selectReaders = prepareQuery('select_readers', (database) => {
  const projectId = sql.placeholder('projectId');
  const pathIds = sql`${sql.placeholder('pathIds')}::uuid[]`;
  return database
    .select({ id: users.id })
    .from(users)
    .innerJoin(projects, sql`${projects.id} = ${projectId} and ${projects.companyId} = ${users.companyId}`)
    .where(sql`${users.id} = any(${sql.placeholder('userIds')}::uuid[]) and ${users.active} and (
      ${users.role} = 'admin'
      or (${users.role} = 'manager' and ${users.id} = ${projects.createdBy})
      or ${users.id} in (
        select coalesce(m.user_id, g.principal_id) from grants g left join group_members m on m.group_id = g.group_id
        where g.project_id = ${projectId} and (${pathIds} is null or g.folder_id is null or g.folder_id = any(${pathIds}))
      ))`);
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
