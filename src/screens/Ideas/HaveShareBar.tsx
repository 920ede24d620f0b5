import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { useHaveShare } from '../../components/recipes/useHaveShare';
import type { Recipe } from '../../domain/types';
import { spacing } from '../../theme/metrics';

export function HaveShareBar({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation();
  const { haveCount, totalCount, percentage } = useHaveShare(recipe);
  return (
    <View accessible>
      <AppText variant="caption" style={styles.count}>
        <Trans
          i18nKey="ideas.card.haveShare"
          values={{ haveCount, totalCount }}
          components={{ bold: <AppText variant="captionBold" style={styles.count} /> }}
        />
      </AppText>
      <View style={styles.row}>
        <View style={styles.bar}>
          <ProgressBar fraction={haveCount / totalCount} />
        </View>
        <AppText variant="captionBold">{t('ideas.card.percentage', { percentage })}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { fontSize: 12, letterSpacing: -0.1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1 },
});
