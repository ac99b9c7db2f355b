import { fetchAllPages } from '@project-documentation/api-client';
import { routes, type DeviceSession } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendRequest } from '../../api/use-send-request';
import { useServerQuery } from '../../api/use-server-query';
import { useDates } from '../../i18n/use-dates';
import type { ScreenProps } from '../../navigation/params';
import { EmptyState, Header, IconButton, QueryList, Row, Screen, useDialogs } from '../../ui';

export function DevicesScreen({ route }: ScreenProps<'Devices'>): ReactNode {
  const { t } = useTranslation('accounts');
  const params = { id: route.params.userId };
  const sendRequest = useSendRequest();
  const { formatTime } = useDates();
  const { showConfirmation } = useDialogs();
  const query = useServerQuery({
    key: ['devices', params.id],
    fetch: (client) => fetchAllPages((page) => client.request(routes.listDeviceSessions, { params, query: page })),
  });

  function renderDevice({ id, deviceName, current, lastSeenAt }: DeviceSession): ReactNode {
    const name = deviceName ?? t('unknownDevice');
    const title = t('signOutDevice', { name });
    const onConfirm = (): Promise<void> => sendRequest(routes.revokeDeviceSession, { params: { id } });
    const confirmRevocation = (): void =>
      showConfirmation({
        title,
        message: t('signOutDeviceMessage'),
        confirmLabel: t('signOut'),
        isDestructive: true,
        onConfirm,
      });
    return (
      <Row
        icon="smartphone"
        title={name}
        subtitle={current ? t('thisDevice') : t('lastSeen', { time: formatTime(lastSeenAt) })}
        accessory={!current && <IconButton icon="log-out" color="danger" label={title} onPress={confirmRevocation} />}
      />
    );
  }

  return (
    <Screen>
      <Header title={t('devices')} />
      <QueryList
        query={query}
        emptyState={<EmptyState icon="smartphone" title={t('noDevices')} />}
        renderItem={renderDevice}
      />
    </Screen>
  );
}
