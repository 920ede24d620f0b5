import type { PaidPlan } from '../../../domain/plans';

/** The same in both stores. */
export const PRODUCT_IDS: Record<PaidPlan, string> = {
  home: 'threepot.home.monthly',
  pro: 'threepot.pro.monthly',
};
