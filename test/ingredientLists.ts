import { screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { enterText, openTab, pressButton, renderSignedInApp, runAndSettle } from './renderApp';
import type { AccountData } from './testServices';
import type { PantryItem, ShoppingItem } from '../src/domain/types';

export const KITCHEN_FIELD = 'Add ingredients';
export const SHOPPING_FIELD = 'Add something to buy';

export function createNames(count: number) {
  return Array.from({ length: count }, (_, index) => `blend B${index + 1}`);
}

export async function renderShoppingList(accountData?: AccountData) {
  const services = await renderSignedInApp(accountData);
  await openTab('Shopping');
  return services;
}

export async function addIngredients(text: string) {
  await enterText(KITCHEN_FIELD, text);
  await pressButton('Add');
}

export async function addShoppingItems(text: string) {
  await enterText(SHOPPING_FIELD, text);
  await pressButton('Add to list');
}

/** The text of each mounted pantry row, in mount order. */
export function getPantryRowTexts() {
  return screen.queryAllByHintText('Opens it for editing').map((row) =>
    within(row)
      .getAllByText(/./)
      .map((text) => text.props.children)
      .join(' | '),
  );
}

export async function swipeRow({ id }: PantryItem | ShoppingItem, translationX = -200) {
  await runAndSettle(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${id}`), [
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
}
