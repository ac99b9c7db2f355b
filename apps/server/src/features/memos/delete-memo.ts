import { canDeleteMemo, canMoveMemo, type Memo } from '@project-documentation/domain';
import type { RequestContext } from '../../request-context';
import { runMemoTransaction } from '../../transactions/memo-transaction';
import { getMemoLevel, requireActiveProject, requireMemoLevel, requirePermission } from '../access/require-access';
import { appendAuditEvent } from '../audit/append-audit-event';
import { restoreFolders } from '../folders/delete-folder';
import { getWholeMemo, listVersions } from './select-memos';
import { saveMemoUpdate } from './save-memo-update';

export function deleteMemo(context: RequestContext, memoId: string): Promise<void> {
  return runMemoTransaction(context, memoId, async (transaction, memo) => {
    const isSigned = (await listVersions(transaction.database, memoId)).some((version) => version.signed);
    requirePermission(
      canDeleteMemo(getMemoLevel(transaction, memo), { isOwn: memo.createdBy === context.user.id, isSigned }),
    );
    if (memo.deleted) return;
    requireActiveProject(transaction);
    await saveMemoUpdate(transaction, memo, { deleted: true }, 'memo-deleted');
    await appendAuditEvent(transaction, { type: 'memo-deleted', subjectId: memoId, memo, name: memo.title });
  });
}

export function restoreMemo(context: RequestContext, memoId: string): Promise<Memo> {
  return runMemoTransaction(context, memoId, async (transaction, previous) => {
    requireMemoLevel(transaction, previous, 'edit', { allowDeleted: true });
    requirePermission(canMoveMemo(getMemoLevel(transaction, previous), previous.createdBy === context.user.id));
    requireActiveProject(transaction);
    if (!previous.deleted) return getWholeMemo(transaction, previous.id);
    await restoreFolders(transaction, previous.pathIds);
    const { row, memo } = await saveMemoUpdate(transaction, previous, { deleted: false });
    await appendAuditEvent(transaction, { type: 'memo-restored', subjectId: memoId, memo: row, name: row.title });
    return memo;
  });
}
