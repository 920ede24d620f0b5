import type { FOODS } from '../foods';

/** Items with two aliases of one food merge, so an alias is a synonym, never a variety. */
export type AliasTable = Partial<Record<keyof typeof FOODS, string[]>>;
