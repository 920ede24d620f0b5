import { sanitizeText } from './text';

export interface IngredientEntry {
  name: string;
  quantityText: string | null;
  isLeftover: boolean;
}

export function parseIngredientEntries(text: string): IngredientEntry[] {
  return text
    .split(/[;\n]|,(?!\d)/)
    .map(sanitizeText)
    .filter(Boolean)
    .map((phrase) => {
      const rest = phrase.replace(/\bleftover /i, '');
      const match = /^(\d[\d.,/]*(?: ?(?:kg|g|ml|l|cups?|tins?))?|half an?) (.+)$/i.exec(rest);
      return {
        name: match?.[2] ?? rest,
        quantityText: match?.[1] ?? null,
        isLeftover: rest !== phrase,
      };
    });
}

export function formatIngredientEntries(entries: IngredientEntry[]): string {
  return entries
    .map(({ name, quantityText, isLeftover }) =>
      [quantityText, isLeftover && 'leftover', name].filter(Boolean).join(' '),
    )
    .join(', ');
}
