import type { MemoVersion } from '@project-documentation/domain';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { omitCompanyId, prepareQuery } from '../../database/queries';
import { memoVersions, type MemoRow } from '../../database/schema';
import { generateToken } from '../accounts/secrets';

const selectVersion = prepareQuery('select_version', (database) =>
  database
    .select(omitCompanyId(getTableColumns(memoVersions)))
    .from(memoVersions)
    .where(eq(memoVersions.id, sql.placeholder('versionId'))),
);

export async function findVersion(database: Database, versionId: string): Promise<MemoVersion | undefined> {
  const [version] = await selectVersion(database, { versionId });
  return version;
}

type MemoLocation = Pick<MemoRow, 'id' | 'companyId' | 'projectId'>;

export function buildFileKey({ id, companyId, projectId }: MemoLocation, versionId: string): string {
  return `${companyId}/${projectId}/${id}/${versionId}`;
}

/** For a file that is written without a lock: a repeated request cannot overwrite the first one's committed file. */
export function buildUniqueFileKey(memo: MemoLocation, versionId: string): string {
  return `${buildFileKey(memo, versionId)}_${generateToken(6)}`;
}
