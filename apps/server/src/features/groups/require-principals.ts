import type { PrincipalType } from '@project-documentation/domain';
import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../../database/queries';
import { groups, users } from '../../database/schema';
import { createUnknownReferenceError } from '../../errors';
import type { CompanyScope } from '../company/get-company';

/** Throws a validation error for `field` unless every id is a user or group of the company. */
export async function requirePrincipals(
  { database, user }: CompanyScope,
  type: PrincipalType,
  ids: string[],
  field: string,
): Promise<void> {
  const table = type === 'user' ? users : groups;
  const rows = await database
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.companyId, user.companyId), isAnyOf(table.id, ids)));
  const existingIds = new Set(rows.map(({ id }) => id));
  const unknownId = ids.find((id) => !existingIds.has(id));
  if (unknownId) throw createUnknownReferenceError(field, unknownId);
}
