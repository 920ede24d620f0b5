import { screen } from '@testing-library/react-native';

import { createPantryItem, createShoppingItem } from '../../factories';
import {
  createNames,
  getPantryRowTexts,
  renderShoppingList,
  swipeRow,
} from '../../ingredientLists';
import {
  advanceTime,
  createSignedInServices,
  enterText,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  runAndSettle,
} from '../../renderApp';

function checkOffItem(name: string) {
  return pressControl('checkbox', name);
}

function createEggRecords() {
  return {
    pantryItems: [createPantryItem('eggs', { quantityText: '2' })],
    shoppingItems: [createShoppingItem('eggs', { amount: '6' })],
  };
}

describe('check-off', () => {
  it('acceptance 7: moves the item to the Kitchen with source shopping', async () => {
    const { server } = await renderShoppingList({
      shoppingItems: [createShoppingItem('tomatoes')],
    });

    await checkOffItem('Tomatoes');

    expect(screen.queryByRole('checkbox')).toBeNull();
    await openTab('Kitchen');
    expect(getPantryRowTexts()).toEqual(['Tomatoes']);
    expect(server.getRecords('pantryItems')).toMatchObject([{ source: 'shopping' }]);
  });

  it('shows the empty state after the last row has faded out', async () => {
    await renderShoppingList(createEggRecords());

    await checkOffItem('Eggs');
    await advanceTime(1_000);

    expect(screen.getByText('Nothing to buy')).toBeOnTheScreen();
  });

  it('keeps the item listed when the pantry is full, with the reason', async () => {
    await renderShoppingList({
      pantryItems: createNames(200).map((name) => createPantryItem(name)),
      shoppingItems: [createShoppingItem('milk')],
    });

    await checkOffItem('Milk');

    expect(screen.getByRole('checkbox', { name: 'Milk' })).not.toBeChecked();
    expect(screen.getByRole('alert', { name: /kitchen is full/ })).toBeOnTheScreen();
  });

  it('survives an offline restart and reaches the server once', async () => {
    const services = await renderShoppingList({ shoppingItems: [createShoppingItem('milk')] });
    await runAndSettle(() => services.network.setConnected(false));
    await checkOffItem('Milk');
    await restartApp(services);

    await runAndSettle(() => services.network.setConnected(true));

    expect(screen.getByRole('tab', { name: 'Shopping' })).toHaveAccessibleName('Shopping');
    expect(getPantryRowTexts()).toEqual(['Milk']);
    expect(services.server.getRecords('shoppingItems')).toEqual([]);
    expect(services.server.getRecords('pantryItems')).toMatchObject([{ name: 'milk' }]);
  });

  it('is not reverted by a delayed sync response', async () => {
    const names = ['Milk', 'Bread', 'Eggs'];
    const { server } = await renderShoppingList({
      shoppingItems: names.map((name) => createShoppingItem(name)),
    });
    const deliverResponses = server.delayResponses('PUT /sync');
    for (const name of names) await checkOffItem(name);

    await runAndSettle(deliverResponses);

    expect(screen.queryAllByRole('checkbox')).toEqual([]);
    expect(server.getRecords('pantryItems').map(({ name }) => name)).toEqual(names);
  });
});

describe('Undo', () => {
  it.each([
    [4_800, 1],
    [5_000, 0],
  ])('after %i ms has %i buttons', async (elapsedMs, expectedCount) => {
    await renderShoppingList(createEggRecords());
    await checkOffItem('Eggs');

    await advanceTime(elapsedMs);

    expect(screen.queryAllByRole('button', { name: 'Undo' })).toHaveLength(expectedCount);
  });

  it('restores both synced records while the device clock is frozen', async () => {
    const frozenTimeMs = Date.now();
    const services = await createSignedInServices(createEggRecords());
    await renderApp({ ...services, getDeviceTimeMs: () => frozenTimeMs });
    await openTab('Shopping');
    await checkOffItem('Eggs');

    await pressButton('Undo');

    expect(screen.getByRole('checkbox', { name: 'Eggs' })).not.toBeChecked();
    expect(services.server.getRecords('shoppingItems')).toMatchObject([{ amount: '6' }]);
    expect(services.server.getRecords('pantryItems')).toMatchObject([{ quantityText: '2' }]);
  });

  it('restores the checked-off item and not an item deleted before it', async () => {
    const bread = createShoppingItem('bread');
    await renderShoppingList({ shoppingItems: [bread, createShoppingItem('eggs')] });
    await swipeRow(bread);
    await checkOffItem('Eggs');

    await pressButton('Undo');

    expect(screen.getByRole('checkbox')).toHaveTextContent(/Eggs/);
  });

  it('restores only the last of successive check-offs', async () => {
    const { server } = await renderShoppingList({
      shoppingItems: [createShoppingItem('milk'), createShoppingItem('eggs')],
    });
    await checkOffItem('Milk');
    await checkOffItem('Eggs');

    await pressButton('Undo');

    expect(server.getRecords('shoppingItems')).toMatchObject([{ name: 'eggs' }]);
    expect(server.getRecords('pantryItems')).toMatchObject([{ name: 'milk' }]);
  });

  it('is withdrawn by a later edit that it would overwrite', async () => {
    await renderShoppingList(createEggRecords());
    await checkOffItem('Eggs');
    await openTab('Kitchen');
    await pressButton('Eggs');
    await enterText('Quantity', '8');

    await pressButton('Save');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});
