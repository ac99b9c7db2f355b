import { radii, spacing } from '@project-documentation/design-tokens';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../runtime/hooks';
import { createStyles, EmptyState, IconButton, LoadingState, Screen, ScrollScreen, Text, useDialogs } from '../../ui';
import { usePermission } from '../permissions/use-permission';

/** The camera with a viewfinder, or the explanation of its permission. */
export function QrScanner({ hint, onScan }: { hint?: string; onScan: (code: string) => void }): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const styles = useStyles();
  const { QrScannerView, linking } = useDependencies();
  const { runAction } = useDialogs();
  const permission = usePermission('camera');
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (permission.state === undefined) return <LoadingState />;
  if (permission.state !== 'granted') {
    const isDenied = permission.state === 'denied';
    return (
      <ScrollScreen>
        <EmptyState
          icon="qr-code"
          title={t('scan.permissionTitle')}
          message={t(isDenied ? 'scan.deniedMessage' : 'scan.permissionMessage')}
          action={{
            label: t(isDenied ? 'common:openSettings' : 'scan.allowCamera'),
            onPress: () => runAction(isDenied ? linking.openSystemSettings : permission.request),
          }}
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen
      footer={
        hint && (
          <Text variant="secondary" align="center">
            {hint}
          </Text>
        )
      }
    >
      <View style={styles.scanner}>
        <QrScannerView isTorchOn={isTorchOn} onScan={onScan} style={StyleSheet.absoluteFill} />
        <View style={styles.viewfinder} />
        <View style={styles.torch}>
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
            label={t('scan.torch')}
            isSelected={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  scanner: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: 'black' },
  viewfinder: {
    width: 232,
    height: 232,
    borderWidth: 3,
    borderColor: 'white',
    borderRadius: radii.lg,
    pointerEvents: 'none',
  },
  torch: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
}));
