import { screen } from '@testing-library/react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { pressButton, renderApp, renderSignedInApp } from '../../renderApp';
import { setWindow } from '../../window';

beforeEach(() => {
  const keyboardState = { ...KeyboardController.state(), isVisible: true, height: 253 };
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector?.(keyboardState));
  setWindow({ width: 320, height: 568 });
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
