import { normalizeDigits, sanitizeText } from './text';

export const CODE_LENGTH = 6;

const COMPLETE_CODE = /(?<!\d)\d{3}[ -]?\d{3}(?!\d)/;

/** A complete code wins over other numbers in `text`, such as the mail's "10 minutes". */
function extractDigits(text: string): string {
  const normalizedText = normalizeDigits(sanitizeText(text));
  return (COMPLETE_CODE.exec(normalizedText)?.[0] ?? normalizedText).replace(/\D/g, '');
}

/** Returns the code after the field's content has changed from `code` to `text`. */
export function applyCodeInput(code: string, text: string): string {
  const retainedDigits = text.startsWith(code) ? code : '';
  const newDigits = extractDigits(text.slice(retainedDigits.length));
  if (newDigits === '') return retainedDigits;

  const startsNewCode = newDigits.length === CODE_LENGTH || retainedDigits.length === CODE_LENGTH;
  const nextCode = startsNewCode ? newDigits : retainedDigits + newDigits;
  // A longer number is not a code, and submitting its start would use up an attempt.
  return nextCode.length <= CODE_LENGTH ? nextCode : code;
}
