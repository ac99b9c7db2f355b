import { isManagerOrAdmin, nameSchema, routes } from '@project-documentation/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendRequest } from '../../api/use-send-request';
import { countUnsentChanges } from '../../outbox/outbox-queries';
import { useCurrentUser, useManifest } from '../../runtime/hooks';
import { useAccount, useRuntime } from '../../runtime/runtime-context';
import {
  Avatar,
  Header,
  Icon,
  joinDetails,
  Row,
  ScrollScreen,
  Section,
  Text,
  TextPromptSheet,
  useDialogs,
} from '../../ui';
import { StorageSection } from '../files/StorageSection';
import { SettingsSection } from './SettingsSection';
import { useUserDataExport } from './use-user-data-export';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation(['accounts', 'common', 'admin', 'home']);
  const navigation = useNavigation();
  const { session } = useRuntime();
  const { database } = useAccount();
  const user = useCurrentUser();
  const company = useManifest()?.company;
  const sendRequest = useSendRequest();
  const exportUserData = useUserDataExport();
  const { runAction, showConfirmation } = useDialogs();
  const [isRenaming, setIsRenaming] = useState(false);

  async function confirmSignOut(): Promise<void> {
    const unsentCount = await countUnsentChanges(database);
    showConfirmation({
      title: t('home:profile.signOutTitle'),
      message:
        unsentCount > 0 ? t('home:profile.signOutUnsent', { count: unsentCount }) : t('home:profile.signOutMessage'),
      confirmLabel: t('signOut'),
      onConfirm: session.signOut,
    });
  }

  return (
    <ScrollScreen>
      <Header title={t('common:tabs.profile')} />
      <Row
        leading={<Avatar name={user.displayName} />}
        title={user.displayName}
        isStrong
        subtitle={user.email}
        trailing={<Icon name="pencil" size={18} />}
        onPress={() => setIsRenaming(true)}
      >
        <Text variant="caption">{joinDetails([t(`common:roles.${user.role}`), company?.name])}</Text>
      </Row>
      {isManagerOrAdmin(user.role) && (
        <Row icon="settings" title={t('admin:title')} onPress={() => navigation.navigate('Admin')} />
      )}
      <SettingsSection />
      <StorageSection />
      <Section title={t('account')}>
        <Row icon="key-round" title={t('changePassword')} onPress={() => navigation.navigate('ChangePassword')} />
        <Row
          icon="smartphone"
          title={t('devices')}
          onPress={() => navigation.navigate('Devices', { userId: user.id })}
        />
        <Row icon="download" color="primary" title={t('exportOwnData')} onPress={() => exportUserData(user.id)} />
        <Row
          icon="trash-2"
          title={t('deleteAccount')}
          onPress={() => navigation.navigate('Deletion', { subject: 'account' })}
        />
      </Section>
      <Section>
        <Row icon="log-out" color="primary" title={t('signOut')} onPress={() => runAction(confirmSignOut)} />
      </Section>
      {isRenaming && (
        <TextPromptSheet
          title={t('yourName')}
          label={t('common:name')}
          schema={nameSchema}
          initialValue={user.displayName}
          autoCapitalize="words"
          onSubmit={(displayName) => sendRequest(routes.updateUser, { params: { id: user.id }, body: { displayName } })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </ScrollScreen>
  );
}
