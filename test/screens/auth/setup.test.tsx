import { screen } from '@testing-library/react-native';

import { TEST_CREDENTIALS } from '../../factories';
import {
  createSignedInServices,
  enterText,
  pressButton,
  pressControl,
  renderApp,
  renderSignedInApp,
  runAndSettle,
} from '../../renderApp';
import { setWindow } from '../../window';

const AGREE_LABEL = 'Agree and open my kitchen';

function openSetup() {
  return renderSignedInApp({ profiles: [] });
}

it.each([
  ['zu-ZA', 'ZA', 'South Africa', 'isiZulu'],
  ['zh-TW', 'TW', 'Taiwan', '繁體中文'],
  ['no', null, 'Norway', 'Norsk bokmål'],
])('preselects from the locale %s', async (languageTag, regionCode, country, language) => {
  const services = await createSignedInServices({ profiles: [] });

  await renderApp({ ...services, getLocales: () => [{ languageTag, regionCode }] });

  expect(screen.getByRole('button', { name: `Country, ${country}` })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: `Recipe language, ${language}` })).toBeOnTheScreen();
});

it('names the currency of the selected country', async () => {
  await openSetup();
  await pressButton('Country');
  await enterText('Search countries', 'Japan');

  await pressButton('Done');

  expect(screen.getByText('Costs will use the Japanese Yen (¥).')).toBeOnTheScreen();
});

it.each([1, 2])('shows the AI disclosure with its button at font scale %d', async (fontScale) => {
  setWindow({ fontScale });

  await openSetup();

  expect(screen.getByText(/go to an AI service/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: AGREE_LABEL })).toBeOnTheScreen();
});

it('creates a default profile with the user id and AI consent', async () => {
  const { server } = await openSetup();

  await pressButton(AGREE_LABEL);

  expect(server.getRecords('profiles')).toMatchObject([
    {
      id: TEST_CREDENTIALS.userId,
      country: 'ZA',
      currency: 'ZAR',
      language: 'en',
      diet: 'none',
      allergens: [],
      servingCount: 2,
      speechRate: 1,
      hasAiConsent: true,
    },
  ]);
});

it('opens the Kitchen, even offline', async () => {
  const { network } = await openSetup();
  await runAndSettle(() => network.setConnected(false));

  await pressButton(AGREE_LABEL);

  expect(screen.getByRole('tab', { name: 'Kitchen' })).toBeSelected();
});

describe('with an allergy selected', () => {
  async function selectAllergy() {
    const services = await openSetup();
    await pressButton('Diet and allergies');
    await pressControl('checkbox', 'Peanuts');
    await pressButton('Done');
    return services;
  }

  it('uploads nothing before consent', async () => {
    const { server } = await selectAllergy();

    expect(server.getRecords('profiles')).toEqual([]);
  });

  it('saves it in the profile', async () => {
    const { server } = await selectAllergy();

    await pressButton(AGREE_LABEL);

    expect(server.getRecords('profiles')).toMatchObject([{ allergens: ['peanuts'] }]);
  });

  it('retains it after a visit to Privacy', async () => {
    await selectAllergy();
    await pressButton('Privacy');

    await pressButton('Back');

    expect(screen.getByText('No peanuts')).toBeOnTheScreen();
  });
});
