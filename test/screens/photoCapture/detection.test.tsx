import { screen } from '@testing-library/react-native';

import { DETECT_ROUTE, openCamera, openReview, setDetectedItems } from './support';
import { LONG_TIMEOUT_MS } from '../../../src/api/client';
import { createProfile } from '../../factories';
import { createNetworkError, createResponseError, waitForTimeout } from '../../fakes/httpServer';
import { getConvertedPhotoUri } from '../../fakes/photos';
import { advanceTime, pressButton, runAndSettle } from '../../renderApp';
import type { TestServices } from '../../testServices';

const CONVERTED_PHOTO_URI = getConvertedPhotoUri(0);

function getUploadedUris({ server }: TestServices) {
  return Promise.all(server.getRequestBodies(DETECT_ROUTE).map((form) => form.get('photo').text()));
}

function getButtonNames() {
  return screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
}

describe('detection request', () => {
  it('uploads the converted photo', async () => {
    const services = await openReview();

    expect(await getUploadedUris(services)).toEqual([CONVERTED_PHOTO_URI]);
  });

  it('sends the profile language', async () => {
    const { server } = await openReview({ profiles: [createProfile({ language: 'zu' })] });

    expect(server.getRequestBodies(DETECT_ROUTE)[0].get('language')).toBe('zu');
  });

  it('shows the photo and a spinner while in flight', async () => {
    const { server } = await openCamera();
    server.delayResponses(DETECT_ROUTE);

    await pressButton('Take photo');

    expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it.each(['Cancel', 'Close'])('is aborted by %s', async (buttonName) => {
    const { server } = await openCamera();
    const handler = jest.fn(waitForTimeout);
    server.setHandler(DETECT_ROUTE, handler);
    await pressButton('Take photo');

    await pressButton(buttonName);

    expect(handler.mock.calls[0][1].signal?.aborted).toBe(true);
  });

  it('has no effect when its response arrives after Cancel', async () => {
    const { server } = await openCamera();
    const deliverResponses = server.delayResponses(DETECT_ROUTE);
    await pressButton('Take photo');
    await pressButton('Cancel');

    await runAndSettle(deliverResponses);

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });
});

describe('detection failure', () => {
  it('says that nothing was recognised', async () => {
    setDetectedItems(await openCamera(), []);

    await pressButton('Take photo');

    expect(
      screen.getByText('No ingredients recognised — try closer or type them'),
    ).toBeOnTheScreen();
  });

  it('sends nothing while offline', async () => {
    const services = await openCamera();
    await runAndSettle(() => services.network.setConnected(false));

    await pressButton('Take photo');

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(await getUploadedUris(services)).toEqual([]);
  });

  it.each([
    [LONG_TIMEOUT_MS - 1000, 'Spotting your ingredients…'],
    [LONG_TIMEOUT_MS, 'That took too long'],
  ])('after %i ms without a response shows "%s"', async (durationMs, expectedTitle) => {
    const { server } = await openCamera();
    server.setHandler(DETECT_ROUTE, waitForTimeout);
    await pressButton('Take photo');

    await advanceTime(durationMs);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('rejects a response that fails validation', async () => {
    const { server } = await openCamera();
    server.setHandler(DETECT_ROUTE, () => ({ items: [{ name: 7 }] }));

    await pressButton('Take photo');

    expect(screen.getByText(/Something went wrong on our side/)).toBeOnTheScreen();
  });

  const RETRY_ACTIONS = ['Try again', 'Type them instead', 'Take another photo'];

  it.each([
    [createResponseError(429, 'detection_limit_reached'), ['Type them instead']],
    [createResponseError(400, 'photo_corrupt'), ['Take another photo', 'Type them instead']],
    [createResponseError(502, 'detection_failed'), RETRY_ACTIONS],
    [createNetworkError(), RETRY_ACTIONS],
  ])('after %s offers %j', async (error, expectedActions) => {
    const { server } = await openCamera();
    server.failRequests(DETECT_ROUTE, error);

    await pressButton('Take photo');

    expect(getButtonNames()).toEqual(['Close', ...expectedActions]);
  });

  it('retries with the same photo', async () => {
    const services = await openCamera();
    const restoreHandler = services.server.failRequests(DETECT_ROUTE, createNetworkError());
    await pressButton('Take photo');
    restoreHandler();

    await pressButton('Try again');

    expect(await getUploadedUris(services)).toEqual([CONVERTED_PHOTO_URI, CONVERTED_PHOTO_URI]);
    expect(screen.getByText('2 things found')).toBeOnTheScreen();
  });

  it('returns to the camera for another photo', async () => {
    setDetectedItems(await openCamera(), []);
    await pressButton('Take photo');

    await pressButton('Take another photo');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});
