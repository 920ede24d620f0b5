import { screen } from '@testing-library/react-native';

import {
  createStockedPantry,
  GENERATIONS_ROUTE,
  getIdeaTitles,
  IDEA_TITLES,
  renderIdeasTab,
} from './support';
import type { PantryItem } from '../../../src/domain/types';
import { createPantryItem, createProfile } from '../../factories';
import { createResponseError } from '../../fakes/httpServer';
import { pressButton, pressControl, renderSignedInApp, runAndSettle } from '../../renderApp';

const DAY_MS = 24 * 60 * 60 * 1000;

function createLeftover(name: string, ageDays: number) {
  const addedAt = new Date(Date.now() - ageDays * DAY_MS).toISOString();
  return createPantryItem(name, { isLeftover: true, addedAt });
}

describe('an empty pantry', () => {
  it('leads from Ideas to Kitchen', async () => {
    await renderIdeasTab({ pantryItems: [] });

    await pressButton('Add ingredients');

    expect(screen.getByRole('tab', { name: 'Kitchen' })).toBeSelected();
  });
});

describe('offline', () => {
  it('shows the offline toast and changes nothing', async () => {
    const { network, storage } = await renderSignedInApp({ pantryItems: createStockedPantry() });
    await runAndSettle(() => network.setConnected(false));
    const storedValues = new Map(storage.values);

    await pressButton('Get 3 ideas');

    expect(screen.getByRole('alert', { name: 'You’re offline' })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Kitchen' })).toBeSelected();
    expect(storage.values).toEqual(storedValues);
  });
});

describe('an exhausted quota', () => {
  it('acceptance 3: opens Plans without a request', async () => {
    const { server } = await renderIdeasTab({ entitlement: { remainingCount: 0 } });

    await pressButton('Get 3 ideas');

    expect(screen.getByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
    expect(server.getRequestBodies(GENERATIONS_ROUTE)).toEqual([]);
  });

  it('opens Plans without an error toast on a 402', async () => {
    const { server } = await renderIdeasTab();
    server.failRequests(GENERATIONS_ROUTE, createResponseError(402, 'quota_exhausted'));

    await pressButton('Get 3 ideas');

    expect(screen.getByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('withdrawn AI consent', () => {
  async function openConsentSheet(pantryItems = createStockedPantry()) {
    const profiles = [createProfile({ hasAiConsent: false })];
    const services = await renderIdeasTab({ profiles, pantryItems });
    await pressButton('Get 3 ideas');
    return services;
  }

  it('sends no request when the user declines', async () => {
    const { server } = await openConsentSheet();

    await pressButton('Not now');

    expect(server.getRequestBodies(GENERATIONS_ROUTE)).toEqual([]);
  });

  it('generates when the user agrees', async () => {
    await openConsentSheet();

    await pressButton('Agree and continue');

    expect(getIdeaTitles()).toEqual(IDEA_TITLES);
  });

  it('is followed by the leftover sheet', async () => {
    await openConsentSheet([createLeftover('stew', 4)]);

    await pressButton('Agree and continue');

    expect(screen.getByText('Still good?')).toBeOnTheScreen();
  });
});

describe('stale leftovers', () => {
  async function openLeftoverSheet(...otherItems: PantryItem[]) {
    const services = await renderIdeasTab({
      pantryItems: [createLeftover('stew', 4), ...otherItems],
    });
    await pressButton('Get 3 ideas');
    return services;
  }

  it('exclude a leftover that is under three days old', async () => {
    await openLeftoverSheet(createLeftover('pap', 2.9));

    expect(screen.getByRole('radio', { name: /^Remove/ })).toHaveAccessibleName('Remove stew');
  });

  it('each need an answer', async () => {
    await openLeftoverSheet(createLeftover('pap', 5));

    await pressControl('radio', 'Keep stew');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('are sent only when kept', async () => {
    const { server } = await openLeftoverSheet(createLeftover('pap', 5));
    await pressControl('radio', 'Keep stew');
    await pressControl('radio', 'Remove pap');

    await pressButton('Continue');

    expect(server.getRequestBodies(GENERATIONS_ROUTE)).toMatchObject([
      { pantry: [{ name: 'stew' }] },
    ]);
  });

  it('need no second answer for the next generation', async () => {
    const { server } = await openLeftoverSheet();
    await pressControl('radio', 'Keep stew');
    await pressButton('Continue');

    await pressButton('Get 3 different ideas');

    expect(server.getRequestBodies(GENERATIONS_ROUTE)).toHaveLength(2);
  });

  it('cancel the request when their removal empties the pantry', async () => {
    const { server } = await openLeftoverSheet();
    await pressControl('radio', 'Remove stew');

    await pressButton('Continue');

    expect(screen.getByRole('alert', { name: /kitchen is empty now/ })).toBeOnTheScreen();
    expect(server.getRequestBodies(GENERATIONS_ROUTE)).toEqual([]);
  });

  it('stay in the pantry when the sheet is closed', async () => {
    const { server } = await openLeftoverSheet();
    await pressControl('radio', 'Remove stew');

    await pressButton('Close');

    expect(server.getRecords('pantryItems')).toMatchObject([{ name: 'stew' }]);
  });
});
