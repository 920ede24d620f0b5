import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { AppText } from './AppText';
import { useColors } from '../theme/useColors';

const POT_PATH =
  'M3.5 15h25a1.5 1.5 0 0 1 0 3H27v4a7 7 0 0 1-7 7h-8a7 7 0 0 1-7-7v-4H3.5a1.5 1.5 0 0 1 0-3z';
const STEAM_PATH = 'M11.5 5.5 10 11.5M17.25 3.5l-2 8M22 5.5l-1.5 6';

/** The logo: the pot and the name. */
export function BrandMark({ size = 32 }: { size?: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.row, { gap: size * 0.19 }]}>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <Path d={POT_PATH} fill={colors.text} />
        <Path d={STEAM_PATH} stroke={colors.text} strokeWidth={2.6} strokeLinecap="round" />
      </Svg>
      <AppText
        variant="section"
        allowFontScaling={false}
        style={{ fontSize: size * 0.62, lineHeight: size }}
      >
        {t('common.appName')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
