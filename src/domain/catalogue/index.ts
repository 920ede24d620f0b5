export { getCategory, getIngredientIllustration } from './classification';
export { findFood, getEnglishName } from './foodLookup';
export { isKnownFood } from './headNoun';
export type { IngredientIllustration } from './illustrations';
export { getStarterNames, suggestIngredients } from './suggestions';
export type { NamedItem } from './types';
