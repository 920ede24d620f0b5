import { AccessibilityInfo } from 'react-native';

import { finishCooking, startCooking } from './startCooking';
import { pressButton } from '../../renderApp';

const { announceForAccessibility } = AccessibilityInfo;

it.each([
  ['Next', 'Step 3 of 3. Simmer and serve.'],
  ['Back', 'Step 1 of 3. Fry the onion.'],
])('announces the step after %s', async (buttonName, expectedText) => {
  await startCooking();
  await pressButton('Next');

  await pressButton(buttonName);

  expect(announceForAccessibility).toHaveBeenLastCalledWith(expectedText);
});

it('does not announce a step that is being read aloud', async () => {
  await startCooking();
  await pressButton('Read all');

  await pressButton('Next');

  expect(announceForAccessibility).not.toHaveBeenCalled();
});

it('announces that there is no voice', async () => {
  const { speech } = await startCooking();
  speech.voices = [];

  await pressButton('Read all');

  expect(announceForAccessibility).toHaveBeenLastCalledWith(expect.stringContaining('no voice'));
});

it('announces the finished page', async () => {
  await startCooking();

  await finishCooking();

  expect(announceForAccessibility).toHaveBeenLastCalledWith('Dinner’s ready!');
});
