import { screen } from '@testing-library/react-native';

import { openSettingsRow, queryWelcomeButton } from './support';
import type { Store } from '../../../src/domain/types';
import { TEST_CREDENTIALS } from '../../factories';
import { createNetworkError, createResponseError } from '../../fakes/httpServer';
import { pressButton, runAndSettle } from '../../renderApp';

describe('confirmation', () => {
  it('sends no request when the user keeps the account', async () => {
    const { server } = await openSettingsRow('Delete account');

    await pressButton('Keep my account');

    expect(server.getRequestBodies('DELETE /account')).toEqual([]);
  });

  it('reports the deletion on Welcome', async () => {
    await openSettingsRow('Delete account');

    await pressButton('Delete everything');

    expect(screen.getByText('Your account and its data have been deleted.')).toBeOnTheScreen();
  });

  it('removes every key and photo from the phone', async () => {
    const { photos, secureStorage, storage } = await openSettingsRow('Delete account');

    await pressButton('Delete everything');

    expect([...storage.values, ...secureStorage.values]).toEqual([]);
    expect(photos.deleteDishPhotos).toHaveBeenCalledWith(TEST_CREDENTIALS.userId);
  });

  it('cannot be dismissed while the request is pending', async () => {
    const { server } = await openSettingsRow('Delete account');
    server.delayResponses('DELETE /account');
    await pressButton('Delete everything');

    await pressButton('Keep my account');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeBusy();
  });
});

describe('billing warning', () => {
  function openAsSubscriber(store: Store) {
    return openSettingsRow('Delete account', {
      entitlement: { plan: 'home', nextPlan: 'home', periodEnd: '2027-02-03T12:00:00Z', store },
    });
  }

  it.each([
    ['app_store', /The App Store keeps billing you/],
    ['google_play', /Google Play keeps billing you/],
  ] as const)('names the store %s', async (store, expectedMessage) => {
    await openAsSubscriber(store);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('opens subscription management', async () => {
    const { billing } = await openAsSubscriber('app_store');

    await pressButton(/^Manage/);

    expect(billing.manage).toHaveBeenCalledTimes(1);
  });

  it('is absent on the free plan', async () => {
    await openSettingsRow('Delete account');

    expect(screen.queryByText(/keeps billing you/)).not.toBeOnTheScreen();
  });
});

describe('failures', () => {
  it('reports being offline', async () => {
    const { network } = await openSettingsRow('Delete account');
    await runAndSettle(() => network.setConnected(false));

    await pressButton('Delete everything');

    expect(screen.getByText(/You’re offline, so nothing was deleted/)).toBeOnTheScreen();
  });

  it.each([
    [/on our side, so nothing was deleted/, createResponseError(503, 'database_unavailable')],
    [/We didn’t hear back/, createNetworkError()],
  ])('shows %s', async (expectedMessage, error) => {
    const { server } = await openSettingsRow('Delete account');
    server.failRequests('DELETE /account', error);

    await pressButton('Delete everything');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('leaves the storage unchanged', async () => {
    const { secureStorage, server, storage } = await openSettingsRow('Delete account');
    const expectedEntries = [...storage.values, ...secureStorage.values];
    server.failRequests('DELETE /account', createResponseError(500, 'internal_error'));

    await pressButton('Delete everything');

    expect([...storage.values, ...secureStorage.values]).toEqual(expectedEntries);
  });

  it('completes on a retry after a lost response', async () => {
    const { server } = await openSettingsRow('Delete account');
    server.dropResponses('DELETE /account');
    await pressButton('Delete everything');
    server.failRequests('DELETE /account', createResponseError(401, 'account_deleted'));

    await pressButton('Delete everything');

    expect(queryWelcomeButton()).toBeOnTheScreen();
  });
});
