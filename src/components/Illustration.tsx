import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import type { StyleProp } from 'react-native';

interface Props {
  source: number;
  size: number;
  style?: StyleProp<ImageStyle>;
}

/** A bundled, decorative picture. */
export function Illustration({ source, size, style }: Props): ReactElement {
  return (
    <Image
      accessible={false}
      accessibilityLabel=""
      source={source}
      contentFit="contain"
      style={[{ width: size, height: size }, style]}
    />
  );
}
