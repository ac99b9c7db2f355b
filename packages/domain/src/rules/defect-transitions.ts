import type { AccessLevel } from '../schemas/access';
import type { DefectStatus } from '../schemas/defects';
import { hasLevel } from './access-levels';
import { getLevelForStatusChange } from './defects';

const NEXT_STATUSES: Record<DefectStatus, DefectStatus[]> = {
  open: ['resolved'],
  resolved: ['accepted', 'open'],
  accepted: ['open'],
};

/** The statuses that a client offers to a user with the given level. */
export function listNextDefectStatuses(status: DefectStatus, level: AccessLevel | null): DefectStatus[] {
  return NEXT_STATUSES[status].filter((nextStatus) => hasLevel(level, getLevelForStatusChange(status, nextStatus)));
}
