import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { createSignedInServices, pressButton, renderApp } from '../renderApp';

/** Setup reads the device's locales while it renders. */
async function renderWithFailingSetup() {
  const services = await createSignedInServices({ profiles: [] });
  const getLocales = jest.spyOn(services, 'getLocales').mockImplementation(() => {
    throw new Error('getLocales failed');
  });
  // React logs the error that a boundary catches.
  jest.mocked(console.error).mockImplementationOnce(() => {});
  await renderApp(services);
  jest.mocked(console.error).mockClear();
  getLocales.mockRestore();
}

it('shows the recovery screen after a render error', async () => {
  await renderWithFailingSetup();

  expect(screen.getByText(/Your kitchen and recipes are safe/)).toBeOnTheScreen();
});

it('sets a dark status bar in the light scheme', async () => {
  await renderWithFailingSetup();

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('dark-content');
});

it('renders the app again on retry', async () => {
  await renderWithFailingSetup();

  await pressButton('Try again');

  expect(screen.getByText('Where do you cook?')).toBeOnTheScreen();
});
