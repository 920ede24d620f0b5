/** State updates for the data that only the server writes. */
import { upsertRecords } from './records';
import type { GenerationSummary, UserState } from './userState';
import type { Entitlement, Generation, Recipe } from '../domain/types';

const MAX_GENERATION_COUNT = 20;

interface ServerData {
  entitlement: Entitlement;
  generations?: Generation[];
  recipes?: Recipe[];
}

function summarizeGeneration({
  id,
  createdAt,
  pantryItemCount,
  recipes,
}: Generation): GenerationSummary {
  return { id, createdAt, pantryItemCount, recipeIds: recipes.map((recipe) => recipe.id) };
}

function mergeGenerations(
  summaries: GenerationSummary[],
  generations: Generation[],
): GenerationSummary[] {
  if (generations.length === 0) return summaries;
  return upsertRecords(summaries, generations.map(summarizeGeneration))
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .slice(0, MAX_GENERATION_COUNT);
}

function mergeRecipes(
  recipesById: Record<string, Recipe>,
  recipes: Recipe[],
): Record<string, Recipe> {
  if (recipes.length === 0) return recipesById;
  // Recipes are immutable, so a known one keeps its object identity.
  return { ...Object.fromEntries(recipes.map((recipe) => [recipe.id, recipe])), ...recipesById };
}

export function applyServerData(
  state: UserState,
  { entitlement, generations = [], recipes = [] }: ServerData,
): UserState {
  const hasPendingGenerationArrived = generations.some(
    ({ id }) => id === state.pendingGenerationId,
  );
  // Responses can arrive out of order.
  const isEntitlementStale = entitlement.revision < (state.entitlement?.revision ?? 0);
  return {
    ...state,
    entitlement: isEntitlementStale ? state.entitlement : entitlement,
    generations: mergeGenerations(state.generations, generations),
    recipesById: mergeRecipes(state.recipesById, [
      ...recipes,
      ...generations.flatMap((generation) => generation.recipes),
    ]),
    pendingGenerationId: hasPendingGenerationArrived ? null : state.pendingGenerationId,
  };
}
