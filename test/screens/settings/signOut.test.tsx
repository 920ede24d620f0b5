import { screen } from '@testing-library/react-native';

import { openSettingsRow, queryWelcomeButton } from './support';
import { createNetworkError } from '../../fakes/httpServer';
import { pressButton, runAndSettle } from '../../renderApp';

async function openSignOutWithUnsyncedEdit() {
  const services = await openSettingsRow('Servings');
  const restoreSync = services.server.failRequests('PUT /sync', createNetworkError());
  await pressButton('More servings');
  await pressButton('Done');
  await pressButton('Sign out');
  return { ...services, restoreSync };
}

describe('with everything synced', () => {
  it('returns to Welcome', async () => {
    await openSettingsRow('Sign out');

    await pressButton('Sign me out');

    expect(queryWelcomeButton()).toBeOnTheScreen();
  });

  it('revokes the token', async () => {
    const { server } = await openSettingsRow('Sign out');

    await pressButton('Sign me out');

    expect(server.getRequestBodies('DELETE /auth/session')).toHaveLength(1);
  });

  it('works offline', async () => {
    const { network } = await openSettingsRow('Sign out');
    await runAndSettle(() => network.setConnected(false));

    await pressButton('Sign me out');

    expect(queryWelcomeButton()).toBeOnTheScreen();
  });
});

describe('with an unsynced edit', () => {
  it('uploads it before signing out', async () => {
    const { server, restoreSync } = await openSignOutWithUnsyncedEdit();
    restoreSync();

    await pressButton('Sign me out');

    expect(server.getRecords('profiles')).toMatchObject([{ servingCount: 3 }]);
    expect(queryWelcomeButton()).toBeOnTheScreen();
  });

  it('asks for confirmation when the sync fails', async () => {
    await openSignOutWithUnsyncedEdit();

    await pressButton('Sign me out');

    expect(screen.getByText('1 change hasn’t synced')).toBeOnTheScreen();
  });

  it('retains the edit when the user stays', async () => {
    await openSignOutWithUnsyncedEdit();
    await pressButton('Sign me out');

    await pressButton('Stay signed in');

    expect(screen.getByRole('button', { name: 'Servings, 3' })).toBeOnTheScreen();
  });

  it('clears the storage when the user discards it', async () => {
    const { storage } = await openSignOutWithUnsyncedEdit();
    await pressButton('Sign me out');

    await pressButton('Discard and sign out');

    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('stays signed in when the user cancels during the sync', async () => {
    const { server, restoreSync } = await openSignOutWithUnsyncedEdit();
    restoreSync();
    const deliverResponses = server.delayResponses('PUT /sync');
    await pressButton('Sign me out');
    await pressButton('Stay signed in');

    await runAndSettle(deliverResponses);

    expect(screen.getByText('cook@example.com')).toBeOnTheScreen();
  });
});
