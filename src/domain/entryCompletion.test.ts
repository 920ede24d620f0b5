import { getCompletions } from './entryCompletion';
import { parseIngredientEntries } from './ingredientEntry';
import type { Language } from './types';

function getCompletedTexts(text: string, language: Language = 'en') {
  const lastEntry = parseIngredientEntries(text).at(-1);
  return getCompletions(text, lastEntry, [], language).map(({ completedText }) => completedText);
}

describe('getCompletions', () => {
  it.each([
    ['boere', 'en', 'boerewors, '],
    ['boere ', 'en', 'boerewors, '],
    ['1,5 kg Pota', 'en', '1,5 kg potatoes, '],
    ['rice\n- leftover chick', 'en', 'rice\n- leftover chicken, '],
    ['3 Äpf'.normalize('NFD'), 'de', '3 Äpfel, '],
  ] as const)('completes %j in %s to %j', (text, language, expectedText) => {
    expect(getCompletedTexts(text, language)).toContain(expectedText);
  });

  it.each(['', 'rice,', 'rice, ', 'rice\n', 'rice 2 kg'])(
    'returns nothing for %j, which does not end with a name',
    (text) => {
      expect(getCompletedTexts(text)).toEqual([]);
    },
  );
});
