import { array, boolean, object, string, type ObjectSchema } from 'yup';

import type { DetectedItem, DetectionResponse } from '../generated';

const detectedItemSchema: ObjectSchema<DetectedItem> = object({
  name: string().required(),
  englishName: string().required(),
  quantityText: string().nullable().defined(),
  isLeftover: boolean().required(),
});

export const detectionResponseSchema: ObjectSchema<DetectionResponse> = object({
  items: array(detectedItemSchema).required(),
}).required();
