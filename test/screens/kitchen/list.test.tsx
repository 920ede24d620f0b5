import { screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { getAnimatedStyle } from 'react-native-reanimated';

import * as ingredientSummaryModule from '../../../src/components/IngredientSummary';
import { createPantryItem } from '../../factories';
import {
  addIngredients,
  createNames,
  getPantryRowTexts,
  KITCHEN_FIELD,
  swipeRow,
} from '../../ingredientLists';
import {
  advanceTime,
  enterText,
  pressButton,
  renderSignedInApp,
  runAndSettle,
} from '../../renderApp';
import { setWindow } from '../../window';

const DAY_MS = 24 * 60 * 60 * 1000;

function createLeftover(name: string, ageInDays: number) {
  const addedAt = new Date(Date.now() - ageInDays * DAY_MS).toISOString();
  return createPantryItem(name, { isLeftover: true, addedAt });
}

function createItems(names: string[]) {
  return names.map((name) => createPantryItem(name));
}

function getRowOffsets() {
  return screen
    .UNSAFE_getAllByType(GestureDetector)
    .map((detector) => detector.find((node) => typeof node.type === 'string'))
    .map((content) => getAnimatedStyle(content).transform);
}

describe('rows', () => {
  it.each([
    [0, 'today'],
    [1, 'yesterday'],
    [4, '4 days ago'],
  ])('show a leftover aged %i days first, as "%s"', async (ageInDays, expectedAge) => {
    await renderSignedInApp({
      pantryItems: [createPantryItem('eggs'), createLeftover('stew', ageInDays)],
    });

    expect(getPantryRowTexts()).toEqual([`Stew | ${expectedAge} | Leftover`, 'Eggs']);
  });

  it('state the leftover flag in the caption at 200% text', async () => {
    setWindow({ fontScale: 2 });

    await renderSignedInApp({ pantryItems: [createLeftover('stew', 0)] });

    expect(getPantryRowTexts()).toEqual(['Stew | Leftover · today']);
  });

  it('update the age when the app returns to the foreground offline', async () => {
    const { lifecycle, network } = await renderSignedInApp({
      pantryItems: [createLeftover('stew', 0)],
    });
    await runAndSettle(() => network.setConnected(false));
    jest.setSystemTime(Date.now() + DAY_MS);

    await runAndSettle(() => lifecycle.setForeground(true));

    expect(screen.getByText(/yesterday/)).toBeOnTheScreen();
  });

  it('mark an item that the server rejected', async () => {
    const { server } = await renderSignedInApp({ pantryItems: [createPantryItem('eggs')] });
    const handleSync = server.getHandler('PUT /sync');
    server.setHandler('PUT /sync', (body, config) => ({
      ...(handleSync({ ...body, changes: {} }, config) as object),
      rejections: [{ id: body.changes.pantryItems[0].id, reason: 'limit_reached' }],
    }));

    await addIngredients('rice');

    expect(screen.getByRole('button', { name: 'Rice' })).toContainElement(
      screen.getByLabelText('Only on this phone'),
    );
  });
});

describe('swipe', () => {
  it.each([
    [-200, []],
    [-40, ['Eggs']],
  ])('of %i points leaves %j', async (translationX, expectedRows) => {
    const eggs = createPantryItem('eggs');
    await renderSignedInApp({ pantryItems: [eggs] });

    await swipeRow(eggs, translationX);

    expect(getPantryRowTexts()).toEqual(expectedRows);
  });

  it('is reverted by Undo', async () => {
    const eggs = createPantryItem('eggs', { quantityText: '6' });
    await renderSignedInApp({ pantryItems: [eggs] });
    await swipeRow(eggs);

    await pressButton('Undo');

    expect(getPantryRowTexts()).toEqual(['Eggs | 6']);
  });
});

describe('search', () => {
  async function searchPantry(query: string) {
    const translatedItem = createPantryItem('amaqanda', { englishName: 'eggs' });
    await renderSignedInApp({
      pantryItems: [translatedItem, ...createItems(['Äpfel', ...createNames(8)])],
    });
    await enterText(KITCHEN_FIELD, '2 kg');
    await pressButton('Search your kitchen');
    await enterText('Search', query);
  }

  it('is not offered on a short list', async () => {
    await renderSignedInApp({ pantryItems: createItems(createNames(9)) });

    expect(screen.queryByRole('button', { name: 'Search your kitchen' })).toBeNull();
  });

  it.each([
    [' APF', 'Äpfel'],
    ['egg', 'Amaqanda'],
  ])('for "%s" finds %s', async (query, expectedRow) => {
    await searchPantry(query);

    expect(getPantryRowTexts()).toEqual([expectedRow]);
  });

  it('adds a query that has no match', async () => {
    await searchPantry('saffron');

    await pressButton('Add it to my kitchen');

    expect(getPantryRowTexts()).toContain('Saffron');
  });

  it('keeps the text of the add field', async () => {
    await searchPantry('egg');

    await pressButton('Done');

    expect(screen.getByLabelText(KITCHEN_FIELD)).toHaveDisplayValue('2 kg');
  });
});

describe('with 200 items', () => {
  it('mounts only the rows near the viewport', async () => {
    await renderSignedInApp({ pantryItems: createItems(createNames(200)) });

    expect(getPantryRowTexts()).toContain('Blend B1');
    expect(getPantryRowTexts().length).toBeLessThan(30);
  });

  it('renders no row on a keystroke', async () => {
    const rowContentSpy = jest.spyOn(ingredientSummaryModule, 'IngredientSummary');
    await renderSignedInApp({ pantryItems: createItems(createNames(200)) });
    const initialRenderCount = rowContentSpy.mock.calls.length;

    await enterText(KITCHEN_FIELD, 'e');

    expect(initialRenderCount).toBeGreaterThan(0);
    expect(rowContentSpy).toHaveBeenCalledTimes(initialRenderCount);
  });

  it('resets the offset of a swiped row that is recycled', async () => {
    const eggs = createPantryItem('eggs');
    await renderSignedInApp({ pantryItems: [eggs, ...createItems(createNames(199))] });
    const initialOffsets = getRowOffsets();

    await swipeRow(eggs);
    await advanceTime(1_000);
    await advanceTime(100);

    expect(getRowOffsets()).toEqual(initialOffsets);
  });
});
