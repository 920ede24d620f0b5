import { screen, within } from '@testing-library/react-native';

import { createPantryItem } from '../../factories';
import { openTab, renderSignedInApp } from '../../renderApp';
import type { AccountData } from '../../testServices';

export const GENERATIONS_ROUTE = 'POST /generations';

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
