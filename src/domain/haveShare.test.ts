import { calculateHaveShare, findSupplyingItem, hasIngredient } from './haveShare';
import { createIngredient, createPantryItem, createRecipe } from '../../test/factories';

describe('calculateHaveShare', () => {
  it('matches no part of a name', () => {
    const names = ['eggplant', 'watermelon', 'unsalted butter', 'sesame oil'];
    const recipe = createRecipe({ ingredients: names.map((name) => createIngredient(name)) });

    expect(calculateHaveShare(recipe, [createPantryItem('egg')])).toEqual({
      haveCount: 0,
      totalCount: 4,
      percentage: 0,
    });
  });

  it('matches an isiZulu recipe to an English pantry', () => {
    const pantryItems = ['Eggs', 'onion', 'chicken thighs', 'milk'].map((name) =>
      createPantryItem(name),
    );
    const recipe = createRecipe({
      language: 'zu',
      ingredients: [
        createIngredient('amaqanda', { englishName: 'egg' }),
        createIngredient('u-anyanisi', { englishName: 'onions' }),
        createIngredient('inkukhu', { englishName: 'chicken', pantryItemName: 'chicken thighs' }),
        createIngredient('usawoti', { englishName: 'salt' }),
        createIngredient('utamatisi', { englishName: 'tomato' }),
        createIngredient('ubisi lukakhukhunathi', { englishName: 'coconut milk' }),
      ],
    });

    expect(calculateHaveShare(recipe, pantryItems)).toEqual({
      haveCount: 4,
      totalCount: 6,
      percentage: 67,
    });
  });

  it('returns 0% for a recipe without ingredients', () => {
    expect(calculateHaveShare(createRecipe({ ingredients: [] }), []).percentage).toBe(0);
  });
});

describe('hasIngredient', () => {
  it.each([
    'Water',
    'boiling water',
    'salt, to taste',
    'fine sea salt',
    'cooking oil',
    'vegetable oil (for frying)',
  ])('counts "%s" as a staple', (name) => {
    expect(hasIngredient(createIngredient(name), [], 'en')).toBe(true);
  });

  it.each([
    'sesame oil',
    'olive oil',
    'coconut water',
    'water chestnuts',
    'garlic salt',
    'salt and pepper',
    'ice',
  ])('does not count "%s" as a staple', (name) => {
    expect(hasIngredient(createIngredient(name), [], 'en')).toBe(false);
  });

  it('is false once the item in pantryItemName is gone', () => {
    const ingredient = createIngredient('chicken', { pantryItemName: 'chicken thighs' });

    expect(hasIngredient(ingredient, [createPantryItem('rice')], 'en')).toBe(false);
  });
});

describe('findSupplyingItem', () => {
  it('prefers the item in pantryItemName', () => {
    const items = [createPantryItem('rice'), createPantryItem('basmati')];
    const ingredient = createIngredient('rice', { pantryItemName: 'basmati' });

    expect(findSupplyingItem(ingredient, items, 'en')).toBe(items[1]);
  });

  it('prefers a leftover to an item of the same name', () => {
    const items = [createPantryItem('rice'), createPantryItem('rice', { isLeftover: true })];

    expect(findSupplyingItem(createIngredient('rice'), items, 'en')).toBe(items[1]);
  });

  it('matches a synonym', () => {
    const item = createPantryItem('mince');

    expect(findSupplyingItem(createIngredient('ground beef'), [item], 'en')).toBe(item);
  });

  it('returns undefined for a staple that is not in the pantry', () => {
    expect(findSupplyingItem(createIngredient('salt'), [], 'en')).toBeUndefined();
  });
});
