import { createNameLookup } from '../ingredientName';
import { memoize } from '../memoize';
import type { Language } from '../types';
import { getFoodNames } from './aliases';
import { FOODS } from './foods';
import type { Food } from './types';

const foods: Food[] = Object.entries(FOODS).map(([englishName, kind]) => ({
  englishName,
  ...kind,
}));

const getFoodLookup = memoize((language: Language) => {
  const aliases = foods.flatMap((food) =>
    getFoodNames(food.englishName, language).map((name) => ({ name, food })),
  );
  const findAliases = createNameLookup(aliases, ({ name }) => name, language);
  return memoize((name: string) => findAliases(name)[0]?.food);
});

/** As `findFood`, without English names. */
export function findLocalFood(name: string, language: Language): Food | undefined {
  return getFoodLookup(language)(name);
}

/** Matches the whole name. `language` comes before English, since French "raisins" are grapes. */
export function findFood(name: string, language: Language): Food | undefined {
  return findLocalFood(name, language) ?? findLocalFood(name, 'en');
}

export function getEnglishName(name: string, language: Language): string | null {
  return findFood(name, language)?.englishName ?? null;
}
