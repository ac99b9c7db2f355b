import type { Group } from '@project-documentation/domain';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { groups } from '../../database/schema';
import type { UserScope } from '../../request-context';
import { requireCompanyRow } from '../access/require-access';
import type { CompanyScope } from '../company/get-company';
import { listUsers } from '../users/list-users';

const groupColumns = {
  ...getTableColumns(groups),
  memberIds: sql<
    string[]
  >`to_json(array(select user_id from group_members where group_id = groups.id order by user_id))`,
};

export function listGroups({ database, user }: CompanyScope): Promise<Group[]> {
  return database.select(groupColumns).from(groups).where(eq(groups.companyId, user.companyId)).orderBy(groups.name);
}

export async function getGroup({ database, user }: UserScope, groupId: string): Promise<Group> {
  return requireCompanyRow(
    user,
    await database.select(groupColumns).from(groups).where(eq(groups.id, groupId)),
    `group ${groupId}`,
  );
}

/** Returns the name of each user and group by id. */
export async function getPrincipalNames(scope: CompanyScope): Promise<Map<string, string>> {
  return new Map([
    ...(await listUsers(scope)).map(({ id, displayName }) => [id, displayName] as const),
    ...(await listGroups(scope)).map(({ id, name }) => [id, name] as const),
  ]);
}
