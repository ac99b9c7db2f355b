import { radii } from '@project-documentation/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from './theme';

/** progress runs from 0 to 1. */
export function ProgressBar({ progress, label }: { progress: number; label: string }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
  fill: { height: '100%', backgroundColor: colors.primary },
}));
