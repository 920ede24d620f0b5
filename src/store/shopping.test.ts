import {
  addMissingIngredients,
  addToShoppingList,
  checkOffShoppingItem,
  editShoppingItem,
} from './shopping';
import {
  createIngredient,
  createPantryItem,
  createRecipe,
  createShoppingItem,
} from '../../test/factories';
import { createSyncedSession } from '../../test/testSession';
import { parseIngredientEntries } from '../domain/ingredientEntry';
import type { PantryItem, ShoppingItem } from '../domain/types';

const RECIPE_AMOUNT = { amount: '2 cloves', isRecipeAmount: true };
const TYPED_AMOUNT = { amount: '1 bulb', isRecipeAmount: false };
const FULL_LIST_NAMES = Array.from({ length: 200 }, (_, index) => `blend B${index}`);

async function createStore(shoppingItems: ShoppingItem[], pantryItems: PantryItem[] = []) {
  return (await createSyncedSession({ shoppingItems, pantryItems })).session.store;
}

describe('addMissingIngredients', () => {
  const recipe = createRecipe({
    language: 'zu',
    ingredients: [
      createIngredient('irayisi', { englishName: 'rice' }),
      createIngredient('usawoti', { englishName: 'salt' }),
      createIngredient('amaqanda', { englishName: 'eggs', amount: '3', category: 'dairy' }),
    ],
  });
  const pantryItems = [createPantryItem('rice')];

  it('adds what is neither in the pantry nor a staple, with its recipe', async () => {
    const store = await createStore([], pantryItems);

    addMissingIngredients(store, recipe);

    expect(store.getState().records.shoppingItems).toMatchObject([
      {
        name: 'amaqanda',
        amount: '3',
        isRecipeAmount: true,
        category: 'dairy',
        recipeTitle: recipe.title,
      },
    ]);
  });

  it('skips an ingredient that is listed in another language', async () => {
    const store = await createStore([createShoppingItem('Egg')], pantryItems);

    const result = addMissingIngredients(store, recipe);

    expect(result).toEqual({ addedNames: [], alreadyListedNames: ['Egg'], rejectedNames: [] });
    expect(store.getState().syncQueue.shoppingItems).toEqual([]);
  });

  it('rejects an ingredient past 200 items', async () => {
    const store = await createStore(
      FULL_LIST_NAMES.map((name) => createShoppingItem(name)),
      pantryItems,
    );

    expect(addMissingIngredients(store, recipe).rejectedNames).toEqual(['amaqanda']);
  });
});

describe('addToShoppingList', () => {
  it.each([
    ['concatenates typed amounts', TYPED_AMOUNT, '200 g garlic', { amount: '1 bulb + 200 g' }],
    [
      'replaces a recipe amount',
      RECIPE_AMOUNT,
      '200 g garlic',
      { amount: '200 g', isRecipeAmount: false },
    ],
    ['keeps the amount when none is typed', RECIPE_AMOUNT, 'Garlic', RECIPE_AMOUNT],
  ])('%s in a merge', async (_behavior, fields, text, expectedFields) => {
    const store = await createStore([createShoppingItem('garlic', fields)]);

    addToShoppingList(store, parseIngredientEntries(text));

    expect(store.getState().records.shoppingItems).toMatchObject([expectedFields]);
  });

  it('reports a merged amount that is truncated', async () => {
    const store = await createStore([createShoppingItem('milk', { amount: '1'.repeat(120) })]);

    const result = addToShoppingList(store, parseIngredientEntries('2 l milk'));

    expect(result.truncatedNames).toEqual(['milk']);
  });

  it('rejects a name over 60 code points', async () => {
    const store = await createStore([]);

    const result = addToShoppingList(store, parseIngredientEntries('a'.repeat(61)));

    expect(result.rejections).toMatchObject([{ reason: 'name_too_long' }]);
  });
});

describe('editShoppingItem', () => {
  const garlic = createShoppingItem('garlic', { ...RECIPE_AMOUNT, englishName: 'garlic' });
  const entry = { name: 'garlic', quantityText: garlic.amount, category: 'frozen' } as const;

  it.each([
    [{}, { category: 'frozen', isRecipeAmount: true }],
    [{ quantityText: '1 bulb' }, TYPED_AMOUNT],
    [{ name: 'onion' }, { englishName: 'onions' }],
  ])('with the changes %j sets %j', async (changes, expectedFields) => {
    const store = await createStore([garlic]);

    editShoppingItem(store, garlic, { ...entry, ...changes });

    expect(store.getState().records.shoppingItems).toMatchObject([expectedFields]);
  });

  it('merges an item that is renamed to a duplicate', async () => {
    const store = await createStore([garlic, createShoppingItem('onions', { amount: '2' })]);

    editShoppingItem(store, garlic, { ...entry, name: 'onion', quantityText: '1' });

    expect(store.getState().records.shoppingItems).toMatchObject([
      { name: 'onions', amount: '2 + 1' },
    ]);
  });
});

describe('checkOffShoppingItem', () => {
  it.each([
    [TYPED_AMOUNT, '1 bulb'],
    [RECIPE_AMOUNT, null],
  ])('converts %j to quantityText %j', async (fields, expectedQuantity) => {
    const item = createShoppingItem('garlic', fields);
    const store = await createStore([item]);

    checkOffShoppingItem(store, item.id);

    expect(store.getState().records.pantryItems).toMatchObject([
      { quantityText: expectedQuantity },
    ]);
  });

  it('merges into a duplicate when the pantry is full', async () => {
    const item = createShoppingItem('blend B7');
    const store = await createStore(
      [item],
      FULL_LIST_NAMES.map((name) => createPantryItem(name)),
    );

    expect(checkOffShoppingItem(store, item.id)?.mergedNames).toEqual(['blend B7']);
  });

  it('ignores a second call for the same item', async () => {
    const item = createShoppingItem('garlic', TYPED_AMOUNT);
    const store = await createStore([item]);
    checkOffShoppingItem(store, item.id);

    checkOffShoppingItem(store, item.id);

    expect(store.getState().records.pantryItems).toMatchObject([{ quantityText: '1 bulb' }]);
  });

  it('restores every field of both records on Undo', async () => {
    const shoppingItem = createShoppingItem('garlic', { ...TYPED_AMOUNT, recipeTitle: 'Curry' });
    const pantryItem = createPantryItem('garlic', { quantityText: '3 cloves' });
    const store = await createStore([shoppingItem], [pantryItem]);
    const result = checkOffShoppingItem(store, shoppingItem.id);

    result?.undo();

    expect(store.getState().records).toMatchObject({
      shoppingItems: [{ ...shoppingItem, updatedAt: expect.any(String) }],
      pantryItems: [{ ...pantryItem, updatedAt: expect.any(String) }],
    });
  });
});
