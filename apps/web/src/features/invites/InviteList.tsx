import { routes, type Invite } from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import { MailIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { sendChange } from '../../api/invalidation';
import { useCompleteList } from '../../api/queries';
import { useCompany } from '../../api/use-company';
import { formatTimestamp } from '../../i18n/language';
import { adminText, commonText } from '../../i18n/texts';
import { ActionButton } from '../../ui/buttons';
import { Row, RowSection } from '../../ui/layout';
import { QueryView } from '../../ui/states';

export function InviteList(): ReactNode {
  const { findName } = useCompany();
  const query = useCompleteList(routes.listInvites, {});
  const text = adminText.invites;
  const renderInvite = ({ id, email, role, groupIds, expiresAt }: Invite): ReactNode => (
    <Row
      key={id}
      icon={MailIcon}
      title={email ?? text.withoutEmail}
      details={[
        commonText.roles[role],
        ...groupIds.map(findName),
        formatMessage(text.validUntil, { date: formatTimestamp(expiresAt) }),
      ]}
    >
      <ActionButton size="xs" action={() => sendChange(routes.deleteInvite, { params: { id } })}>
        {text.withdraw}
      </ActionButton>
    </Row>
  );
  return (
    <QueryView query={query}>
      {(invites) => <RowSection title={text.title} rows={invites.map(renderInvite)} />}
    </QueryView>
  );
}
