import { screen } from '@testing-library/react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { KITCHEN_FIELD } from '../../ingredientLists';
import { pressButton, renderSignedInApp } from '../../renderApp';

function setKeyboardVisible(isVisible: boolean) {
  jest
    .mocked(useKeyboardState)
    .mockImplementation((selector) => selector?.({ ...KeyboardController.state(), isVisible }));
}

describe('quota banner', () => {
  it.each([
    ['free', 2, 3, 'of 3 free rounds of ideas'],
    ['home', 42, 60, 'of 60 rounds a month'],
  ] as const)(
    'shows the count of the %s plan',
    async (plan, remainingCount, periodLimit, expectedCaption) => {
      await renderSignedInApp({ entitlement: { plan, remainingCount, periodLimit } });

      expect(screen.getByText(`${remainingCount} left`)).toBeOnTheScreen();
      expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
    },
  );

  it('opens Plans', async () => {
    await renderSignedInApp();

    await pressButton('Plans');

    expect(screen.getByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
  });
});

describe('with the keyboard open', () => {
  beforeEach(() => setKeyboardVisible(true));
  afterEach(() => setKeyboardVisible(false));

  it.each(['Your kitchen', '3 left'])('hides "%s"', async (text) => {
    await renderSignedInApp();

    expect(screen.queryByText(text)).toBeNull();
  });

  it('keeps the field and the footer button', async () => {
    await renderSignedInApp();

    expect(screen.getByLabelText(KITCHEN_FIELD)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Get 3 ideas' })).toBeVisible();
  });
});
