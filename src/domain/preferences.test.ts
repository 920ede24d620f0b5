import { createDefaultPreferences, incrementValue, SPEECH_RATE_RANGE } from './preferences';

describe('createDefaultPreferences', () => {
  it.each([
    ['en-US', 'ZA', 'ZA'],
    ['zu', null, 'ZA'],
    ['ja', null, 'JP'],
    ['ar-001', '001', 'EG'],
    ['is', null, 'US'],
  ])('selects a country for %s with region %s', (languageTag, regionCode, expectedCountry) => {
    expect(createDefaultPreferences([{ languageTag, regionCode }]).country).toBe(expectedCountry);
  });

  it('takes a missing region from a later locale', () => {
    const preferences = createDefaultPreferences([
      { languageTag: 'de', regionCode: null },
      { languageTag: 'fr-CH', regionCode: 'CH' },
    ]);

    expect(preferences).toMatchObject({ language: 'de', country: 'CH', currency: 'CHF' });
  });
});

describe('incrementValue', () => {
  it.each([
    [1.1, 0.1, 1.2],
    [0.8, -0.1, 0.7],
    [1.45, 0.1, 1.5],
    [0.55, -0.1, 0.5],
  ])('changes %d by %d to %d', (value, increment, expectedValue) => {
    expect(incrementValue(value, increment, SPEECH_RATE_RANGE)).toBe(expectedValue);
  });
});
