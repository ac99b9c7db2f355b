import { spacing, touchTargets } from '@project-documentation/design-tokens';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View, type AccessibilityProps } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Stack } from './Stack';
import { Text } from './Text';
import { createStyles, useColors, type ColorName } from './theme';

export interface RowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-selected' | 'accessible'> {
  title: string;
  isStrong?: boolean;
  subtitle?: string;
  /** A short text at the right edge. */
  value?: string;
  icon?: IconName;
  /** The colour of the title and the icon. A coloured row is an action, so it has no chevron. */
  color?: ColorName;
  leading?: ReactNode;
  /** Replaces the chevron, inside the pressable area. */
  trailing?: ReactNode;
  /** A control of its own, beside the pressable area. */
  accessory?: ReactNode;
  children?: ReactNode;
  onPress?: () => void;
}

export function Chevron(): ReactNode {
  return <Icon name="chevron-right" size={18} color="borderStrong" />;
}

export function Row(props: RowProps): ReactNode {
  const {
    title,
    isStrong,
    subtitle,
    value,
    icon,
    color,
    leading,
    trailing,
    accessory,
    children,
    onPress,
    ...ariaProps
  } = props;
  const styles = useStyles();
  const hasChevron = onPress !== undefined && trailing === undefined && !accessory && !color;
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={color} />}
      <Stack fill>
        <Text variant={isStrong ? 'strong' : 'body'} color={color}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {children}
      </Stack>
      {value ? (
        <Text variant="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {hasChevron ? <Chevron /> : trailing}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          {...ariaProps}
          onPress={() => onPress()}
          style={({ pressed }) => [styles.content, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible={props.role !== undefined} {...ariaProps} style={styles.content}>
          {content}
        </View>
      )}
      {accessory}
    </View>
  );
}

type ControlRowProps = Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'leading'>;

export function SwitchRow(props: ControlRowProps & { value: boolean; onChange: (value: boolean) => void }): ReactNode {
  const { value, onChange, ...rowProps } = props;
  const styles = useStyles();
  const colors = useColors();
  const control = (
    <View style={styles.switch}>
      <Switch
        aria-label={props.title}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.primary, false: colors.borderStrong }}
        thumbColor="white"
      />
    </View>
  );
  // The whole row is the touch target. Screen readers use the switch itself.
  return <Row {...rowProps} role="none" accessible={false} accessory={control} onPress={() => onChange(!value)} />;
}

interface ChoiceRowProps extends ControlRowProps {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}

const CHOICE_ICONS = {
  radio: { checked: 'circle-dot', unchecked: 'circle' },
  checkbox: { checked: 'square-check', unchecked: 'square' },
} as const;

export function getChoiceIcon(role: ChoiceRowProps['role'], isChecked: boolean): IconName {
  return CHOICE_ICONS[role][isChecked ? 'checked' : 'unchecked'];
}

export function ChoiceRow({ isChecked, ...rowProps }: ChoiceRowProps): ReactNode {
  const iconName = getChoiceIcon(rowProps.role, isChecked);
  const mark = <Icon name={iconName} size={24} color={isChecked ? 'primary' : 'borderStrong'} />;
  return <Row {...rowProps} aria-checked={isChecked} trailing={mark} />;
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  content: {
    flex: 1,
    minHeight: touchTargets.minimum + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  value: { maxWidth: '45%', fontVariant: ['tabular-nums'] },
  switch: { paddingRight: spacing.lg },
}));
