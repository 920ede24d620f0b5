import { getCategory, getIngredientIllustration } from './classification';

const NAMES = [
  ['en', 'eggs', 'dairy', 'egg'],
  ['en', 'brown bread', 'bakery', 'bread'],
  ['en', 'cooked rice', 'pantry', 'rice'],
  ['en', 'cherry tomatoes', 'produce', 'tomato'],
  ['en', 'crunchy peanut butter', 'pantry', 'peanuts'],
  ['en', 'cashew butter', 'pantry', 'jar'],
  ['en', 'butter beans', 'pantry', 'beans'],
  ['en', 'coffee beans', 'pantry', 'coffee'],
  ['en', 'apple cider vinegar', 'pantry', 'jar'],
  ['en', 'onion powder', 'spices', 'salt'],
  ['en', 'white pepper', 'spices', 'salt'],
  ['en', 'yellow pepper', 'produce', 'bell-pepper'],
  ['en', 'chicken stock cubes', 'pantry', 'jar'],
  ['en', 'salmon steaks', 'meat_fish', 'fish'],
  ['en', 'tuna in olive oil', 'pantry', 'fish'],
  ['en', 'onion, chopped', 'produce', 'onion'],
  ['en', 'frozen spinach', 'frozen', 'leafy-green'],
  ['en', 'tinned peaches', 'pantry', 'peach'],
  ['en', 'dried thyme', 'spices', 'herb'],
  ['en', 'beetroot', 'produce', 'basket'],
  ['en', 'egg timer', 'other', 'basket'],
  ['de', 'frische Milch', 'dairy', 'milk'],
  ['fr', 'pommes de terre nouvelles', 'produce', 'potato'],
  ['fr', 'jus de pomme', 'other', 'juice'],
  ['fr', 'apple juice', 'other', 'juice'],
  ['zu', 'isinkwa esinsundu', 'bakery', 'bread'],
].map(([language, name, category, illustration]) => ({ language, name, category, illustration }));

describe('getCategory', () => {
  it.each(NAMES)('$language: puts $name in $category', ({ language, name, category }) => {
    expect(getCategory({ name, englishName: null }, language)).toBe(category);
  });

  it('uses englishName for a language that the catalogue lacks', () => {
    expect(getCategory({ name: '牛乳', englishName: 'whole milk' }, 'ja')).toBe('dairy');
  });
});

describe('getIngredientIllustration', () => {
  it.each(NAMES)('$language: shows $name as $illustration', ({ language, name, illustration }) => {
    expect(getIngredientIllustration({ name, englishName: null }, language)).toBe(illustration);
  });

  it.each([
    ['its own picture before that of its category', { name: 'peas', category: 'frozen' }, 'peas'],
    ['the picture of the given category', { name: 'sumac', category: 'spices' }, 'salt'],
    ['the own picture of a leftover', { name: 'rice', isLeftover: true }, 'rice'],
    ['a pot for an unknown leftover', { name: 'moussaka', isLeftover: true }, 'stew'],
  ])('returns %s', (_, item, expectedIllustration) => {
    expect(getIngredientIllustration(item, 'en')).toBe(expectedIllustration);
  });
});
