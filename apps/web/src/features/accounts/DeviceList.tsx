import { Badge, Button } from '@mantine/core';
import { routes, type DeviceSession } from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import { MonitorSmartphoneIcon, SmartphoneIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { sendChange } from '../../api/invalidation';
import { useCompleteList } from '../../api/queries';
import { formatTimestamp } from '../../i18n/language';
import { accountText } from '../../i18n/texts';
import { confirmAction } from '../../ui/dialogs';
import { Row } from '../../ui/layout';
import { QueryView } from '../../ui/states';

function confirmRevocation({ id, deviceName }: DeviceSession): void {
  confirmAction({
    title: formatMessage(accountText.signOutDevice, { name: deviceName ?? accountText.unknownDevice }),
    message: accountText.signOutDeviceMessage,
    confirmLabel: accountText.signOut,
    onConfirm: () => sendChange(routes.revokeDeviceSession, { params: { id } }),
  });
}

export function DeviceList({ userId }: { userId: string }): ReactNode {
  const query = useCompleteList(routes.listDeviceSessions, { params: { id: userId } });
  return (
    <div>
      <QueryView query={query} empty={{ icon: SmartphoneIcon, title: accountText.noDevices }}>
        {(devices) =>
          devices.map((device) => (
            <Row
              key={device.id}
              icon={MonitorSmartphoneIcon}
              title={device.deviceName ?? accountText.unknownDevice}
              details={[formatMessage(accountText.lastSeen, { time: formatTimestamp(device.lastSeenAt) })]}
            >
              {device.current ? (
                <Badge>{accountText.thisDevice}</Badge>
              ) : (
                <Button size="xs" variant="default" onClick={() => confirmRevocation(device)}>
                  {accountText.signOut}
                </Button>
              )}
            </Row>
          ))
        }
      </QueryView>
    </div>
  );
}
