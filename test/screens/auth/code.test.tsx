import { fireEvent, screen } from '@testing-library/react-native';

import { CODE_LABEL, openCodeScreen, submitEmail } from './support';
import type { ErrorCode } from '../../../src/api/generated';
import { createResponseError } from '../../fakes/httpServer';
import { advanceTime, enterText, pressButton, renderApp, runAndSettle } from '../../renderApp';
import { createTestServices } from '../../testServices';

const RESEND_DELAY_MS = 30_000;

async function enterRejectedCode(errorCode: ErrorCode) {
  const services = await openCodeScreen();
  const error = createResponseError(400, errorCode);
  const restoreHandler = services.server.failRequests('POST /auth/verify', error);
  await enterText(CODE_LABEL, '111111');
  restoreHandler();
  return services;
}

describe('entry', () => {
  it.each([
    '482913',
    '482 913',
    '٤٨٢٩١٣',
    'Your Threepot sign-in code is 482913\n\nIt works once, for the next 10 minutes.',
  ])('submits %j without a tap', async (text) => {
    const { server } = await openCodeScreen();

    await enterText(CODE_LABEL, text);

    expect(server.getRequestBodies('POST /auth/verify')).toEqual([
      { email: 'cook@example.com', code: '482913' },
    ]);
  });

  it('enables one-time-code autofill', async () => {
    await openCodeScreen();

    expect(screen.getByLabelText(CODE_LABEL)).toHaveProp('autoComplete', 'one-time-code');
  });

  it('cannot submit five digits', async () => {
    const { server } = await openCodeScreen();

    await enterText(CODE_LABEL, '48291');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
    expect(server.getRequestBodies('POST /auth/verify')).toEqual([]);
  });

  it('submits once when autofill emits the code twice', async () => {
    const { server } = await openCodeScreen();
    const field = screen.getByLabelText(CODE_LABEL);

    await runAndSettle(() => {
      fireEvent.changeText(field, '482913');
      fireEvent.changeText(field, '482913');
    });

    expect(server.getRequestBodies('POST /auth/verify')).toHaveLength(1);
  });

  it('ignores input during verification', async () => {
    const { server } = await openCodeScreen();
    server.delayResponses('POST /auth/verify');
    await enterText(CODE_LABEL, '482913');

    await enterText(CODE_LABEL, '4829137');

    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('482913');
  });

  it('opens the Kitchen for an account with a profile', async () => {
    await openCodeScreen();

    await enterText(CODE_LABEL, '482913');

    expect(screen.getByRole('tab', { name: 'Kitchen' })).toBeSelected();
  });

  it('opens Setup for a new account', async () => {
    await renderApp(createTestServices({ profiles: [] }));
    await submitEmail();

    await enterText(CODE_LABEL, '482913');

    expect(screen.getByText('Where do you cook?')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  it.each([
    ['invalid_code', /That code doesn’t match/],
    ['code_expired', /That code has expired/],
    ['too_many_attempts', /Too many wrong tries/],
  ] as const)('explains %s', async (errorCode, expectedMessage) => {
    await enterRejectedCode(errorCode);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('clears the error when a digit is deleted', async () => {
    await enterRejectedCode('invalid_code');

    await enterText(CODE_LABEL, '11111');

    expect(screen.queryByText(/That code doesn’t match/)).not.toBeOnTheScreen();
  });

  it('does not resubmit a wrong code after a non-digit key', async () => {
    const { server } = await enterRejectedCode('invalid_code');

    await enterText(CODE_LABEL, '111111 ');

    expect(server.getRequestBodies('POST /auth/verify')).toHaveLength(1);
  });

  it('submits a code that is pasted after a wrong one', async () => {
    const { server } = await enterRejectedCode('invalid_code');

    await enterText(CODE_LABEL, '111111482913');

    expect(server.getRequestBodies('POST /auth/verify').at(-1).code).toBe('482913');
  });

  it('retries the same code once the connection returns', async () => {
    const { network } = await openCodeScreen();
    network.setConnected(false);
    await enterText(CODE_LABEL, '482913');
    network.setConnected(true);

    await pressButton('Sign in');

    expect(screen.getByRole('tab', { name: 'Kitchen' })).toBeOnTheScreen();
  });
});

describe('resend', () => {
  it('counts down', async () => {
    await openCodeScreen();

    await advanceTime(6_000);

    expect(screen.getByText('Send a new code in 0:24')).toBeOnTheScreen();
  });

  it('counts the time in which timers were suspended', async () => {
    await openCodeScreen();
    jest.setSystemTime(Date.now() + 20_000);

    await advanceTime(1_000);

    expect(screen.getByText('Send a new code in 0:09')).toBeOnTheScreen();
  });

  it('restarts the countdown after sending', async () => {
    await openCodeScreen();
    await advanceTime(RESEND_DELAY_MS);

    await pressButton('Send a new code');

    expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();
  });

  it.each(['code_expired', 'too_many_attempts'] as const)(
    'skips the countdown after %s',
    async (errorCode) => {
      const { server } = await enterRejectedCode(errorCode);

      await pressButton('Send a new code');

      expect(server.getRequestBodies('POST /auth/code')).toHaveLength(2);
    },
  );

  it('empties the field for the new code', async () => {
    await enterRejectedCode('code_expired');

    await pressButton('Send a new code');

    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
  });

  it('reports a rate limit', async () => {
    const { server } = await enterRejectedCode('code_expired');
    server.failRequests('POST /auth/code', createResponseError(429, 'rate_limited'));

    await pressButton('Send a new code');

    expect(screen.getByText(/That’s a lot of tries/)).toBeOnTheScreen();
  });
});
