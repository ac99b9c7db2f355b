import { createReadStream } from 'node:fs';
import path from 'node:path';
import { tz } from '@date-fns/tz';
import { ApiError, type Memo } from '@project-documentation/domain';
import { formatISO } from 'date-fns';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { isAnyOf } from '../../database/queries';
import { memos, reports, type ReportRow } from '../../database/schema';
import { requireRow } from '../../errors';
import { toApiError } from '../../http/error-handler';
import type { UserScope } from '../../request-context';
import type { Services } from '../../services';
import { useTemporaryDirectory } from '../../temporary-directory';
import { isReadableMemo } from '../access/readable-conditions';
import { findActiveUser } from '../accounts/find-caller';
import { getCompany } from '../company/get-company';
import { listVisibleFolders } from '../folders/list-folders';
import { getPrincipalNames } from '../groups/list-groups';
import { selectMemos } from '../memos/select-memos';
import { getVisibleProjectAccess } from '../projects/list-projects';
import { renderReport } from './render-report';
import type { ReportSource } from './report-document';
import { getReportFileKey } from './report-rows';

const MAX_ATTEMPTS = 3;
const MEMOS_PER_PROGRESS_UPDATE = 10;
/** Preparing the images takes most of the time. The rest is layout. */
const IMAGE_SHARE_OF_PROGRESS = 0.9;

/** Returns false when the report was cancelled. */
async function updateReport({ database }: Services, reportId: string, values: Partial<ReportRow>): Promise<boolean> {
  return (await database.update(reports).set(values).where(eq(reports.id, reportId))).rowCount === 1;
}

async function listInCaptureOrder(scope: UserScope, memoIds: string[], timeZone: string): Promise<Memo[]> {
  const rows = await selectMemos(scope, and(isAnyOf(memos.id, memoIds), isReadableMemo(scope.user)));
  return rows
    .map((memo) => ({
      memo,
      localTime: memo.versions[0]?.capturedAt ?? formatISO(memo.createdAt, { in: tz(timeZone) }),
    }))
    .sort((left, right) => left.localTime.slice(0, 19).localeCompare(right.localTime.slice(0, 19)))
    .map(({ memo }) => memo);
}

async function loadSource(services: Services, report: ReportRow, temporaryDirectory: string): Promise<ReportSource> {
  const context = {
    ...services,
    user: requireRow(await findActiveUser(services.database, report.createdBy), 'the creator'),
  };
  const access = await getVisibleProjectAccess(context, report.projectId);
  const { timeZone } = await getCompany(context);
  const folders = await listVisibleFolders(context.database, access);

  let completedCount = 0;
  async function advanceProgress(): Promise<void> {
    if (++completedCount % MEMOS_PER_PROGRESS_UPDATE !== 0) return;
    const progress = (IMAGE_SHARE_OF_PROGRESS * completedCount) / report.memoIds.length;
    if (!(await updateReport(services, report.id, { progress })))
      throw new ApiError('not_found', `report ${report.id} was cancelled`);
  }

  return {
    context,
    project: access.project,
    title: report.input.title,
    language: report.input.language ?? context.user.language,
    timeZone,
    memos: await listInCaptureOrder(context, report.memoIds, timeZone),
    relatedMemos: await listInCaptureOrder(context, report.relatedMemoIds, timeZone),
    namesById: await getPrincipalNames(context),
    pathsByFolderId: new Map(folders.map((folder) => [folder.id, folder.path.replaceAll('/', ' / ')])),
    temporaryDirectory,
    advanceProgress,
  };
}

export async function generateReport(services: Services, { reportId }: { reportId: string }): Promise<void> {
  const [report] = await services.database
    .update(reports)
    .set({ state: 'running', progress: 0, attemptCount: sql`${reports.attemptCount} + 1` })
    .where(and(eq(reports.id, reportId), inArray(reports.state, ['queued', 'running'])))
    .returning();
  if (!report) return;

  try {
    if (report.attemptCount > MAX_ATTEMPTS) throw new Error(`the process ended during ${MAX_ATTEMPTS} attempts`);
    await useTemporaryDirectory(async (directory) => {
      const outputPath = path.join(directory, 'report');
      await renderReport(await loadSource(services, report, directory), report.input, outputPath);
      await services.storage.writeFile(getReportFileKey(report), createReadStream(outputPath));
    });
  } catch (error) {
    const { status, code } = toApiError(error);
    if (status >= 500 && report.attemptCount < MAX_ATTEMPTS) throw error;
    if (status >= 500) services.logger.error({ error, reportId }, 'report generation failed');
    await updateReport(services, reportId, { state: 'failed', errorCode: code });
    return;
  }
  if (!(await updateReport(services, reportId, { state: 'done', progress: 1 })))
    await services.storage.deleteFile(getReportFileKey(report));
}
