import { Dimensions, type ScaledSize } from 'react-native';

const DEFAULT_WINDOW: ScaledSize = { width: 390, height: 844, scale: 2, fontScale: 1 };

export function setWindow(fields: Partial<ScaledSize> = {}) {
  Dimensions.set({ window: { ...DEFAULT_WINDOW, ...fields } });
}
