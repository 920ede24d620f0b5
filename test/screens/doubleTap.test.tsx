import { fireEvent, screen } from '@testing-library/react-native';

import { startCooking } from './cooking/startCooking';
import { getIdeaTitles, renderIdeasTab } from './ideas/support';
import { openSettings } from './settings/support';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/components/useDoubleTapGuard';
import { createGeneration } from '../factories';
import { addIngredients, getPantryRowTexts, KITCHEN_FIELD } from '../ingredientLists';
import { advanceTime, enterText, pressButton, renderSignedInApp, runAndSettle } from '../renderApp';

/** Unlike `pressButton`, a tap has a position on the screen. */
async function tapButton(name: string, pageX = 0) {
  fireEvent(screen.getByRole('button', { name }), 'pressIn', { nativeEvent: { pageX, pageY: 0 } });
  await pressButton(name);
}

describe('the second tap of a double tap', () => {
  it('does not skip the next idea', async () => {
    await renderIdeasTab({ generations: [createGeneration()] });

    await tapButton('Skip Fried rice');
    await tapButton('Skip Chicken curry');

    expect(getIdeaTitles()).toEqual(['Chicken curry', 'Rice cakes']);
  });

  it('does not pass over the last cooking step', async () => {
    await startCooking({ steps: ['Chop.', 'Serve.'] });

    await tapButton('Next');
    await tapButton('I cooked this');

    expect(screen.getByText('Serve.')).toBeOnTheScreen();
  });

  it('does not open the camera that replaces Add', async () => {
    await renderSignedInApp();
    await addIngredients('rice');
    await enterText(KITCHEN_FIELD, '6 eggs');

    await tapButton('Add');
    await tapButton('Add from a photo');

    expect(getPantryRowTexts()).toContain('Eggs | 6');
  });

  it('does not confirm account deletion', async () => {
    const { server } = await openSettings();

    await tapButton('Delete account');
    await tapButton('Delete everything');

    expect(server.getRequestBodies('DELETE /account')).toEqual([]);
  });

  it('does not discard unsynced edits at sign-out', async () => {
    const { network } = await renderSignedInApp();
    await runAndSettle(() => network.setConnected(false));
    await addIngredients('rice');
    await pressButton('Settings');
    await pressButton('Sign out');

    await tapButton('Sign me out');
    await tapButton('Discard and sign out');

    expect(screen.getByText('1 change hasn’t synced')).toBeOnTheScreen();
  });
});

describe('a second tap is accepted', () => {
  it('on the same control', async () => {
    await startCooking();

    await tapButton('Next');
    await tapButton('Next');

    expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
  });

  it('at another position', async () => {
    await startCooking();

    await tapButton('Next', 300);
    await tapButton('Back', 100);

    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });

  it('after the timeout', async () => {
    await startCooking();
    await tapButton('Next');
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

    await tapButton('Back');

    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });
});
