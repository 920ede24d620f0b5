import { screen } from '@testing-library/react-native';

import { createGeneration } from '../../factories';
import { openTab, pressButton, pressControl } from '../../renderApp';
import { getIdeaTitles, IDEA_TITLES, renderIdeasTab } from '../ideas/support';

async function renderSkippedTab(skippedTitles: string[]) {
  const services = await renderIdeasTab({ generations: [createGeneration()] });
  for (const title of skippedTitles) await pressButton(`Skip ${title}`);
  await openTab('Saved');
  await pressControl('tab', 'Skipped');
  return services;
}

describe('the Skipped tab', () => {
  it('has an empty state', async () => {
    await renderSkippedTab([]);

    expect(screen.getByText('Nothing skipped')).toBeOnTheScreen();
  });

  it('lists the most recent skip first', async () => {
    await renderSkippedTab(['Fried rice', 'Rice cakes']);

    expect(screen.getAllByRole('button', { name: 'Unskip' })[0]).toHaveAccessibleName(
      'Unskip Rice cakes',
    );
  });
});

describe('Unskip', () => {
  it('deletes the record on the server', async () => {
    const { server } = await renderSkippedTab(['Fried rice', 'Rice cakes']);

    await pressButton('Unskip Fried rice');

    expect(server.getRecords('skippedDishes')).toMatchObject([{ dishKey: 'rice cakes' }]);
  });

  it('restores the idea card', async () => {
    await renderSkippedTab(['Fried rice']);

    await pressButton('Unskip Fried rice');
    await openTab('Ideas');

    expect(getIdeaTitles()).toEqual(IDEA_TITLES);
  });

  it('is reverted by Undo', async () => {
    await renderSkippedTab(['Fried rice']);
    await pressButton('Unskip Fried rice');

    await pressButton('Undo');

    expect(screen.getByText('Fried rice')).toBeOnTheScreen();
  });
});
