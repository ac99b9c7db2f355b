import { ApiError, type UpdateMemoInput } from '@project-documentation/domain';
import { createUnknownReferenceError } from '../../errors';
import type { ProjectTransaction } from '../../transactions/project-transaction';
import { getMemoLevel } from '../access/require-access';
import { findMemoRow } from './memo-rows';

/** A deleted target is accepted, so that a capture is not refused because a colleague deleted the plan meanwhile. */
export async function requireMemoReferences(transaction: ProjectTransaction, input: UpdateMemoInput): Promise<void> {
  const idsByField = { 'pin.planMemoId': input.pin?.planMemoId, repairOfMemoId: input.repairOfMemoId };
  for (const [field, memoId] of Object.entries(idsByField)) {
    if (!memoId) continue;
    const target = await findMemoRow(transaction.database, memoId);
    if (!target) throw new ApiError('dependency_missing', `${field} ${memoId} does not exist`);
    if (getMemoLevel(transaction, target) === null) throw createUnknownReferenceError(field, memoId);
  }
}
