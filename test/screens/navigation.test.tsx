import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { createShoppingItem } from '../factories';
import { createNetworkError } from '../fakes/httpServer';
import {
  createSignedInServices,
  openTab,
  pressButton,
  renderApp,
  renderSignedInApp,
} from '../renderApp';

describe('tabs', () => {
  it('starts on Kitchen', async () => {
    await renderSignedInApp();

    expect(screen.getByRole('tab', { name: 'Kitchen' })).toBeSelected();
  });

  it('selects the pressed tab', async () => {
    await renderSignedInApp();

    await openTab('Saved');

    expect(screen.getByRole('tab', { name: 'Saved' })).toBeSelected();
  });

  it('states the role of a tab to VoiceOver', async () => {
    await renderSignedInApp();

    expect(screen.getByRole('tab', { name: 'Ideas' })).toHaveAccessibilityValue({ text: 'tab' });
  });

  it('shows the shopping item count on its tab', async () => {
    await renderSignedInApp({
      shoppingItems: [createShoppingItem('milk'), createShoppingItem('bread')],
    });

    expect(screen.getByRole('tab', { name: 'Shopping, 2 to buy' })).toBeOnTheScreen();
  });
});

describe('first sync', () => {
  it('shows a loading state until the response arrives', async () => {
    const services = await createSignedInServices();
    services.server.delayResponses('PUT /sync');

    await renderApp(services);

    expect(screen.getByText('Opening your kitchen…')).toBeOnTheScreen();
  });

  it('sets a dark status bar on the loading state', async () => {
    const services = await createSignedInServices();
    services.server.delayResponses('PUT /sync');

    await renderApp(services);

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('dark-content');
  });

  it('opens the tabs when a retry succeeds', async () => {
    const services = await createSignedInServices();
    const restoreHandler = services.server.failRequests('PUT /sync', createNetworkError());
    await renderApp(services);
    restoreHandler();

    await pressButton('Try again');

    expect(screen.getByRole('tab', { name: 'Kitchen' })).toBeOnTheScreen();
  });
});
