import { Image } from 'expo-image';
import { useRef, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { Stamp, type StampContent } from './Stamp';
import { calculateStampSize } from '../../domain/photoSizing';

interface Props extends StampContent {
  photoUri: string;
  /** Called once, when `view` shows the photo and can be captured. */
  onReady: (view: View) => void;
  onError: () => void;
}

/** The stamped photo at its file's resolution, laid out beside the screen. */
export function StampCanvas({ photoUri, onReady, onError, ...content }: Props): ReactElement {
  const view = useRef<View>(null);
  const hasDisplayed = useRef(false);
  const size = calculateStampSize(PixelRatio.get());

  function handleDisplay(): void {
    // expo-image also reports each reload of the same source.
    if (view.current && !hasDisplayed.current) onReady(view.current);
    hasDisplayed.current = true;
  }

  return (
    <View
      ref={view}
      testID="stamp-canvas"
      aria-hidden
      collapsable={false}
      style={[styles.canvas, size]}
    >
      <Image
        testID="stamp-photo"
        source={photoUri}
        cachePolicy="none"
        loading="eager"
        onDisplay={handleDisplay}
        onError={onError}
        style={size}
      />
      <Stamp {...content} photoWidth={size.width} />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: 0, right: '100%' },
});
