import { screen } from '@testing-library/react-native';

import { finishCooking, startCooking } from './startCooking';
import { createPantryItem } from '../../factories';
import { pressButton, pressControl } from '../../renderApp';

async function cookFromStockedKitchen() {
  const pantryItems = ['chicken', 'onions', 'milk'].map((name) => createPantryItem(name));
  const { server } = await startCooking({}, { pantryItems });
  await finishCooking();
  return {
    server,
    getPantryNames: () => server.getRecords('pantryItems').map((item) => item.name),
  };
}

it('records one cook event when "I cooked this" is pressed twice', async () => {
  const { server } = await cookFromStockedKitchen();
  await pressButton('Back');

  await pressButton('I cooked this');

  expect(server.getRecords('cookEvents')).toMatchObject([{ dishKey: 'chicken curry' }]);
});

it('does not offer a pantry item that the recipe did not use', async () => {
  await cookFromStockedKitchen();

  expect(screen.queryByRole('checkbox', { name: 'Milk' })).toBeNull();
});

it('removes no pantry item unasked', async () => {
  const { getPantryNames } = await cookFromStockedKitchen();

  await pressButton('Done');

  expect(getPantryNames()).toEqual(['chicken', 'onions', 'milk']);
});

it('removes a pantry item when it is checked', async () => {
  const { getPantryNames } = await cookFromStockedKitchen();

  await pressControl('checkbox', 'Onions');

  expect(getPantryNames()).toEqual(['chicken', 'milk']);
});

it('restores a pantry item when it is unchecked', async () => {
  const { getPantryNames } = await cookFromStockedKitchen();
  await pressControl('checkbox', 'Onions');

  await pressControl('checkbox', 'Onions');

  expect(getPantryNames()).toEqual(['chicken', 'onions', 'milk']);
});

it('toggles whether the recipe is saved', async () => {
  const { server } = await cookFromStockedKitchen();

  await pressButton('Saved');

  expect(server.getRecords('savedRecipes')).toEqual([]);
});
