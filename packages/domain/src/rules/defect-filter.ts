import type { Defect } from '../schemas/defects';
import { isDefectOverdue } from './defects';

/** The choices of a defect list's status filter, in display order. */
export const DEFECT_FILTERS = ['open', 'overdue', 'resolved', 'accepted'] as const;
export type DefectFilter = (typeof DEFECT_FILTERS)[number];

export function matchesDefectFilter(defect: Defect, filter: DefectFilter, currentDate: string): boolean {
  return filter === 'overdue' ? isDefectOverdue(defect, currentDate) : defect.status === filter;
}
