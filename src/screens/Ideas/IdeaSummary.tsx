import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { GradientView } from '../../components/GradientView';
import { Illustration } from '../../components/Illustration';
import { getRowStyle } from '../../components/recipes/getRowStyle';
import { RecipeFact } from '../../components/recipes/RecipeFact';
import type { Recipe } from '../../domain/types';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { formatCost } from '../../i18n/formatCost';
import { formatDuration } from '../../i18n/formatDuration';
import { useProfile } from '../../session/useUserState';
import { dishIllustrations } from '../../theme/illustrations';
import { spacing } from '../../theme/metrics';

/** The coloured part of an idea card. */
export function IdeaSummary({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation();
  const cost = formatCost(recipe, useProfile().country);
  const illustrationSize = useIsCompactHeight() ? 72 : 92;
  const rowStyle = getRowStyle(recipe.language);
  return (
    <GradientView gradient={recipe.slot} style={[styles.summary, rowStyle]}>
      <View style={styles.text}>
        <View style={rowStyle}>
          <Badge label={t(`common.slots.${recipe.slot}`)} />
        </View>
        <AppText role="heading" variant="heading" language={recipe.language} numberOfLines={4}>
          {recipe.title}
        </AppText>
        <View style={[styles.facts, rowStyle]}>
          <RecipeFact icon="time-outline" text={formatDuration(recipe.minutes)} />
          <RecipeFact
            icon="wallet-outline"
            text={t('ideas.card.cost', { cost, servingCount: recipe.servingCount })}
          />
        </View>
      </View>
      <Illustration
        source={dishIllustrations[recipe.illustration]}
        size={illustrationSize}
        style={styles.illustration}
      />
    </GradientView>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 128, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 13 },
  text: { flex: 1, justifyContent: 'space-between', gap: 6 },
  facts: { flexWrap: 'wrap', columnGap: 10, rowGap: 2 },
  illustration: { alignSelf: 'center' },
});
