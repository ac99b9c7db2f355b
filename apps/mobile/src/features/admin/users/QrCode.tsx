import { create as createQrCode } from 'qrcode';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const SIZE = 240;
/** The white margin that ISO/IEC 18004 requires, in modules. */
const QUIET_ZONE = 4;

/** Black on white in both themes, because many scanners cannot read an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { size, data } = createQrCode(text).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  const extent = size + 2 * QUIET_ZONE;
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <Svg width={SIZE} height={SIZE} viewBox={`${-QUIET_ZONE} ${-QUIET_ZONE} ${extent} ${extent}`}>
        <Path d={squares.join('')} fill="black" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ code: { alignSelf: 'center', backgroundColor: 'white' } });
