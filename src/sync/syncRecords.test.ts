import {
  createEntitlement,
  createGeneration,
  createPantryItem,
  createRecipe,
  createSavedRecipe,
} from '../../test/factories';
import { createSyncedSession, getPantryNames, putPantryItem } from '../../test/testSession';
import { applyServerData } from '../store/serverData';
import { countUnsyncedChanges } from '../store/userState';

const rice = createPantryItem('rice', {
  updatedAt: '2027-01-01T00:00:00.000Z',
  addedAt: '2027-01-01T00:00:00.000Z',
  quantityText: '1 kg',
});

describe('the sync queue', () => {
  it('drops an acknowledged change', async () => {
    const { session } = await createSyncedSession();
    putPantryItem(session, rice);

    await session.syncRecords();

    expect(countUnsyncedChanges(session.store.getState())).toBe(0);
  });

  it('keeps a change whose response was lost', async () => {
    const { session, server } = await createSyncedSession();
    putPantryItem(session, rice);
    server.dropResponses('PUT /sync');

    await Promise.allSettled([session.syncRecords()]);

    expect(countUnsyncedChanges(session.store.getState())).toBe(1);
  });

  it('keeps an edit made while the request is in flight', async () => {
    const { session, server } = await createSyncedSession();
    putPantryItem(session, rice);
    const deliverResponses = server.delayResponses('PUT /sync');
    const sync = session.syncRecords();
    await jest.advanceTimersByTimeAsync(0);

    putPantryItem(session, { ...rice, name: 'brown rice' });
    deliverResponses();
    await sync;

    expect(session.store.getState().syncQueue.pantryItems).toMatchObject([{ name: 'brown rice' }]);
  });

  it('uploads a rejected change once the server accepts it', async () => {
    const { session, server } = await createSyncedSession();
    putPantryItem(session, rice);
    const restoreHandler = server.rejectPantryChanges();
    await session.syncRecords();
    restoreHandler();

    await session.syncRecords();

    expect(server.getRecords('pantryItems')).toMatchObject([{ name: 'rice' }]);
  });
});

describe('a pull', () => {
  it('replaces a local edit with a later write', async () => {
    const { session, server } = await createSyncedSession({ pantryItems: [rice] });
    putPantryItem(session, { ...rice, name: 'brown rice' });
    jest.advanceTimersByTime(1_000);
    server.putRecords({ pantryItems: [createPantryItem('wild rice', { id: rice.id })] });

    await session.syncRecords();

    expect(getPantryNames(session)).toEqual(['wild rice']);
  });

  it('merges duplicate pantry items into the oldest', async () => {
    const { session, server } = await createSyncedSession();
    putPantryItem(session, createPantryItem('Rice', { quantityText: '500 g' }));
    server.putRecords({ pantryItems: [rice] });

    await session.syncRecords();

    expect(session.store.getState().records.pantryItems).toMatchObject([
      { id: rice.id, quantityText: '1 kg + 500 g' },
    ]);
  });

  it('uploads a merge of duplicates in the same sync', async () => {
    const { session, server } = await createSyncedSession();
    server.putRecords({ pantryItems: [rice, createPantryItem('Rice')] });

    await session.syncRecords();

    expect(server.getRecords('pantryItems')).toMatchObject([{ id: rice.id }]);
  });

  it('requests the next page while hasMore is true', async () => {
    const { session, server } = await createSyncedSession();
    const handleSync = server.getHandler('PUT /sync');
    const restoreHandler = server.setHandler('PUT /sync', (body, config) => {
      const firstPage = { ...(handleSync(body, config) as object), hasMore: true };
      server.putRecords({ pantryItems: [rice] });
      restoreHandler();
      return firstPage;
    });

    await session.syncRecords();

    expect(getPantryNames(session)).toEqual(['rice']);
  });

  it('stores a recipe that another phone saved', async () => {
    const recipe = createRecipe();
    const { session, server } = await createSyncedSession({ recipes: [recipe] });
    server.putRecords({ savedRecipes: [createSavedRecipe(recipe)] });

    await session.syncRecords();

    expect(session.store.getState().recipesById[recipe.id]).toEqual(recipe);
  });

  it('clears pendingGenerationId when that generation arrives', async () => {
    const generation = createGeneration();
    const { session, server } = await createSyncedSession();
    session.store.setState({ pendingGenerationId: generation.id });
    server.addGeneration(generation);

    await session.syncRecords();

    expect(session.store.getState().pendingGenerationId).toBeNull();
  });

  it('ignores an entitlement with a lower revision', async () => {
    const entitlement = createEntitlement({ remainingCount: 2, revision: 100 });
    const { session } = await createSyncedSession();
    session.store.setState((state) => applyServerData(state, { entitlement }));

    await session.syncRecords();

    expect(session.store.getState().entitlement).toEqual(entitlement);
  });
});
