import type { AccessLevel, Memo } from '@project-documentation/domain';
import { readSnapshot } from '../../database/transaction';
import type { RequestContext, UserScope } from '../../request-context';
import { getProjectAccess, type ProjectAccess } from '../access/project-access';
import { requireMemoLevel } from '../access/require-access';
import { getMemoRow, type LocatedMemo } from './memo-rows';
import { getWholeMemo } from './select-memos';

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

export function getMemo(context: RequestContext, memoId: string): Promise<Memo> {
  return readSnapshot(context.database, async (database) => {
    const scope = { database, user: context.user };
    await getAuthorizedMemo(scope, memoId, 'view');
    return getWholeMemo(scope, memoId);
  });
}
