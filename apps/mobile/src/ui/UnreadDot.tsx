import { radii } from '@project-documentation/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from './theme';

export function UnreadDot({ label }: { label: string }): ReactNode {
  return <View accessible role="img" aria-label={label} style={useStyles().dot} />;
}

const useStyles = createStyles((colors) => ({
  dot: {
    width: 14,
    height: 14,
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
