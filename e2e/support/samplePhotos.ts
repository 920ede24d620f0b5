import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

const FRIDGE_SHELVES = [
  ['jar', 'milk', 'butter', 'cheese', 'juice'],
  ['egg', 'bread', 'stew', 'egg', 'honey'],
  ['lemon', 'tomato', 'tomato', 'bell-pepper', 'apple'],
  ['broccoli', 'carrot', 'leafy-green', 'cucumber', 'corn'],
];

function createImageTag(path: string, size: number) {
  const base64 = readFileSync(`assets/illustrations/${path}.webp`, 'base64');
  return `<img src="data:image/webp;base64,${base64}" width="${size}"
    style="filter: drop-shadow(0 ${size / 30}px ${size / 30}px #0005)">`;
}

function createShelf(names: string[]) {
  return `<div style="display: flex; align-items: end; justify-content: center;
    border-bottom: 22px solid #9db4c2; background: linear-gradient(#c3d3dd, #f2f7fa)">
    ${names.map((name) => createImageTag(`ingredients/${name}`, 240)).join('')}</div>`;
}

/** The children of a CSS grid that fills the photo. */
const SUBJECTS = {
  fridge: FRIDGE_SHELVES.map(createShelf).join(''),
  dish: `<div style="display: grid; place-items: center; padding-bottom: 240px;
    background: repeating-linear-gradient(90deg, #b98654 0 236px, #8f623a 0 242px)">
    ${createImageTag('dishes/skillet', 1000)}</div>`,
  wall: '<div style="background: white"></div>',
  quadrants:
    '<div style="background: conic-gradient(lime 25%, yellow 0 50%, blue 0 75%, red 0)"></div>',
};

export type PhotoSubject = keyof typeof SUBJECTS;

/** Returns a JPEG of 1200 × 1600. */
export async function createSamplePhoto(page: Page, subject: PhotoSubject) {
  const photoPage = await page.context().newPage();
  await photoPage.setViewportSize({ width: 1200, height: 1600 });
  await photoPage.setContent(
    `<body style="display: grid; height: 100vh; margin: 0">${SUBJECTS[subject]}</body>`,
  );
  const jpeg = await photoPage.screenshot({ type: 'jpeg', scale: 'css' });
  await photoPage.close();
  return jpeg;
}

export function addExifOrientation(jpeg: Buffer, orientation: number) {
  const segment = [
    'ffe10022', // APP1 marker and length
    '457869660000', // "Exif"
    '4d4d002a00000008', // Big-endian TIFF header
    '0001', // Entry count
    `0112000300000001000${orientation}0000`, // Orientation, one SHORT
    '00000000', // No further directory
  ].join('');
  return Buffer.concat([jpeg.subarray(0, 2), Buffer.from(segment, 'hex'), jpeg.subarray(2)]);
}

/** Returns the size of `jpeg`, and which of the quadrants' colours its top corners have. */
export function inspectPhoto(page: Page, jpeg: Buffer) {
  return page.evaluate(async (base64) => {
    const response = await fetch(`data:image/jpeg;base64,${base64}`);
    const image = await createImageBitmap(await response.blob());
    const { width, height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d')!;
    context.drawImage(image, 0, 0);
    const topColors = [10, width - 10].map((x) => {
      const [red = 0, green = 0] = context.getImageData(x, 10, 1, 1).data;
      if (red > 127) return green > 127 ? 'yellow' : 'red';
      return green > 127 ? 'lime' : 'blue';
    });
    return { width, height, topColors };
  }, jpeg.toString('base64'));
}
