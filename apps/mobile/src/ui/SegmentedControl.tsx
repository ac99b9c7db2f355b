import { radii, spacing, touchTargets } from '@project-documentation/design-tokens';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Option } from './SelectField';
import { Text } from './Text';
import { createStyles } from './theme';

interface SegmentedControlProps<Value> {
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Two or three short options side by side, each large enough for a gloved thumb. */
export function SegmentedControl<Value>({ options, value, onChange }: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.control}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={index}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              index > 0 && styles.divider,
              pressed && styles.pressed,
              isSelected && styles.selected,
            ]}
          >
            <Text variant="label" align="center" color={isSelected ? 'onPrimary' : 'text'}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  control: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: touchTargets.minimum,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  divider: { borderLeftWidth: 1, borderColor: colors.borderStrong },
  pressed: { backgroundColor: colors.surfaceMuted },
  selected: { backgroundColor: colors.primary },
}));
