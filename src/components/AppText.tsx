import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { Language } from '../domain/types';
import type { ColorName } from '../theme/colors';
import { getMaxFontScale, getTextStyle, type TextVariant } from '../theme/typography';
import { useColors } from '../theme/useColors';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** For recipe text. Selects the font, the direction and the screen reader's voice. */
  language?: Language;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  language = 'en',
  style,
  ...textProps
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Text
      accessibilityLanguage={language}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        getTextStyle(variant, language),
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
