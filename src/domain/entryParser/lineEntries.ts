import { findFood } from '../catalogue';
import type { IngredientEntry } from '../ingredientEntry';
import { memoize } from '../memoize';
import { removeLeftoverMarker } from './leftover';
import { isFullMatch, matchAny, matchRepeated, matchTerm } from './matchers';
import { splitPhrases } from './phrases';
import { extractQuantity } from './quantity';
import { container, measure } from './quantityGrammar';
import { joinTokens, type Token, tokenizeText } from './tokens';
import { CONJUNCTIONS, LEFTOVER_NOUNS } from './vocabulary/functionWords';
import { DESCRIPTIONS } from './vocabulary/names';

/** `name` is empty if the phrase is only a quantity or a word for "leftover". */
interface PartialEntry extends IngredientEntry {
  phrase: Token[];
}

const description = matchRepeated(matchTerm(DESCRIPTIONS, CONJUNCTIONS));
const leftoverNoun = matchTerm(LEFTOVER_NOUNS);
const unitCell = matchAny(measure, container);

/** Joins the number and unit columns of a table row: "rice | 2 | kg". */
function joinUnitCells(phrases: Token[][]): Token[][] {
  const cells: Token[][] = [];
  for (const phrase of phrases) {
    const previousCell = cells.at(-1);
    if (previousCell?.every(({ kind }) => kind === 'number') && isFullMatch(unitCell, phrase)) {
      cells[cells.length - 1] = tokenizeText(`${joinTokens(previousCell)} ${joinTokens(phrase)}`);
    } else {
      cells.push(phrase);
    }
  }
  return cells;
}

function parsePhrase(phrase: Token[]): PartialEntry {
  const unmarkedPhrase = isFullMatch(leftoverNoun, phrase) ? phrase : removeLeftoverMarker(phrase);
  const { nameTokens, quantityText } = extractQuantity(unmarkedPhrase ?? phrase);
  return {
    name: joinTokens(nameTokens),
    quantityText,
    isLeftover: unmarkedPhrase !== null,
    phrase,
  };
}

/** Combines adjacent phrases that are one item: "eggs, 6", "onion, chopped". Otherwise null. */
function combineEntries(first: PartialEntry, second: PartialEntry): PartialEntry | null {
  if (first.name && isFullMatch(description, second.phrase)) {
    return { ...first, name: `${first.name}, ${second.name}` };
  }
  if ((first.name && second.name) || (first.quantityText && second.quantityText)) return null;
  if (!first.name && !second.name) return null;
  return {
    name: first.name || second.name,
    quantityText: first.quantityText ?? second.quantityText,
    isLeftover: first.isLeftover || second.isLeftover,
    phrase: first.phrase,
  };
}

/** A phrase without a name becomes the name. In "6 cloves" the unit is the food. */
function completeEntry({ name, quantityText, isLeftover, phrase }: PartialEntry): IngredientEntry {
  if (name) return { name, quantityText, isLeftover };
  const lastWord = joinTokens(phrase.slice(-1));
  return findFood(lastWord, 'en')
    ? { name: lastWord, quantityText: joinTokens(phrase.slice(0, -1)), isLeftover }
    : { name: joinTokens(phrase), quantityText: null, isLeftover };
}

export const parseLineEntries = memoize((line: string): IngredientEntry[] => {
  const entries: PartialEntry[] = [];
  for (const entry of joinUnitCells(splitPhrases(line)).map(parsePhrase)) {
    const previousEntry = entries.at(-1);
    const combinedEntry = previousEntry && combineEntries(previousEntry, entry);
    if (combinedEntry) entries[entries.length - 1] = combinedEntry;
    else entries.push(entry);
  }
  return entries.map(completeEntry);
});
