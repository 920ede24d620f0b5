import { screen } from '@testing-library/react-native';

import { finishCooking, startCooking, STEPS } from './startCooking';
import { createProfile } from '../../factories';
import type { FakeSpeech } from '../../fakes/speech';
import { pressButton, runAndSettle } from '../../renderApp';
import type { TestServices } from '../../testServices';

const ZULU_RECIPE = {
  language: 'zu' as const,
  steps: ['Thosa u-anyanisi.'],
  englishSteps: [STEPS[0]],
};

async function finishUtterances(speech: FakeSpeech, count: number) {
  for (let index = 0; index < count; index++) await runAndSettle(() => speech.endUtterance('done'));
}

describe('the speaker button', () => {
  it('reads only the current step', async () => {
    const { speech } = await startCooking();

    await pressButton('Read this step');
    await finishUtterances(speech, 1);

    expect(speech.getSpokenTexts()).toEqual([STEPS[0]]);
  });

  it('uses the speechRate of the profile', async () => {
    const { speech } = await startCooking({}, { profiles: [createProfile({ speechRate: 0.7 })] });

    await pressButton('Read this step');

    expect(speech.utterances).toMatchObject([{ rate: 0.7 }]);
  });
});

describe('Read all', () => {
  it('acceptance 10: reads from the current step to the last', async () => {
    const { speech } = await startCooking();
    await pressButton('Next');

    await pressButton('Read all');
    await finishUtterances(speech, 2);

    expect(speech.getSpokenTexts()).toEqual(STEPS.slice(1));
  });

  it('acceptance 10: advances the page when a step has been read', async () => {
    const { speech } = await startCooking();
    await pressButton('Read all');

    await finishUtterances(speech, 1);

    expect(screen.getByText(STEPS[1])).toBeOnTheScreen();
  });

  it('acceptance 10: ducks other audio once and restores it at the end', async () => {
    const { speech } = await startCooking();
    await pressButton('Read all');

    await finishUtterances(speech, STEPS.length);

    expect(speech.audioEvents).toEqual(['ducked', 'restored']);
  });

  it.each<[string, (services: TestServices) => Promise<void>]>([
    ['pause', () => pressButton('Pause')],
    ['exit', () => pressButton('Close')],
    ['"I cooked this"', finishCooking],
    ['an error', ({ speech }) => runAndSettle(() => speech.endUtterance('failed'))],
    ['backgrounding', ({ lifecycle }) => runAndSettle(() => lifecycle.setForeground(false))],
  ])('restores other audio on %s', async (_description, interruptReading) => {
    const services = await startCooking();
    await pressButton('Read all');

    await interruptReading(services);

    expect(services.speech.audioEvents).toEqual(['ducked', 'restored']);
  });

  it('continues from the new step after Next and Back', async () => {
    const { speech } = await startCooking();
    await pressButton('Read all');

    await pressButton('Next');
    await pressButton('Back');
    await finishUtterances(speech, 1);

    expect(speech.getSpokenTexts()).toEqual([STEPS[0], STEPS[1], STEPS[0], STEPS[1]]);
  });

  it('ignores a replaced utterance that reports done', async () => {
    const { speech } = await startCooking();
    let finishFirstUtterance = () => {};
    jest
      .spyOn(speech, 'speakUtterance')
      .mockReturnValueOnce(
        new Promise((resolve) => (finishFirstUtterance = () => resolve('done'))),
      );
    await pressButton('Read all');
    await pressButton('Next');

    await runAndSettle(finishFirstUtterance);

    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
  });

  it('reads two identical steps twice', async () => {
    const { speech } = await startCooking({ steps: ['Stir.', 'Stir.'] });
    await pressButton('Read all');

    await finishUtterances(speech, 1);

    expect(speech.getSpokenTexts()).toEqual(['Stir.', 'Stir.']);
  });

  it('shows a toast when speech fails', async () => {
    const { speech } = await startCooking();
    await pressButton('Read all');

    await runAndSettle(() => speech.endUtterance('failed'));

    expect(screen.getByText(/couldn’t read that aloud/)).toBeOnTheScreen();
  });
});

describe('voices', () => {
  it('uses the voice of the recipe language, not the profile', async () => {
    const { speech } = await startCooking({
      language: 'ar',
      steps: ['اقلي البصل.'],
      englishSteps: [STEPS[0]],
    });
    speech.voices.push({ identifier: 'arabic', language: 'ar-001' });

    await pressButton('Read this step');

    expect(speech.utterances).toMatchObject([
      { text: 'اقلي البصل.', voice: { identifier: 'arabic' } },
    ]);
  });

  it('reads englishSteps when the recipe language has no voice', async () => {
    const { speech } = await startCooking(ZULU_RECIPE);

    await pressButton('Read this step');

    expect(speech.getSpokenTexts()).toEqual(ZULU_RECIPE.englishSteps);
  });

  it.each([/no Zulu voice/, 'Thosa u-anyanisi.'])(
    'shows %s while reading in English',
    async (expectedText) => {
      await startCooking(ZULU_RECIPE);

      await pressButton('Read this step');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('shows a notice when there is no voice at all', async () => {
    const { speech } = await startCooking();
    speech.voices = [];

    await pressButton('Read all');

    expect(screen.getByText(/no voice to read with/)).toBeOnTheScreen();
  });
});
