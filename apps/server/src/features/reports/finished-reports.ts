import { ApiError, type Memo, type Report, type SaveReportInput } from '@project-documentation/domain';
import { and, desc, eq, not } from 'drizzle-orm';
import { isAnyOf } from '../../database/queries';
import { folders, memos, reports, type ReportRow } from '../../database/schema';
import type { FileResponse } from '../../http/send-file';
import type { RequestContext, UserScope } from '../../request-context';
import { filterReaderIds } from '../access/list-readers';
import { isInReadableFolder } from '../access/readable-conditions';
import { requirePermission } from '../access/require-access';
import { getFolder } from '../folders/list-folders';
import { getVisibleProjectAccess } from '../projects/list-projects';
import { createMemoWithFile } from '../uploads/create-memo-with-file';
import { listUsers } from '../users/list-users';
import { getOwnReport, getReportFileKey, MIME_TYPE_BY_FORMAT, toReport } from './report-rows';

const MAX_LISTED_NAMES = 10;

const listSourceIds = (report: ReportRow): string[] => [...report.memoIds, ...report.relatedMemoIds];
const getFileName = ({ input }: ReportRow): string => `${input.title}.${input.format}`;

export async function listReports(scope: UserScope, projectId: string): Promise<Report[]> {
  const { database, user } = scope;
  await getVisibleProjectAccess(scope, projectId);
  const rows = await database
    .select()
    .from(reports)
    .where(and(eq(reports.companyId, user.companyId), eq(reports.projectId, projectId), eq(reports.createdBy, user.id)))
    .orderBy(desc(reports.createdAt));
  return rows.map(toReport);
}

export async function deleteReport(context: RequestContext, reportId: string): Promise<void> {
  const report = await getOwnReport(context, reportId);
  await context.database.delete(reports).where(eq(reports.id, reportId));
  await context.storage.deleteFile(getReportFileKey(report));
}

/** The user must still be able to read every memo in the report. */
async function getFinishedReport(scope: UserScope, reportId: string): Promise<ReportRow> {
  const report = await getOwnReport(scope, reportId);
  if (report.state !== 'done') throw new ApiError('report_not_ready', `report ${reportId} has state ${report.state}`);
  const unreadableCount = await scope.database.$count(
    memos,
    and(isAnyOf(memos.id, listSourceIds(report)), not(isInReadableFolder(scope.user, memos))),
  );
  requirePermission(unreadableCount === 0);
  return report;
}

export async function getReportFile(scope: UserScope, reportId: string): Promise<FileResponse> {
  const report = await getFinishedReport(scope, reportId);
  return {
    content: { fileKey: getReportFileKey(report) },
    mimeType: MIME_TYPE_BY_FORMAT[report.input.format],
    fileName: getFileName(report),
    isAttachment: true,
  };
}

async function requireSameAudience(scope: UserScope, report: ReportRow, targetFolderId: string): Promise<void> {
  const { database } = scope;
  const users = await listUsers(scope);
  const targetReaderIds = await filterReaderIds(
    database,
    users.map(({ id }) => id),
    await getFolder(scope, targetFolderId),
  );
  const sourceFolders = await database
    .selectDistinct({ projectId: folders.projectId, pathIds: folders.pathIds })
    .from(memos)
    .innerJoin(folders, eq(folders.id, memos.folderId))
    .where(isAnyOf(memos.id, listSourceIds(report)));

  let commonReaderIds = targetReaderIds;
  for (const folder of sourceFolders) commonReaderIds = await filterReaderIds(database, commonReaderIds, folder);
  const names = users
    .filter(({ id }) => targetReaderIds.includes(id) && !commonReaderIds.includes(id))
    .map(({ displayName }) => displayName);
  if (names.length > 0) {
    const listedNames = names.slice(0, MAX_LISTED_NAMES).join(', ') + (names.length > MAX_LISTED_NAMES ? ', …' : '');
    throw new ApiError(
      'wider_audience',
      `${names.length} readers of folder ${targetFolderId} cannot read every source memo`,
      { parameters: { names: listedNames } },
    );
  }
}

export async function saveReportAsMemo(
  context: RequestContext,
  reportId: string,
  { folderId, allowWiderAudience }: SaveReportInput,
): Promise<Memo> {
  const report = await getFinishedReport(context, reportId);
  if (!allowWiderAudience) await requireSameAudience(context, report, folderId);
  const fileKey = getReportFileKey(report);
  return createMemoWithFile(
    context,
    { folderId, title: report.input.title },
    {
      fileName: getFileName(report),
      mimeType: MIME_TYPE_BY_FORMAT[report.input.format],
      sizeBytes: (await context.storage.getFileSize(fileKey)) ?? 0,
      openContent: () => context.storage.openFile(fileKey),
    },
  );
}
