import { fireEvent, screen } from '@testing-library/react-native';

import { createDetectionServices, DETECT_ROUTE, openCamera, openReview } from './support';
import type { CameraPermission } from '../../../src/services/photos';
import { createProfile } from '../../factories';
import { CAMERA_TEST_ID, GALLERY_PHOTO_URI } from '../../fakes/photos';
import { pressButton, runAndSettle } from '../../renderApp';

const DENIED: CameraPermission = { status: 'denied', canAskAgain: false };
const UNDETERMINED: CameraPermission = { status: 'undetermined', canAskAgain: true };

async function openCameraWithPermission(permission: CameraPermission) {
  const services = await createDetectionServices();
  services.photos.permission = permission;
  return openCamera(services);
}

function queryCamera() {
  return screen.queryByTestId(CAMERA_TEST_ID, { includeHiddenElements: true });
}

async function failCameraMount() {
  await runAndSettle(() => fireEvent(screen.getByTestId(CAMERA_TEST_ID), 'mountError'));
}

describe('camera permission', () => {
  it('acceptance 5: a denial shows the reason, a settings link and typed entry', async () => {
    await openCameraWithPermission(DENIED);

    expect(screen.getByText(/needs the camera to spot your ingredients/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Type them instead' })).toBeOnTheScreen();
  });

  it('opens the system settings', async () => {
    const { links } = await openCameraWithPermission(DENIED);

    await pressButton('Open settings');

    expect(links.openSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the Kitchen for typed entry', async () => {
    await openCameraWithPermission(DENIED);

    await pressButton('Type them instead');

    expect(screen.getByLabelText('Add ingredients')).toBeOnTheScreen();
  });

  it('starts the camera on return from the system settings', async () => {
    const { photos, lifecycle } = await openCameraWithPermission(DENIED);
    photos.permission = { status: 'granted', canAskAgain: true };

    await runAndSettle(() => lifecycle.setForeground(true));

    expect(queryCamera()).toBeOnTheScreen();
  });

  it('detects a gallery photo without the permission', async () => {
    await openCameraWithPermission(DENIED);

    await pressButton('Choose from gallery');

    expect(screen.getByText('2 things found')).toBeOnTheScreen();
  });

  it('explains before the first request', async () => {
    const { photos } = await openCameraWithPermission(UNDETERMINED);

    expect(screen.getByText(/Your phone will ask you next/)).toBeOnTheScreen();
    expect(photos.requestCameraPermission).not.toHaveBeenCalled();
  });

  it('starts the camera when the request is granted', async () => {
    await openCameraWithPermission(UNDETERMINED);

    await pressButton('Continue');

    expect(queryCamera()).toBeOnTheScreen();
  });

  it('offers the settings link when the request is denied', async () => {
    const { photos } = await openCameraWithPermission(UNDETERMINED);
    photos.requestCameraPermission.mockResolvedValue(DENIED);

    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('renews an expired one-time permission', async () => {
    await openCameraWithPermission({ status: 'denied', canAskAgain: true });

    expect(queryCamera()).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('turns the torch on', async () => {
    await openCamera();

    await pressButton('Turn the torch on');

    expect(queryCamera()).toHaveProp('enableTorch', true);
  });

  it('explains a mount error', async () => {
    await openCamera();

    await failCameraMount();

    expect(screen.getByText('The camera won’t start')).toBeOnTheScreen();
  });

  it('mounts again on retry', async () => {
    await openCamera();
    await failCameraMount();

    await pressButton('Try again');

    expect(queryCamera()).toBeOnTheScreen();
  });

  it('takes one photo for a double tap', async () => {
    const { photos } = await openCamera();
    photos.takePictureAsync.mockReturnValue(new Promise(() => {}));
    await pressButton('Take photo');

    await pressButton('Take photo');

    expect(photos.takePictureAsync).toHaveBeenCalledTimes(1);
  });

  it('converts a gallery photo to a long edge of 1024', async () => {
    const { photos } = await openCamera();

    await pressButton('Choose from gallery');

    expect(photos.convertPhoto).toHaveBeenCalledWith(GALLERY_PHOTO_URI, { maxLongEdge: 1024 });
  });

  it('can take a photo after the gallery is cancelled', async () => {
    const { photos } = await openCamera();
    photos.pickPhoto.mockResolvedValue(null);

    await pressButton('Choose from gallery');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it.each([
    ['takePictureAsync', 'Take photo', 'We couldn’t take that photo. Try again.'],
    ['pickPhoto', 'Choose from gallery', 'We couldn’t open that photo. Try another one.'],
    ['convertPhoto', 'Choose from gallery', 'We couldn’t open that photo. Try another one.'],
  ] as const)('shows an error when %s rejects', async (method, buttonName, expectedMessage) => {
    const { photos } = await openCamera();
    photos[method].mockRejectedValue(new Error('Native failure'));

    await pressButton(buttonName);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('deletes the temporary photos when the screen closes', async () => {
    const { photos } = await openReview();

    await pressButton('Add 2 to my kitchen');

    expect(photos.deleteTemporaryPhotos).toHaveBeenCalledTimes(1);
  });
});

describe('camera release', () => {
  it('happens in the background', async () => {
    const { lifecycle } = await openCamera();

    await runAndSettle(() => lifecycle.setForeground(false));

    expect(queryCamera()).toBeNull();
  });

  it('happens while the gallery is open', async () => {
    const { photos } = await openCamera();
    photos.pickPhoto.mockReturnValue(new Promise(() => {}));

    await pressButton('Choose from gallery');

    expect(queryCamera()).toBeNull();
  });

  it('happens during detection', async () => {
    const { server } = await openCamera();
    server.delayResponses(DETECT_ROUTE);

    await pressButton('Take photo');

    expect(queryCamera()).toBeNull();
  });
});

describe('without AI consent', () => {
  async function openConsentSheet() {
    const profiles = [createProfile({ hasAiConsent: false })];
    return openCamera(await createDetectionServices({ profiles }));
  }

  it('asks before the camera starts', async () => {
    await openConsentSheet();

    expect(screen.getByText('Turn AI back on?')).toBeOnTheScreen();
    expect(queryCamera()).toBeNull();
  });

  it('closes without a request when declined', async () => {
    const { server } = await openConsentSheet();

    await pressButton('Not now');

    expect(screen.getByRole('tab', { name: 'Kitchen' })).toBeSelected();
    expect(server.getRequestBodies(DETECT_ROUTE)).toEqual([]);
  });

  it('starts the camera when agreed', async () => {
    await openConsentSheet();

    await pressButton('Agree and continue');

    expect(queryCamera()).toBeOnTheScreen();
  });
});
