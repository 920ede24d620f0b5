import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TabButton } from '../../components/TabButton';
import { radii, spacing } from '../../theme/metrics';
import { useColors, useScheme } from '../../theme/useColors';

const TABS = ['recipes', 'skipped'] as const;

export type SavedTab = (typeof TABS)[number];

interface Props {
  selectedTab: SavedTab;
  onSelect: (tab: SavedTab) => void;
}

export function SavedTabs({ selectedTab, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { border, card } = useColors();
  // The selected tab is the lighter surface in both schemes.
  const [trackColor, selectedColor] = useScheme() === 'dark' ? [card, border] : [border, card];
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: trackColor }]}>
      {TABS.map((tab) => (
        <TabButton
          key={tab}
          aria-selected={tab === selectedTab}
          onPress={() => onSelect(tab)}
          style={[styles.tab, tab === selectedTab && { backgroundColor: selectedColor }]}
        >
          <AppText
            variant="bodyBold"
            color={tab === selectedTab ? 'text' : 'textSecondary'}
            maxFontSizeMultiplier={1.5}
          >
            {t(`saved.tabs.${tab}`)}
          </AppText>
        </TabButton>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    padding: 3,
    borderRadius: radii.round,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
