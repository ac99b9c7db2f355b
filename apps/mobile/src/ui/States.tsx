import { NetworkError } from '@project-documentation/api-client';
import { radii, spacing } from '@project-documentation/design-tokens';
import { describeError } from '@project-documentation/translations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useLanguage } from '../i18n/use-language';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Stack } from './Stack';
import { Text } from './Text';
import { createStyles, useColors } from './theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconFrame}>
        <Icon name={icon} size={30} color="primary" />
      </View>
      <Stack gap="sm" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={t('loading')} size="large" color={colors.primary} />
    </View>
  );
}

/** For content that only the server has. */
export function OfflineState({ onRetry }: { onRetry?: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-off"
      title={t('noConnection')}
      message={t('needsConnection')}
      action={onRetry && { label: t('retry'), variant: 'secondary', onPress: onRetry }}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry?: () => void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  if (error instanceof NetworkError) return <OfflineState onRetry={onRetry} />;
  return (
    <EmptyState
      icon="circle-alert"
      title={t('loadingFailed')}
      message={describeError(error, language)}
      action={onRetry && { label: t('retry'), variant: 'secondary', onPress: onRetry }}
    />
  );
}

/** What to show in place of a query's data while there is none. */
export function PendingState({ query }: { query: { error: unknown; refetch: () => unknown } }): ReactNode {
  return query.error ? <ErrorState error={query.error} onRetry={() => void query.refetch()} /> : <LoadingState />;
}

const useStyles = createStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  iconFrame: { padding: spacing.lg, borderRadius: radii.md, backgroundColor: colors.primaryMuted },
  text: { maxWidth: 360 },
}));
