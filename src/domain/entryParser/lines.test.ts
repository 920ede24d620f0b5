import { parseIngredientEntries } from '../ingredientEntry';

const EXPECTED_ENTRIES = [
  { name: 'eggs', quantityText: '6', isLeftover: false },
  { name: 'milk', quantityText: '2 l', isLeftover: false },
  { name: 'rice', quantityText: null, isLeftover: false },
];

describe('pasted lists', () => {
  it.each([
    '- 6 eggs\r\n* 2 l milk\r\n• rice',
    '- [ ] 6 eggs\n- [x] 2 l milk\n☐ rice',
    '\uF0B7\t6 eggs\no\t2 l milk\n✅ rice',
    '1. 6 eggs\n2) 2 l milk\n3.rice',
    'a) 6 eggs\nb) 2 l milk\nc) rice',
    '(1) 6 eggs\n(2) 2 l milk\n(3) rice',
    '١- 6 eggs\n٢- 2 l milk\n٣- rice',
    '1️⃣ 6 eggs\n2️⃣ 2 l milk\n③ rice',
  ])('removes the list markers of %j', (text) => {
    expect(parseIngredientEntries(text)).toEqual(EXPECTED_ENTRIES);
  });

  it.each([
    '- 6 eggs - 2 l milk - rice',
    '* 6 eggs * 2 l milk * rice',
    '• 6 eggs • 2 l milk • rice',
    '1. 6 eggs 2. 2 l milk 3. rice',
  ])('splits %j, which lost its line breaks', (text) => {
    expect(parseIngredientEntries(text)).toEqual(EXPECTED_ENTRIES);
  });

  it.each([
    '[12/03/2026, 18:04:11] Thandi: 6 eggs\n[18:05, 12/03/2026] Ma: 2 l milk, rice',
    '3/12/26, 6:04\u202FPM - Thandi M: 6 eggs, 2 l milk, rice',
    'Thandi, [12.03.2026 18:04]\n6 eggs\n2 l milk\nrice',
    '```text\n**eggs:** 6\n_2 l_ milk\n~~rice~~\n```',
    '\uFEFF6\u00A0eggs\u200E\n2\u2009l milk\u200B\nrice\nhttps://example.com/list',
  ])('removes the chat and Markdown syntax of %j', (text) => {
    expect(parseIngredientEntries(text)).toEqual(EXPECTED_ENTRIES);
  });

  it.each([
    'Shopping list\n6 eggs\n2 l milk\nrice',
    'For Sunday:\n6 eggs\n2 l milk\n\n## Dry goods\nrice',
    'Weekend braai 🔥\n\n- 6 eggs\n- 2 l milk\n- rice',
    'This week\n=========\n6 eggs\n2 l milk\nrice',
    'Fridge: 6 eggs, 2 l milk. Pantry: rice.',
    'Thandi: 6 eggs, 2 l milk, rice',
  ])('removes the headings of %j', (text) => {
    expect(parseIngredientEntries(text)).toEqual(EXPECTED_ENTRIES);
  });

  it.each([
    'Item\tQty\tUnit\tShop\neggs\t6\nmilk\t2\tl\nrice\t\t',
    '6\t\teggs\n2\tl\tmilk\n\t\trice',
    '| Item | Qty |\n|---|---|\n| eggs | 6 |\n| milk | 2 l |\n| rice | |',
    '"6 eggs","2 l milk","rice"',
  ])('reads the table %j', (text) => {
    expect(parseIngredientEntries(text)).toEqual(EXPECTED_ENTRIES);
  });

  it.each([
    ['eggs\n- milk\n- rice', ['eggs', 'milk', 'rice']],
    ['2 kohlrabi\n- milk\n- rice', ['kohlrabi', 'milk', 'rice']],
    ['fruit\nmilk', ['fruit', 'milk']],
    ['eggs, spices:\ncumin', ['eggs', 'spices', 'cumin']],
    ['kohlrabi: 2, milk: 1 l', ['kohlrabi', 'milk']],
    ['milk: full cream', ['milk: full cream']],
    ['groceries', ['groceries']],
  ])('does not take an item of %j for a heading', (text, expectedNames) => {
    expect(parseIngredientEntries(text).map(({ name }) => name)).toEqual(expectedNames);
  });

  it('reads numbers that do not count from 1 as quantities', () => {
    expect(parseIngredientEntries('6 - eggs\n2 - onions')).toMatchObject([
      { quantityText: '6' },
      { quantityText: '2' },
    ]);
  });
});
