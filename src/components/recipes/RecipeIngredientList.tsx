import type { ReactElement } from 'react';

import { hasIngredient } from '../../domain/haveShare';
import { findShoppingItem } from '../../domain/shoppingEdits';
import type { Recipe, RecipeIngredient } from '../../domain/types';
import { useRecords } from '../../session/useUserState';
import { CardRowGroup } from '../CardRow';
import { RecipeIngredientRow, type IngredientStatus } from './RecipeIngredientRow';

interface Props {
  recipe: Recipe;
  onPressMissing?: (ingredient: RecipeIngredient) => void;
}

/** A card of the recipe's ingredients, marked against the current pantry and shopping list. */
export function RecipeIngredientList({ recipe, onPressMissing }: Props): ReactElement {
  const pantryItems = useRecords('pantryItems');
  const shoppingItems = useRecords('shoppingItems');

  function getStatus(ingredient: RecipeIngredient): IngredientStatus {
    if (hasIngredient(ingredient, pantryItems, recipe.language)) return 'available';
    return findShoppingItem(shoppingItems, ingredient, recipe.language) ? 'listed' : 'missing';
  }

  return (
    <CardRowGroup>
      {recipe.ingredients.map((ingredient, index) => {
        const status = getStatus(ingredient);
        return (
          <RecipeIngredientRow
            key={index}
            ingredient={ingredient}
            language={recipe.language}
            status={status}
            onPress={status === 'available' ? undefined : onPressMissing}
          />
        );
      })}
    </CardRowGroup>
  );
}
