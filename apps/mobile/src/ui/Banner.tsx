import { spacing } from '@project-documentation/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { LinkButton, type Action } from './Section';
import { Inline } from './Stack';
import { Text } from './Text';
import { TONE_COLORS, useColors, type Tone } from './theme';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  info: 'info',
  success: 'circle-check',
  warning: 'triangle-alert',
  danger: 'circle-alert',
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Banner({ message, tone = 'info', icon = TONE_ICONS[tone], action }: BannerProps): ReactNode {
  const colors = useColors();
  const { text, fill } = TONE_COLORS[tone];
  return (
    <Inline style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={18} color={text} />
      <Text role="alert" aria-live="polite" variant="secondary" color={text} style={styles.message}>
        {message}
      </Text>
      {action && <LinkButton {...action} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg },
  message: { flex: 1, paddingVertical: spacing.sm, fontWeight: '500' },
});
