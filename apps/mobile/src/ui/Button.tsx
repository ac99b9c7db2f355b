import { radii, spacing, touchTargets } from '@project-documentation/design-tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { useColors, type ColorName } from './theme';

type ButtonVariant = 'primary' | 'secondary' | 'capture' | 'danger' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant, { text: ColorName; fill?: ColorName }> = {
  primary: { text: 'onPrimary', fill: 'primary' },
  secondary: { text: 'primary', fill: 'primaryMuted' },
  capture: { text: 'onCapture', fill: 'capture' },
  danger: { text: 'danger', fill: 'dangerMuted' },
  plain: { text: 'primary' },
};

export interface ButtonProps {
  label: string;
  /** A second, smaller line. */
  description?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Replaces the label for screen readers. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Shares the remaining width of an Inline. */
  fill?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', icon, isDisabled = false, isLoading = false } = props;
  const colors = useColors();
  const { text, fill } = VARIANT_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      accessibilityHint={props.description}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        props.fill && styles.fill,
        fill && { backgroundColor: colors[fill] },
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading ? <ActivityIndicator color={colors[text]} /> : icon && <Icon name={icon} color={text} />}
      <View style={styles.label}>
        <Text variant="strong" color={text} align={props.description ? undefined : 'center'}>
          {label}
        </Text>
        {props.description && (
          <Text variant="caption" color={text} numberOfLines={1}>
            {props.description}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers only. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, label, onPress, color = 'primary', isFilled, isSelected, isDisabled } = props;
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.iconButton,
        isSelected && { backgroundColor: colors.primaryMuted },
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={color} isFilled={isFilled} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTargets.minimum + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  iconButton: {
    width: touchTargets.minimum,
    height: touchTargets.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  fill: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
