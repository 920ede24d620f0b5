import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 700;

/** True on a short screen or with large text, where decoration gives way to content. */
export function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < COMPACT_HEIGHT;
}
