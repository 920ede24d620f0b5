import { useMemo } from 'react';

import type { Recipe } from '../../domain/types';
import { useRecords, useUserState } from '../../session/useUserState';
import { findRecipes } from '../../store/recipes';

/** Most recently saved first. */
export function useSavedRecipes(): Recipe[] {
  const savedRecipes = useRecords('savedRecipes');
  const recipesById = useUserState((state) => state.recipesById);
  return useMemo(() => {
    const recipeIds = [...savedRecipes]
      .sort((first, second) => Date.parse(second.savedAt) - Date.parse(first.savedAt))
      .map(({ recipeId }) => recipeId);
    return findRecipes(recipesById, recipeIds);
  }, [recipesById, savedRecipes]);
}
