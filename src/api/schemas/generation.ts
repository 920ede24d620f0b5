import { array, number, object, string, type ObjectSchema } from 'yup';

import type { Generation, GenerationResponse } from '../generated';
import { entitlementSchema } from './entitlement';
import { recipeSchema } from './recipe';

export const generationSchema: ObjectSchema<Generation> = object({
  id: string().required(),
  createdAt: string().required(),
  pantryItemCount: number().required(),
  recipes: array(recipeSchema).length(3).required(),
});

export const generationResponseSchema: ObjectSchema<GenerationResponse> = generationSchema.shape({
  entitlement: entitlementSchema,
});
