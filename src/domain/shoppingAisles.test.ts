import { AISLE_ORDER, groupByAisle } from './shoppingAisles';
import { createShoppingItem } from '../../test/factories';
import { categoryValues } from '../api/generated';

describe('shopping aisles', () => {
  it('cover every category of the API', () => {
    expect([...AISLE_ORDER].sort()).toEqual([...categoryValues].sort());
  });

  it('sort their items by name, ignoring case', () => {
    const [aisle] = groupByAisle(
      ['Rice', 'beans', 'Apple'].map((name) => createShoppingItem(name)),
    );

    expect(aisle?.items.map(({ name }) => name)).toEqual(['Apple', 'beans', 'Rice']);
  });
});
