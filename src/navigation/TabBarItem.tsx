import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TabParamList } from './routes';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { TabButton } from '../components/TabButton';
import { radii, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/useColors';

const ICONS = {
  Kitchen: 'basket',
  Ideas: 'sparkles',
  Shopping: 'cart',
  Saved: 'bookmark',
} as const;

interface Props {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress: () => void;
  count?: number;
}

export function TabBarItem({ name, isSelected, onPress, count = 0 }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'text' : 'textSecondary';
  return (
    <TabButton
      aria-selected={isSelected}
      aria-label={count > 0 ? t('common.tabs.withCount', { label, count }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={isSelected ? ICONS[name] : `${ICONS[name]}-outline`} size={25} color={color} />
        {count > 0 ? (
          <View style={[styles.countBadge, { width: 12 + 7 * String(count).length }]}>
            <AppText variant="tiny" color="onBrand" allowFontScaling={false}>
              {count}
            </AppText>
          </View>
        ) : (
          isSelected && <View style={styles.selectionDot} />
        )}
      </View>
      <AppText variant="tiny" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </AppText>
    </TabButton>
  );
}

const useStyles = createThemedStyles((colors) => {
  const marker = {
    position: 'absolute',
    borderRadius: radii.round,
    backgroundColor: colors.brand,
  } as const;
  return {
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
    selectionDot: { ...marker, top: -2, right: -8, width: 6, height: 6 },
    countBadge: {
      ...marker,
      top: -6,
      left: 22,
      height: 19,
      alignItems: 'center',
      justifyContent: 'center',
    },
  };
});
