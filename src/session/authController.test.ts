import { AuthController } from './authController';
import { createGeneration, createPantryItem, TEST_CREDENTIALS } from '../../test/factories';
import { createResponseError } from '../../test/fakes/httpServer';
import { createTestServices, type TestServices } from '../../test/testServices';
import { putPantryItem } from '../../test/testSession';
import type { UnauthorizedCode } from '../api/client';
import type { UserSession } from '../sync/userSession';

async function signIn(auth: AuthController) {
  await auth.signIn(TEST_CREDENTIALS.email, '123456');
  await jest.advanceTimersByTimeAsync(0);
  const state = auth.store.getState();
  if (state.status !== 'signedIn') throw new Error(`Expected signedIn, got ${state.status}`);
  return state.session;
}

async function createSignedInController() {
  const services = createTestServices({ generations: [createGeneration()] });
  const auth = new AuthController(services);
  return { services, auth, session: await signIn(auth) };
}

/** Queues two edits, whose upload gets a 401 with `code`. */
async function receiveUnauthorized(
  { server }: TestServices,
  session: UserSession,
  code: UnauthorizedCode,
) {
  const restoreHandler = server.failRequests('PUT /sync', createResponseError(401, code));
  putPantryItem(session, createPantryItem('rice'));
  putPantryItem(session, createPantryItem('milk'));
  await jest.advanceTimersByTimeAsync(0);
  restoreHandler();
}

describe('after a 401', () => {
  it('removes the token', async () => {
    const { services, session } = await createSignedInController();

    await receiveUnauthorized(services, session, 'unauthorized');

    expect(services.secureStorage.values.size).toBe(0);
  });

  it('uploads the queued edits when the same user signs in', async () => {
    const { services, auth, session } = await createSignedInController();
    await receiveUnauthorized(services, session, 'unauthorized');

    await signIn(auth);

    expect(services.server.getRecords('pantryItems')).toHaveLength(2);
  });

  it('does not upload the queued edits for another user', async () => {
    const { services, auth, session } = await createSignedInController();
    await receiveUnauthorized(services, session, 'unauthorized');
    services.server.setHandler('POST /auth/verify', () => ({
      ...TEST_CREDENTIALS,
      userId: 'other',
    }));

    await signIn(auth);

    expect(services.server.getRecords('pantryItems')).toEqual([]);
  });

  it('removes every key when the code is account_deleted', async () => {
    const { services, session } = await createSignedInController();

    await receiveUnauthorized(services, session, 'account_deleted');

    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  it('deletes the dish photos when the code is account_deleted', async () => {
    const { services, session } = await createSignedInController();

    await receiveUnauthorized(services, session, 'account_deleted');

    expect(services.photos.deleteDishPhotos).toHaveBeenCalledWith(TEST_CREDENTIALS.userId);
  });

  it('keeps the current session when the 401 is for an earlier one', async () => {
    const { services, auth, session: earlierSession } = await createSignedInController();
    await auth.signOut(earlierSession);
    await signIn(auth);
    services.server.failRequests('PUT /sync', createResponseError(401, 'unauthorized'));

    await Promise.allSettled([earlierSession.syncRecords()]);

    expect(auth.store.getState().status).toBe('signedIn');
  });
});

describe('signOut', () => {
  it('keeps the dish photos', async () => {
    const { services, auth, session } = await createSignedInController();

    await auth.signOut(session);

    expect(services.photos.deleteDishPhotos).not.toHaveBeenCalled();
  });

  it('stores nothing from a sync response that arrives afterwards', async () => {
    const { services, auth, session } = await createSignedInController();
    const deliverResponses = services.server.delayResponses('PUT /sync');
    putPantryItem(session, createPantryItem('rice'));
    await auth.signOut(session);

    deliverResponses();
    await jest.advanceTimersByTimeAsync(0);

    expect(await services.storage.getAllKeys()).toEqual([]);
  });
});
