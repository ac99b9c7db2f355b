import { spacing } from '@project-documentation/design-tokens';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../runtime/hooks';
import { createStyles, Icon, Inline, Text } from '../ui';

function OfflineBanner(): ReactNode {
  const { t } = useTranslation(['common', 'home']);
  const styles = useStyles();
  if (!useIsOffline()) return null;
  return (
    <Inline accessible role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off" size={16} color="warning" />
      <Text variant="label" color="warning">
        {t('offline')}
      </Text>
      <Text variant="caption" color="warning" style={styles.hint}>
        {t('home:offlineHint')}
      </Text>
    </Inline>
  );
}

/** Puts the "Offline" banner under the header of every screen that has one. */
export function renderScreenLayout(props: {
  options: NativeStackNavigationOptions;
  children: ReactElement;
}): ReactElement {
  return (
    <>
      {props.options.headerShown !== false && <OfflineBanner />}
      {props.children}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, backgroundColor: colors.warningMuted },
  hint: { flex: 1 },
}));
