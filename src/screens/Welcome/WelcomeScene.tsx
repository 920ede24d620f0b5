import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Illustration } from '../../components/Illustration';
import { dishIllustrations, sceneIllustrations } from '../../theme/illustrations';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';

const MIN_DIAMETER = 72;
const MAX_WIDTH_FRACTION = 0.72;

/** Offsets are relative to the disc. */
const ACCENTS = [
  { source: sceneIllustrations.tomato, left: '-16%', top: '13%', rotate: '-12deg' },
  { source: sceneIllustrations.cheese, left: '89%', top: '-5%', rotate: '8deg' },
  { source: sceneIllustrations.carrot, left: '-16%', top: '74%', rotate: '0deg' },
  { source: sceneIllustrations.egg, left: '94%', top: '66%', rotate: '12deg' },
] as const;

/** Fills the space that the text and the keyboard leave, and is blank when that is too small. */
export function WelcomeScene(): ReactElement {
  const styles = useStyles();
  const [diameter, setDiameter] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setDiameter(Math.min(layout.height, layout.width * MAX_WIDTH_FRACTION))
      }
      style={styles.container}
    >
      {diameter >= MIN_DIAMETER && (
        <View style={[styles.scene, { width: diameter, height: diameter }]}>
          <View style={styles.disc} />
          <Illustration source={dishIllustrations.stew} size={diameter * 0.7} />
          {ACCENTS.map(({ source, left, top, rotate }, index) => (
            <Illustration
              key={index}
              source={source}
              size={diameter * 0.25}
              style={{ position: 'absolute', left, top, transform: [{ rotate }] }}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  // Out of the flow, so that its size never affects the space that it is measured from.
  scene: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  disc: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.round,
    backgroundColor: colors.card,
    opacity: 0.25,
  },
}));
