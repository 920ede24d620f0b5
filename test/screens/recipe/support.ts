import { createRecipe } from '../../factories';
import { pressButton } from '../../renderApp';
import type { AccountData } from '../../testServices';
import { createGenerationWith, renderIdeasTab } from '../ideas/support';

/** By default, garlic and curry powder are missing. */
export async function renderRecipe(recipe = createRecipe(), accountData?: AccountData) {
  const services = await renderIdeasTab({
    generations: [createGenerationWith(recipe)],
    ...accountData,
  });
  await pressButton(`Open ${recipe.title}`);
  return services;
}
