import { fireEvent, screen, within } from '@testing-library/react-native';

import type { Recipe } from '../../../src/domain/types';
import { pressButton, runAndSettle } from '../../renderApp';
import { finishCooking, startCooking } from '../cooking/startCooking';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

export async function openDishCamera(recipeFields?: Partial<Recipe>) {
  const services = await startCooking(recipeFields);
  await finishCooking();
  await pressButton('Photograph your dish');
  return services;
}

export function getStampText(text: string) {
  return within(screen.getByTestId('stamp-canvas', INCLUDE_HIDDEN)).getByText(text, INCLUDE_HIDDEN);
}

export async function emitPhotoEvent(eventName: 'display' | 'error') {
  const photo = screen.getByTestId('stamp-photo', INCLUDE_HIDDEN);
  await runAndSettle(() => fireEvent(photo, eventName, { nativeEvent: {} }));
}

export async function takeDishPhoto() {
  await pressButton('Take photo');
  await emitPhotoEvent('display');
}
