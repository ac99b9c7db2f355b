import { routes, type User } from '@project-documentation/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendRequest } from '../../../api/use-send-request';
import { useServerQuery } from '../../../api/use-server-query';
import { Button, Panel, PendingState, Row, Section, Sheet, SwitchRow, Text, useDialogs } from '../../../ui';

/** Lists what stops working with the user, and lets the admin take it over. */
export function DeactivationSheet({ user, onClose }: { user: User; onClose: () => void }): ReactNode {
  const { t } = useTranslation('admin');
  const params = { id: user.id };
  const sendRequest = useSendRequest();
  const { runAction } = useDialogs();
  const [transferCredentials, setTransferCredentials] = useState(false);
  const query = useServerQuery({
    key: ['credentials', user.id],
    fetch: (client) => client.request(routes.listUserCredentials, { params }),
  });
  const { shareLinks = [], apiKeys = [] } = query.data ?? {};

  function deactivateUser(): void {
    onClose();
    runAction(() => sendRequest(routes.updateUser, { params, body: { active: false, transferCredentials } }));
  }

  return (
    <Sheet
      title={t('users.deactivateTitle', { name: user.displayName })}
      footer={
        <Button label={t('users.deactivate')} variant="danger" isDisabled={!query.data} onPress={deactivateUser} />
      }
      onClose={onClose}
    >
      <Panel>
        <Text>{t('users.deactivateMessage')}</Text>
      </Panel>
      {!query.data && <PendingState query={query} />}
      {shareLinks.length + apiKeys.length > 0 && (
        <Section title={t('users.credentials')}>
          {shareLinks.map(({ id, targetName }) => (
            <Row key={id} icon="link" title={targetName} />
          ))}
          {apiKeys.map(({ id, name }) => (
            <Row key={id} icon="key-round" title={name} />
          ))}
          <SwitchRow
            title={t('users.takeOver')}
            subtitle={t('users.takeOverHint')}
            value={transferCredentials}
            onChange={setTransferCredentials}
          />
        </Section>
      )}
    </Sheet>
  );
}
