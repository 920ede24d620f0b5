import { screen } from '@testing-library/react-native';

import { createPlansServices, queryButton } from './support';
import { createGeneration, createRecipe, createSavedRecipe } from '../../factories';
import { createResponseError } from '../../fakes/httpServer';
import { createPaidEntitlement } from '../../fakes/purchaseVerifier';
import { openTab, pressButton, renderApp, restartApp, runAndSettle } from '../../renderApp';
import type { TestServices } from '../../testServices';

const SAVED_RECIPE = createRecipe({ title: 'Bean stew' });

let services: TestServices;

beforeEach(async () => {
  services = await createPlansServices({ remainingCount: 1 });
  services.server.recipes.push(SAVED_RECIPE);
  services.server.putRecords({ savedRecipes: [createSavedRecipe(SAVED_RECIPE)] });
  await renderApp(services);
});

function isPlansOpen() {
  return screen.queryByText('Restore', { includeHiddenElements: true }) !== null;
}

/** Runs `navigate` while the last generation is in progress, then completes the generation. */
async function generateWhileNavigating(navigate: () => Promise<void>) {
  const deliverIdeas = services.server.delayResponses('POST /generations');
  await pressButton('Get 3 ideas');
  await navigate();
  await runAndSettle(deliverIdeas);
}

function syncInForeground() {
  return runAndSettle(() => services.lifecycle.setForeground(true));
}

async function openCamera() {
  await pressButton('Photograph ingredients');
}

async function openCooking() {
  await openTab('Saved');
  await pressButton(/^Bean stew/);
  await pressButton('Start cooking');
}

async function openEditSheet() {
  await openTab('Kitchen');
  await pressButton(/^Rice/i);
}

describe('after the last generation', () => {
  it('opens Plans with a link to the ideas', async () => {
    await pressButton('Get 3 ideas');

    expect(screen.getByText('Free plan · 0 left')).toBeOnTheScreen();
    expect(queryButton('See your 3 ideas')).toBeOnTheScreen();
  });

  it('opens Plans when the ideas arrive through sync after a lost response', async () => {
    services.server.dropResponses('POST /generations');

    await pressButton('Get 3 ideas');

    expect(isPlansOpen()).toBe(true);
  });

  it.each(['Close', 'See your 3 ideas'])('"%s" reveals the ideas from any tab', async (name) => {
    await generateWhileNavigating(() => openTab('Shopping'));

    await pressButton(name);

    expect(screen.getAllByText(/^(Fried rice|Chicken curry|Rice cakes)$/)).toHaveLength(3);
  });

  it('leads from a purchase to the ideas', async () => {
    await pressButton('Get 3 ideas');
    await pressButton('Subscribe to Home');

    await pressButton('See your 3 ideas');

    expect(screen.getByRole('tab', { name: 'Ideas' })).toBeSelected();
  });

  it.each([
    ['a sync', syncInForeground],
    ['a restart', () => restartApp(services)],
  ])('does not open Plans again after %s', async (_name, runEvent) => {
    await pressButton('Get 3 ideas');
    await pressButton('Close');

    await runEvent();

    expect(isPlansOpen()).toBe(false);
  });

  it('does not reopen a Plans screen that was already open', async () => {
    await generateWhileNavigating(async () => {
      await openTab('Kitchen');
      await pressButton('Plans');
    });

    await pressButton('See your 3 ideas');

    expect(isPlansOpen()).toBe(false);
  });
});

describe('while the user is busy', () => {
  it.each([
    ['the camera', openCamera],
    ['Cooking', openCooking],
    ['a sheet', openEditSheet],
  ])('does not interrupt %s', async (_name, navigate) => {
    await generateWhileNavigating(navigate);

    expect(isPlansOpen()).toBe(false);
  });

  it.each([
    ['the camera', openCamera],
    ['a sheet', openEditSheet],
  ])('opens Plans once %s closes', async (_name, navigate) => {
    await generateWhileNavigating(navigate);

    await pressButton('Close');

    expect(isPlansOpen()).toBe(true);
  });

  it('cancels the opening when the quota is refilled', async () => {
    await generateWhileNavigating(openCamera);
    services.server.updateEntitlement(createPaidEntitlement('home'));
    await syncInForeground();

    await pressButton('Close');

    expect(isPlansOpen()).toBe(false);
  });
});

describe('stays closed', () => {
  it('while generations remain', async () => {
    services.server.updateEntitlement({ remainingCount: 2 });

    await pressButton('Get 3 ideas');

    expect(isPlansOpen()).toBe(false);
  });

  it('when the last generation fails', async () => {
    services.server.failRequests(
      'POST /generations',
      createResponseError(502, 'generation_failed'),
    );

    await pressButton('Get 3 ideas');

    expect(isPlansOpen()).toBe(false);
  });

  it('when another phone uses the last generation', async () => {
    services.server.addGeneration(createGeneration());
    services.server.updateEntitlement({ remainingCount: 0 });

    await syncInForeground();

    expect(isPlansOpen()).toBe(false);
  });
});
