import { array, number, object, string, type ObjectSchema } from 'yup';

import {
  allergenValues,
  categoryValues,
  dishIllustrationValues,
  languageValues,
  slotValues,
  type Recipe,
  type RecipeIngredient,
} from '../generated';

const ingredientSchema: ObjectSchema<RecipeIngredient> = object({
  name: string().required(),
  englishName: string().required(),
  amount: string().defined(),
  category: string().oneOf(categoryValues).required(),
  pantryItemName: string().nullable().defined(),
});

const stepsSchema = array(string().required()).min(1).max(30);

export const recipeSchema: ObjectSchema<Recipe> = object({
  id: string().required(),
  generationId: string().required(),
  slot: string().oneOf(slotValues).required(),
  title: string().required(),
  dishKey: string().required(),
  illustration: string().oneOf(dishIllustrationValues).required(),
  language: string().oneOf(languageValues).required(),
  minutes: number().min(1).max(600).required(),
  servingCount: number().required(),
  costMinor: number().min(0).required(),
  currency: string().length(3).required(),
  currencyExponent: number().required(),
  allergens: array(string().oneOf(allergenValues).required()).required(),
  ingredients: array(ingredientSchema).min(1).required(),
  steps: stepsSchema.required(),
  englishSteps: stepsSchema.nullable().defined(),
});
