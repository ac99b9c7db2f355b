import { canMoveMemo, type Memo, type UpdateMemoInput } from '@project-documentation/domain';
import type { RequestContext } from '../../request-context';
import { requireLockedMemo, runInMemoProject } from '../../transactions/memo-transaction';
import { runProjectPairTransaction, type ProjectTransaction } from '../../transactions/project-transaction';
import {
  getMemoLevel,
  requireActiveProject,
  requireFolderLevel,
  requireMemoLevel,
  requirePermission,
} from '../access/require-access';
import { appendAuditEvent, listFieldChanges } from '../audit/append-audit-event';
import { allocateDefectNumber, auditDefectChange, buildDefect, notifyDefectChange } from '../defects/defect-changes';
import { getFolderRow } from '../folders/folder-rows';
import { recordMemoChange } from '../sync/record-changes';
import { getWholeMemo } from './select-memos';
import { requireMemoReferences } from './memo-references';
import { getMemoRow, type LocatedMemo } from './memo-rows';
import { saveMemoUpdate } from './save-memo-update';

/** `source` and `target` are the same transaction for a move within one project. */
async function moveMemo(
  source: ProjectTransaction,
  target: ProjectTransaction,
  previous: LocatedMemo,
  folderId: string,
): Promise<LocatedMemo> {
  const folder = await getFolderRow(target.database, folderId);
  requirePermission(canMoveMemo(getMemoLevel(source, previous), previous.createdBy === source.user.id));
  requireFolderLevel(target, folder, 'edit');
  requireActiveProject(target);

  const values: Partial<LocatedMemo> = { folderId, projectId: folder.projectId, pathIds: folder.pathIds };
  if (source !== target) {
    // Plans, repairs and defect numbers belong to one project.
    values.pin = null;
    values.repairOfMemoId = null;
    values.defect = previous.defect && { ...previous.defect, number: await allocateDefectNumber(target) };
  }
  await recordMemoChange(source, previous);
  const { row, memo } = await saveMemoUpdate(target, previous, values);

  const changes = listFieldChanges(previous, { folderId, pin: row.pin });
  const fileHashes = memo.versions.map(({ sha256 }) => sha256);
  const event = { type: 'memo-moved', subjectId: row.id, name: row.title, changes, fileHashes } as const;
  await appendAuditEvent(target, { ...event, memo: row });
  // The source project's log records the departure. Without `memo`, it does not repeat in the memo's history.
  if (source !== target && !row.awaitingUpload) await appendAuditEvent(source, event);
  return row;
}

async function applyFieldChanges(
  transaction: ProjectTransaction,
  previous: LocatedMemo,
  input: Omit<UpdateMemoInput, 'folderId'>,
): Promise<Memo> {
  const { defect: defectChanges, ...fields } = input;
  await requireMemoReferences(transaction, fields);
  const defect = defectChanges ? await buildDefect(transaction, previous, defectChanges) : previous.defect;
  if (listFieldChanges(previous, { ...fields, defect }).length === 0) return getWholeMemo(transaction, previous.id);

  const { row, memo } = await saveMemoUpdate(transaction, previous, { ...fields, defect });
  const changes = listFieldChanges(previous, fields);
  if (changes.length > 0)
    await appendAuditEvent(transaction, {
      type: 'memo-updated',
      subjectId: row.id,
      memo: row,
      name: row.title,
      changes,
    });
  await auditDefectChange(transaction, row, previous.defect);
  await notifyDefectChange(transaction, row, previous.defect);
  return memo;
}

export async function updateMemo(
  context: RequestContext,
  memoId: string,
  { folderId, ...fields }: UpdateMemoInput,
): Promise<Memo> {
  const targetProjectId = folderId && (await getFolderRow(context.database, folderId)).projectId;

  async function applyChanges(source: ProjectTransaction, target: ProjectTransaction): Promise<Memo> {
    const memo = requireLockedMemo(source, await getMemoRow(source.database, memoId));
    requireMemoLevel(source, memo, 'edit');
    requireActiveProject(source);
    const isMove = folderId !== undefined && folderId !== memo.folderId;
    return applyFieldChanges(target, isMove ? await moveMemo(source, target, memo, folderId) : memo, fields);
  }

  return runInMemoProject(context, memoId, (sourceProjectId) =>
    runProjectPairTransaction(context, [sourceProjectId, targetProjectId ?? sourceProjectId], applyChanges),
  );
}
