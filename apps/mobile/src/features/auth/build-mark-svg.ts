import { palettes } from '@project-documentation/design-tokens';

const { primary, onPrimary, capture } = palettes.light;

interface MarkOptions {
  hasBackground?: boolean;
  /** The size of the gable relative to the app icon's. */
  scale?: number;
  lensColor?: string;
}

/** The app's mark: a gable around a lens. Its colours are the same in both themes. */
export function buildMarkSvg({ hasBackground = false, scale = 1, lensColor = capture }: MarkOptions): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-32 -32 64 64">
    <rect x="-32" y="-32" width="64" height="64" fill="${hasBackground ? primary : 'none'}" />
    <g transform="scale(${scale})">
      <path d="M-17 17V-4L0-18L17-4V17z" fill="none" stroke="${onPrimary}" stroke-width="4" stroke-linejoin="round" />
      <circle cy="3" r="7" fill="${lensColor}" />
    </g>
  </svg>`;
}
