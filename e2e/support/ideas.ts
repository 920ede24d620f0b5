import type { Page } from '@playwright/test';

import { API_URL } from './addresses';
import { expect, pressButton } from './test';
import type { Language, Recipe } from '../../src/domain/types';

export type SlotLabel = 'Quickest' | 'Most filling' | 'Something new';

function getIdeaCard(page: Page, slotLabel: SlotLabel) {
  return page.getByTestId('idea-card').filter({ hasText: slotLabel }).first();
}

/** Starts a generation from the Kitchen or the Ideas tab, and waits for its cards. */
export async function generateIdeas(page: Page) {
  const request = page.waitForRequest(`${API_URL}/generations`);
  await pressButton(page, /^Get 3 (different )?ideas$/);
  await request;
  // Plans covers the cards after the last generation of a quota.
  await expect(page.getByText('Your 3 ideas', { exact: true })).toBeAttached();
}

export async function pressIdeaAction(
  page: Page,
  slotLabel: SlotLabel,
  action: 'Open' | 'Save' | 'Skip',
) {
  await getIdeaCard(page, slotLabel)
    .getByRole('button', { name: new RegExp(`^${action} `) })
    .click();
}

export async function openIdea(page: Page, slotLabel: SlotLabel) {
  await pressIdeaAction(page, slotLabel, 'Open');
  await expect(page.getByRole('button', { name: 'Start cooking' })).toBeVisible();
}

/** Overrides fields of each recipe in later responses. The app keeps a recipe's first version. */
export async function rewriteRecipes(page: Page, getFields: (recipe: Recipe) => Partial<Recipe>) {
  for (const path of ['/generations', '/sync']) {
    await page.route(`${API_URL}${path}`, async (route) => {
      const response = await route.fetch();
      const json = JSON.parse(await response.text(), (key, value) =>
        key === 'recipes'
          ? value.map((recipe: Recipe) => ({ ...recipe, ...getFields(recipe) }))
          : value,
      );
      await route.fulfill({ response, json });
    });
  }
}

/** For `rewriteRecipes`: a title, ingredient names and a step count at the server's limits. */
export function getLongRecipeFields({ title, ingredients, steps }: Recipe): Partial<Recipe> {
  return {
    title:
      `${title}, slow-cooked the way that my grandmother made it on Sundays, with buttered greens and a sharp tomato relish`.slice(
        0,
        120,
      ),
    minutes: 135,
    costMinor: 123_450,
    ingredients: ingredients.map((ingredient, index) =>
      index % 3 === 0
        ? {
            ...ingredient,
            name: `${ingredient.name}, the freshest that you can find at the Saturday market`.slice(
              0,
              60,
            ),
            amount: `${ingredient.amount}, plus a little more to serve`,
          }
        : ingredient,
    ),
    steps: Array(30).fill(steps).flat().slice(0, 30),
  };
}

/** Overrides the profile's language in later generation requests. */
export async function overrideRecipeLanguage(page: Page, language: Language) {
  await page.route(`${API_URL}/generations`, (route) =>
    route.fallback({ postData: { ...route.request().postDataJSON(), language } }),
  );
}
