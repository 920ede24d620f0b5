import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AllergenNotice } from './AllergenNotice';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { getRowStyle } from '../../components/recipes/getRowStyle';
import { RecipeFact } from '../../components/recipes/RecipeFact';
import type { Recipe } from '../../domain/types';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { formatCost } from '../../i18n/formatCost';
import { formatDuration } from '../../i18n/formatDuration';
import { useProfile } from '../../session/useUserState';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';

/** The title, facts and safety notice. The compact layout keeps the notice on the first screen. */
export function RecipeOverview({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactHeight();
  const { allergens, country } = useProfile();
  const cost = formatCost(recipe, country);
  const avoidedAllergens = recipe.allergens.filter((allergen) => allergens.includes(allergen));
  const factStyle = isCompact ? styles.compactFact : styles.fact;
  return (
    <>
      <AppText
        role="heading"
        variant={isCompact ? 'heading' : 'subtitle'}
        language={recipe.language}
      >
        {recipe.title}
      </AppText>
      <View style={[styles.facts, getRowStyle(recipe.language)]}>
        <RecipeFact icon="time-outline" text={formatDuration(recipe.minutes)} style={factStyle} />
        <RecipeFact icon="wallet-outline" text={t('recipe.cost', { cost })} style={factStyle} />
        <RecipeFact
          icon="people-outline"
          text={t('recipe.servings', { servingCount: recipe.servingCount })}
          style={factStyle}
        />
      </View>
      <AllergenNotice kind="avoided" allergens={avoidedAllergens} />
      <View style={styles.notice}>
        <Icon name="information-circle-outline" color="textSecondary" />
        <AppText variant="caption" color="textSecondary" style={styles.noticeText}>
          {t('recipe.safetyNotice')}
        </AppText>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  facts: { flexWrap: 'wrap', gap: spacing.sm },
  fact: {
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  compactFact: { paddingHorizontal: 1 },
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  noticeText: { flex: 1 },
}));
