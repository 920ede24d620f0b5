import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { openCookingMode, renderAppWithSavedRecipe, startCooking, STEPS } from './startCooking';
import { pressButton, restartApp, runAndSettle } from '../../renderApp';

function getVisibleSteps() {
  return STEPS.filter((step) => screen.queryByText(step));
}

describe('steps', () => {
  it('shows only the first step at the start', async () => {
    await startCooking();

    expect(getVisibleSteps()).toEqual([STEPS[0]]);
  });

  it('sets a step in at least 32 pt', async () => {
    await startCooking();

    expect(
      StyleSheet.flatten(screen.getByText(STEPS[0]).props.style).fontSize,
    ).toBeGreaterThanOrEqual(32);
  });

  it.each([
    ['Next', 'Step 3 of 3'],
    ['Back', 'Step 1 of 3'],
  ])('moves one step on %s', async (buttonName, expectedProgress) => {
    await startCooking();
    await pressButton('Next');

    await pressButton(buttonName);

    expect(screen.getByText(expectedProgress)).toBeOnTheScreen();
  });

  it.each([
    [-100, STEPS[2]],
    [100, STEPS[0]],
    [-30, STEPS[1]],
  ])(
    'after a swipe of %d pt from the second step shows "%s"',
    async (translationX, expectedStep) => {
      await startCooking();
      await pressButton('Next');

      await runAndSettle(() =>
        fireGestureHandler(getByGestureTestId('step-swipe'), [{ translationX }]),
      );

      expect(getVisibleSteps()).toEqual([expectedStep]);
    },
  );

  it('shows the ingredient amounts after one tap', async () => {
    await startCooking();

    await pressButton('Ingredients');

    expect(screen.getByText('500 g')).toBeOnTheScreen();
  });

  it('takes the direction from the recipe language, not the profile', async () => {
    await startCooking({ language: 'ar', steps: ['اقلي البصل.'], englishSteps: [STEPS[0]] });

    expect(screen.getByText('اقلي البصل.')).toHaveStyle({ writingDirection: 'rtl' });
  });

  it('acceptance 12: shows every step of a saved recipe after an offline restart', async () => {
    const services = await renderAppWithSavedRecipe();
    await runAndSettle(() => services.network.setConnected(false));
    await restartApp(services);

    await openCookingMode();
    const shownSteps = getVisibleSteps();
    while (screen.queryByRole('button', { name: 'Next' })) {
      await pressButton('Next');
      shownSteps.push(...getVisibleSteps());
    }

    expect(shownSteps).toEqual(STEPS);
  });
});

describe('keep awake', () => {
  it('is activated when cooking starts', async () => {
    const { keepAwake } = await startCooking();

    expect(keepAwake.activate).toHaveBeenCalledTimes(1);
  });

  it('is activated again on resume', async () => {
    const { keepAwake, lifecycle } = await startCooking();
    await runAndSettle(() => lifecycle.setForeground(false));

    await runAndSettle(() => lifecycle.setForeground(true));

    expect(keepAwake.activate).toHaveBeenCalledTimes(2);
  });

  it('is released on exit', async () => {
    const { keepAwake } = await startCooking();

    await pressButton('Close');

    expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });
});
