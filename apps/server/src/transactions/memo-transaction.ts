import { ApiError } from '@project-documentation/domain';
import { getMemoProjectId, getMemoRow, type LocatedMemo } from '../features/memos/memo-rows';
import type { RequestContext } from '../request-context';
import { runProjectTransaction, type ProjectTransaction } from './project-transaction';

/** Reads a memo under its project's lock. */
export async function getLockedMemo(transaction: ProjectTransaction, memoId: string): Promise<LocatedMemo> {
  const memo = await getMemoRow(transaction.database, memoId);
  if (memo.projectId !== transaction.project.id) {
    throw new ApiError('service_unavailable', `memo ${memoId} moved to another project during the request; repeat it`);
  }
  return memo;
}

export async function runMemoTransaction<Result>(
  context: RequestContext,
  memoId: string,
  operation: (transaction: ProjectTransaction, memo: LocatedMemo) => Promise<Result>,
): Promise<Result> {
  const projectId = await getMemoProjectId(context.database, memoId);
  return runProjectTransaction(context, projectId, async (transaction) =>
    operation(transaction, await getLockedMemo(transaction, memoId)),
  );
}
