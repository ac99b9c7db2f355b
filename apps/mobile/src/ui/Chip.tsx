import { radii, spacing, touchTargets } from '@project-documentation/design-tokens';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { createStyles, TONE_COLORS, useColors, type Tone } from './theme';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
}

/** A pressable filter, choice or tag. */
export function Chip({ label, onPress, accessibilityLabel, icon, trailingIcon, isSelected }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="secondary" color={color} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Pressable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().group}>{children}</View>;
}

/** One line of chips that scrolls sideways. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

/** A tag or status that cannot be pressed. */
export function Badge({ label, icon, tone = 'neutral' }: { label: string; icon?: IconName; tone?: Tone }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { text, fill } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="caption" color={text} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: touchTargets.minimum, maxWidth: '100%', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  chip: {
    minWidth: touchTargets.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1, fontWeight: '500' },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.sm,
  },
}));
