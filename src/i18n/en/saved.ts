export const saved = {
  eyebrow: 'Ready offline',
  title: 'Saved',
  tabs: { recipes: 'Recipes', skipped: 'Skipped' },
  recipes: {
    search: 'Search your recipes',
    open: 'Open {{title}}',
    // No-break spaces keep the count on one line in a narrow tile.
    haveSome: '{{duration}} · have\u00A0{{haveCount}}\u00A0of\u00A0{{totalCount}}',
    haveAll: '{{duration}} · have\u00A0all\u00A0{{totalCount}}',
    emptyTitle: 'No saved recipes yet',
    emptyMessage: 'Tap Save on an idea you like. It stays here, and opens without a connection.',
    seeIdeas: 'See your ideas',
    noMatchTitle: 'No recipes match',
    noMatchMessage: 'Try another dish or an ingredient.',
  },
  skipped: {
    explanation: 'We won’t offer these dishes again.',
    date: 'Skipped {{date}}',
    unskip: 'Unskip',
    unskipLabel: 'Unskip {{title}}',
    unskipped: 'Unskipped. We may offer this dish again.',
    emptyTitle: 'Nothing skipped',
    emptyMessage: 'Skip an idea and we’ll never offer it again. You can change your mind here.',
  },
} as const;
