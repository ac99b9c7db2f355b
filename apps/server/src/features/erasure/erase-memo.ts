import { ApiError } from '@project-documentation/domain';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import {
  auditEvents,
  checklistItems,
  comments,
  idempotencyKeys,
  memos,
  memoVersions,
  notifications,
  reports,
  searchEntries,
  uploads,
  users,
} from '../../database/schema';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { RequestContext } from '../../request-context';
import type { Services } from '../../services';
import { runMemoTransaction } from '../../transactions/memo-transaction';
import type { Transaction } from '../../transactions/write-transaction';
import { requireAdmin } from '../access/require-access';
import { appendAuditEvent } from '../audit/append-audit-event';
import { getRenditionKey, RENDITIONS } from '../media/renditions';
import { getReportFileKey } from '../reports/report-rows';
import { addStoredBytes } from '../versions/append-version';

/** Deletes the company's stored responses that contain a text, because they hold a copy of the erased content. */
export async function deleteStoredResponses({ database, user }: Transaction, text: string): Promise<void> {
  const companyUserIds = database.select({ id: users.id }).from(users).where(eq(users.companyId, user.companyId));
  await database
    .delete(idempotencyKeys)
    .where(
      and(inArray(idempotencyKeys.userId, companyUserIds), sql`strpos(${idempotencyKeys.response}::text, ${text}) > 0`),
    );
}

/** The memo's row and the hashes of its audit events remain, so that sync and the evidence chain keep working. */
export async function eraseMemo(context: RequestContext, memoId: string): Promise<void> {
  requireAdmin(context.user);
  await runMemoTransaction(context, memoId, async (transaction, memo) => {
    const { database } = transaction;
    if (!memo.deleted) throw new ApiError('memo_not_deleted', `memo ${memoId} must be deleted before it is erased`);

    const versions = await database.delete(memoVersions).where(eq(memoVersions.memoId, memoId)).returning();
    const uploadRows = await database.delete(uploads).where(eq(uploads.memoId, memoId)).returning();
    const reportRows = await database
      .delete(reports)
      .where(
        and(
          eq(reports.companyId, memo.companyId),
          sql`${memoId} = any(${reports.memoIds} || ${reports.relatedMemoIds})`,
        ),
      )
      .returning();
    for (const table of [comments, checklistItems, notifications, searchEntries])
      await database.delete(table).where(eq(table.memoId, memoId));
    await database
      .update(memos)
      .set({
        erased: true,
        title: '',
        description: '',
        tags: [],
        lat: null,
        lng: null,
        pin: null,
        defect: null,
        currentVersionId: null,
        commentCount: 0,
      })
      .where(eq(memos.id, memoId));
    await database
      .update(auditEvents)
      .set({ details: null, nonce: null, fileHashes: [] })
      .where(
        and(
          eq(auditEvents.companyId, memo.companyId),
          or(eq(auditEvents.memoId, memoId), eq(auditEvents.subjectId, memoId)),
        ),
      );
    await deleteStoredResponses(transaction, memoId);

    await addStoredBytes(database, {
      projectId: memo.projectId,
      sizeBytes: -versions.reduce((total, { sizeBytes }) => total + sizeBytes, 0),
    });
    const fileKeys = [...versions.map(({ fileKey }) => fileKey), ...reportRows.map(getReportFileKey)];
    await enqueueJob(database, 'deleteFiles', { fileKeys, uploadIds: uploadRows.map(({ id }) => id) });
    await appendAuditEvent(transaction, { type: 'memo-erased', subjectId: memoId, memo });
  });
}

export async function deleteFiles(
  { storage }: Services,
  { fileKeys, uploadIds }: { fileKeys: string[]; uploadIds: string[] },
): Promise<void> {
  for (const fileKey of fileKeys) {
    await storage.deleteFile(fileKey);
    for (const rendition of RENDITIONS) await storage.deleteFile(getRenditionKey(fileKey, rendition));
  }
  for (const uploadId of uploadIds) await storage.deleteUpload(uploadId);
}
