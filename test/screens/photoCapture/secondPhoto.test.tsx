import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  createDetectedItem,
  DETECT_ROUTE,
  getReviewNames,
  openReview,
  setDetectedItems,
} from './support';
import { createResponseError } from '../../fakes/httpServer';
import { CAMERA_PHOTO_URI } from '../../fakes/photos';
import { pressButton, pressControl, runAndSettle } from '../../renderApp';

const DETECTION_ERROR = createResponseError(502, 'detection_failed');
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

async function pressHardwareBack() {
  const [, listener] = addBackListener.mock.lastCall!;
  await runAndSettle(listener as () => void);
}

/** The review holds tomatoes, checked, and milk, unchecked. */
async function openCameraFromReview() {
  const services = await openReview();
  await pressControl('checkbox', 'milk');
  setDetectedItems(services, [createDetectedItem('Milk'), createDetectedItem('rice')]);
  await pressButton('Take another photo');
  return services;
}

function expectUnchangedReview() {
  expect(getReviewNames({ checked: true })).toEqual(['tomatoes']);
  expect(getReviewNames({ checked: false })).toEqual(['milk']);
}

describe('a second photo', () => {
  it('adds only its new foods to the review', async () => {
    await openCameraFromReview();

    await pressButton('Take photo');

    expect(getReviewNames()).toEqual(['tomatoes', 'milk', 'rice']);
  });

  it('returns to the review when the camera is closed', async () => {
    await openCameraFromReview();

    await pressButton('Close');

    expectUnchangedReview();
  });

  it('is not sent when the camera is closed during the capture', async () => {
    const { photos, server } = await openCameraFromReview();
    let finishCapture = (_picture: { uri: string }) => {};
    photos.takePictureAsync.mockReturnValue(new Promise((resolve) => (finishCapture = resolve)));
    await pressButton('Take photo');
    await pressButton('Close');

    await runAndSettle(() => finishCapture({ uri: CAMERA_PHOTO_URI }));

    expect(server.getRequestBodies(DETECT_ROUTE)).toHaveLength(1);
  });

  it.each([
    ['Cancel', () => pressButton('Cancel')],
    ['the hardware back button', pressHardwareBack],
  ])('returns to the review when %s interrupts detection', async (_name, interruptDetection) => {
    const { server } = await openCameraFromReview();
    const deliverResponses = server.delayResponses(DETECT_ROUTE);
    await pressButton('Take photo');

    await interruptDetection();
    await runAndSettle(deliverResponses);

    expectUnchangedReview();
  });

  it('returns to the review with the reason when detection fails', async () => {
    const { server } = await openCameraFromReview();
    server.failRequests(DETECT_ROUTE, DETECTION_ERROR);

    await pressButton('Take photo');

    expectUnchangedReview();
    expect(screen.getByText(/We couldn’t look at your photo just now/)).toBeOnTheScreen();
  });

  it('can be retried from the review', async () => {
    const { server } = await openCameraFromReview();
    const restoreHandler = server.failRequests(DETECT_ROUTE, DETECTION_ERROR);
    await pressButton('Take photo');
    restoreHandler();

    await pressButton('Try that photo again');

    expect(getReviewNames()).toEqual(['tomatoes', 'milk', 'rice']);
  });
});
