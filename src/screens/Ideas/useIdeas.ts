import type { Recipe } from '../../domain/types';
import { useRecords, useUserState } from '../../session/useUserState';
import { findRecipes } from '../../store/recipes';
import type { GenerationSummary } from '../../store/userState';

/** The recipes of `generation` whose dishes are not skipped. */
export function useIdeas(generation: GenerationSummary | undefined): Recipe[] {
  const recipesById = useUserState((state) => state.recipesById);
  const skippedDishKeys = new Set(useRecords('skippedDishes').map(({ dishKey }) => dishKey));
  return findRecipes(recipesById, generation?.recipeIds ?? []).filter(
    ({ dishKey }) => !skippedDishKeys.has(dishKey),
  );
}
