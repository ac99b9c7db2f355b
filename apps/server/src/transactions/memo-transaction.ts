import { ApiError } from '@project-documentation/domain';
import { awaitSteps } from '../database/transaction';
import { getMemoProjectId, getMemoRow, type LocatedMemo } from '../features/memos/memo-rows';
import type { RequestContext } from '../request-context';
import { lockProject, type ProjectTransaction } from './project-transaction';
import { runOnce, runWriteTransaction } from './write-transaction';

/** A memo's project is looked up before it is locked, so the memo may have moved in between. */
export function requireLockedMemo({ project }: ProjectTransaction, memo: LocatedMemo): LocatedMemo {
  if (memo.projectId !== project.id)
    throw new ApiError('service_unavailable', `memo ${memo.id} moved to another project during the request; repeat it`);
  return memo;
}

/** Runs a write under the lock of the memo's project, with the memo as of that lock. */
export async function runMemoTransaction<Result>(
  context: RequestContext,
  memoId: string,
  operation: (transaction: ProjectTransaction, memo: LocatedMemo) => Promise<Result>,
): Promise<Result> {
  const projectId = await getMemoProjectId(context.database, memoId);
  return runWriteTransaction(context, projectId, async (unlockedTransaction) => {
    const [transaction, memo] = await awaitSteps([
      lockProject(unlockedTransaction, projectId),
      getMemoRow(unlockedTransaction.database, memoId),
    ]);
    return runOnce(transaction, context.idempotency, () =>
      operation(transaction, requireLockedMemo(transaction, memo)),
    );
  });
}
