import { fireEvent, screen } from '@testing-library/react-native';

import { openSettingsRow } from './support';
import { createProfile } from '../../factories';
import {
  pressButton,
  pressControl,
  renderApp,
  renderSignedInApp,
  runAndSettle,
} from '../../renderApp';
import { createTestServices } from '../../testServices';

const TITLE = 'Privacy and terms';

it('has a section for each topic', async () => {
  await openSettingsRow(TITLE);

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    TITLE,
    'What goes to the AI service',
    'What’s on our server',
    'What’s on this phone',
    'Recipes are written by AI',
    'Credits',
  ]);
});

it.each([
  ['Terms of use', 'https://example.com/terms'],
  ['Privacy policy', 'https://example.com/privacy'],
])('links %s to the configured URL', async (label, expectedUrl) => {
  const { links } = await openSettingsRow(TITLE);

  await pressControl('link', label);

  expect(links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

it.each([false, true])('sets hasAiConsent to %s with the switch', async (hasAiConsent) => {
  const { server } = await openSettingsRow(TITLE, {
    profiles: [createProfile({ hasAiConsent: !hasAiConsent })],
  });
  const consentSwitch = screen.getByRole('switch', { checked: !hasAiConsent });

  await runAndSettle(() => fireEvent(consentSwitch, 'valueChange', hasAiConsent));

  expect(server.getRecords('profiles')).toMatchObject([{ hasAiConsent }]);
});

it('gives the switch a native accessibility label', async () => {
  await openSettingsRow(TITLE);

  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Use the AI service');
});

it('opens during Setup without the switch', async () => {
  await renderSignedInApp({ profiles: [] });

  await pressButton('Privacy');

  expect(screen.getByRole('heading', { name: TITLE })).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
});

describe('signed out, with no configured URLs', () => {
  beforeEach(async () => {
    const services = createTestServices();
    await renderApp({ ...services, links: { ...services.links, termsUrl: '', privacyUrl: '' } });
    await pressControl('link', 'Privacy');
  });

  it('opens without the switch', () => {
    expect(screen.getByRole('heading', { name: TITLE })).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });

  it('has no document links', () => {
    expect(screen.queryAllByRole('link')).toEqual([]);
  });
});
