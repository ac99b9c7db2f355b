import type { ReactNode } from 'react';
import { View } from 'react-native';
import { icons, type IconName } from './icons';
import { useColors, type ColorName } from './theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the screen reader label. */
export function Icon({ name, size = 22, color = 'textMuted', isFilled }: IconProps): ReactNode {
  const colors = useColors();
  const Glyph = icons[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}
