import { normalizeDigits, sanitizeText } from '../text';

export interface Line {
  /** Sanitized, without chat prefix, numbering or emphasis. */
  text: string;
  hasListMarker: boolean;
  isAfterBlankLine: boolean;
}

const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

const CHAT_PREFIXES = [
  // [12/03/2026, 18:04] Thandi:
  /^\[[^\]]{0,24}\p{Nd}[:.]\p{Nd}{2}[^\]]{0,24}\] [^:]{1,40}:/u,
  // 12/03/2026, 18:04 - Thandi:
  /^[\p{Nd}./-]{6,10}[,،]? \p{Nd}{1,2}[:.]\p{Nd}{2}[^-]{1,10}- [^:]{1,40}:/u,
  // Thandi, [12.03.2026 18:04]
  /^[^,]{1,40}, \[[^\]]{0,24}\p{Nd}:\p{Nd}{2}[^\]]{0,10}\]:?/u,
];

const CODE_FENCE = /^```\w*$/;
const LINK = /https?:\/\/\S+/g;
const EMPHASIS = /(?<![\p{L}\p{N}])(\*{1,2}|_{1,2}|~{1,2}|`)(?! )([^*_~`]{1,200})(?<! )\1/gu;

const BULLET = /^[\p{Pd}\p{So}\p{Co}+>•‣⁃·∙・→−]/u;
// Bullets that could be read as text. Word pastes its second level as "o" and a tab.
const TEXT_BULLET = /^(?:\*|~ |o \|)/;
// A spaced dash or asterisk, except between the numbers of a range or a product.
const INLINE_BULLET = /(?<!\p{Nd}) [-–—*] | [-–—*] (?!\p{Nd})/gu;
const CHECKBOX = /\[[ xXvV✓✔]?\]|\([ xX]\)/g;
// "1.", "1)" and "1、", but not the start of "1.5 kg"; then "a)" and "一、".
const NUMBERINGS = [
  /^\p{Nd}{1,3}(?:\.?[)）、]|[.．।](?!\p{Nd}))/u,
  /^[a-z][.)] |^[一二三四五六七八九十]{1,3}、/,
];
const INLINE_NUMBERING = / \p{Nd}{1,3}[.)）](?= |\p{L})/gu;
// "1 - eggs" and "(1) eggs" are numbering only in a run that counts from 1, and else a quantity.
const AMBIGUOUS_NUMBERING = /^[(（]?(\p{Nd}{1,3}) ?[\p{Pd}:)）](?!\p{Nd})/u;

function removeMarkup(rawLine: string): string {
  const line = sanitizeText(rawLine.replace(/\t/g, ' | ')).replace(/^(?:\| ?)+/, '');
  const message = CHAT_PREFIXES.reduce((text, prefix) => text.replace(prefix, ''), line);
  return message
    .replace(CODE_FENCE, '')
    .replace(LINK, '')
    .replace(EMPHASIS, '$2')
    .replace(CHECKBOX, '•')
    .trim()
    .replace(TEXT_BULLET, '•');
}

/** A single-line field replaces the line breaks of a pasted list with spaces. */
function restoreInlineBullets(line: string): string {
  if (NUMBERINGS.some((pattern) => pattern.test(line))) return line.replace(INLINE_NUMBERING, ' •');
  const bulletCount = (line.match(INLINE_BULLET)?.length ?? 0) + Number(BULLET.test(line));
  return bulletCount > 1 && !line.includes(', ') ? line.replace(INLINE_BULLET, ' • ') : line;
}

function hasSequentialNumbering(lines: string[]): boolean {
  const numbers = lines.flatMap((line) => AMBIGUOUS_NUMBERING.exec(line)?.[1] ?? []);
  return (
    numbers.length > 1 &&
    numbers.every((digits, index) => Number(normalizeDigits(digits)) === index + 1)
  );
}

function removeListMarker(
  line: string,
  numberingPatterns: RegExp[],
): Omit<Line, 'isAfterBlankLine'> {
  const numbering = numberingPatterns.find((pattern) => pattern.test(line));
  if (!numbering) return { text: line, hasListMarker: BULLET.test(line) };
  return { text: line.replace(numbering, '').trim(), hasListMarker: true };
}

/** Returns the non-blank lines without what notes and chat apps add. Bullet symbols stay. */
export function splitLines(text: string): Line[] {
  const plainLines = text.trim().split(LINE_BREAK).map(removeMarkup);
  const lines = plainLines.length === 1 ? plainLines.map(restoreInlineBullets) : plainLines;
  const numberingPatterns = hasSequentialNumbering(lines)
    ? [...NUMBERINGS, AMBIGUOUS_NUMBERING]
    : NUMBERINGS;
  return lines
    .map((line, index) => ({
      ...removeListMarker(line, numberingPatterns),
      isAfterBlankLine: lines[index - 1] === '',
    }))
    .filter((line) => line.text !== '');
}
