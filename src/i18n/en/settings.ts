import type { Allergen, Diet, Store } from '../../domain/types';

export const settings = {
  recipesSection: 'Recipes',
  accountSection: 'Account',
  picker: {
    matchCount_one: '1 match',
    matchCount_other: '{{count}} matches',
    noMatchHint: 'Check the spelling, or try its English name.',
  },
  country: {
    title: 'Country',
    search: 'Search countries',
    noMatch: 'No country matches that',
    note: 'Costs will use the {{currency}}.',
  },
  language: {
    title: 'Recipe language',
    search: 'Search languages',
    noMatch: 'No language matches that',
    note: 'New recipes will be written in {{language}}.',
  },
  diet: {
    title: 'Diet and allergies',
    dietSection: 'Diet',
    allergenSection: 'Allergies',
    warning: 'New ideas follow these, but AI can slip up. Always check the ingredients yourself.',
    oneAllergen: 'no {{allergen}}',
    severalAllergens: '{{count}} allergies',
  },
  diets: {
    none: 'None',
    vegetarian: 'Vegetarian',
    vegan: 'Vegan',
    pescatarian: 'Pescatarian',
    halal: 'Halal',
    kosher: 'Kosher',
  } satisfies Record<Diet, string>,
  allergens: {
    peanuts: 'Peanuts',
    tree_nuts: 'Tree nuts',
    milk: 'Milk',
    eggs: 'Eggs',
    gluten: 'Gluten',
    soy: 'Soya',
    fish: 'Fish',
    crustaceans: 'Crustaceans',
    molluscs: 'Molluscs',
    sesame: 'Sesame',
    mustard: 'Mustard',
    celery: 'Celery',
    lupin: 'Lupin',
    sulphites: 'Sulphites',
  } satisfies Record<Allergen, string>,
  servings: {
    title: 'Servings',
    note: 'Amounts and costs in new recipes are for this many people.',
    decrease: 'Fewer servings',
    increase: 'More servings',
  },
  speechRate: {
    title: 'Reading speed',
    value: '{{rate}}×',
    note: 'How fast recipe steps are read aloud.',
    decrease: 'Slower',
    increase: 'Faster',
    playSample: 'Hear a sample',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'Your kitchen, list and recipes stay in your account. We’ll e-mail you a code when you come back.',
    confirm: 'Sign me out',
    cancel: 'Stay signed in',
    unsyncedTitle_one: '1 change hasn’t synced',
    unsyncedTitle_other: '{{count}} changes haven’t synced',
    unsyncedMessage:
      'Anything that hasn’t synced is only on this phone, and you’ll lose it if you sign out now.',
    discard: 'Discard and sign out',
  },
  deleteAccount: {
    label: 'Delete account',
    title: 'Delete your account?',
    message:
      'This removes your kitchen, list, recipes and dish photos from Threepot and this phone. It can’t be undone.',
    confirm: 'Delete everything',
    cancel: 'Keep my account',
    billing: {
      app_store: 'The App Store keeps billing you until you cancel your plan there.',
      google_play: 'Google Play keeps billing you until you cancel your plan there.',
    } satisfies Record<Store, string>,
    failures: {
      offline: 'You’re offline, so nothing was deleted. Connect and try again.',
      unconfirmed: 'We didn’t hear back, so nothing was deleted from this phone. Try again.',
      refused: 'Something went wrong on our side, so nothing was deleted. Try again in a moment.',
    },
  },
} as const;
