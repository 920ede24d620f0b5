import type { ViewStyle } from 'react-native';

import type { Language } from '../../domain/types';
import { getTextDirection } from '../../theme/typography';

/** Mirrors a row for a right-to-left `language`. The `direction` style would also flip `textAlign`. */
export function getRowStyle(language: Language): ViewStyle {
  return { flexDirection: getTextDirection(language) === 'rtl' ? 'row-reverse' : 'row' };
}
