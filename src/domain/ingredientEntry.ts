import { parseLineEntries } from './entryParser/lineEntries';
import { splitLines } from './entryParser/lines';
import { removeHeadings } from './entryParser/sections';

export interface IngredientEntry {
  name: string;
  /** As typed. It is never converted to a number. */
  quantityText: string | null;
  isLeftover: boolean;
}

/** Parses one item or a whole list, typed, dictated or pasted, in any of the app's languages. */
export function parseIngredientEntries(text: string): IngredientEntry[] {
  return removeHeadings(splitLines(text)).flatMap((line) =>
    parseLineEntries(line.text).map((entry) => ({
      ...entry,
      isLeftover: entry.isLeftover || line.isLeftover,
    })),
  );
}

function parsesToEntries(text: string, entries: readonly IngredientEntry[]): boolean {
  const parsedEntries = parseIngredientEntries(text);
  return (
    parsedEntries.length === entries.length &&
    parsedEntries.every(
      ({ name, quantityText }, index) =>
        name === entries[index]?.name && quantityText === entries[index].quantityText,
    )
  );
}

function formatEntry(entry: IngredientEntry): string {
  const needsMarker = entry.isLeftover && !parseIngredientEntries(entry.name)[0]?.isLeftover;
  const name = needsMarker ? `leftover ${entry.name}` : entry.name;
  if (entry.quantityText === null) return name;
  const texts = [`${entry.quantityText} ${name}`, `${entry.quantityText} of ${name}`];
  // Some quantities, such as "kilo 2", are recognized only after the name.
  return texts.find((text) => parsesToEntries(text, [entry])) ?? `${name} (${entry.quantityText})`;
}

/** The inverse of `parseIngredientEntries`, for returning entries to the text field. */
export function formatIngredientEntries(entries: readonly IngredientEntry[]): string {
  const phrases = entries.map(formatEntry);
  // After a comma, a name such as "500 g" would become the quantity of the entry before it.
  const text = phrases.join(', ');
  return parsesToEntries(text, entries) ? text : phrases.join('\n');
}
