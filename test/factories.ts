import { randomUUID } from 'node:crypto';

import type {
  CookEvent,
  Credentials,
  Entitlement,
  Generation,
  PantryItem,
  Profile,
  Recipe,
  RecipeIngredient,
  SavedRecipe,
  ShoppingItem,
  SkippedDish,
} from '../src/domain/types';

export const TEST_CREDENTIALS: Credentials = {
  token: 'test-token',
  userId: '00000000-0000-4000-8000-000000000001',
  email: 'cook@example.com',
};

function getTimestamp() {
  return new Date().toISOString();
}

function createSyncFields() {
  return { updatedAt: getTimestamp(), isDeleted: false };
}

export function createProfile(fields: Partial<Profile> = {}): Profile {
  return {
    ...createSyncFields(),
    id: TEST_CREDENTIALS.userId,
    country: 'ZA',
    currency: 'ZAR',
    language: 'en',
    speechRate: 1,
    diet: 'none',
    allergens: [],
    servingCount: 2,
    hasAiConsent: true,
    ...fields,
  };
}

export function createPantryItem(name: string, fields: Partial<PantryItem> = {}): PantryItem {
  return {
    ...createSyncFields(),
    id: randomUUID(),
    name,
    englishName: null,
    quantityText: null,
    isLeftover: false,
    source: 'typed',
    addedAt: getTimestamp(),
    freshnessConfirmedAt: null,
    ...fields,
  };
}

export function createShoppingItem(name: string, fields: Partial<ShoppingItem> = {}): ShoppingItem {
  return {
    ...createSyncFields(),
    id: randomUUID(),
    name,
    englishName: null,
    amount: null,
    isRecipeAmount: false,
    category: 'other',
    recipeId: null,
    recipeTitle: null,
    createdAt: getTimestamp(),
    ...fields,
  };
}

export function createIngredient(
  name: string,
  fields: Partial<RecipeIngredient> = {},
): RecipeIngredient {
  return {
    name,
    englishName: name,
    amount: '1',
    category: 'produce',
    pantryItemName: null,
    ...fields,
  };
}

export function createRecipe(fields: Partial<Recipe> = {}): Recipe {
  const title = fields.title ?? 'Chicken curry';
  return {
    id: randomUUID(),
    generationId: randomUUID(),
    slot: 'filling',
    title,
    dishKey: title.toLowerCase(),
    illustration: 'curry',
    language: 'en',
    minutes: 45,
    servingCount: 2,
    costMinor: 8650,
    currency: 'ZAR',
    currencyExponent: 2,
    allergens: [],
    ingredients: [
      createIngredient('chicken', { amount: '500 g', category: 'meat_fish' }),
      createIngredient('onion'),
      createIngredient('rice', { amount: '1 cup', category: 'pantry' }),
      createIngredient('garlic', { amount: '2 cloves' }),
      createIngredient('curry powder', { amount: '2 tbsp', category: 'spices' }),
    ],
    steps: ['Fry the onion.', 'Brown the chicken.', 'Simmer and serve with rice.'],
    englishSteps: null,
    ...fields,
  };
}

export function createGeneration(fields: Partial<Generation> = {}): Generation {
  const generationId = fields.id ?? randomUUID();
  return {
    id: generationId,
    createdAt: getTimestamp(),
    pantryItemCount: 3,
    recipes: [
      createRecipe({ generationId, slot: 'quickest', title: 'Fried rice', minutes: 15 }),
      createRecipe({ generationId, slot: 'filling', title: 'Chicken curry' }),
      createRecipe({ generationId, slot: 'surprise', title: 'Rice cakes', minutes: 30 }),
    ],
    ...fields,
  };
}

export function createSavedRecipe(recipe: Recipe): SavedRecipe {
  return { ...createSyncFields(), recipeId: recipe.id, savedAt: getTimestamp() };
}

export function createSkippedDish({ dishKey, title, language }: Recipe): SkippedDish {
  return { ...createSyncFields(), dishKey, title, language, skippedAt: getTimestamp() };
}

export function createCookEvent(recipe: Recipe, fields: Partial<CookEvent> = {}): CookEvent {
  return {
    ...createSyncFields(),
    id: randomUUID(),
    recipeId: recipe.id,
    dishKey: recipe.dishKey,
    cookedAt: getTimestamp(),
    photoFileName: null,
    ...fields,
  };
}

export function createEntitlement(fields: Partial<Entitlement> = {}): Entitlement {
  return {
    plan: 'free',
    remainingCount: 3,
    periodLimit: 3,
    periodEnd: null,
    nextPlan: 'free',
    store: null,
    hasPaymentProblem: false,
    revision: 0,
    ...fields,
  };
}
