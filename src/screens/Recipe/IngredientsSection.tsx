import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingIngredientSheet } from './MissingIngredientSheet';
import { Notice } from '../../components/Notice';
import { RecipeIngredientList } from '../../components/recipes/RecipeIngredientList';
import { useHaveShare } from '../../components/recipes/useHaveShare';
import { SectionHeader } from '../../components/SectionHeader';
import type { Recipe, RecipeIngredient } from '../../domain/types';

export function IngredientsSection({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation();
  const haveShare = useHaveShare(recipe);
  const [selectedIngredient, setSelectedIngredient] = useState<RecipeIngredient | null>(null);
  const allergenNames = recipe.allergens.map((allergen) => t(`settings.allergens.${allergen}`));
  return (
    <>
      <SectionHeader
        title={t('recipe.ingredients.title')}
        detail={t('recipe.ingredients.haveShare', { ...haveShare })}
      />
      <RecipeIngredientList recipe={recipe} onPressMissing={setSelectedIngredient} />
      {allergenNames.length > 0 && (
        <Notice
          tone="warning"
          icon="warning-outline"
          message={t('recipe.allergens', { names: allergenNames.join(', ').toLowerCase() })}
        />
      )}
      {selectedIngredient && (
        <MissingIngredientSheet
          ingredient={selectedIngredient}
          language={recipe.language}
          onClose={() => setSelectedIngredient(null)}
        />
      )}
    </>
  );
}
