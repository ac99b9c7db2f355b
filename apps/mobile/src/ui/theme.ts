import { palettes, type Palette } from '@project-documentation/design-tokens';
import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

export type ColorName = keyof Palette;
export type ThemeName = keyof typeof palettes;

/** Forms and running text keep this width on a tablet. */
export const MAX_CONTENT_WIDTH = 640;

/** Fixes the theme of a subtree, such as a viewer that is always dark. */
export const ThemeOverride = createContext<ThemeName | null>(null);

export function useThemeName(): ThemeName {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return useContext(ThemeOverride) ?? systemThemeName;
}

export function useColors(): Palette {
  return palettes[useThemeName()];
}

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const stylesByTheme = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles() {
    return stylesByTheme[useThemeName()];
  };
}

export const TONE_COLORS = {
  neutral: { text: 'textMuted', fill: 'surfaceMuted' },
  info: { text: 'primary', fill: 'primaryMuted' },
  success: { text: 'success', fill: 'successMuted' },
  warning: { text: 'warning', fill: 'warningMuted' },
  danger: { text: 'danger', fill: 'dangerMuted' },
} as const satisfies Record<string, { text: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
