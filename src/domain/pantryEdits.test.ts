import * as fc from 'fast-check';

import { parseIngredientEntries } from './ingredientEntry';
import { addPantryEntries, updatePantryItem } from './pantryEdits';
import { MAX_ITEM_COUNT, validateEntry } from './pantryLimits';
import { createPantryItem } from '../../test/factories';

const NOW = '2026-03-10T12:00:00.000Z';
const context = { language: 'en', now: NOW, createId: () => 'new-id' };

function createEntry(name, fields) {
  return { name, quantityText: null, isLeftover: false, ...fields };
}

function createItems(itemCount) {
  return Array.from({ length: itemCount }, (_, index) => createPantryItem(`food${index}`));
}

function addText(items, text) {
  return addPantryEntries(items, parseIngredientEntries(text), 'typed', context);
}

describe('addPantryEntries', () => {
  it('creates a sanitized item with the English name from the catalogue', () => {
    const entry = createEntry(' Milch\u200B', { quantityText: ' ' });

    const { edit } = addPantryEntries([], [entry], 'photo', { ...context, language: 'de' });

    expect(edit.upserts).toEqual([
      {
        id: 'new-id',
        name: 'Milch',
        englishName: 'milk',
        quantityText: null,
        isLeftover: false,
        source: 'photo',
        addedAt: NOW,
        freshnessConfirmedAt: null,
      },
    ]);
  });

  it.each([
    ['lemon', '3 Lemons'],
    ['cookie', '3 cookies'],
  ])('concatenates quantityText when "%s" matches "%s"', (name, text) => {
    const item = createPantryItem(name, { quantityText: '1' });

    expect(addText([item], text)).toMatchObject({
      edit: { upserts: [{ id: item.id, name, quantityText: '1 + 3' }] },
      addedNames: [],
      mergedNames: [name],
    });
  });

  it('merges duplicates within one batch', () => {
    expect(addText([], '1 egg, 2 eggs, 3 Eggs').edit.upserts).toMatchObject([
      { name: 'egg', quantityText: '1 + 2 + 3' },
    ]);
  });

  it('merges a detected item by englishName', () => {
    const entry = createEntry('amaqanda', { englishName: 'egg' });

    const result = addPantryEntries([createPantryItem('eggs')], [entry], 'photo', context);

    expect(result.mergedNames).toEqual(['eggs']);
  });

  it('does not merge a leftover into an item that is not one', () => {
    expect(addText([createPantryItem('rice')], 'leftover rice').addedNames).toEqual(['rice']);
  });

  it('adds up to the limit, then only merges', () => {
    expect(addText(createItems(MAX_ITEM_COUNT - 1), 'rice, milk, 2 kg rice')).toMatchObject({
      addedNames: ['rice'],
      mergedNames: ['rice'],
      rejections: [{ entry: createEntry('milk'), reason: 'limit_reached' }],
    });
  });

  it('rejects a name that is too long and adds the other entries', () => {
    expect(addText([], `${'x'.repeat(61)}, rice`)).toMatchObject({
      addedNames: ['rice'],
      rejections: [{ reason: 'name_too_long' }],
    });
  });

  it('reports a quantity that lost its oldest parts', () => {
    const item = createPantryItem('rice', { quantityText: 'x'.repeat(120) });

    expect(addText([item], '2 kg rice').truncatedNames).toEqual(['rice']);
  });

  it('ignores a blank name', () => {
    expect(addPantryEntries([], [createEntry(' ')], 'photo', context).edit.upserts).toEqual([]);
  });
});

describe('addPantryEntries near the limits', () => {
  const items = createItems(MAX_ITEM_COUNT - 2);
  const entryLists = fc.array(
    fc.record({
      name: fc.constantFrom(
        'egg',
        'Eggs',
        'rice',
        'milk',
        'food0',
        '🥚'.repeat(60),
        'x'.repeat(61),
      ),
      quantityText: fc.integer({ min: 1, max: 130 }).map((length) => '9'.repeat(length)),
      isLeftover: fc.boolean(),
    }),
  );

  function assertForAnyEntries(assertResult) {
    const property = fc.property(entryLists, (entries) =>
      assertResult(addPantryEntries(items, entries, 'typed', context), entries),
    );
    fc.assert(property, { seed: 3 });
  }

  it('never exceeds the item limit', () => {
    assertForAnyEntries(({ edit }) => {
      expect(edit.upserts.filter(({ id }) => id === 'new-id').length).toBeLessThanOrEqual(2);
    });
  });

  it('never exceeds a length limit', () => {
    assertForAnyEntries(({ edit }) => {
      expect(edit.upserts.filter(validateEntry)).toEqual([]);
    });
  });

  it('stores or rejects every quantity, or else reports a truncation', () => {
    assertForAnyEntries(({ edit, rejections, truncatedNames }, entries) => {
      const storedCount = edit.upserts.flatMap((item) => item.quantityText.split(' + ')).length;

      expect(storedCount + rejections.length < entries.length).toBe(truncatedNames.length > 0);
    });
  });
});

describe('updatePantryItem', () => {
  const natto = createPantryItem('納豆', { englishName: 'natto', quantityText: '2' });
  const eggs = createPantryItem('eggs', { quantityText: '6' });

  function updateNatto(name, fields) {
    return updatePantryItem([natto, eggs], natto.id, createEntry(name, fields), context);
  }

  it.each([
    ['納豆', 'natto'],
    ['brinjal', 'eggplant'],
    ['味噌', null],
  ])('for the name "%s" sets englishName to %j', (name, englishName) => {
    expect(updateNatto(name).edit.upserts).toMatchObject([{ id: natto.id, name, englishName }]);
  });

  it('replaces quantityText', () => {
    expect(updateNatto('納豆', { quantityText: '3' }).edit.upserts[0].quantityText).toBe('3');
  });

  it('merges a renamed item into its duplicate', () => {
    expect(updateNatto('Egg', { quantityText: '2' })).toMatchObject({
      edit: { upserts: [{ id: eggs.id, quantityText: '6 + 2' }], deletedIds: [natto.id] },
      mergedNames: ['eggs'],
    });
  });

  it('counts the age of a new leftover from now', () => {
    expect(updateNatto('納豆', { isLeftover: true }).edit.upserts[0].addedAt).toBe(NOW);
  });

  it('rejects a quantity that is too long', () => {
    expect(updateNatto('納豆', { quantityText: '9'.repeat(121) }).rejections).toMatchObject([
      { reason: 'quantity_too_long' },
    ]);
  });

  it.each([' ', 'x'.repeat(61)])('makes no edit for the name "%s"', (name) => {
    expect(updateNatto(name).edit).toEqual({});
  });

  it('adds an item again if it was deleted meanwhile', () => {
    expect(updatePantryItem([], eggs.id, createEntry('eggs'), context).addedNames).toEqual([
      'eggs',
    ]);
  });
});
