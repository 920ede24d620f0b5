import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StarterChips } from './StarterChips';
import { AppText } from '../../components/AppText';
import { IllustrationScene } from '../../components/IllustrationScene';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { sceneIllustrations } from '../../theme/illustrations';
import { spacing } from '../../theme/metrics';

/** Two rows of chips. */
const COMPACT_STARTER_COUNT = 4;

/** On a short screen the starters take priority over the illustration. */
export function EmptyKitchen({ onAddStarter }: { onAddStarter: () => void }): ReactElement {
  const { t } = useTranslation();
  const isCompactHeight = useIsCompactHeight();
  return (
    <View style={styles.container}>
      {!isCompactHeight && (
        <IllustrationScene
          illustration={sceneIllustrations.basket}
          accents={[sceneIllustrations.lemon, sceneIllustrations.garlic]}
        />
      )}
      <AppText role="heading" variant="section" isCentered style={styles.title}>
        {t('kitchen.empty')}
      </AppText>
      <View style={styles.starters}>
        <StarterChips
          maxCount={isCompactHeight ? COMPACT_STARTER_COUNT : undefined}
          onAdd={onAddStarter}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingTop: spacing.sm },
  title: { maxWidth: 280, alignSelf: 'center' },
  starters: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
