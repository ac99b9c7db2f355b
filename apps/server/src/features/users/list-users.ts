import type { User } from '@project-documentation/domain';
import { eq, getTableColumns } from 'drizzle-orm';
import { users } from '../../database/schema';
import type { UserScope } from '../../request-context';
import { requireCompanyRow } from '../access/require-access';
import type { CompanyScope } from '../company/get-company';

const { id, companyId, displayName, email, role, active, language, lastSeenAt } = getTableColumns(users);
export const userColumns = { id, companyId, displayName, email, role, active, language, lastSeenAt };

export function listUsers({ database, user }: CompanyScope): Promise<User[]> {
  return database
    .select(userColumns)
    .from(users)
    .where(eq(users.companyId, user.companyId))
    .orderBy(users.displayName, users.id);
}

export async function getUser({ database, user }: UserScope, userId: string): Promise<User> {
  return requireCompanyRow(
    user,
    await database.select(userColumns).from(users).where(eq(users.id, userId)),
    `user ${userId}`,
  );
}
