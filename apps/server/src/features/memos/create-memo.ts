import { randomUUID } from 'node:crypto';
import { ApiError, getLocalDate, requiresUpload, type CreateMemoInput, type Memo } from '@project-documentation/domain';
import { createRowPlaceholders, prepareQuery } from '../../database/queries';
import { memos, type FolderRow, type MemoRow } from '../../database/schema';
import { awaitSteps } from '../../database/transaction';
import type { RequestContext } from '../../request-context';
import type { ProjectTransaction } from '../../transactions/project-transaction';
import { appendAuditEvent } from '../audit/append-audit-event';
import { saveChecklistChanges } from '../checklists/update-checklist';
import { getCompany } from '../company/get-company';
import { buildDefect, notifyDefectChange } from '../defects/defect-changes';
import { runFolderTransaction } from '../folders/folder-transaction';
import { markOwnChangeAsRead } from '../read-marks/save-read-marks';
import { indexMemo } from '../search/search-index';
import { recordMemoChange } from '../sync/record-changes';
import { getFormTemplateVersion } from '../templates/form-templates';
import { resolveDeviceTime } from './device-time';
import { getAuthorizedMemo } from './get-memo';
import { getWholeMemo } from './select-memos';
import { requireMemoReferences } from './memo-references';
import { findMemoRow, type LocatedMemo } from './memo-rows';

type NewMemo = CreateMemoInput & { conflictOfMemoId?: string };

const insertMemoRow = prepareQuery('insert_memo', (database) =>
  database.insert(memos).values(createRowPlaceholders(memos)),
);

async function buildMemoRow(transaction: ProjectTransaction, folder: FolderRow, input: NewMemo): Promise<MemoRow> {
  const { user, timestamp } = transaction;
  const { timeZone } = await getCompany(transaction);
  const createdAt = resolveDeviceTime(input.createdAt, timestamp);
  return {
    id: input.id ?? randomUUID(),
    companyId: folder.companyId,
    projectId: folder.projectId,
    folderId: folder.id,
    kind: input.kind,
    title: input.title,
    description: input.description ?? '',
    tags: input.tags ?? [],
    captureDate: getLocalDate(createdAt, timeZone),
    lat: input.lat ?? null,
    lng: input.lng ?? null,
    currentVersionId: null,
    awaitingUpload: requiresUpload(input),
    formTemplateVersionId: input.formTemplateVersionId ?? null,
    diaryDate: input.diaryDate ?? null,
    conflictOfMemoId: input.conflictOfMemoId ?? null,
    repairOfMemoId: input.repairOfMemoId ?? null,
    pin: input.pin ?? null,
    defect: input.defect
      ? await buildDefect(
          transaction,
          { defect: null, pathIds: folder.pathIds },
          { changedAt: createdAt, ...input.defect },
        )
      : null,
    commentCount: 0,
    deleted: false,
    erased: false,
    createdBy: user.id,
    createdAt,
    updatedAt: timestamp,
    importedAt: input.imported ? timestamp : null,
  };
}

/** The caller has checked edit access to the folder. */
export async function insertMemo(
  transaction: ProjectTransaction,
  folder: FolderRow,
  input: NewMemo,
): Promise<{ row: LocatedMemo; memo: Memo }> {
  const row = { ...(await buildMemoRow(transaction, folder, input)), pathIds: folder.pathIds };
  await insertMemoRow(transaction.database, row);
  if (input.checklistItems?.length)
    await saveChecklistChanges(transaction, row, { addedItems: input.checklistItems, changedAt: row.createdAt });

  const memo = await getWholeMemo(transaction, row.id);
  const { id, kind, title, imported, ...content } = input;
  const changes = Object.entries(content).map(([field, value]) => ({ field, value }));
  await awaitSteps([
    indexMemo(transaction.database, row, memo),
    recordMemoChange(transaction, row, 'memo-created'),
    appendAuditEvent(transaction, { type: 'memo-created', subjectId: row.id, memo: row, name: title, changes }),
    notifyDefectChange(transaction, row, null),
    markOwnChangeAsRead(transaction, row.id),
  ]);
  return { row, memo };
}

export function createMemo(context: RequestContext, input: CreateMemoInput): Promise<Memo> {
  return runFolderTransaction(context, { folderId: input.folderId, level: 'edit' }, async (transaction, folder) => {
    // Idempotency keys expire, so a repeated creation is also recognized by its id.
    const existingMemo = input.id ? await findMemoRow(transaction.database, input.id) : undefined;
    if (existingMemo) {
      if (existingMemo.createdBy !== context.user.id)
        throw new ApiError('id_conflict', `id ${existingMemo.id} belongs to another memo`);
      await getAuthorizedMemo(transaction, existingMemo.id, 'view');
      return getWholeMemo(transaction, existingMemo.id);
    }
    if (input.formTemplateVersionId) await getFormTemplateVersion(transaction, input.formTemplateVersionId);
    await requireMemoReferences(transaction, input);
    return (await insertMemo(transaction, folder, input)).memo;
  });
}
