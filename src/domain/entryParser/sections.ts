import { isKnownFood } from '../catalogue';
import { leftoverMarker } from './leftover';
import type { Line } from './lines';
import { isFullMatch, matchTerm } from './matchers';
import { splitPhrases } from './phrases';
import { trimPunctuation } from './punctuation';
import { extractQuantity } from './quantity';
import { quantity } from './quantityGrammar';
import { joinTokens, type Token, tokenizeText } from './tokens';
import { FOOD_GROUPS, HEADINGS } from './vocabulary/headings';

interface ItemLine {
  text: string;
  /** The line is under a heading such as "Leftovers". */
  isLeftover: boolean;
}

interface HeadingSplit {
  heading: string | null;
  itemText: string;
}

const LIST_COMMA = /[,;]/;
const HEADING_MARKUP = /^#{1,6} |[:：]$|^[=-]{2}.*[=-]{2}$|^【[^】]*】$/;
const UNDERLINE = /^={3,}$/;
const LABELLED_LINE = /^([^:：,]{1,40})[:：](.+)$/;

const heading = matchTerm(HEADINGS);
const foodGroup = matchTerm(FOOD_GROUPS);

function isSectionName(text: string): boolean {
  const tokens = trimPunctuation(tokenizeText(text).filter(({ kind }) => kind !== 'emoji'));
  return [heading, foodGroup, leftoverMarker].some((matcher) => isFullMatch(matcher, tokens));
}

function isFoodPhrase(phrase: Token[]): boolean {
  return isKnownFood(joinTokens(extractQuantity(phrase).nameTokens));
}

function startsWithBareQuantity(text: string): boolean {
  return isFullMatch(quantity, splitPhrases(text)[0] ?? []);
}

/** Whether `text` is a single phrase with no quantity and no known food. */
function isPossibleTitle(text: string): boolean {
  const [phrase, ...otherPhrases] = splitPhrases(text);
  if (!phrase || otherPhrases.length > 0) return false;
  return extractQuantity(phrase).quantityText === null && !isFoodPhrase(phrase);
}

function hasHeadingMarkup({ text }: Line, nextLine: Line): boolean {
  if (!HEADING_MARKUP.test(text) && !UNDERLINE.test(nextLine.text)) return false;
  const isList = LIST_COMMA.test(text) && splitPhrases(text).some(isFoodPhrase);
  return !isList && !startsWithBareQuantity(nextLine.text);
}

/** An unmarked line above marked ones. Above only one, it must be a known section name. */
function isListTitle(line: Line, [firstLine, secondLine]: Line[]): boolean {
  if (line.hasListMarker || !firstLine?.hasListMarker) return false;
  return (
    isSectionName(line.text) || (secondLine?.hasListMarker === true && isPossibleTitle(line.text))
  );
}

/** "Shopping list", or a header row such as "Item | Qty | Price". */
function hasHeadingWords({ text }: Line): boolean {
  const phrases = splitPhrases(text);
  const headingCount = phrases.filter((phrase) => isFullMatch(heading, phrase)).length;
  return headingCount > phrases.length / 2 && !phrases.some(isFoodPhrase);
}

function isHeadingLine(line: Line, nextLines: Line[]): boolean {
  const [nextLine] = nextLines;
  if (!nextLine) return false;
  return hasHeadingWords(line) || hasHeadingMarkup(line, nextLine) || isListTitle(line, nextLines);
}

/** Splits "Fridge: eggs" and "Thandi: eggs", but not "eggs: 6" or "milk: full cream". */
function splitInlineHeading(text: string): HeadingSplit {
  const [, label = '', itemText = ''] = LABELLED_LINE.exec(text) ?? [];
  const [firstPhrase] = splitPhrases(itemText);
  const isHeading =
    firstPhrase !== undefined &&
    !startsWithBareQuantity(itemText) &&
    (isSectionName(label) || (isPossibleTitle(label) && isFoodPhrase(firstPhrase)));
  return isHeading ? { heading: label, itemText } : { heading: null, itemText: text };
}

function isLeftoverHeading(text: string): boolean {
  return splitPhrases(text).some((phrase) => isFullMatch(leftoverMarker, phrase));
}

/** Removes titles, section headings and column headers. A section ends at a blank line. */
export function removeHeadings(lines: Line[]): ItemLine[] {
  const itemLines: ItemLine[] = [];
  let isLeftoverSection = false;
  let isAfterHeading = false;
  lines.forEach((line, index) => {
    if (line.isAfterBlankLine && !isAfterHeading) isLeftoverSection = false;
    isAfterHeading = isHeadingLine(line, lines.slice(index + 1, index + 3));
    if (isAfterHeading) {
      isLeftoverSection = isLeftoverHeading(line.text);
      return;
    }
    const split = splitInlineHeading(line.text);
    const isLeftover =
      split.heading === null ? isLeftoverSection : isLeftoverHeading(split.heading);
    itemLines.push({ text: split.itemText, isLeftover });
  });
  return itemLines;
}
