import { radii } from '@project-documentation/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { buildMarkSvg } from './build-mark-svg';

export function AppMark({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden style={styles.frame}>
      <SvgXml xml={buildMarkSvg({ hasBackground: true })} width={size} height={size} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignSelf: 'flex-start', overflow: 'hidden', borderRadius: radii.lg } });
