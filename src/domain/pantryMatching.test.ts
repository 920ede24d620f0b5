import { createItemLookup, findPantryItem, isSameItem } from './pantryMatching';
import { createPantryItem } from '../../test/factories';

const ITEM_PAIRS = [
  ['en', { name: 'lemon' }, { name: 'Lemons' }, true],
  ['zu', { name: 'eggs' }, { name: 'amaqanda', englishName: 'egg' }, true],
  ['ja', { name: 'natto' }, { name: '納豆', englishName: 'natto' }, true],
  ['en', { name: 'brinjal' }, { name: 'Aubergine', englishName: 'aubergine' }, true],
  ['de', { name: 'Möhren' }, { name: 'Karotte' }, true],
  ['fr', { name: 'raisins' }, { name: 'raisins secs', englishName: 'raisins' }, false],
  ['en', { name: 'bread' }, { name: 'brown bread' }, false],
  ['en', { name: 'pepper' }, { name: 'peppers' }, false],
  ['ja', { name: '納豆', englishName: null }, { name: '味噌', englishName: null }, false],
];

describe('isSameItem', () => {
  it.each(ITEM_PAIRS)('%s: for %j and %j returns %s', (language, first, second, isSame) => {
    expect(isSameItem(first, second, language)).toBe(isSame);
  });
});

describe('createItemLookup', () => {
  it.each(ITEM_PAIRS)(
    '%s: agrees with isSameItem on %j and %j',
    (language, first, second, isSame) => {
      expect(createItemLookup([first], language)(second)).toEqual(isSame ? [first] : []);
    },
  );
});

describe('findPantryItem', () => {
  it.each([true, false])('finds the item whose isLeftover is %s', (isLeftover) => {
    const items = [createPantryItem('rice'), createPantryItem('rice', { isLeftover: true })];

    expect(findPantryItem(items, { name: 'Rice', isLeftover }, 'en')).toMatchObject({ isLeftover });
  });
});
