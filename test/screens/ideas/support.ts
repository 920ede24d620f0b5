import { screen, within } from '@testing-library/react-native';

import type { Generation, Recipe } from '../../../src/domain/types';
import { createGeneration, createPantryItem } from '../../factories';
import { openTab, renderSignedInApp } from '../../renderApp';
import type { AccountData } from '../../testServices';

export const GENERATIONS_ROUTE = 'POST /generations';

/** The dishes of `createGeneration`. */
export const IDEA_TITLES = ['Fried rice', 'Chicken curry', 'Rice cakes'];

/** Three of the five ingredients of `createRecipe`. */
export function createStockedPantry() {
  return ['chicken', 'onion', 'rice'].map((name) => createPantryItem(name));
}

export async function renderIdeasTab(accountData: AccountData = {}) {
  const services = await renderSignedInApp({ pantryItems: createStockedPantry(), ...accountData });
  await openTab('Ideas');
  return services;
}

export function getIdeaTitles() {
  return screen
    .queryAllByTestId('idea-card')
    .map((card) => within(card).getByRole('heading').props.children);
}

/** A generation whose Most filling idea is `recipe`. */
export function createGenerationWith(recipe: Recipe, fields: Partial<Generation> = {}) {
  const generation = createGeneration(fields);
  const recipes = generation.recipes.map((other) => (other.slot === 'filling' ? recipe : other));
  return { ...generation, recipes };
}
