export interface Palette {
  /** Behind lists and cards. */
  background: string;
  /** Cards, rows, headers and sheets. */
  surface: string;
  /** Chips, placeholders and pressed rows. */
  surfaceMuted: string;
  border: string;
  /** The outline of an input: at least 3:1 against the surface. */
  borderStrong: string;
  text: string;
  textMuted: string;
  /** Blueprint blue: actions and unread marks. */
  primary: string;
  primaryMuted: string;
  onPrimary: string;
  /** Safety orange: capture only, always as a fill under `onCapture`. */
  capture: string;
  onCapture: string;
  danger: string;
  dangerMuted: string;
  warning: string;
  warningMuted: string;
  success: string;
  successMuted: string;
}

export const palettes: Record<'light' | 'dark', Palette> = {
  light: {
    background: '#F3F4F6',
    surface: '#FFFFFF',
    surfaceMuted: '#E9EBEF',
    border: '#DADDE3',
    borderStrong: '#858C99',
    text: '#14181F',
    textMuted: '#555D6B',
    primary: '#12469B',
    primaryMuted: '#E3EBF9',
    onPrimary: '#FFFFFF',
    capture: '#FF7A1A',
    onCapture: '#1A0E03',
    danger: '#B42318',
    dangerMuted: '#FDEAE8',
    warning: '#845400',
    warningMuted: '#FCF0D2',
    success: '#146C3A',
    successMuted: '#E0F3E7',
  },
  dark: {
    background: '#0E1014',
    surface: '#191C22',
    surfaceMuted: '#262A33',
    border: '#323743',
    borderStrong: '#737B8A',
    text: '#F1F3F6',
    textMuted: '#A5ADBB',
    primary: '#8AB4FF',
    primaryMuted: '#172A4B',
    onPrimary: '#08172F',
    capture: '#FF8A33',
    onCapture: '#1A0E03',
    danger: '#FF9488',
    dangerMuted: '#3D1815',
    warning: '#F2C14E',
    warningMuted: '#382A0A',
    success: '#6FD49A',
    successMuted: '#10301E',
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { sm: 4, md: 8, lg: 12, full: 999 } as const;
export const fontSizes = { caption: 13, secondary: 15, body: 17, heading: 20, title: 28 } as const;
export const touchTargets = { minimum: 48, shutter: 76 } as const;

export const SYSTEM_FONT_STACK = "system-ui, -apple-system, 'Segoe UI', Roboto, 'Helvetica Neue', Arial, sans-serif";

/** Pins lie on white plans in both themes. */
export const pinColors = {
  open: palettes.light.danger,
  resolved: palettes.light.warning,
  accepted: palettes.light.success,
  memo: palettes.light.primary,
} as const;
