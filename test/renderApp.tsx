import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { TEST_CREDENTIALS } from './factories';
import { createTestServices, type AccountData, type TestServices } from './testServices';
import { App } from '../src/App';
import { writeCredentials } from '../src/session/credentials';

/** Longer than a navigation transition under Jest, and shorter than any timer of the app. */
const SETTLE_TIME_MS = 100;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then the requests, storage writes and transitions that it starts. */
export async function runAndSettle(action: () => unknown) {
  await act(async () => void action());
  await advanceTime(0);
  await advanceTime(SETTLE_TIME_MS);
}

export async function renderApp(services: TestServices = createTestServices()) {
  render(<App services={services} />);
  await runAndSettle(() => {});
  return services;
}

/** Returns services with a stored token, for a test that adjusts them before `renderApp`. */
export async function createSignedInServices(accountData?: AccountData) {
  const services = createTestServices(accountData);
  await writeCredentials(services.secureStorage, TEST_CREDENTIALS);
  return services;
}

export async function renderSignedInApp(accountData?: AccountData) {
  return renderApp(await createSignedInServices(accountData));
}

export async function restartApp(services: TestServices) {
  screen.unmount();
  await renderApp(services);
}

export async function pressControl(role: string, name: string | RegExp) {
  const control = screen.getByRole(role, { name });
  await runAndSettle(() => fireEvent.press(control));
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

export async function openTab(name: 'Kitchen' | 'Ideas' | 'Shopping' | 'Saved') {
  await pressControl('tab', new RegExp(`^${name}`));
}

export async function enterText(label: string | RegExp, text: string) {
  const field = screen.getByLabelText(label);
  await runAndSettle(() => fireEvent.changeText(field, text));
}
