export const common = {
  appName: 'Threepot',
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  loading: 'Loading',
  privacy: 'Privacy',
  retry: 'Try again',
  save: 'Save',
  settings: 'Settings',
  terms: 'Terms',
  undo: 'Undo',
  tabs: {
    Kitchen: 'Kitchen',
    Ideas: 'Ideas',
    Shopping: 'Shopping',
    Saved: 'Saved',
    camera: 'Photograph ingredients',
    roleName: 'tab',
    withCount: '{{label}}, {{count}} to buy',
  },
  slots: { quickest: 'Quickest', filling: 'Most filling', surprise: 'Something new' },
  aiConsent: {
    title: 'Turn AI back on?',
    disclosure:
      'Your ingredients, diet, allergies and kitchen photos go to an AI service to make your ideas. We don’t keep the photos.',
    agree: 'Agree and continue',
    decline: 'Not now',
  },
  sync: {
    offline: 'Offline',
    pending: 'Not synced yet',
    notSaved: 'Not saved',
    rejected: {
      limit_reached:
        'A list is over its 200 items, so some are only on this phone. Remove a few to sync them.',
      invalid_reference: 'One of your changes couldn’t be synced. It stays on this phone.',
    },
    writeFailed: 'We couldn’t save your changes on this phone. Free up some space.',
    storageReset:
      'The data on this phone was damaged, so we fetched it again. Check your latest changes.',
  },
  firstSync: { loading: 'Opening your kitchen…', failedTitle: 'Your kitchen didn’t load' },
  recovery: {
    title: 'That boiled over',
    message: 'Something went wrong on this screen. Your kitchen and recipes are safe.',
    storageTitle: 'We can’t open your data',
    storageMessage: 'This phone’s storage didn’t respond. Free up some space and try again.',
  },
} as const;
