import { addToPantry, confirmLeftoversFresh, editPantryItem } from './pantry';
import { createPantryItem } from '../../test/factories';
import { createSyncedSession } from '../../test/testSession';
import { parseIngredientEntries } from '../domain/ingredientEntry';
import { getStaleLeftovers } from '../domain/pantry';
import type { PantryItem } from '../domain/types';

async function createStore(pantryItems: PantryItem[], ingredientHistory: string[] = []) {
  const { store } = (await createSyncedSession({ pantryItems })).session;
  store.setState({ ingredientHistory });
  return store;
}

describe('ingredientHistory', () => {
  it('has the accepted names first, without duplicates', async () => {
    const store = await createStore([], ['samp', 'rice']);

    addToPantry(store, parseIngredientEntries(`rice, 6 eggs, ${'a'.repeat(61)}`), 'typed');

    expect(store.getState().ingredientHistory).toEqual(['rice', 'eggs', 'samp']);
  });

  it('drops the oldest name past 300', async () => {
    const history = Array.from({ length: 300 }, (_, index) => `name ${index}`);
    const store = await createStore([], history);

    addToPantry(store, parseIngredientEntries('rice'), 'photo');

    expect(store.getState().ingredientHistory).toEqual(['rice', ...history.slice(0, -1)]);
  });

  it('is restored by Undo', async () => {
    const store = await createStore([], ['samp']);
    const { undo } = addToPantry(store, parseIngredientEntries('chiken'), 'typed');

    undo();

    expect(store.getState().ingredientHistory).toEqual(['samp']);
  });

  it('follows a rename', async () => {
    const item = createPantryItem('chiken');
    const store = await createStore([item], ['chiken']);

    editPantryItem(store, item, { ...item, name: 'chicken' });

    expect(store.getState().ingredientHistory).toEqual(['chicken']);
  });
});

describe('confirmLeftoversFresh', () => {
  it('leaves only the other leftovers stale', async () => {
    const fields = { isLeftover: true, addedAt: '2027-01-01T12:00:00.000Z' };
    const stew = createPantryItem('stew', fields);
    const store = await createStore([stew, createPantryItem('rice', fields)]);

    confirmLeftoversFresh(store, [stew.id]);

    const { pantryItems } = store.getState().records;
    expect(getStaleLeftovers(pantryItems, store.getEditContext().now)).toMatchObject([
      { name: 'rice' },
    ]);
  });
});
