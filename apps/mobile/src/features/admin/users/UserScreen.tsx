import { routes, toggleItem, type Group } from '@project-documentation/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendRequest } from '../../../api/use-send-request';
import type { ScreenProps } from '../../../navigation/params';
import { useAccount } from '../../../runtime/runtime-context';
import { Avatar, Banner, ChoiceRow, Header, LoadingState, Row, ScrollScreen, Section, useDialogs } from '../../../ui';
import { usePeople } from '../../people/use-people';
import { useUserDataExport } from '../../profile/use-user-data-export';
import { DeactivationSheet } from './DeactivationSheet';
import { useRoleMenu } from './role-hooks';

export function UserScreen({ route, navigation }: ScreenProps<'User'>): ReactNode {
  const { t } = useTranslation(['admin', 'common', 'accounts']);
  const { userId } = route.params;
  const isSelf = useAccount().userId === userId;
  const { users, groups } = usePeople();
  const sendRequest = useSendRequest();
  const showRoleMenu = useRoleMenu();
  const exportUserData = useUserDataExport();
  const { runAction, showConfirmation } = useDialogs();
  const [isDeactivating, setIsDeactivating] = useState(false);
  const user = users.find(({ id }) => id === userId);
  if (!user) return <LoadingState />;
  const name = user.displayName;
  const params = { id: userId };

  function toggleMembership({ id, memberIds }: Group): void {
    runAction(() =>
      sendRequest(routes.updateGroup, { params: { id }, body: { memberIds: toggleItem(memberIds, userId) } }),
    );
  }

  function confirmAnonymization(): void {
    showConfirmation({
      title: t('users.anonymizeTitle', { name }),
      message: t('users.anonymizeMessage'),
      confirmLabel: t('users.anonymize'),
      isDestructive: true,
      onConfirm: () => sendRequest(routes.anonymizeUser, { params }),
    });
  }

  return (
    <ScrollScreen>
      <Header title={name} />
      {!user.active && (
        <Banner
          tone="warning"
          message={t('users.deactivated')}
          action={{
            label: t('users.activate'),
            onPress: () => runAction(() => sendRequest(routes.updateUser, { params, body: { active: true } })),
          }}
        />
      )}
      <Row leading={<Avatar name={name} />} title={name} isStrong subtitle={user.email} />
      <Row
        icon="shield"
        title={t('users.role')}
        value={t(`common:roles.${user.role}`)}
        onPress={() => showRoleMenu(user)}
      />
      <Row icon="smartphone" title={t('accounts:devices')} onPress={() => navigation.navigate('Devices', { userId })} />
      {user.active && !isSelf && (
        <Row icon="lock" color="danger" title={t('users.deactivate')} onPress={() => setIsDeactivating(true)} />
      )}
      {groups.length > 0 && (
        <Section title={t('groups.title')}>
          {groups.map((group) => (
            <ChoiceRow
              key={group.id}
              role="checkbox"
              title={group.name}
              isChecked={group.memberIds.includes(userId)}
              onPress={() => toggleMembership(group)}
            />
          ))}
        </Section>
      )}
      <Section title={t('users.dataProtection')}>
        <Row icon="download" color="primary" title={t('users.exportData')} onPress={() => exportUserData(userId)} />
        {!isSelf && <Row icon="trash-2" color="danger" title={t('users.anonymize')} onPress={confirmAnonymization} />}
      </Section>
      {isDeactivating && <DeactivationSheet user={user} onClose={() => setIsDeactivating(false)} />}
    </ScrollScreen>
  );
}
