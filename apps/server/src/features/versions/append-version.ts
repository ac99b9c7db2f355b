import {
  getKindForMimeType,
  isSignatureOperation,
  type Memo,
  type MemoKind,
  type MemoVersion,
} from '@project-documentation/domain';
import { eq, sql } from 'drizzle-orm';
import { createPlaceholders, getOnlyRow, prepareQuery } from '../../database/queries';
import { memoVersions, projects } from '../../database/schema';
import { awaitSteps } from '../../database/transaction';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { ProjectTransaction } from '../../transactions/project-transaction';
import { appendAuditEvent } from '../audit/append-audit-event';
import { notifyDefectChange } from '../defects/defect-changes';
import type { LocatedMemo } from '../memos/memo-rows';
import { saveMemoUpdate } from '../memos/save-memo-update';
import { notifyMentionedUsers } from '../notifications/notify-users';
import { enqueueWebhookEvent } from '../webhooks/enqueue-webhook-event';

export type NewVersion = Pick<MemoVersion, 'id' | 'fileKey' | 'fileName' | 'mimeType' | 'sizeBytes' | 'sha256'> &
  Partial<Pick<MemoVersion, 'capturedAt' | 'signed' | 'sourceVersionId' | 'operations'>>;

const VERSION_DEFAULTS = { capturedAt: null, signed: false, sourceVersionId: null, operations: [] };

/** Thumbnails of a large import wait behind those of photos that were just taken. */
const IMPORT_JOB_PRIORITY = 10;

const insertVersion = prepareQuery('insert_version', (database) =>
  database.insert(memoVersions).values({
    ...createPlaceholders('id', 'companyId', 'memoId', 'fileKey', 'fileName', 'mimeType', 'sizeBytes', 'sha256'),
    ...createPlaceholders('capturedAt', 'signed', 'sourceVersionId', 'operations', 'createdBy', 'createdAt'),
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

  const firstFileValues = {
    awaitingUpload: false,
    captureDate: input.capturedAt?.slice(0, 10) ?? previous.captureDate,
    importedAt: previous.importedAt && timestamp,
  };
  const values = {
    currentVersionId: input.id,
    kind: getKindWithFile(previous.kind, input.mimeType),
    ...(awaitingUpload && firstFileValues),
  };
  const { row, memo } = await saveMemoUpdate(
    transaction,
    previous,
    values,
    awaitingUpload ? 'memo-created' : 'memo-updated',
  );
  if (awaitingUpload) await announceMemo(transaction, row, memo);

  const version = getOnlyRow(memo.versions.slice(-1));
  const event = {
    subjectId: version.id,
    memo: row,
    fileHashes: [version.sha256],
    changes: [{ field: 'number', value: version.number }],
  };
  await appendAuditEvent(transaction, { ...event, type: 'version-created', name: version.fileName });
  for (const { signerName } of version.operations.filter(isSignatureOperation)) {
    await appendAuditEvent(transaction, { ...event, type: 'version-signed', name: signerName });
  }

  const needsFfmpeg = ['video', 'audio'].includes(getKindForMimeType(version.mimeType));
  await enqueueJob(
    database,
    needsFfmpeg ? 'processRecording' : 'processFile',
    { versionId: version.id },
    { priority: awaitingUpload && row.importedAt ? IMPORT_JOB_PRIORITY : 0 },
  );
  return { row, memo, version };
}
