import { ApiError } from '@project-documentation/domain';
import { awaitSteps } from '../database/transaction';
import { getMemoProjectId, getMemoRow, type LocatedMemo } from '../features/memos/memo-rows';
import type { RequestContext } from '../request-context';
import { lockProject, type ProjectTransaction } from './project-transaction';
import { runOnce, runWriteTransaction } from './write-transaction';

const MAX_ATTEMPTS = 5;

class MemoMovedError extends ApiError {
  constructor(memoId: string) {
    super('service_unavailable', `memo ${memoId} moved to another project during the request; repeat it`);
  }
}

export function requireLockedMemo({ project }: ProjectTransaction, memo: LocatedMemo): LocatedMemo {
  if (memo.projectId !== project.id) throw new MemoMovedError(memo.id);
  return memo;
}

/** A memo can move before its project is locked. requireLockedMemo then throws, and the transaction is repeated. */
export async function runInMemoProject<Result>(
  { database }: RequestContext,
  memoId: string,
  runTransaction: (projectId: string) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await runTransaction(await getMemoProjectId(database, memoId));
    } catch (error) {
      if (!(error instanceof MemoMovedError) || attemptCount === MAX_ATTEMPTS) throw error;
    }
  }
}

/** Runs a write under the lock of the memo's project, with the memo as of that lock. */
export function runMemoTransaction<Result>(
  context: RequestContext,
  memoId: string,
  operation: (transaction: ProjectTransaction, memo: LocatedMemo) => Promise<Result>,
): Promise<Result> {
  return runInMemoProject(context, memoId, (projectId) =>
    runWriteTransaction(context, projectId, async (unlockedTransaction) => {
      const [transaction, memo] = await awaitSteps([
        lockProject(unlockedTransaction, projectId),
        getMemoRow(unlockedTransaction.database, memoId),
      ]);
      return runOnce(transaction, context.idempotency, () =>
        operation(transaction, requireLockedMemo(transaction, memo)),
      );
    }),
  );
}
