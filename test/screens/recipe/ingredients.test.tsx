import { screen } from '@testing-library/react-native';

import { renderRecipe } from './support';
import {
  createIngredient,
  createPantryItem,
  createRecipe,
  createShoppingItem,
} from '../../factories';
import { openTab, pressButton } from '../../renderApp';

describe('ingredient marks', () => {
  it.each([
    'Chicken, 500 g, You have this',
    'Garlic, 2 cloves, On your list',
    'Curry powder, 2 tbsp, Missing',
  ])('include "%s"', async (expectedLabel) => {
    await renderRecipe(createRecipe(), { shoppingItems: [createShoppingItem('Garlic')] });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('I have this', () => {
  it('raises the have-share', async () => {
    await renderRecipe();
    await pressButton(/^Garlic/);

    await pressButton('I have this');

    expect(screen.getByText('You have 4 of 5 · 80%')).toBeOnTheScreen();
  });

  it('adds both names to the pantry, without the amount', async () => {
    const ingredients = [createIngredient('imifino', { englishName: 'wild greens' })];
    const { server } = await renderRecipe(createRecipe({ language: 'zu', ingredients }), {
      pantryItems: [],
    });
    await pressButton(/^Imifino/);

    await pressButton('I have this');

    expect(server.getRecords('pantryItems')).toMatchObject([
      { name: 'imifino', englishName: 'wild greens', quantityText: null },
    ]);
  });

  it('moves a listed ingredient from the shopping list to the pantry', async () => {
    const { server } = await renderRecipe(createRecipe(), {
      pantryItems: [],
      shoppingItems: [createShoppingItem('garlic')],
    });
    await pressButton(/^Garlic/);

    await pressButton('I have this');

    expect(server.getRecords('shoppingItems')).toEqual([]);
    expect(server.getRecords('pantryItems')).toMatchObject([{ name: 'garlic' }]);
  });

  it('reports a full pantry', async () => {
    const pantryItems = Array.from({ length: 200 }, (_, index) =>
      createPantryItem(`item ${index}`),
    );
    await renderRecipe(createRecipe(), { pantryItems });
    await pressButton(/^Garlic/);

    await pressButton('I have this');

    expect(screen.getByRole('alert', { name: /^Not added: garlic/ })).toBeOnTheScreen();
  });
});

describe('Add missing to list', () => {
  it('acceptance 6: lists both missing ingredients under their categories', async () => {
    await renderRecipe();

    await pressButton('Add missing to list');
    await pressButton('Back');
    await openTab('Shopping');

    const expectedLines = ['Fruit & veg', 'Garlic', 'Spices', 'Curry powder'];
    const lines = screen.getAllByText(new RegExp(`^(${expectedLines.join('|')})$`));
    expect(lines.map((line) => line.props.children)).toEqual(expectedLines);
  });

  it('acceptance 6: adds nothing on a second press', async () => {
    const { server } = await renderRecipe();
    await pressButton('Add missing to list');
    const shoppingItems = server.getRecords('shoppingItems');

    await pressButton('Add missing to list');

    expect(server.getRecords('shoppingItems')).toEqual(shoppingItems);
  });

  it.each([
    ['Added garlic and curry powder to your list.', []],
    ['Added curry powder to your list.', ['garlic']],
    ['Everything missing is already on your list.', ['garlic', 'curry powder']],
    [
      /^Added garlic to your list\. Not added: curry powder/,
      Array.from({ length: 199 }, (_, index) => `item ${index}`),
    ],
  ])('reports "%s"', async (expectedMessage, listedNames) => {
    await renderRecipe(createRecipe(), {
      shoppingItems: listedNames.map((name) => createShoppingItem(name)),
    });

    await pressButton('Add missing to list');

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  });

  it('reports that nothing is missing', async () => {
    await renderRecipe(createRecipe({ ingredients: [createIngredient('rice')] }));

    await pressButton('Add missing to list');

    expect(screen.getByRole('alert', { name: /^Nothing is missing/ })).toBeOnTheScreen();
  });
});
