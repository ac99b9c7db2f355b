import { Badge } from '@mantine/core';
import { isDefectOverdue, type Defect, type DefectStatus } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useCompany } from '../../api/use-company';
import { defectText } from '../../i18n/texts';
import type { Tone } from '../../ui/theme';

const STATUS_TONES: Record<DefectStatus, Tone> = { open: 'danger', resolved: 'warning', accepted: 'success' };

export function DefectBadge({ defect }: { defect: Defect }): ReactNode {
  const isOverdue = isDefectOverdue(defect, useCompany().currentDate);
  return (
    <Badge color={STATUS_TONES[defect.status]} variant={isOverdue ? 'filled' : 'light'}>
      #{defect.number} {isOverdue ? defectText.overdue : defectText.statuses[defect.status]}
    </Badge>
  );
}
