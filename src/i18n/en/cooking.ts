export const cooking = {
  stepCount: 'Step {{number}} of {{total}}',
  ingredients: 'Ingredients',
  next: 'Next',
  readStep: 'Read this step',
  stopReading: 'Stop reading',
  readAll: 'Read all',
  pause: 'Pause',
  englishFallback: 'This phone has no {{language}} voice, so the steps are read in English.',
  noVoice: 'This phone has no voice to read with. Add one in its speech settings.',
  speechFailed: 'We couldn’t read that aloud. Try again in a moment.',
  speechSample: 'Stir in the garlic and cook for two minutes.',
  cooked: 'I cooked this',
  finished: {
    title: 'Dinner’s ready!',
    message: 'Nicely done. We’ll suggest other dishes for the next two weeks.',
    photograph: 'Photograph your dish',
  },
  usedItems: {
    title: 'Did anything run out?',
    hint: 'Tap it to take it out of your kitchen.',
  },
} as const;
