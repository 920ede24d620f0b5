import { boolean, number, object, string, type ObjectSchema } from 'yup';

import { planValues, storeValues, type Entitlement } from '../generated';

export const entitlementSchema: ObjectSchema<Entitlement> = object({
  plan: string().oneOf(planValues).required(),
  remainingCount: number().min(0).required(),
  periodLimit: number().required(),
  periodEnd: string().nullable().defined(),
  nextPlan: string().oneOf(planValues).required(),
  store: string().oneOf(storeValues).nullable().defined(),
  hasPaymentProblem: boolean().required(),
  revision: number().required(),
}).required();
