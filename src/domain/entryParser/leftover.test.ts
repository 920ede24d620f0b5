import { parseIngredientEntries } from '../ingredientEntry';

describe('leftovers', () => {
  it.each([
    ['Leftover rice', 'rice'],
    ['left-over stew', 'stew'],
    ['rice (leftover)', 'rice'],
    ['rice, left over', 'rice'],
    ['pizza leftovers', 'pizza'],
    ['leftover: pap', 'pap'],
    ['last night’s curry', 'curry'],
    ["yesterday's pizza", 'pizza'],
    ['leftover rice from last night', 'rice'],
    ['irayisi elisele', 'irayisi'],
    ['oorskietrys', 'rys'],
    ['Reste vom Braten', 'Braten'],
    ['Gulaschreste', 'Gulasch'],
    ['sobras de arroz', 'arroz'],
    ['un reste de riz', 'riz'],
    ['riso avanzato', 'riso'],
    ['restje pasta', 'pasta'],
    ['arroz que sobrou', 'arroz'],
  ])('flags "%s"', (text, name) => {
    expect(parseIngredientEntries(text)).toEqual([{ name, quantityText: null, isLeftover: true }]);
  });

  it.each([
    'leftover 2 cups rice',
    '2 cups of leftover rice',
    'rice (2 cups, leftover)',
    'rice, 2 cups, leftover',
  ])('reads the flag and the quantity of "%s"', (text) => {
    expect(parseIngredientEntries(text)).toEqual([
      { name: 'rice', quantityText: '2 cups', isLeftover: true },
    ]);
  });

  it('reads "leftovers" alone as an item', () => {
    expect(parseIngredientEntries('eggs, leftovers')).toMatchObject([
      { name: 'eggs', isLeftover: false },
      { name: 'leftovers', isLeftover: true },
    ]);
  });

  it('flags the items under a "Leftovers" heading up to a blank line', () => {
    const entries = parseIngredientEntries('Leftovers:\n\n- rice\n- stew\n\neggs');

    expect(entries.map(({ isLeftover }) => isLeftover)).toEqual([true, true, false]);
  });
});
