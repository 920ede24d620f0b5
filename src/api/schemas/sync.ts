import { array, boolean, number, object, string, type ObjectSchema } from 'yup';

import { rejectionReasonValues, type Rejection, type SyncResponse } from '../generated';
import { entitlementSchema } from './entitlement';
import { generationSchema } from './generation';
import { recipeSchema } from './recipe';
import { recordListsSchema } from './records';

export const rejectionSchema: ObjectSchema<Rejection> = object({
  id: string().required(),
  reason: string().oneOf(rejectionReasonValues).required(),
});

export const syncResponseSchema: ObjectSchema<SyncResponse> = object({
  revision: number().required(),
  hasMore: boolean().required(),
  serverTime: string().datetime().required(),
  changes: recordListsSchema,
  generations: array(generationSchema).required(),
  recipes: array(recipeSchema).required(),
  rejections: array(rejectionSchema).required(),
  entitlement: entitlementSchema,
});
