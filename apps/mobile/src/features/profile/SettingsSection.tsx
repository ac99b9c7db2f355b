import { languageSchema, routes, type Language } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendRequest } from '../../api/use-send-request';
import { useDependencies, useIsOffline, useSettings } from '../../runtime/hooks';
import { useAccount, useRuntime } from '../../runtime/runtime-context';
import { Row, Section, SwitchRow, useDialogs, type IconName } from '../../ui';
import { usePermission } from '../permissions/use-permission';

export function SettingsSection(): ReactNode {
  const { t } = useTranslation('home');
  return (
    <Section title={t('profile.settings')}>
      <PermissionSwitch name="notifications" settingName="isPushEnabled" icon="bell" />
      <PermissionSwitch name="location" settingName="isLocationEnabled" icon="map-pin" />
      <LanguageRow />
    </Section>
  );
}

interface PermissionSwitchProps {
  name: 'notifications' | 'location';
  settingName: 'isPushEnabled' | 'isLocationEnabled';
  icon: IconName;
}

/** Is on only while both the app's setting and the system's permission are. */
function PermissionSwitch({ name, settingName, icon }: PermissionSwitchProps): ReactNode {
  const { t } = useTranslation('home');
  const { settings } = useRuntime();
  const { linking } = useDependencies();
  const { runAction } = useDialogs();
  const permission = usePermission(name);
  const isEnabled = useSettings()[settingName];
  const isDenied = permission.state === 'denied';

  async function setEnabled(value: boolean): Promise<void> {
    if (value) await (isDenied ? linking.openSystemSettings() : permission.request());
    await settings.update({ [settingName]: value });
  }

  return (
    <SwitchRow
      icon={icon}
      title={t(`profile.${name}`)}
      subtitle={t(isDenied ? 'profile.deniedHint' : `profile.${name}Hint`)}
      value={isEnabled && permission.state === 'granted'}
      onChange={(value) => runAction(() => setEnabled(value))}
    />
  );
}

function LanguageRow(): ReactNode {
  const { t } = useTranslation(['home', 'accounts', 'common']);
  const { settings } = useRuntime();
  const { userId } = useAccount();
  const currentLanguage = useSettings().language;
  const isOffline = useIsOffline();
  const sendRequest = useSendRequest();
  const { showMenu } = useDialogs();
  const getLabel = (language: Language | null): string =>
    t(language ? `common:languages.${language}` : 'profile.deviceLanguage');

  async function setLanguage(language: Language | null): Promise<void> {
    await settings.update({ language });
    // The server writes mail and pushes in the user's language.
    if (!isOffline)
      await sendRequest(routes.updateUser, { params: { id: userId }, body: { language: settings.getLanguage() } });
  }

  function chooseLanguage(): void {
    const items = [null, ...languageSchema.options].map((language) => ({
      label: getLabel(language),
      isSelected: language === currentLanguage,
      onPress: () => setLanguage(language),
    }));
    showMenu({ title: t('accounts:language'), items });
  }

  return (
    <Row icon="languages" title={t('accounts:language')} value={getLabel(currentLanguage)} onPress={chooseLanguage} />
  );
}
