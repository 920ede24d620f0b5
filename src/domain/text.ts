const nameCollator = new Intl.Collator('en', { sensitivity: 'base' });

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function sanitizeText(text: string): string {
  return text
    .replace(/\s/g, ' ')
    .replace(/(?![\u200C\u200D])[\p{Cc}\p{Cf}\p{Cs}]/gu, '')
    .replace(/ +/g, ' ')
    .trim()
    .normalize('NFC');
}

export function normalizeDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => {
    const codePoint = digit.codePointAt(0) ?? 0;
    let offset = 0;
    while (/\p{Nd}/u.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
    return String(offset % 10);
  });
}

export function foldForSearch(text: string): string {
  return sanitizeText(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
}

export function matchesSearchQuery(text: string, query: string): boolean {
  return foldForSearch(text).includes(foldForSearch(query));
}

export function compareNames(firstName: string, secondName: string): number {
  return nameCollator.compare(firstName, secondName);
}

export function capitalizeName(name: string): string {
  return name.replace(/^./u, (letter) => letter.toUpperCase());
}
