import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { useColors } from '../../theme/useColors';

/** Darkens its parent towards the bottom, so that the stamp is legible on a white photo. */
export function StampScrim(): ReactElement {
  const { background } = useColors();
  return (
    <View style={styles.scrim}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="scrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={0.45} stopColor={background} stopOpacity={0.62} />
            <Stop offset={1} stopColor={background} stopOpacity={0.88} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#scrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The overlap covers the last pixel row when the height is rounded down.
  scrim: { position: 'absolute', top: 0, right: 0, bottom: -1, left: 0 },
});
