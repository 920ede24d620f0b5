import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { API_URL } from './addresses';
import { advanceToLastStep, startCooking } from './cooking';
import { createSamplePhoto, type PhotoSubject } from './samplePhotos';
import { pressButton } from './test';

export const DETECT_URL = `${API_URL}/pantry/detect`;

/** Replaces Chromium's test pattern with a back camera that sees `subject`. Call before `openApp`. */
export async function setCameraSubject(page: Page, subject: PhotoSubject) {
  const jpeg = await createSamplePhoto(page, subject);
  await page.addInitScript((base64) => {
    navigator.mediaDevices.getUserMedia = async () => {
      const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
      await image.decode();
      const size = { width: image.width, height: image.height };
      const canvas = Object.assign(document.createElement('canvas'), size);
      const stream = canvas.captureStream();
      canvas.getContext('2d')!.drawImage(image, 0, 0);
      stream.getTracks()[0]!.getSettings = () => ({ ...size, facingMode: 'environment' });
      return stream;
    };
  }, jpeg.toString('base64'));
}

export async function rejectCameraRequests(page: Page) {
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('No camera access'));
  });
}

export async function takePhoto(page: Page) {
  // In a browser, expo-camera reports that it is ready before the first frame arrives.
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  await pressButton(page, 'Take photo');
}

export async function pickPhoto(page: Page, jpeg: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from gallery');
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: jpeg });
}

/** From the Kitchen, cooks the most filling of three new ideas. */
export async function openDishCamera(page: Page) {
  await startCooking(page);
  await advanceToLastStep(page);
  await pressButton(page, 'I cooked this');
  await pressButton(page, 'Photograph your dish');
}

/** Returns the shared file, which a browser downloads. */
export async function shareDishPhoto(page: Page) {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share');
  return readFile(await (await download).path());
}
