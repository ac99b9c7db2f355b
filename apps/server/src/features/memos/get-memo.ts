import type { AccessLevel, Memo } from '@project-documentation/domain';
import { getOnlyRow } from '../../database/queries';
import type { ProjectRow } from '../../database/schema';
import { readSnapshot } from '../../database/transaction';
import type { RequestContext, UserScope } from '../../request-context';
import { getProjectAccess, type ProjectAccess } from '../access/project-access';
import { requireMemoLevel } from '../access/require-access';
import { assembleMemos } from './assemble-memos';
import { getMemoRow, type LocatedMemo } from './memo-rows';

export async function getAuthorizedMemo(
  { database, user }: UserScope,
  memoId: string,
  level: AccessLevel,
  options?: { allowDeleted: boolean },
): Promise<{ memo: LocatedMemo; access: ProjectAccess }> {
  const memo = await getMemoRow(database, memoId);
  const access = await getProjectAccess(database, user, memo.projectId);
  requireMemoLevel(access, memo, level, options);
  return { memo, access };
}

export function assembleMemo(
  scope: UserScope & { project: ProjectRow },
  { pathIds, ...memo }: LocatedMemo,
): Promise<Memo> {
  return assembleMemos(scope, [{ memo, projectName: scope.project.name }]).then(getOnlyRow);
}

export function getMemo(context: RequestContext, memoId: string): Promise<Memo> {
  return readSnapshot(context.database, async (database) => {
    const { memo, access } = await getAuthorizedMemo({ database, user: context.user }, memoId, 'view');
    return assembleMemo({ database, ...access }, memo);
  });
}
