export const privacy = {
  title: 'Privacy and terms',
  summaryTitle: 'Your kitchen is yours',
  summary: 'No adverts and no trackers. Here is what we keep, and where.',
  consent: {
    label: 'Use the AI service',
    on: 'Needed for ideas and for spotting ingredients in photos.',
    off: 'Nothing is sent. We’ll ask before your next round or photo.',
  },
  topics: {
    ai: {
      title: 'What goes to the AI service',
      points: [
        'For ideas: your ingredients, country, language, diet, allergies and servings, and the dishes you’ve skipped, cooked or been offered.',
        'For spotting ingredients: your kitchen photo, without its location. We don’t keep the photo.',
        'Never your e-mail address or your dish photos.',
      ],
    },
    server: {
      title: 'What’s on our server',
      points: [
        'Your e-mail address and settings, including diet and allergies.',
        'Your kitchen, shopping list and rounds of ideas, and the dishes you save, skip, cook or report.',
        'Your plan, how much you’ve used and the store’s purchase reference. We never see your card.',
        'Deleting your account in Settings removes all of it.',
      ],
    },
    phone: {
      title: 'What’s on this phone',
      points: [
        'Your sign-in and a copy of your kitchen, list and recipes, so they work offline. Signing out removes them.',
        'Your dish photos, which we never upload. They stay until you delete your account or the app.',
      ],
    },
    recipes: {
      title: 'Recipes are written by AI',
      points: [
        'Nobody has test-cooked them, and times and costs are estimates.',
        'Use your own judgement on doneness, allergens and what suits you.',
      ],
    },
    credits: {
      title: 'Credits',
      points: [
        'Illustrations: Fluent Emoji by Microsoft, under the MIT licence.',
        'Font: Inter by the Inter Project Authors, under the SIL Open Font License.',
        'Icons: Ionicons by Ionic, under the MIT licence.',
      ],
    },
  },
  termsLink: 'Terms of use',
  privacyLink: 'Privacy policy',
} as const;
