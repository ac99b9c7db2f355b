import { palettes } from '@project-documentation/design-tokens';
import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

/** The app icon: a gable around a lens. Its colours are the same in both themes. */
export function AppMark({ size }: { size: number }): ReactNode {
  const { primary, onPrimary, capture } = palettes.light;
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={12} fill={primary} />
      <Path d="M15 49V28L32 14l17 14v21z" fill="none" stroke={onPrimary} strokeWidth={4} strokeLinejoin="round" />
      <Circle cx={32} cy={35} r={7} fill={capture} />
    </Svg>
  );
}
