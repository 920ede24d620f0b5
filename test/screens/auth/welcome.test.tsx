import { fireEvent, screen } from '@testing-library/react-native';

import { EMAIL_LABEL, openCodeScreen, submitEmail } from './support';
import { createResponseError } from '../../fakes/httpServer';
import {
  createSignedInServices,
  enterText,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
} from '../../renderApp';

const INVALID_ADDRESS_MESSAGE = 'That doesn’t look like an e-mail address.';

async function pressReturn() {
  await runAndSettle(() => fireEvent(screen.getByLabelText(EMAIL_LABEL), 'submitEditing'));
}

describe('requesting a code', () => {
  it('normalizes a pasted address', async () => {
    const { server } = await renderApp();

    await submitEmail('  Cook@Example.com ');

    expect(server.getRequestBodies('POST /auth/code')).toEqual([{ email: 'cook@example.com' }]);
  });

  it('opens Code with the address on Return', async () => {
    await renderApp();
    await enterText(EMAIL_LABEL, 'cook@example.com');

    await pressReturn();

    expect(screen.getByText(/We sent a six-digit code to cook@example\.com/)).toBeOnTheScreen();
  });

  it('sends no second request while one is pending', async () => {
    const { server } = await renderApp();
    server.delayResponses('POST /auth/code');
    await submitEmail();

    await pressReturn();

    expect(server.getRequestBodies('POST /auth/code')).toHaveLength(1);
  });

  it('retains the address after going back from Code', async () => {
    await openCodeScreen();

    await pressButton('Back');

    expect(screen.getByLabelText(EMAIL_LABEL)).toHaveDisplayValue('cook@example.com');
  });
});

describe('errors', () => {
  it.each([
    [' ', 'Enter your e-mail address to get a code.'],
    ['cook@example', INVALID_ADDRESS_MESSAGE],
  ])('rejects %j without a request', async (text, expectedMessage) => {
    const { server } = await renderApp();

    await submitEmail(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(server.getRequestBodies('POST /auth/code')).toEqual([]);
  });

  it('clears the error on the next edit', async () => {
    await renderApp();
    await submitEmail('cook@example');

    await enterText(EMAIL_LABEL, 'cook@example.c');

    expect(screen.queryByText(INVALID_ADDRESS_MESSAGE)).not.toBeOnTheScreen();
  });

  it.each([
    [422, 'invalid_request', INVALID_ADDRESS_MESSAGE],
    [429, 'rate_limited', /That’s a lot of tries/],
    [503, 'mail_unavailable', /We couldn’t send the e-mail/],
  ] as const)('explains HTTP %d %s', async (status, code, expectedMessage) => {
    const { server } = await renderApp();
    server.failRequests('POST /auth/code', createResponseError(status, code));

    await submitEmail();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('reports being offline', async () => {
    const { network } = await renderApp();
    network.setConnected(false);

    await submitEmail();

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });
});

it.each([
  ['unauthorized', /Please sign in again/],
  ['account_deleted', /Your account and its data have been deleted/],
] as const)('explains a session that ended with %s', async (code, expectedMessage) => {
  const services = await createSignedInServices();
  services.server.failRequests('PUT /sync', createResponseError(401, code));

  await renderApp(services);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('opens the configured terms', async () => {
  const { links } = await renderApp();

  await pressControl('link', 'Terms');

  expect(links.openUrl).toHaveBeenCalledWith(links.termsUrl);
});
