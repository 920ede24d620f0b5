import { applyCodeInput } from './signInCode';

describe('applyCodeInput', () => {
  it.each([
    '482913',
    ' 482 913\n',
    '482-913',
    '482\u00A0913',
    '4 8 2 9 1 3',
    '٤٨٢٩١٣',
    '४८२९१३',
    '４８２９１３',
    '482913 is your Threepot sign-in code',
    '9 Jan 2027 12:00\nYour Threepot sign-in code is 482913\n\nIt works for the next\n10 minutes.',
  ])('extracts the code from %j', (text) => {
    expect(applyCodeInput('', text)).toBe('482913');
  });

  it.each([
    ['appends a digit', '48', '482', '482'],
    ['deletes a digit', '482', '48', '48'],
    ['deletes the only digit', '4', '', ''],
    ['keeps leading zeros', '00', '007', '007'],
    ['ignores a letter', '48', '48x', '48'],
    ['ignores a space after a complete code', '482913', '482913 ', '482913'],
    ['ignores a number that is longer than a code', '', '0821234567', ''],
    ['replaces a partial code with a pasted one', '11', '11482 913', '482913'],
    ['replaces a complete code with a pasted one', '111111', '111111482913', '482913'],
    ['starts a new code with a digit typed after a complete one', '111111', '1111114', '4'],
  ])('%s', (_title, code, text, expectedCode) => {
    expect(applyCodeInput(code, text)).toBe(expectedCode);
  });
});
