import { spacing } from '@project-documentation/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { createStyles } from './theme';

export interface Fact {
  label: string;
  /** A fact without a value is left out. */
  value: string | null | undefined;
  isWide?: boolean;
}

/** Labelled values in ruled cells, like the title block of a drawing. */
export function FactGrid({ facts }: { facts: Fact[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {facts
        .filter(({ value }) => value)
        .map(({ label, value, isWide }) => (
          <View key={label} accessible style={[styles.cell, isWide && styles.wide]}>
            <Text variant="caption">{label}</Text>
            <Text variant="secondary" color="text" selectable>
              {value}
            </Text>
          </View>
        ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: StyleSheet.hairlineWidth, backgroundColor: colors.border },
  cell: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  wide: { flexBasis: '100%' },
}));
