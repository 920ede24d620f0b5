import { array, boolean, number, object, string, type ObjectSchema } from 'yup';

import {
  allergenValues,
  categoryValues,
  dietValues,
  languageValues,
  pantrySourceValues,
  type CookEvent,
  type PantryItem,
  type Profile,
  type RecordChanges,
  type SavedRecipe,
  type ShoppingItem,
  type SkippedDish,
} from '../generated';

const syncFields = { updatedAt: string().required(), isDeleted: boolean().required() };
const nullableString = string().nullable().defined();

const profileSchema: ObjectSchema<Profile> = object({
  ...syncFields,
  id: string().required(),
  country: string().required(),
  currency: string().required(),
  language: string().oneOf(languageValues).required(),
  speechRate: number().required(),
  diet: string().oneOf(dietValues).required(),
  allergens: array(string().oneOf(allergenValues).required()).required(),
  servingCount: number().required(),
  hasAiConsent: boolean().required(),
});

const pantryItemSchema: ObjectSchema<PantryItem> = object({
  ...syncFields,
  id: string().required(),
  name: string().required(),
  englishName: nullableString,
  quantityText: nullableString,
  isLeftover: boolean().required(),
  source: string().oneOf(pantrySourceValues).required(),
  addedAt: string().required(),
  freshnessConfirmedAt: nullableString,
});

const shoppingItemSchema: ObjectSchema<ShoppingItem> = object({
  ...syncFields,
  id: string().required(),
  name: string().required(),
  englishName: nullableString,
  amount: nullableString,
  isRecipeAmount: boolean().required(),
  category: string().oneOf(categoryValues).required(),
  recipeId: nullableString,
  recipeTitle: nullableString,
  createdAt: string().required(),
});

const savedRecipeSchema: ObjectSchema<SavedRecipe> = object({
  ...syncFields,
  recipeId: string().required(),
  savedAt: string().required(),
});

const skippedDishSchema: ObjectSchema<SkippedDish> = object({
  ...syncFields,
  dishKey: string().required(),
  title: string().required(),
  language: string().oneOf(languageValues).required(),
  skippedAt: string().required(),
});

const cookEventSchema: ObjectSchema<CookEvent> = object({
  ...syncFields,
  id: string().required(),
  recipeId: string().required(),
  dishKey: string().required(),
  cookedAt: string().required(),
  photoFileName: nullableString,
});

export const recordListsSchema: ObjectSchema<Required<RecordChanges>> = object({
  profiles: array(profileSchema).required(),
  pantryItems: array(pantryItemSchema).required(),
  shoppingItems: array(shoppingItemSchema).required(),
  savedRecipes: array(savedRecipeSchema).required(),
  skippedDishes: array(skippedDishSchema).required(),
  cookEvents: array(cookEventSchema).required(),
}).required();
