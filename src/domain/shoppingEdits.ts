import { getCategory, getEnglishName, type NamedItem } from './catalogue';
import type { IngredientEntry } from './ingredientEntry';
import { isSameIngredient } from './ingredientName';
import {
  concatenateQuantities,
  isSameItem,
  MAX_ITEM_COUNT,
  sanitizeEntry,
  validateEntry,
  type PantryEditResult,
} from './pantry';
import type {
  Category,
  CollectionEdit,
  Draft,
  EditContext,
  Language,
  Recipe,
  RecipeIngredient,
  ShoppingItem,
} from './types';

type ShoppingDraft = Draft<ShoppingItem>;

export interface ShoppingEntry extends Omit<IngredientEntry, 'isLeftover'> {
  category: Category;
}

export interface ShoppingEditResult extends Omit<PantryEditResult, 'edit'> {
  edit: CollectionEdit<ShoppingItem>;
}

export function findShoppingItem<Item extends NamedItem>(
  items: readonly Item[],
  entry: NamedItem,
  language: Language,
): Item | undefined {
  return items.find((item) => isSameItem(item, entry, language));
}

/** A recipe's amount is what the dish uses, not what the user buys. */
export function getTypedAmount(item: ShoppingDraft): string | null {
  return item.isRecipeAmount ? null : item.amount;
}

/** Typed amounts are concatenated and replace a recipe's. Without one, `target` is unchanged. */
function mergeAmounts(
  target: ShoppingDraft,
  duplicate: ShoppingDraft,
): { mergedItem: ShoppingDraft; isTruncated: boolean } {
  const typedAmount = getTypedAmount(duplicate);
  if (typedAmount === null) return { mergedItem: target, isTruncated: false };
  const { quantityText, isTruncated } = concatenateQuantities(getTypedAmount(target), typedAmount);
  return { mergedItem: { ...target, amount: quantityText, isRecipeAmount: false }, isTruncated };
}

/** Adds, merges or rejects each of `drafts` in order. */
function insertDrafts(
  items: readonly ShoppingDraft[],
  drafts: readonly ShoppingDraft[],
  language: Language,
): ShoppingEditResult {
  const currentItems = [...items];
  const addedNames: string[] = [];
  const mergedNames = new Set<string>();
  const truncatedNames = new Set<string>();
  const rejections: ShoppingEditResult['rejections'] = [];
  for (const draft of drafts) {
    const entry = { name: draft.name, quantityText: draft.amount, isLeftover: false };
    const target = findShoppingItem(currentItems, draft, language);
    const hasCapacity = target !== undefined || currentItems.length < MAX_ITEM_COUNT;
    const reason = validateEntry(entry) ?? (hasCapacity ? null : 'limit_reached');
    if (reason) {
      rejections.push({ entry, reason });
    } else if (target) {
      const { mergedItem, isTruncated } = mergeAmounts(target, draft);
      currentItems[currentItems.indexOf(target)] = mergedItem;
      mergedNames.add(target.name);
      if (isTruncated) truncatedNames.add(target.name);
    } else {
      currentItems.push(draft);
      addedNames.push(draft.name);
    }
  }
  return {
    edit: { upserts: currentItems.filter((item) => !items.includes(item)) },
    addedNames,
    mergedNames: [...mergedNames],
    truncatedNames: [...truncatedNames],
    rejections,
  };
}

export function addShoppingEntries(
  items: readonly ShoppingItem[],
  entries: readonly IngredientEntry[],
  { language, now, createId }: EditContext,
): ShoppingEditResult {
  const drafts = entries.map(sanitizeEntry).map(({ name, quantityText }) => ({
    id: createId(),
    name,
    englishName: getEnglishName(name, language),
    amount: quantityText,
    isRecipeAmount: false,
    category: getCategory({ name }, language),
    recipeId: null,
    recipeTitle: null,
    createdAt: now,
  }));
  return insertDrafts(items, drafts, language);
}

/** An ingredient that is already listed changes nothing, and is reported in `mergedNames`. */
export function addRecipeIngredients(
  items: readonly ShoppingItem[],
  ingredients: readonly RecipeIngredient[],
  recipe: Recipe,
  { now, createId }: EditContext,
): ShoppingEditResult {
  const drafts = ingredients.map(({ name, englishName, amount, category }) => ({
    id: createId(),
    name,
    englishName,
    amount: amount || null,
    isRecipeAmount: true,
    category,
    recipeId: recipe.id,
    recipeTitle: recipe.title,
    createdAt: now,
  }));
  return insertDrafts(items, drafts, recipe.language);
}

/** Applies a sanitized `entry` to `item`, and merges that item into a duplicate if it now has one. */
export function updateShoppingItem(
  items: readonly ShoppingItem[],
  item: ShoppingItem,
  { name, quantityText, category }: ShoppingEntry,
  language: Language,
): ShoppingEditResult {
  const isRenamed = !isSameIngredient(item.name, name, language);
  const draft = {
    ...item,
    name,
    englishName: isRenamed ? getEnglishName(name, language) : item.englishName,
    amount: quantityText,
    isRecipeAmount: item.isRecipeAmount && quantityText === item.amount,
    category,
  };
  const otherItems = items.filter(({ id }) => id !== item.id);
  const result = insertDrafts(otherItems, [draft], language);
  const deletedIds = result.mergedNames.length > 0 ? [item.id] : [];
  return { ...result, edit: { ...result.edit, deletedIds }, addedNames: [] };
}
