import { and, eq, not, or, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import { hideFromPlanner, isAnyOf } from '../../database/queries';
import { memos } from '../../database/schema';
import type { AuthenticatedUser } from '../../request-context';

type Reader = { [Key in 'id' | 'companyId' | 'role' | 'principalIds']: AuthenticatedUser[Key] | Placeholder };

/** For a prepared query, which then takes the fields of an AuthenticatedUser as parameters. */
export const READER_PLACEHOLDERS: Reader = {
  id: sql.placeholder('id'),
  companyId: sql.placeholder('companyId'),
  role: sql.placeholder('role'),
  principalIds: sql.placeholder('principalIds'),
};

/** The SQL form of "getEffectiveLevel is not null", for queries across folders and projects. */
export function isInReadableFolder(reader: Reader, row: { projectId: SQLWrapper; folderId: SQLWrapper }): SQL {
  const role = hideFromPlanner(sql`${reader.role}::text`);
  const isOwnGrant = isAnyOf(sql`g.principal_id`, reader.principalIds);
  return sql`(
    ${row.projectId} in (
      select p.id from projects p
      where p.company_id = ${reader.companyId}
        and (${role} = 'admin' or (${role} = 'manager' and p.created_by = ${reader.id}))
      union all
      select g.project_id from grants g where ${isOwnGrant} and g.folder_id is null
    ) or ${row.folderId} in (
      select f.id from grants g join folders f on f.project_id = g.project_id and g.folder_id = any(f.path_ids)
      where ${isOwnGrant} and g.folder_id is not null
    ))`;
}

/** The SQL form of the rule in getMemoLevel for memos that await their first upload. */
export function isMemoVisibleTo(reader: Pick<Reader, 'id'>): SQL | undefined {
  return or(not(memos.awaitingUpload), eq(memos.createdBy, reader.id));
}

export function isReadableMemo(reader: Reader): SQL | undefined {
  return and(not(memos.deleted), isMemoVisibleTo(reader), isInReadableFolder(reader, memos));
}
