import { formatDuration } from './formatDuration';

describe('formatDuration', () => {
  it.each([
    [1, '1 min'],
    [59, '59 min'],
    [60, '1 h'],
    [95, '1 h 35 min'],
    [600, '10 h'],
  ])('formats %i minutes as "%s"', (totalMinutes, expectedText) => {
    expect(formatDuration(totalMinutes)).toBe(expectedText);
  });
});
