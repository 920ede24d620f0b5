import { concatenateQuantities, validateEntry } from './pantryLimits';

describe('validateEntry', () => {
  it.each([
    [60, 120, null],
    [61, 120, 'name_too_long'],
    [60, 121, 'quantity_too_long'],
  ])('for %i and %i code points returns %s', (nameLength, quantityLength, expectedError) => {
    const entry = { name: '𩸽'.repeat(nameLength), quantityText: '𩸽'.repeat(quantityLength) };

    expect(validateEntry(entry)).toBe(expectedError);
  });
});

describe('concatenateQuantities', () => {
  it.each([
    ['1', '3', '1 + 3'],
    ['1', '1', '1 + 1'],
    ['1', null, '1'],
    [null, '3', '3'],
    [null, null, null],
  ])('joins %j and %j', (olderQuantity, newerQuantity, quantityText) => {
    expect(concatenateQuantities(olderQuantity, newerQuantity)).toEqual({
      quantityText,
      isTruncated: false,
    });
  });

  it('drops only the oldest parts that exceed the limit', () => {
    const longPart = 'x'.repeat(113);

    expect(concatenateQuantities(`1 kg + ${longPart}`, '2 kg')).toEqual({
      quantityText: `${longPart} + 2 kg`,
      isTruncated: true,
    });
  });
});
