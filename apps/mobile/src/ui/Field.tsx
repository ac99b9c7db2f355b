import { fontSizes, radii, spacing, touchTargets } from '@project-documentation/design-tokens';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { createStyles, useColors } from './theme';

export interface FieldProps {
  label: string;
  /** The label is then read by screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

export function FieldErrorText({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  return (
    <Inline gap="xs">
      <Icon name="circle-alert" size={16} color="danger" />
      <Text role="alert" variant="secondary" color="danger" style={styles.fill}>
        {message}
      </Text>
    </Inline>
  );
}

/** The label, hint and error around any input. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Stack gap="xs">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {error ? <FieldErrorText message={error} /> : hint !== undefined && <Text variant="caption">{hint}</Text>}
    </Stack>
  );
}

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  /** The height of an empty multiline field. */
  minLineCount?: number;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, isLabelHidden, hint, error, icon, trailing, minLineCount = 3, ...inputProps } = props;
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const multilineStyle = [styles.multiline, { minHeight: minLineCount * 22 + 2 * spacing.md }];
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && (
          <View style={styles.leadingIcon}>
            <Icon name={icon} size={20} />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && multilineStyle]}
        />
        {trailing}
      </View>
    </Field>
  );
}

interface PickerFieldProps extends FieldProps {
  valueLabel: string | undefined;
  placeholder?: string;
  icon?: IconName;
  /** Offers a button that removes the value. */
  onClear?: () => void;
  onPress: () => void;
}

/** Looks like a TextField, and opens a picker when pressed. */
export function PickerField(props: PickerFieldProps): ReactNode {
  const { valueLabel, placeholder, icon = 'chevron-down', onClear, onPress, ...fieldProps } = props;
  const { t } = useTranslation();
  const canClear = onClear !== undefined && valueLabel !== undefined;
  const styles = useStyles();
  return (
    <Field {...fieldProps}>
      <View style={[styles.frame, Boolean(fieldProps.error) && styles.invalid]}>
        <Pressable
          role="button"
          aria-label={fieldProps.label}
          aria-valuetext={valueLabel}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={({ pressed }) => [styles.picker, pressed && styles.pressed]}
        >
          <Text color={valueLabel === undefined ? 'textMuted' : 'text'} style={styles.fill}>
            {valueLabel ?? placeholder}
          </Text>
          {!canClear && <Icon name={icon} size={20} />}
        </Pressable>
        {canClear && (
          <IconButton icon="x" color="textMuted" label={t('removeItem', { name: props.label })} onPress={onClear} />
        )}
      </View>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTargets.minimum,
    paddingHorizontal: spacing.md,
    fontSize: fontSizes.body,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { maxHeight: 180, paddingTop: spacing.md, paddingBottom: spacing.md, textAlignVertical: 'top' },
  leadingIcon: { paddingLeft: spacing.md },
  picker: {
    flex: 1,
    minHeight: touchTargets.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  fill: { flex: 1 },
}));
