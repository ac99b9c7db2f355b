import { createTheme, type CSSVariablesResolver, type VariantColorsResolver } from '@mantine/core';
import { palettes, radii, SYSTEM_FONT_STACK, type Palette } from '@project-documentation/design-tokens';
import { commonText } from '../i18n/texts';

export type Tone = 'primary' | 'danger' | 'warning' | 'success' | 'neutral';

/** Colours every Mantine variant from the design tokens. A component's `color` is a Tone. */
const resolveVariantColors: VariantColorsResolver = ({ color, variant }) => {
  const tone = ['danger', 'warning', 'success', 'neutral'].includes(color ?? '') ? color : 'primary';
  const strong = `var(--${tone})`;
  const muted = `var(--${tone}Muted)`;
  const border = '1px solid transparent';
  if (variant === 'filled')
    return {
      background: strong,
      hover: `color-mix(in srgb, ${strong} 85%, var(--text))`,
      color: 'var(--onPrimary)',
      border,
    };
  if (variant === 'default')
    return {
      background: 'var(--surface)',
      hover: 'var(--surfaceMuted)',
      color: 'var(--text)',
      border: '1px solid var(--border)',
    };
  return { background: variant === 'light' ? muted : 'transparent', hover: muted, color: strong, border };
};

export const theme = createTheme({
  fontFamily: SYSTEM_FONT_STACK,
  defaultRadius: radii.sm,
  cursorType: 'pointer',
  respectReducedMotion: true,
  variantColorResolver: resolveVariantColors,
  headings: { fontWeight: '650', sizes: { h1: { fontSize: '22px' }, h2: { fontSize: '17px' } } },
  components: {
    Text: { defaultProps: { size: 'sm' } },
    Anchor: { defaultProps: { size: 'sm' } },
    Alert: { defaultProps: { variant: 'light', color: 'primary', p: 'sm' } },
    Badge: { defaultProps: { variant: 'light', radius: 'sm', tt: 'none', fw: 600, fz: 12, lts: 0, flex: 'none' } },
    Modal: {
      defaultProps: { closeButtonProps: { 'aria-label': commonText.close } },
      styles: { title: { fontWeight: 650, fontSize: 17 }, content: { outline: '1px solid var(--border)' } },
    },
    Notification: { styles: { description: { color: 'var(--text)' } } },
    InputWrapper: { defaultProps: { inputWrapperOrder: ['label', 'input', 'description', 'error'] } },
    InputClearButton: { defaultProps: { 'aria-label': commonText.clear } },
    Checkbox: { defaultProps: { iconColor: 'var(--onPrimary)' } },
  },
});

function buildSchemeVariables(palette: Palette): Record<string, string> {
  return {
    ...Object.fromEntries(Object.entries(palette).map(([name, value]) => [`--${name}`, String(value)])),
    '--neutral': palette.textMuted,
    '--neutralMuted': palette.surfaceMuted,
    '--mantine-color-body': palette.surface,
    '--mantine-color-text': palette.text,
    '--mantine-color-dimmed': palette.textMuted,
    '--mantine-color-placeholder': palette.textMuted,
    '--mantine-color-anchor': palette.primary,
    '--mantine-color-error': palette.danger,
    '--mantine-color-disabled': palette.surfaceMuted,
    '--mantine-color-default-border': palette.border,
    '--mantine-color-blue-filled': palette.primary,
    '--mantine-color-dark-4': palettes.dark.border,
    '--mantine-color-dark-5': palettes.dark.surfaceMuted,
    '--mantine-color-dark-6': palettes.dark.surface,
    '--mantine-color-dark-7': palettes.dark.surfaceMuted,
    '--mantine-color-dark-8': palettes.dark.background,
  };
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: buildSchemeVariables(palettes.light),
  dark: buildSchemeVariables(palettes.dark),
});
