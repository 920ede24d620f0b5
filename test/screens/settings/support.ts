import { screen } from '@testing-library/react-native';

import { pressButton, renderSignedInApp } from '../../renderApp';
import type { AccountData } from '../../testServices';

export async function openSettings(accountData?: AccountData) {
  const services = await renderSignedInApp(accountData);
  await pressButton('Settings');
  return services;
}

export async function openSettingsRow(label: string, accountData?: AccountData) {
  const services = await openSettings(accountData);
  await pressButton(label);
  return services;
}

export function queryWelcomeButton() {
  return screen.queryByRole('button', { name: 'Send me a code' });
}
