import * as fc from 'fast-check';

import { mergeDuplicatePantryItems } from './pantryMerge';
import { createPantryItem } from '../../test/factories';

const PROPERTY_OPTIONS = { seed: 3, numRuns: 300 };
const EARLIER = '2026-03-01T00:00:00.000Z';
const LATER = '2026-03-02T00:00:00.000Z';

const pantries = fc
  .array(
    fc.record({
      name: fc.constantFrom('egg', 'Eggs', 'amaqanda', '卵', 'rice', 'pepper', 'peppers'),
      englishName: fc.constantFrom(null, null, 'eggs', 'rice'),
      isLeftover: fc.boolean(),
      addedAt: fc.constantFrom(EARLIER, LATER),
    }),
  )
  .map((records) =>
    records.map((fields, index) =>
      createPantryItem(fields.name, { ...fields, id: `id-${index}`, quantityText: `${index}` }),
    ),
  );

function applyMerge(items) {
  const { upserts, deletedIds } = mergeDuplicatePantryItems(items, 'en');
  return items
    .filter(({ id }) => !deletedIds.includes(id))
    .map((item) => upserts.find(({ id }) => id === item.id) ?? item);
}

describe('mergeDuplicatePantryItems', () => {
  it('merges into the oldest item and edits no other', () => {
    const newerItem = createPantryItem('amaqanda', {
      englishName: 'eggs',
      quantityText: '2',
      addedAt: LATER,
    });
    const olderItem = createPantryItem('egg', { quantityText: '6', addedAt: EARLIER });

    const edit = mergeDuplicatePantryItems([newerItem, createPantryItem('rice'), olderItem], 'en');

    expect(edit).toMatchObject({
      upserts: [{ id: olderItem.id, name: 'egg', englishName: 'eggs', quantityText: '6 + 2' }],
      deletedIds: [newerItem.id],
    });
  });

  it('keeps a leftover apart from an item that is not one', () => {
    const items = [createPantryItem('rice'), createPantryItem('rice', { isLeftover: true })];

    expect(mergeDuplicatePantryItems(items, 'en')).toEqual({ upserts: [], deletedIds: [] });
  });

  it('returns the same edit for any order of items', () => {
    const orderPairs = pantries.chain((items) =>
      fc.tuple(fc.constant(items), fc.shuffledSubarray(items, { minLength: items.length })),
    );
    const property = fc.property(orderPairs, ([items, shuffledItems]) => {
      expect(mergeDuplicatePantryItems(shuffledItems, 'en')).toEqual(
        mergeDuplicatePantryItems(items, 'en'),
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('is idempotent', () => {
    const property = fc.property(pantries.map(applyMerge), (mergedItems) => {
      expect(mergeDuplicatePantryItems(mergedItems, 'en')).toEqual({ upserts: [], deletedIds: [] });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps every quantity exactly once', () => {
    const property = fc.property(pantries, (items) => {
      const quantities = applyMerge(items).flatMap((item) => item.quantityText.split(' + '));

      expect(quantities.sort()).toEqual(items.map((item) => item.quantityText).sort());
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
