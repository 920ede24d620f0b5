export const shopping = {
  title: 'Shopping list',
  eyebrow_zero: 'All done',
  eyebrow_one: '{{count}} to buy',
  eyebrow_other: '{{count}} to buy',
  emptyTitle: 'Nothing to buy',
  emptyMessage: 'Add something above, or open a recipe and add what’s missing.',
  seeIdeas: 'See your ideas',
  editItem: 'Edit {{name}}',
  field: { label: 'Add something to buy', add: 'Add to list', duplicate: 'already listed' },
  sheet: { editTitle: 'Edit item', aisle: 'Aisle' },
  aisles: {
    produce: 'Fruit & veg',
    bakery: 'Bakery',
    meat_fish: 'Meat & fish',
    dairy: 'Dairy & eggs',
    pantry: 'Cupboard',
    spices: 'Spices',
    frozen: 'Frozen',
    other: 'Other',
  },
  result: {
    merged: 'Merged with the {{names}} already on your list.',
    limit_reached: 'Not added: {{names}}. Your list holds 200 items, so delete some first.',
    checkedOff: '{{name}} moved to Kitchen',
    checkedOffTruncated:
      '{{name}} moved to Kitchen. The quantity got too long, so we dropped its oldest part.',
    kitchenFull:
      'Your kitchen is full at 200 items. Delete something there to make room for {{name}}.',
  },
} as const;
