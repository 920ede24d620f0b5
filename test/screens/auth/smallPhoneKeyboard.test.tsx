import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { pressButton, renderApp, renderSignedInApp } from '../../renderApp';

beforeAll(() => {
  const keyboardState = { ...KeyboardController.state(), isVisible: true, height: 253 };
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector?.(keyboardState));
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1 } });
});

it('reduces Welcome to its form', async () => {
  await renderApp();

  expect(screen.queryAllByRole(/heading|link/)).toEqual([]);
  expect(screen.getByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
});

it('reduces the picker wheel to its selected row', async () => {
  await renderSignedInApp({ profiles: [] });

  await pressButton('Country');

  expect(screen.getByLabelText('Country')).toHaveStyle({ height: 56 });
});
