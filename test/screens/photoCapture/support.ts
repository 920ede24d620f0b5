import { screen } from '@testing-library/react-native';

import type { DetectedItem } from '../../../src/domain/types';
import { createSignedInServices, pressButton, renderApp } from '../../renderApp';
import type { AccountData, TestServices } from '../../testServices';

export const DETECT_ROUTE = 'POST /pantry/detect';

export function createDetectedItem(name: string, fields: Partial<DetectedItem> = {}): DetectedItem {
  return { name, englishName: name, quantityText: null, isLeftover: false, ...fields };
}

export function setDetectedItems({ server }: TestServices, items: DetectedItem[]) {
  server.setHandler(DETECT_ROUTE, () => ({ items }));
}

/** Detection returns 4 tomatoes and milk. */
export async function createDetectionServices(accountData?: AccountData) {
  const services = await createSignedInServices(accountData);
  setDetectedItems(services, [
    createDetectedItem('tomatoes', { quantityText: '4' }),
    createDetectedItem('milk'),
  ]);
  return services;
}

export async function openCamera(existingServices?: TestServices) {
  const services = await renderApp(existingServices ?? (await createDetectionServices()));
  await pressButton('Photograph ingredients');
  return services;
}

export async function openReview(accountData?: AccountData) {
  const services = await openCamera(await createDetectionServices(accountData));
  await pressButton('Take photo');
  return services;
}

export function getReviewNames(options: { checked?: boolean } = {}) {
  return screen.queryAllByRole('checkbox', options).map(({ props }) => props.accessibilityLabel);
}
