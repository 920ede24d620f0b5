export const photoCapture = {
  camera: {
    shutter: 'Take photo',
    gallery: 'Choose from gallery',
    torchOn: 'Turn the torch on',
    torchOff: 'Turn the torch off',
    actions: { undetermined: 'Continue', denied: 'Open settings', unavailable: 'Try again' },
    messages: {
      undetermined: '{{purpose}} Your phone will ask you next.',
      denied: '{{purpose}} It’s switched off for this app at the moment.',
      unavailable: 'This phone may have no camera, or another app may be using it.',
    },
    unavailableTitle: 'The camera won’t start',
    failures: {
      camera: 'We couldn’t take that photo. Try again.',
      gallery: 'We couldn’t open that photo. Try another one.',
    },
  },
  title: 'Add from a photo',
  hint: 'Frame your fridge, cupboard or counter',
  permissionTitle: 'Let us see your fridge',
  purpose: 'Threepot needs the camera to spot your ingredients.',
  typeInstead: 'Type them instead',
  backToReview: 'Back to the review',
  takeAnother: 'Take another photo',
  photoLabel: 'Your photo',
  detecting: { title: 'Spotting your ingredients…', message: 'This doesn’t use a round.' },
  failures: {
    nothing_recognized: {
      title: 'No ingredients recognised — try closer or type them',
      message: 'Good light helps, and so do labels that face the camera.',
    },
    offline: {
      title: 'You’re offline',
      message: 'Your photo is still here. Try again when you’re connected.',
    },
    timeout: {
      title: 'That took too long',
      message: 'Your photo is still here. Check your connection and try again.',
    },
    detection_limit_reached: {
      title: 'You’ve used today’s photos',
      message: 'You’ll have more tomorrow. Typing has no limit.',
    },
    otherTitle: 'That didn’t work',
    summary: '{{title}}. {{message}}',
    retryPhoto: 'Try that photo again',
  },
  review: {
    title: 'Review',
    found: {
      title_one: '{{count}} thing found',
      title_other: '{{count}} things found',
      message: 'Untick what’s wrong, or tap a name to fix it.',
    },
    limitReached: {
      title_one: '{{count}} thing not added',
      title_other: '{{count}} things not added',
      message: 'Your kitchen is full at {{limit}} items. Remove a few there to make room.',
    },
    alreadyInKitchen: 'already in your kitchen',
    edit: 'Edit {{description}}',
    addMissed: 'Add something we missed',
    confirm: 'Add {{count}} to my kitchen',
    confirm_zero: 'Done, nothing to add',
    discard: {
      title: 'Leave this review?',
      message: 'These items aren’t in your kitchen yet.',
      confirm: 'Discard them',
      cancel: 'Keep reviewing',
    },
  },
} as const;
