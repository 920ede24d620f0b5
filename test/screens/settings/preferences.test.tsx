import { screen } from '@testing-library/react-native';

import { openSettings, openSettingsRow } from './support';
import type { Profile } from '../../../src/domain/types';
import { createPantryItem, createProfile } from '../../factories';
import { enterText, pressButton, pressControl, restartApp, runAndSettle } from '../../renderApp';

describe('overview', () => {
  it('shows the signed-in address', async () => {
    await openSettings();

    expect(screen.getByText('cook@example.com')).toBeOnTheScreen();
  });

  it('shows the remaining count of the plan', async () => {
    await openSettings({ entitlement: { remainingCount: 2 } });

    expect(screen.getByRole('button', { name: /2 of 3 rounds left/ })).toBeOnTheScreen();
  });

  it('retains an offline edit across a restart', async () => {
    const services = await openSettingsRow('Servings');
    await runAndSettle(() => services.network.setConnected(false));
    await pressButton('More servings');

    await restartApp(services);
    await pressButton('Settings');

    expect(screen.getByRole('button', { name: 'Servings, 3' })).toBeOnTheScreen();
  });

  it('uses a new country and its currency in the next generation', async () => {
    const { server } = await openSettingsRow('Country', {
      pantryItems: [createPantryItem('rice')],
    });
    await enterText('Search countries', 'Japan');
    await pressButton('Done');
    await pressButton('Back');

    await pressButton('Get 3 ideas');

    expect(server.getRequestBodies('POST /generations')).toMatchObject([
      { country: 'JP', currency: 'JPY' },
    ]);
  });
});

describe('diet and allergies', () => {
  it.each<[string, Partial<Profile>]>([
    ['None', {}],
    ['Halal', { diet: 'halal' }],
    ['No tree nuts', { allergens: ['tree_nuts'] }],
    ['Vegan, no sesame', { diet: 'vegan', allergens: ['sesame'] }],
    ['Vegan, 2 allergies', { diet: 'vegan', allergens: ['sesame', 'soy'] }],
  ])('summarizes as %j', async (summary, fields) => {
    await openSettings({ profiles: [createProfile(fields)] });

    expect(screen.getByLabelText(`Diet and allergies, ${summary}`)).toBeOnTheScreen();
  });

  it('saves a diet without Done', async () => {
    const { server } = await openSettingsRow('Diet and allergies');

    await pressControl('radio', 'Kosher');

    expect(server.getRecords('profiles')).toMatchObject([{ diet: 'kosher' }]);
  });

  it.each([
    ['Gluten', ['milk', 'gluten']],
    ['Milk', []],
  ])('toggles %s', async (label, expectedAllergens) => {
    const { server } = await openSettingsRow('Diet and allergies', {
      profiles: [createProfile({ allergens: ['milk'] })],
    });

    await pressControl('checkbox', label);

    expect(server.getRecords('profiles')).toMatchObject([{ allergens: expectedAllergens }]);
  });
});

describe('steppers', () => {
  it.each([
    ['Servings', 'Fewer servings', { servingCount: 1 }],
    ['Servings', 'More servings', { servingCount: 3 }],
    ['Reading speed', 'Slower', { speechRate: 0.9 }],
    ['Reading speed', 'Faster', { speechRate: 1.1 }],
  ])('%s: %s saves %j', async (rowLabel, buttonLabel, expectedFields) => {
    const { server } = await openSettingsRow(rowLabel);

    await pressButton(buttonLabel);

    expect(server.getRecords('profiles')).toMatchObject([expectedFields]);
  });

  it.each([
    ['Servings', 'Fewer servings', { servingCount: 1 }],
    ['Servings', 'More servings', { servingCount: 12 }],
    ['Reading speed', 'Slower', { speechRate: 0.5 }],
    ['Reading speed', 'Faster', { speechRate: 1.5 }],
  ])('%s: %s is disabled at %j', async (rowLabel, buttonLabel, fields) => {
    await openSettingsRow(rowLabel, { profiles: [createProfile(fields)] });

    expect(screen.getByRole('button', { name: buttonLabel })).toBeDisabled();
  });
});

describe('reading speed sample', () => {
  it.each([
    ['Hear a sample', 1],
    ['Faster', 1.1],
  ])('%s speaks at rate %d', async (buttonLabel, expectedRate) => {
    const { speech } = await openSettingsRow('Reading speed');

    await pressButton(buttonLabel);

    expect(speech.utterances).toMatchObject([{ rate: expectedRate }]);
  });

  it('restores other audio when the sheet closes', async () => {
    const { speech } = await openSettingsRow('Reading speed');
    await pressButton('Hear a sample');

    await pressButton('Done');

    expect(speech.audioEvents).toEqual(['ducked', 'restored']);
  });
});
