import { Anchor, Image } from '@mantine/core';
import { routes, type Memo, type Pin } from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useApiQuery } from '../../api/queries';
import { buildFileUrl } from '../../api/session';
import { planText } from '../../i18n/texts';
import { useUrlParameters } from '../../navigation/use-url-parameters';

export function PlanExcerpt({ memo, pin }: { memo: Memo; pin: Pin }): ReactNode {
  const { buildMemoLink } = useUrlParameters();
  const plan = useApiQuery(routes.getMemo, { params: { id: pin.planMemoId } }).data;
  if (!plan) return null;
  // The parameter makes the browser load the picture again when the pin or the plan changes.
  const url = buildFileUrl(routes.getPlanExcerpt, memo.id, {
    revision: [plan.currentVersionId, pin.pageIndex, pin.x, pin.y].join(),
  });
  return (
    <div className="section">
      <Anchor component={Link} to={buildMemoLink(plan.id, { view: 'file', focus: memo.id })}>
        <Image src={url} alt="" mih={170} bg="var(--surfaceMuted)" mb={6} bd="1px solid var(--border)" />
        {formatMessage(planText.showOnPlan, { name: plan.title })}
      </Anchor>
    </div>
  );
}
