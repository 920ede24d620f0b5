import { sanitizeText } from './text';

/** A contact card gives "Name <address>". */
const NAMED_ADDRESS = /^[^<]*<([^>]+)>$/;
const LINK_PREFIX = /^mailto:/;
const TRAILING_PUNCTUATION = /[ .,;]+$/;
/** Keyboards add a space after a suggestion or a full stop. */
const SPACED_SEPARATOR = / ?([@.]) ?/g;
/** Catches typing errors. The server does the full validation. */
const ADDRESS = /^[^\s@,;:<>]+@(?:[^\s@,;:<>.]+\.)+[^\s@,;:<>.]{2,}$/;

/** Returns the lowercase address in typed or pasted `text`, or null unless it holds exactly one. */
export function parseEmailAddress(text: string): string | null {
  const address = sanitizeText(text.normalize('NFKC'))
    .toLowerCase()
    .replace(TRAILING_PUNCTUATION, '')
    .replace(NAMED_ADDRESS, '$1')
    .replace(LINK_PREFIX, '')
    .replace(SPACED_SEPARATOR, '$1');
  return ADDRESS.test(address) ? address : null;
}
