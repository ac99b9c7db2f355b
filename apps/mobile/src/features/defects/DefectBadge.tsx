import { isDefectOverdue, type Defect, type DefectStatus } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import { Badge, type IconName, type Tone } from '../../ui';

const STATUS_APPEARANCES: Record<DefectStatus, { tone: Tone; icon: IconName }> = {
  open: { tone: 'danger', icon: 'triangle-alert' },
  resolved: { tone: 'warning', icon: 'check' },
  accepted: { tone: 'success', icon: 'check-check' },
};

export function DefectBadge({ defect }: { defect: Defect }): ReactNode {
  const { t } = useTranslation('defects');
  const { currentDate } = useDates();
  const status = isDefectOverdue(defect, currentDate) ? t('overdue') : t(`statuses.${defect.status}`);
  return (
    <Badge
      {...STATUS_APPEARANCES[defect.status]}
      label={defect.number === null ? status : `#${defect.number} ${status}`}
    />
  );
}
