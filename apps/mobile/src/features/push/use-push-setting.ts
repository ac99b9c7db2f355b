import { useDependencies, useRuntime, useSettings } from '../../runtime/hooks';
import { usePermission } from '../permissions/use-permission';

/** The Profile switch. It is on only while the system allows notifications too. */
export function usePushSetting(): { isEnabled: boolean; setEnabled: (isEnabled: boolean) => Promise<void> } {
  const { settings } = useRuntime();
  const { linking } = useDependencies();
  const permission = usePermission('notifications');
  return {
    isEnabled: useSettings().isPushEnabled && permission.state === 'granted',
    async setEnabled(isPushEnabled) {
      const isDenied = isPushEnabled && (await permission.request()) === 'denied';
      await settings.update({ isPushEnabled });
      if (isDenied) await linking.openSystemSettings();
    },
  };
}
