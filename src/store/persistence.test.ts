import {
  createCookEvent,
  createGeneration,
  createPantryItem,
  createRecipe,
  createSavedRecipe,
  TEST_CREDENTIALS,
} from '../../test/factories';
import { createTestServices } from '../../test/testServices';
import {
  createSyncedSession,
  getPantryNames,
  openTestSession,
  putPantryItem,
  reopenSession,
} from '../../test/testSession';

const STATE_KEY = `threepot/${TEST_CREDENTIALS.userId}/state`;

function getRecipeKey(recipeId: string) {
  return `threepot/${TEST_CREDENTIALS.userId}/recipe/${recipeId}`;
}

describe('stored state', () => {
  it('is restored whole after a restart', async () => {
    const { session, services } = await createSyncedSession({ generations: [createGeneration()] });
    putPantryItem(session, createPantryItem('rice'));

    const reopenedSession = await reopenSession(session, services);

    expect(reopenedSession.store.getState()).toEqual(session.store.getState());
  });

  it('takes one write for an edit and its queue entry', async () => {
    const { session, services } = await createSyncedSession();
    await session.persistence.flush();
    const multiSet = jest.spyOn(services.storage, 'multiSet');

    putPantryItem(session, createPantryItem('rice'));
    await session.persistence.flush();

    expect(multiSet.mock.calls).toEqual([[[[STATE_KEY, expect.any(String)]]]]);
  });

  it('is not visible to another user', async () => {
    const { session, services } = await createSyncedSession({
      pantryItems: [createPantryItem('rice')],
    });
    await session.persistence.stop();

    const otherSession = await openTestSession(services, { ...TEST_CREDENTIALS, userId: 'other' });

    expect(getPantryNames(otherSession)).toEqual([]);
  });

  it.each(['{"version": 1', '{"version": 1, "state": {}}', 'null'])(
    'is reported as reset when it is %s',
    async (json) => {
      const services = createTestServices();
      services.storage.values.set(STATE_KEY, json);

      const session = await openTestSession(services);

      expect(session.status.getState().wasStorageReset).toBe(true);
    },
  );

  it('includes an edit whose write failed, after the next write', async () => {
    const { session, services } = await createSyncedSession();
    await session.persistence.flush();
    jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    putPantryItem(session, createPantryItem('rice'));
    await session.persistence.flush();

    putPantryItem(session, createPantryItem('milk'));

    expect(getPantryNames(await reopenSession(session, services))).toEqual(['rice', 'milk']);
  });

  it('keeps only the synced cook events that have a photo', async () => {
    const eventWithPhoto = createCookEvent(createRecipe(), { photoFileName: 'dish.jpg' });
    const { session, services } = await createSyncedSession({
      cookEvents: [createCookEvent(createRecipe()), eventWithPhoto],
    });

    const { store } = await reopenSession(session, services);

    expect(store.getState().records.cookEvents).toEqual([eventWithPhoto]);
  });
});

describe('stored recipes', () => {
  const oldRecipe = createRecipe();
  const oldGeneration = createGeneration({
    createdAt: '2026-01-01T00:00:00.000Z',
    recipes: [oldRecipe, createRecipe(), createRecipe()],
  });

  it.each([
    { newerCount: 19, savedRecipes: [], isStored: true },
    { newerCount: 20, savedRecipes: [], isStored: false },
    { newerCount: 20, savedRecipes: [createSavedRecipe(oldRecipe)], isStored: true },
  ])(
    'isStored is $isStored with $newerCount newer generations and $savedRecipes.length saved',
    async ({ newerCount, savedRecipes, isStored }) => {
      const { session, server, services } = await createSyncedSession({
        generations: [oldGeneration],
        savedRecipes,
      });
      for (let index = 0; index < newerCount; index++) server.addGeneration(createGeneration());

      await session.syncRecords();
      await session.persistence.flush();

      expect(services.storage.values.has(getRecipeKey(oldRecipe.id))).toBe(isStored);
    },
  );

  it('downloads a corrupt recipe again', async () => {
    const { session, services } = await createSyncedSession({ generations: [oldGeneration] });
    await session.persistence.stop();
    services.storage.values.set(getRecipeKey(oldRecipe.id), '{}');
    const reopenedSession = await openTestSession(services);

    await reopenedSession.syncRecords();

    expect(reopenedSession.store.getState().recipesById[oldRecipe.id]).toEqual(oldRecipe);
  });
});
