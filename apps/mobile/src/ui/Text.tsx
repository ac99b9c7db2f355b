import { fontSizes } from '@project-documentation/design-tokens';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useColors, type ColorName } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const isMuted = variant === 'secondary' || variant === 'caption' || variant === 'overline';
  const colorStyle = { color: colors[color ?? (isMuted ? 'textMuted' : 'text')], textAlign: align };
  return <NativeText android_hyphenationFrequency="normal" {...props} style={[variants[variant], colorStyle, style]} />;
}

const variants = StyleSheet.create({
  title: { fontSize: fontSizes.title, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: fontSizes.heading, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  body: { fontSize: fontSizes.body, lineHeight: 23 },
  strong: { fontSize: fontSizes.body, lineHeight: 23, fontWeight: '600' },
  secondary: { fontSize: fontSizes.secondary, lineHeight: 20 },
  label: { fontSize: fontSizes.secondary, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: fontSizes.caption, lineHeight: 18, fontVariant: ['tabular-nums'] },
  overline: {
    fontSize: fontSizes.caption,
    lineHeight: 18,
    fontWeight: '600',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
});
