import type { Report } from '@project-documentation/domain';
import { eq } from 'drizzle-orm';
import { reports, type ReportRow } from '../../database/schema';
import { requireRow } from '../../errors';
import type { UserScope } from '../../request-context';
import { requirePermission } from '../access/require-access';

export const MIME_TYPE_BY_FORMAT: Record<Report['format'], string> = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const getReportFileKey = ({ id, companyId }: ReportRow): string => `${companyId}/reports/${id}`;

export function toReport({ id, projectId, input, state, progress, memoIds, errorCode, createdAt }: ReportRow): Report {
  return {
    id,
    projectId,
    title: input.title,
    format: input.format,
    state,
    progress,
    memoCount: memoIds.length,
    errorCode,
    createdAt,
  };
}

/** A report holds what its creator could read, so only that user can access it. */
export async function getOwnReport({ database, user }: UserScope, reportId: string): Promise<ReportRow> {
  const [row] = await database.select().from(reports).where(eq(reports.id, reportId));
  const report = requireRow(row, `report ${reportId}`);
  requirePermission(report.createdBy === user.id);
  return report;
}
