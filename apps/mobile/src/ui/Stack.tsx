import { spacing } from '@project-documentation/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  padding?: keyof typeof spacing;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Stack({ gap, padding, fill, style, ...props }: StackProps): ReactNode {
  const spacingStyle = { gap: gap && spacing[gap], padding: padding && spacing[padding] };
  return <View {...props} style={[spacingStyle, fill && styles.fill, style]} />;
}

/** A horizontal Stack whose children are centred vertically. */
export function Inline({ wrap, gap = 'sm', style, ...props }: StackProps & { wrap?: boolean }): ReactNode {
  return <Stack {...props} gap={gap} style={[styles.inline, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
