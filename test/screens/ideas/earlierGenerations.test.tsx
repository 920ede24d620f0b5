import { screen } from '@testing-library/react-native';

import { createGenerationWith, getIdeaTitles, IDEA_TITLES, renderIdeasTab } from './support';
import { createRecipe, createSkippedDish } from '../../factories';
import { openTab, pressButton, restartApp, runAndSettle } from '../../renderApp';

/** One a day from 1 December, each with a dish named after its day. */
function createDailyGenerations(generationCount: number) {
  return Array.from({ length: generationCount }, (_, index) =>
    createGenerationWith(createRecipe({ title: `Stew ${index + 1}` }), {
      createdAt: new Date(2026, 11, index + 1).toISOString(),
    }),
  );
}

describe('earlier generations', () => {
  it('are the 19 before the latest, newest first', async () => {
    await renderIdeasTab({ generations: createDailyGenerations(22) });

    const dates = screen.getAllByText(/December$/).map((text) => text.props.children);
    expect(dates).toEqual(Array.from({ length: 19 }, (_, index) => `${21 - index} December`));
  });

  it('gain the previous ideas after a new generation', async () => {
    await renderIdeasTab({ generations: createDailyGenerations(1) });

    await pressButton('Get 3 different ideas');

    expect(getIdeaTitles()).toEqual(IDEA_TITLES);
    expect(screen.getByRole('button', { name: '1 December' })).toHaveTextContent(/Stew 1/);
  });

  it('reopen after an offline restart', async () => {
    const services = await renderIdeasTab({ generations: createDailyGenerations(2) });
    await runAndSettle(() => services.network.setConnected(false));
    await restartApp(services);
    await openTab('Ideas');

    await pressButton('1 December');
    await pressButton('Open Stew 1');

    expect(screen.getByText('Fry the onion.')).toBeOnTheScreen();
  });

  it('collapse on a second press', async () => {
    await renderIdeasTab({ generations: createDailyGenerations(2) });
    await pressButton('1 December');

    await pressButton('1 December');

    expect(getIdeaTitles()).not.toContain('Stew 1');
  });

  it('omit a skipped dish', async () => {
    await renderIdeasTab({
      generations: createDailyGenerations(2),
      skippedDishes: [createSkippedDish(createRecipe({ title: 'Stew 1' }))],
    });

    expect(screen.getByRole('button', { name: '1 December' })).not.toHaveTextContent(/Stew 1/);
  });
});
