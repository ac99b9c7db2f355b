import { randomUUID } from 'node:crypto';
import {
  ApiError,
  getLocalDate,
  LIMITS,
  type Assignee,
  type CreateReportInput,
  type Report,
} from '@project-documentation/domain';
import { and, between, eq, gte, inArray, isNotNull, lte, not, or, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow, isAnyOf } from '../../database/queries';
import { memos, reports } from '../../database/schema';
import { requireWithinLimit } from '../../errors';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { RequestContext } from '../../request-context';
import { runProjectTransaction } from '../../transactions/project-transaction';
import { isReadableMemo } from '../access/readable-conditions';
import { getCompany } from '../company/get-company';
import { getFolder } from '../folders/list-folders';
import { getVisibleProjectAccess } from '../projects/list-projects';
import { toReport } from './report-rows';
import { getReportTemplate } from './report-templates';

/** The SQL form of the domain's isDefectOverdue. */
function isOverdueDefect(currentDate: string): SQL {
  return sql`${memos.defect} ->> 'status' = 'open' and ${memos.defect} ->> 'dueDate' < ${currentDate}`;
}

function hasAssignee(assignee: Assignee): SQL {
  return assignee.type === 'firm'
    ? sql`lower(${memos.defect} -> 'assignee' ->> 'name') = lower(${assignee.name})`
    : sql`${memos.defect} -> 'assignee' ->> 'id' = ${assignee.id}`;
}

function buildSelection(input: CreateReportInput, currentDate: string): SQL | undefined {
  if (input.type === 'site-diary')
    return and(
      between(memos.diaryDate, input.fromDate, input.toDate),
      isNotNull(memos.formTemplateVersionId),
      isNotNull(memos.currentVersionId),
    );
  if (input.type === 'defects') {
    return and(
      isNotNull(memos.defect),
      input.assignee && hasAssignee(input.assignee),
      input.statuses?.length ? inArray(sql`${memos.defect} ->> 'status'`, input.statuses) : undefined,
      input.isOverdue ? isOverdueDefect(currentDate) : undefined,
    );
  }
  const { kinds, tags, authorIds, fromDate, toDate } = input.settings.filter;
  return and(
    input.folderId
      ? sql`${memos.folderId} in (select id from folders where project_id = ${input.projectId} and ${input.folderId} = any(path_ids))`
      : undefined,
    input.memoIds && isAnyOf(memos.id, input.memoIds),
    kinds?.length ? inArray(memos.kind, kinds) : undefined,
    tags?.length ? sql`${memos.tags} ?| ${sql.param(tags)}::text[]` : undefined,
    authorIds?.length ? isAnyOf(memos.createdBy, authorIds) : undefined,
    fromDate ? gte(memos.captureDate, fromDate) : undefined,
    toDate ? lte(memos.captureDate, toDate) : undefined,
  );
}

async function selectSourceIds(
  context: RequestContext,
  input: CreateReportInput,
): Promise<{ memoIds: string[]; relatedMemoIds: string[] }> {
  const { database, user, clock } = context;
  const currentDate = getLocalDate(clock.getCurrentTime(), (await getCompany(context)).timeZone);
  const isAvailable = and(eq(memos.projectId, input.projectId), isReadableMemo(user), not(memos.awaitingUpload));
  const rows = await database
    .select({ id: memos.id, pin: memos.pin })
    .from(memos)
    .where(and(isAvailable, buildSelection(input, currentDate)))
    .limit(LIMITS.maxMemosPerReport + 1);
  if (rows.length === 0) throw new ApiError('report_empty', 'no readable memo matches the selection');
  requireWithinLimit('memo count', rows.length, LIMITS.maxMemosPerReport);

  const memoIds = rows.map(({ id }) => id);
  if (input.type !== 'defects') return { memoIds, relatedMemoIds: [] };
  const isPlanOrRepair = or(
    isAnyOf(
      memos.id,
      rows.flatMap(({ pin }) => pin?.planMemoId ?? []),
    ),
    isAnyOf(memos.repairOfMemoId, memoIds),
  );
  const relatedRows = await database.select({ id: memos.id }).from(memos).where(and(isAvailable, isPlanOrRepair));
  return { memoIds, relatedMemoIds: relatedRows.map(({ id }) => id) };
}

export async function createReport(context: RequestContext, input: CreateReportInput): Promise<Report> {
  const { id = randomUUID(), projectId } = input;
  await getVisibleProjectAccess(context, projectId);
  if (input.type === 'memos' && input.folderId) await getFolder(context, input.folderId);
  if (input.type === 'memos' && input.templateId) await getReportTemplate(context, input.templateId);
  const sourceIds = await selectSourceIds(context, input);

  return runProjectTransaction(context, projectId, async ({ database, user, timestamp }) => {
    const row = {
      id,
      companyId: user.companyId,
      projectId,
      input,
      ...sourceIds,
      createdBy: user.id,
      createdAt: timestamp,
    };
    const report = await database
      .insert(reports)
      .values({ ...row, state: 'queued' })
      .returning()
      .then(getOnlyRow);
    // One company's reports run one at a time, so that they cannot occupy every worker.
    await enqueueJob(database, 'generateReport', { reportId: id }, { concurrencyKey: `reports:${user.companyId}` });
    return toReport(report);
  });
}
