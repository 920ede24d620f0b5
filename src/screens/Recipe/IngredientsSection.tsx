import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AllergenNotice } from './AllergenNotice';
import { MissingIngredientSheet } from './MissingIngredientSheet';
import { RecipeIngredientList } from '../../components/recipes/RecipeIngredientList';
import { useHaveShare } from '../../components/recipes/useHaveShare';
import { SectionHeader } from '../../components/SectionHeader';
import type { Recipe, RecipeIngredient } from '../../domain/types';

export function IngredientsSection({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation();
  const haveShare = useHaveShare(recipe);
  const [selectedIngredient, setSelectedIngredient] = useState<RecipeIngredient | null>(null);
  return (
    <>
      <SectionHeader
        title={t('recipe.ingredients.title')}
        detail={t('recipe.ingredients.haveShare', { ...haveShare })}
      />
      <RecipeIngredientList recipe={recipe} onPressMissing={setSelectedIngredient} />
      <AllergenNotice kind="listed" allergens={recipe.allergens} />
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
