import { parseIngredientEntries } from './ingredientEntry';
import { addPantryEntries, getStaleLeftovers, sortPantryItems } from './pantry';
import { createPantryItem } from '../../test/factories';

const NOW = '2026-03-10T12:00:00.000Z';

describe('sortPantryItems', () => {
  it('puts leftovers first, then the newest', () => {
    const items = [
      createPantryItem('rice', { addedAt: '2026-03-02T00:00:00.000Z' }),
      createPantryItem('stew', { addedAt: '2026-03-01T00:00:00.000Z', isLeftover: true }),
      createPantryItem('milk', { addedAt: '2026-03-03T00:00:00.000Z' }),
    ];

    expect(sortPantryItems(items).map(({ name }) => name)).toEqual(['stew', 'milk', 'rice']);
  });

  it('restores the typed order of one batch', () => {
    const context = { language: 'en', now: NOW, createId: () => 'id' };
    const { edit } = addPantryEntries(
      [],
      parseIngredientEntries('rice, eggs, milk'),
      'typed',
      context,
    );

    const sortedItems = sortPantryItems(edit.upserts.reverse());

    expect(sortedItems.map(({ name }) => name)).toEqual(['rice', 'eggs', 'milk']);
  });
});

describe('getStaleLeftovers', () => {
  const staleFields = { isLeftover: true, addedAt: '2026-03-07T11:59:59.999Z' };

  it('returns a leftover that is more than three days old', () => {
    const item = createPantryItem('stew', staleFields);

    expect(getStaleLeftovers([item], NOW)).toEqual([item]);
  });

  it.each([
    ['is exactly three days old', { addedAt: '2026-03-07T12:00:00.000Z' }],
    ['was confirmed since', { freshnessConfirmedAt: '2026-03-09T12:00:00.000Z' }],
    ['is not a leftover', { isLeftover: false }],
  ])('omits an item that %s', (_, fields) => {
    const item = createPantryItem('stew', { ...staleFields, ...fields });

    expect(getStaleLeftovers([item], NOW)).toEqual([]);
  });
});
