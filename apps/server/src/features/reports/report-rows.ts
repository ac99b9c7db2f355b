import type { ReportRow } from '../../database/schema';

export const getReportFileKey = ({ id, companyId }: ReportRow): string => `${companyId}/reports/${id}`;
