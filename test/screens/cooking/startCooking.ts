import type { Recipe } from '../../../src/domain/types';
import { createRecipe, createSavedRecipe } from '../../factories';
import { pressButton, renderSignedInApp } from '../../renderApp';
import type { AccountData } from '../../testServices';
import { openRecipe } from '../openRecipe';

export const STEPS = ['Fry the onion.', 'Brown the chicken.', 'Simmer and serve.'] as const;

export async function renderAppWithSavedRecipe(
  recipeFields: Partial<Recipe> = {},
  accountData: AccountData = {},
) {
  const recipe = createRecipe({ title: 'Chicken curry', steps: [...STEPS], ...recipeFields });
  return renderSignedInApp({
    recipes: [recipe],
    savedRecipes: [createSavedRecipe(recipe)],
    ...accountData,
  });
}

export async function openCookingMode() {
  await openRecipe('Chicken curry');
  await pressButton('Start cooking');
}

export async function startCooking(recipeFields?: Partial<Recipe>, accountData?: AccountData) {
  const services = await renderAppWithSavedRecipe(recipeFields, accountData);
  await openCookingMode();
  return services;
}

export async function finishCooking() {
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('I cooked this');
}
