import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StampScrim } from './StampScrim';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { BrandMark } from '../../components/BrandMark';
import { countCodePoints } from '../../domain/text';
import type { Recipe } from '../../domain/types';
import { formatFullDate } from '../../i18n/formatDate';
import { spacing } from '../../theme/metrics';
import { getTextDirection, getTextStyle } from '../../theme/typography';

/** The photo width at which the stamp has the theme's own sizes. */
const REFERENCE_WIDTH = 350;
const FADE_HEIGHT = 64;
const BRAND_MARK_SIZE = 24;
/** In code points. */
const MAX_FULL_SIZE_TITLE_LENGTH = 48;

export interface StampContent {
  recipe: Recipe;
  cookedAt: string;
}

interface Props extends StampContent {
  photoWidth: number;
}

export function Stamp({ recipe: { title, language }, cookedAt, photoWidth }: Props): ReactElement {
  const scale = photoWidth / REFERENCE_WIDTH;
  const variant = countCodePoints(title) > MAX_FULL_SIZE_TITLE_LENGTH ? 'section' : 'subtitle';
  const { fontSize = 0, lineHeight = 0, letterSpacing = 0 } = getTextStyle(variant, language);
  const alignSelf = getTextDirection(language) === 'rtl' ? 'flex-end' : 'flex-start';
  return (
    <View style={styles.stamp}>
      <StampScrim />
      <View
        style={{ gap: 6 * scale, padding: spacing.gutter * scale, paddingTop: FADE_HEIGHT * scale }}
      >
        <Badge label={formatFullDate(cookedAt)} fixedScale={scale} style={{ alignSelf }} />
        <AppText
          variant={variant}
          language={language}
          allowFontScaling={false}
          style={{
            fontSize: fontSize * scale,
            lineHeight: lineHeight * scale,
            letterSpacing: letterSpacing * scale,
          }}
        >
          {title}
        </AppText>
        <View style={{ alignSelf }}>
          <BrandMark size={BRAND_MARK_SIZE * scale} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});
