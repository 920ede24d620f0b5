export const recipe = {
  duration: {
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
  },
  cost: 'about {{cost}}',
  servings: 'Serves {{servingCount}}',
  safetyNotice: 'Written by AI. Use your own judgement on doneness, allergens and what suits you.',
  allergens: {
    listed: 'Listed allergens: {{names}}. Check your own ingredients too.',
    avoided: 'This recipe contains {{names}}, which you’ve asked us to leave out.',
  },
  photo: 'Your photo of this dish',
  startCooking: 'Start cooking',
  saved: 'Saved',
  unsaved: 'Removed from Saved',
  ingredients: {
    title: 'Ingredients',
    haveShare: 'You have {{haveCount}} of {{totalCount}} · {{percentage}}%',
    status: { available: 'You have this', missing: 'Missing', listed: 'On your list' },
  },
  missingIngredient: {
    title: 'Got it after all?',
    confirm: 'I have this',
    effect: {
      missing: 'If you have it, we’ll add it to your kitchen.',
      listed: 'If you have it, we’ll move it from your list to your kitchen.',
    },
  },
  addMissing: {
    button: 'Add missing to list',
    added: 'Added {{names}} to your list.',
    alreadyListed: 'Everything missing is already on your list.',
    nothingMissing: 'Nothing is missing. You have it all.',
  },
  steps: { title: 'Method', count_one: '1 step', count_other: '{{count}} steps' },
  report: {
    button: 'Report this recipe',
    title: 'What’s wrong with it?',
    send: 'Send report',
    sent: 'Thank you. Your report has been sent.',
    reasons: {
      unsafe: 'It’s unsafe to cook or eat',
      ignores_diet: 'It ignores my diet or allergies',
      incorrect: 'The steps or amounts are wrong',
      bad_translation: 'The language is poor',
      offensive: 'It’s offensive',
      other: 'Something else',
    },
  },
} as const;
