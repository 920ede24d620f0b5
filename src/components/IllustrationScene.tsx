import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Illustration } from './Illustration';
import { useIsCompactHeight } from '../hooks/useIsCompactHeight';
import { radii } from '../theme/metrics';
import { createThemedStyles } from '../theme/useColors';

export interface SceneProps {
  illustration: number;
  /** Small pictures at the left and the right edge. */
  accents: [number, number];
}

export function IllustrationScene({ illustration, accents }: SceneProps): ReactElement {
  const styles = useStyles();
  const diameter = useIsCompactHeight() ? 104 : 170;
  return (
    <View style={[styles.disc, { width: diameter, height: diameter }]}>
      <Illustration source={illustration} size={diameter * 0.7} />
      <Illustration source={accents[0]} size={diameter * 0.28} style={styles.leftAccent} />
      <Illustration source={accents[1]} size={diameter * 0.28} style={styles.rightAccent} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.brandTint,
  },
  leftAccent: {
    position: 'absolute',
    left: '-14%',
    bottom: '12%',
    transform: [{ rotate: '-10deg' }],
  },
  rightAccent: { position: 'absolute', right: '-14%', top: '6%', transform: [{ rotate: '10deg' }] },
}));
