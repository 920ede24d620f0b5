import { generateIdeas } from './generateIdeas';
import type { UserSession } from './userSession';
import { createGeneration, createPantryItem, createProfile } from '../../test/factories';
import {
  createNetworkError,
  createResponseError,
  waitForTimeout,
} from '../../test/fakes/httpServer';
import type { AccountData } from '../../test/testServices';
import { createSyncedSession, openTestSession } from '../../test/testSession';
import { getApiErrorCode } from '../api/apiError';

const ROUTE = 'POST /generations';

async function createStockedSession(accountData?: AccountData) {
  const context = await createSyncedSession({
    pantryItems: [createPantryItem('rice')],
    ...accountData,
  });
  const getRequestIds = () => context.server.getRequestBodies(ROUTE).map(({ id }) => id);
  return { ...context, getRequestIds };
}

function getGenerationIds({ store }: UserSession) {
  return store.getState().generations.map(({ id }) => id);
}

describe('the request', () => {
  it('carries the pantry, country, currency and language', async () => {
    const { server, session } = await createStockedSession({
      profiles: [createProfile({ country: 'JP', currency: 'JPY', language: 'ja' })],
      pantryItems: [createPantryItem('rice', { quantityText: '2 cups', isLeftover: true })],
    });

    await generateIdeas(session);

    expect(server.getRequestBodies(ROUTE)).toEqual([
      {
        id: expect.any(String),
        pantry: [{ name: 'rice', quantityText: '2 cups', isLeftover: true }],
        country: 'JP',
        currency: 'JPY',
        language: 'ja',
      },
    ]);
  });

  it('carries at most 200 items, leftovers first', async () => {
    const pantryItems = Array.from({ length: 205 }, (_, index) =>
      createPantryItem(`item ${index}`, { isLeftover: index === 204 }),
    );
    const { server, session } = await createStockedSession({ pantryItems });

    await generateIdeas(session);

    const [{ pantry }] = server.getRequestBodies(ROUTE);
    expect(pantry).toHaveLength(200);
    expect(pantry[0].name).toBe('item 204');
  });

  it('is not sent when the preceding sync fails', async () => {
    const { server, session, getRequestIds } = await createStockedSession();
    server.failRequests('PUT /sync', createNetworkError());

    await expect(generateIdeas(session)).rejects.toMatchObject({ code: 'network_error' });

    expect(getRequestIds()).toEqual([]);
  });

  it('is sent once for concurrent calls', async () => {
    const { session, getRequestIds } = await createStockedSession();

    await Promise.all([generateIdeas(session), generateIdeas(session)]);

    expect(getRequestIds()).toHaveLength(1);
  });
});

describe('the generation id', () => {
  it('is reused after a failure', async () => {
    const { server, session, getRequestIds } = await createStockedSession();
    const restoreHandler = server.failRequests(
      ROUTE,
      createResponseError(502, 'generation_failed'),
    );
    await generateIdeas(session).catch(getApiErrorCode);
    restoreHandler();

    await generateIdeas(session);

    const [id] = getGenerationIds(session);
    expect(getRequestIds()).toEqual([id, id]);
  });

  it('is reused after a restart during the request', async () => {
    const { services, server, session, getRequestIds } = await createStockedSession();
    const restoreHandler = server.setHandler(ROUTE, waitForTimeout);
    void generateIdeas(session);
    await jest.advanceTimersByTimeAsync(0);
    restoreHandler();
    const restartedSession = await openTestSession(services);

    await generateIdeas(restartedSession);

    const [id] = getGenerationIds(restartedSession);
    expect(getRequestIds()).toEqual([id, id]);
  });

  it('is not sent until it is written to storage', async () => {
    const { services, session, getRequestIds } = await createStockedSession();
    jest.spyOn(services.storage, 'multiSet').mockReturnValue(new Promise(() => {}));

    void generateIdeas(session);
    await jest.advanceTimersByTimeAsync(0);

    expect(getRequestIds()).toEqual([]);
  });
});

describe('a lost response', () => {
  it('is recovered through sync and counted once', async () => {
    const { server, session, getRequestIds } = await createStockedSession();
    server.dropResponses(ROUTE);

    await generateIdeas(session);

    expect(getGenerationIds(session)).toEqual(getRequestIds());
    expect(session.store.getState().entitlement?.remainingCount).toBe(2);
  });

  it('lets the next call start a new generation', async () => {
    const { server, session } = await createStockedSession();
    server.dropResponses(ROUTE);
    await generateIdeas(session);

    await generateIdeas(session);

    expect(getGenerationIds(session)).toHaveLength(2);
  });

  it('needs no second request when the server finishes after the failure', async () => {
    const { server, session, getRequestIds } = await createStockedSession();
    server.failRequests(ROUTE, createNetworkError());
    await generateIdeas(session).catch(getApiErrorCode);
    const [id] = getRequestIds();
    server.addGeneration(createGeneration({ id }));

    await generateIdeas(session);

    expect(getGenerationIds(session)).toEqual([id]);
    expect(getRequestIds()).toEqual([id]);
  });

  it('ends the wait as soon as a sync delivers the recipes', async () => {
    const { server, session, getRequestIds } = await createStockedSession();
    server.setHandler(ROUTE, waitForTimeout);
    void generateIdeas(session);
    await jest.advanceTimersByTimeAsync(0);
    server.addGeneration(createGeneration({ id: getRequestIds()[0] }));

    await session.syncRecords();
    await jest.advanceTimersByTimeAsync(0);

    expect(session.status.getState()).toMatchObject({
      isGenerating: false,
      generationErrorCode: null,
    });
  });
});
