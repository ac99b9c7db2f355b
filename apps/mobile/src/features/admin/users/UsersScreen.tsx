import { fetchAllPages } from '@project-documentation/api-client';
import { matchesSearch, routes } from '@project-documentation/domain';
import { formatDateTime } from '@project-documentation/translations';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendRequest } from '../../../api/use-send-request';
import { useServerQuery } from '../../../api/use-server-query';
import { useLanguage } from '../../../i18n/use-language';
import type { ScreenProps } from '../../../navigation/params';
import {
  Avatar,
  Button,
  EmptyState,
  Header,
  joinDetails,
  List,
  Panel,
  Row,
  Screen,
  SearchField,
  Section,
  useDialogs,
} from '../../../ui';
import { usePeople } from '../../people/use-people';

export function UsersScreen({ navigation }: ScreenProps<'Users'>): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const [searchText, setSearchText] = useState('');
  const users = usePeople().users.filter(({ displayName, email }) => matchesSearch([displayName, email], searchText));
  return (
    <Screen
      footer={<Button label={t('invites.invite')} icon="user-plus" onPress={() => navigation.navigate('Invite')} />}
    >
      <Header title={t('users.title')} />
      <Panel>
        <SearchField label={t('common:search')} value={searchText} onChange={setSearchText} />
      </Panel>
      <List
        data={users.sort((first, second) => Number(second.active) - Number(first.active))}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={<EmptyState icon="users" title={t('common:noMatches')} />}
        ListFooterComponent={<OpenInvites />}
        renderItem={({ item: user }) => (
          <Row
            leading={<Avatar name={user.displayName} />}
            title={user.displayName}
            subtitle={user.active ? t(`common:roles.${user.role}`) : t('users.deactivated')}
            onPress={() => navigation.navigate('User', { userId: user.id })}
          />
        )}
      />
    </Screen>
  );
}

function OpenInvites(): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const language = useLanguage();
  const sendRequest = useSendRequest();
  const { showMenu } = useDialogs();
  const { data: invites = [] } = useServerQuery({
    key: ['invites'],
    fetch: (client) => fetchAllPages((query) => client.request(routes.listInvites, { query })),
  });
  if (invites.length === 0) return null;
  return (
    <Section title={t('invites.title')}>
      {invites.map(({ id, email, role, expiresAt }) => {
        const title = email ?? t('invites.withoutEmail');
        const withdrawInvite = (): Promise<void> => sendRequest(routes.deleteInvite, { params: { id } });
        return (
          <Row
            key={id}
            leading={<Avatar name="" icon="mail" />}
            title={title}
            subtitle={joinDetails([
              t(`common:roles.${role}`),
              t('invites.validUntil', { date: formatDateTime(expiresAt, language) }),
            ])}
            onPress={() =>
              showMenu({
                title,
                items: [{ label: t('invites.withdraw'), icon: 'x', isDestructive: true, onPress: withdrawInvite }],
              })
            }
          />
        );
      })}
    </Section>
  );
}
