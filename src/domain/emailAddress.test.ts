import { parseEmailAddress } from './emailAddress';

describe('parseEmailAddress', () => {
  it.each([
    'cook@example.com',
    '  Cook@Example.COM \n',
    'cook @ example. com',
    '\u202Acook@example.com\u202C\u00A0',
    'mailto:cook@example.com',
    'T. Cook <cook@example.com>,',
    'cook@example.com.',
    'ｃｏｏｋ＠ｅｘａｍｐｌｅ．ｃｏｍ',
  ])('normalizes %j', (text) => {
    expect(parseEmailAddress(text)).toBe('cook@example.com');
  });

  it.each(["o'neil+food@mail.example.co.za", 'jürgen@bücher.de'])('preserves %j', (address) => {
    expect(parseEmailAddress(address)).toBe(address);
  });

  it.each([
    '',
    'cook',
    'cook@example',
    '@example.com',
    'cook@example,com',
    'cook@example..com',
    'head cook@example.com',
    'cook@example.com, chef@example.com',
    'Cook <cook@example.com>, Chef <chef@example.com>',
  ])('returns null for %j', (text) => {
    expect(parseEmailAddress(text)).toBeNull();
  });
});
