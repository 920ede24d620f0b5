import { parseIngredientEntries } from '../ingredientEntry';

describe('item boundaries', () => {
  it.each([
    '6 eggs;2 l milk;rice;',
    '6 eggs / 2 l milk / rice',
    '6 eggs + 2 l milk + rice',
    '6 eggs. 2 l milk. rice.',
    '6 eggs, 2 l milk and rice',
    'I have 6 eggs, 2 l of milk, and some rice please',
    '6 eggs 2 l milk & rice',
    'eggs 6 milk 2 l, rice',
    'eggs,6,milk,2,l,rice',
    '🥚 6 eggs 🥛 2 l milk 🍚 rice 👩🏽‍🍳',
    '6 🥚 eggs, milk 🥛 2 l, rice',
  ])('splits "%s"', (text) => {
    expect(parseIngredientEntries(text)).toEqual(parseIngredientEntries('6 eggs, 2 l milk, rice'));
  });

  it('does not split at a decimal comma', () => {
    expect(parseIngredientEntries('1,5 kg mince, rice')).toEqual([
      { name: 'mince', quantityText: '1,5 kg', isLeftover: false },
      { name: 'rice', quantityText: null, isLeftover: false },
    ]);
  });

  it.each([
    ['鸡蛋，牛奶、大米。', ['鸡蛋', '牛奶', '大米']],
    ['鸡蛋 牛奶和大米', ['鸡蛋', '牛奶', '大米']],
    ['卵と牛乳・さといも', ['卵', '牛乳', 'さといも']],
    ['ไข่ 6 ฟอง นม และข้าว', ['ไข่', 'นม', 'ข้าว']],
    ['بيض، حليب؛ أرز و خبز', ['بيض', 'حليب', 'أرز', 'خبز']],
    ['انڈے۔ دودھ', ['انڈے', 'دودھ']],
    ['अंडे और दूध। चावल', ['अंडे', 'दूध', 'चावल']],
    ['እንቁላል፣ ወተት።', ['እንቁላል', 'ወተት']],
    ['яйца и молоко', ['яйца', 'молоко']],
    ["eiers, melk en 'n ui", ['eiers', 'melk', 'ui']],
    ['du lait et des œufs', ['lait', 'œufs']],
  ])('splits "%s" as its language does', (text, expectedNames) => {
    expect(parseIngredientEntries(text).map(({ name }) => name)).toEqual(expectedNames);
  });

  it.each([
    ['salt and pepper', ['salt', 'pepper']],
    ['an onion and a carrot', ['onion', 'carrot']],
    ['mac and cheese and rice', ['mac and cheese', 'rice']],
    ['kohlrabi and brown bread', ['kohlrabi', 'brown bread']],
    ['six eggs two onions and half a cabbage', ['eggs', 'onions', 'cabbage']],
    ['chicken onion rice', ['chicken', 'onion', 'rice']],
    ['eggs milk and rice', ['eggs', 'milk', 'rice']],
    ['milk bread rice peanut butter', ['milk', 'bread', 'rice', 'peanut butter']],
  ])('splits the dictated list "%s"', (text, expectedNames) => {
    expect(parseIngredientEntries(text).map(({ name }) => name)).toEqual(expectedNames);
  });

  it.each([
    'mac and cheese',
    'half and half',
    'salt and vinegar chips',
    'red and green peppers',
    'M&Ms',
    "Mrs. Ball's chutney",
    'tuna w/ mayo',
    'peppers (red, green)',
    'onion, peeled and chopped',
    'lemon garlic butter',
    'beans soup',
    'vitamin E',
    'thon en boîte',
    'makrell i tomat',
    '澳洲和牛',
    "קוטג'",
    '🥚',
  ])('keeps "%s" as one name', (name) => {
    expect(parseIngredientEntries(name)).toEqual([{ name, quantityText: null, isLeftover: false }]);
  });
});
