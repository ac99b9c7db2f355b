import type { AccessLevel } from '../schemas/access';
import type { Defect, DefectChanges, DefectStatus } from '../schemas/defects';

/** Edit level resolves an open defect. Accepting and reopening need manage level. */
export function getLevelForStatusChange(previousStatus: DefectStatus, status: DefectStatus): AccessLevel {
  return status === previousStatus || (previousStatus === 'open' && status === 'resolved') ? 'edit' : 'manage';
}

/** Returns the defect after the changes. A new defect has no number until the server assigns one. */
export function applyDefectChanges(defect: Defect | null, changes: DefectChanges, changedAt: string): Defect {
  const previous: Defect = defect ?? {
    number: null,
    status: 'open',
    assignee: null,
    dueDate: null,
    openedAt: changedAt,
    resolvedAt: null,
  };
  const status = changes.status ?? previous.status;
  return {
    ...previous,
    status,
    assignee: changes.assignee === undefined ? previous.assignee : changes.assignee,
    dueDate: changes.dueDate === undefined ? previous.dueDate : changes.dueDate,
    resolvedAt: status === 'open' ? null : (previous.resolvedAt ?? changedAt),
  };
}

export function isDefectOverdue(defect: Pick<Defect, 'status' | 'dueDate'>, currentDate: string): boolean {
  return defect.status === 'open' && defect.dueDate !== null && defect.dueDate < currentDate;
}
