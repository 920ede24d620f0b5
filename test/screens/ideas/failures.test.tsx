import { screen } from '@testing-library/react-native';

import {
  createGenerationWith,
  GENERATIONS_ROUTE,
  getIdeaTitles,
  IDEA_TITLES,
  renderIdeasTab,
} from './support';
import { createEntitlement, createGeneration, createRecipe } from '../../factories';
import { createResponseError, waitForTimeout } from '../../fakes/httpServer';
import { advanceTime, pressButton, runAndSettle } from '../../renderApp';
import type { AccountData } from '../../testServices';

async function failGeneration(accountData?: AccountData) {
  const services = await renderIdeasTab(accountData);
  const restoreHandler = services.server.failRequests(
    GENERATIONS_ROUTE,
    createResponseError(502, 'generation_failed'),
  );
  await pressButton(/^Get 3/);
  restoreHandler();
  return services;
}

describe('a model failure', () => {
  it('acceptance 4: shows an error toast and leaves the remaining count unchanged', async () => {
    await failGeneration();

    expect(screen.getByRole('alert', { name: /couldn’t come up with ideas/ })).toBeOnTheScreen();
    expect(screen.getByText('3 rounds left')).toBeOnTheScreen();
  });

  it('offers a retry', async () => {
    await failGeneration();

    await pressButton('Try again');

    expect(getIdeaTitles()).toEqual(IDEA_TITLES);
  });

  it('hides its toast on a retry', async () => {
    await failGeneration();

    await pressButton('Try again');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('keeps the previous ideas below the failure', async () => {
    await failGeneration({ generations: [createGeneration()] });

    expect(screen.getByText('No ideas this time')).toBeOnTheScreen();
    expect(getIdeaTitles()).toEqual(IDEA_TITLES);
  });
});

describe('a request without a response', () => {
  async function startGeneration() {
    const services = await renderIdeasTab();
    services.server.setHandler(GENERATIONS_ROUTE, waitForTimeout);
    await pressButton('Get 3 ideas');
    return services;
  }

  it('is still waiting after 59 s', async () => {
    await startGeneration();

    await advanceTime(59_000);

    expect(screen.getByText('Finding three dishes')).toBeOnTheScreen();
  });

  it('shows a timeout toast after 60 s', async () => {
    await startGeneration();

    await advanceTime(60_000);

    expect(screen.getByRole('alert', { name: /That took too long/ })).toBeOnTheScreen();
  });

  it('replaces the failure with ideas that a later sync delivers', async () => {
    const { server, liveUpdates } = await startGeneration();
    await advanceTime(60_000);
    const [{ id }] = server.getRequestBodies(GENERATIONS_ROUTE);
    server.addGeneration(createGeneration({ id }));

    await runAndSettle(() => liveUpdates.listener?.onRecordsChanged(server.revision));

    expect(screen.queryByText('No ideas this time')).toBeNull();
    expect(getIdeaTitles()).toEqual(IDEA_TITLES);
  });
});

describe('an invalid response', () => {
  const entitlement = createEntitlement();

  it.each([
    ['HTML', '<html>Sign in to this Wi-Fi</html>'],
    ['one recipe', { ...createGeneration({ recipes: [createRecipe()] }), entitlement }],
    ['601 minutes', { ...createGenerationWith(createRecipe({ minutes: 601 })), entitlement }],
    ['no steps', { ...createGenerationWith(createRecipe({ steps: [] })), entitlement }],
  ])('with %s shows an error toast in place of ideas', async (_description, responseBody) => {
    const { server } = await renderIdeasTab();
    server.setHandler(GENERATIONS_ROUTE, () => responseBody);

    await pressButton('Get 3 ideas');

    expect(screen.getByRole('alert', { name: /Something went wrong/ })).toBeOnTheScreen();
    expect(getIdeaTitles()).toEqual([]);
  });
});
