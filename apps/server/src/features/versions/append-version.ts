import {
  getDiaryDateAfterEdit,
  getKindForMimeType,
  isSignatureOperation,
  type Memo,
  type MemoKind,
  type MemoVersion,
  type Position,
} from '@project-documentation/domain';
import { eq, sql } from 'drizzle-orm';
import { createPlaceholders, getOnlyRow, prepareQuery } from '../../database/queries';
import { memoVersions, projects } from '../../database/schema';
import { awaitSteps } from '../../database/transaction';
import type { ProjectTransaction } from '../../transactions/project-transaction';
import { appendAuditEvent } from '../audit/append-audit-event';
import { notifyDefectChange } from '../defects/defect-changes';
import { getCaptureFields } from '../media/capture-fields';
import { enqueuePreviewJob, enqueueProcessingJob } from '../media/enqueue-media-jobs';
import type { LocatedMemo } from '../memos/memo-rows';
import { saveMemoUpdate } from '../memos/save-memo-update';
import { notifyMentionedUsers } from '../notifications/notify-users';
import { enqueueWebhookEvent } from '../webhooks/enqueue-webhook-event';

const VERSION_DEFAULTS = {
  capturedAt: null,
  signed: false,
  sourceVersionId: null,
  operations: [],
  width: null,
  height: null,
  thumbhash: null,
  previewState: 'pending',
} satisfies Partial<MemoVersion>;

export type NewVersion = Pick<MemoVersion, 'id' | 'fileKey' | 'fileName' | 'mimeType' | 'sizeBytes' | 'sha256'> &
  Partial<Pick<MemoVersion, keyof typeof VERSION_DEFAULTS>> & { position?: Position };

const insertVersion = prepareQuery('insert_version', (database) =>
  database.insert(memoVersions).values({
    ...createPlaceholders('id', 'companyId', 'memoId', 'fileKey', 'fileName', 'mimeType', 'sizeBytes', 'sha256'),
    ...createPlaceholders('capturedAt', 'signed', 'sourceVersionId', 'operations', 'createdBy', 'createdAt'),
    ...createPlaceholders('width', 'height', 'thumbhash', 'previewState'),
    number: sql`(select count(*) + 1 from memo_versions where memo_id = ${sql.placeholder('memoId')})`,
  }),
);

export const addStoredBytes = prepareQuery('add_stored_bytes', (database) =>
  database
    .update(projects)
    .set({ storedBytes: sql`${projects.storedBytes} + ${sql.placeholder('sizeBytes')}` })
    .where(eq(projects.id, sql.placeholder('projectId'))),
);

/** The kind follows the file's content. A checklist stays one, and so does a form whose file is a PDF. */
function getKindWithFile(kind: MemoKind, mimeType: string): MemoKind {
  const fileKind = getKindForMimeType(mimeType);
  return kind === 'checklist' || (kind === 'form' && fileKind === 'pdf') ? kind : fileKind;
}

/** Sends what was held back while the memo awaited its first upload. */
async function announceMemo(transaction: ProjectTransaction, row: LocatedMemo, memo: Memo): Promise<void> {
  await enqueueWebhookEvent(transaction, { type: 'memo-created', subjectId: row.id, memoId: row.id });
  for (const comment of memo.comments) await notifyMentionedUsers(transaction, row, comment);
  await notifyDefectChange(transaction, row, null);
}

async function appendVersionEvents(
  transaction: ProjectTransaction,
  memo: LocatedMemo,
  version: MemoVersion,
): Promise<void> {
  const event = {
    subjectId: version.id,
    memo,
    fileHashes: [version.sha256],
    changes: [{ field: 'number', value: version.number }],
  };
  await appendAuditEvent(transaction, { ...event, type: 'version-created', name: version.fileName });
  for (const { signerName } of version.operations.filter(isSignatureOperation)) {
    await appendAuditEvent(transaction, { ...event, type: 'version-signed', name: signerName });
  }
}

/** Makes a file the memo's current version. The file is already durable, and the caller has checked access. */
export async function appendVersion(
  transaction: ProjectTransaction,
  previous: LocatedMemo,
  input: NewVersion,
): Promise<{ row: LocatedMemo; memo: Memo; version: MemoVersion }> {
  const { database, user, timestamp } = transaction;
  const { companyId, projectId, awaitingUpload } = previous;
  await awaitSteps([
    insertVersion(database, {
      ...VERSION_DEFAULTS,
      ...input,
      companyId,
      memoId: previous.id,
      createdBy: user.id,
      createdAt: timestamp,
    }),
    addStoredBytes(database, { projectId, sizeBytes: input.sizeBytes }),
  ]);

  const values = {
    currentVersionId: input.id,
    kind: getKindWithFile(previous.kind, input.mimeType),
    diaryDate: getDiaryDateAfterEdit(previous.diaryDate, input.operations ?? []),
    ...(awaitingUpload && { awaitingUpload: false, importedAt: previous.importedAt && timestamp }),
    ...(previous.currentVersionId === null && getCaptureFields(previous, input)),
  };
  const { row, memo } = await saveMemoUpdate(
    transaction,
    previous,
    values,
    awaitingUpload ? 'memo-created' : 'memo-updated',
  );
  const version = getOnlyRow(memo.versions.slice(-1));
  await awaitSteps([
    awaitingUpload && announceMemo(transaction, row, memo),
    appendVersionEvents(transaction, row, version),
    version.previewState === 'pending'
      ? enqueueProcessingJob(database, version, awaitingUpload && row.importedAt !== null)
      : enqueuePreviewJob(database, version),
  ]);
  return { row, memo, version };
}
