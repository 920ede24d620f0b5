import {
  addDetectedItems,
  createBlankReviewItem,
  getRemainingItems,
  saveReviewItem,
  type ReviewItem,
} from './photoReview';
import { createPantryItem } from '../../test/factories';

const context = { language: 'zu', createId: () => 'new-id' } as const;

function createItem(name: string, fields: Partial<ReviewItem> = {}) {
  return {
    ...createBlankReviewItem(name),
    name,
    ...fields,
    englishName: fields.englishName ?? name,
  };
}

describe('addDetectedItems', () => {
  it.each([
    ['the same food', createItem('Eggs'), false],
    ['the same English name', createItem('amaqanda', { englishName: 'eggs' }), false],
    ['a leftover of the food', createItem('eggs', { isLeftover: true }), true],
    ['another food', createItem('eggplant'), true],
  ])('with egg in the pantry, sets isChecked for %s', (_case, detectedItem, expectedIsChecked) => {
    const items = addDetectedItems([], [detectedItem], [createPantryItem('egg')], context);

    expect(items).toMatchObject([{ isChecked: expectedIsChecked }]);
  });

  it.each([
    ['4', '4', '4'],
    ['4', '2', '4 + 2'],
    ['4', null, '4'],
    [null, '2', '2'],
  ])(
    'merges the quantities %p and %p into %p',
    (firstQuantity, secondQuantity, expectedQuantity) => {
      const items = [createItem('tomato', { quantityText: firstQuantity })];
      const detectedItems = [createItem('tomatoes', { quantityText: secondQuantity })];

      expect(addDetectedItems(items, detectedItems, [], context)).toMatchObject([
        { name: 'tomato', quantityText: expectedQuantity },
      ]);
    },
  );

  it('merges duplicates within one response', () => {
    const detectedItems = [createItem('lemon'), createItem('Lemons')];

    expect(addDetectedItems([], detectedItems, [], context)).toHaveLength(1);
  });

  it('leaves an unchecked item unchecked', () => {
    const items = [createItem('milk', { isChecked: false })];

    expect(addDetectedItems(items, [createItem('milk')], [], context)).toEqual(items);
  });
});

describe('saveReviewItem', () => {
  const eggs = createItem('amaqanda', { englishName: 'eggs', quantityText: '6', isChecked: false });

  it.each([
    ['Amaqanda', 'eggs'],
    ['amazambane', null],
  ])('after a rename to %s has the englishName %p', (name, expectedEnglishName) => {
    const items = saveReviewItem([eggs], eggs, { ...eggs, name }, 'zu');

    expect(items).toMatchObject([{ name, englishName: expectedEnglishName }]);
  });

  it('checks the edited item', () => {
    const items = saveReviewItem([eggs], eggs, { ...eggs, quantityText: '12' }, 'zu');

    expect(items).toEqual([{ ...eggs, quantityText: '12', isChecked: true }]);
  });

  it('merges a renamed item into its duplicate', () => {
    const onions = createItem('onions', { quantityText: '2' });

    const items = saveReviewItem([eggs, onions], onions, { ...onions, name: 'eggs' }, 'zu');

    expect(items).toEqual([{ ...eggs, quantityText: '6 + 2', isChecked: true }]);
  });

  it('concatenates an equal quantity that the user typed', () => {
    const items = saveReviewItem([eggs], createBlankReviewItem('new-id'), eggs, 'zu');

    expect(items).toMatchObject([{ quantityText: '6 + 6' }]);
  });
});

describe('getRemainingItems', () => {
  it('returns the rejected items, then the unchecked ones', () => {
    const unchecked = createItem('milk', { isChecked: false });
    const rejected = createItem('rice');
    const rejections = [{ entry: rejected, reason: 'limit_reached' } as const];

    const items = getRemainingItems([unchecked, createItem('eggs'), rejected], rejections, 'en');

    expect(items).toEqual([rejected, unchecked]);
  });
});
