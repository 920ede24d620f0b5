export const dishPhoto = {
  title: 'Your dish',
  hint: 'Get close, and find some good light',
  permissionTitle: 'Show off your dish',
  purpose: 'Threepot needs the camera to photograph what you cooked.',
  notNow: 'Not now',
  photoLabel: 'Your photo of {{title}}, cooked on {{date}}',
  share: 'Share',
  retake: 'Retake',
  saveFailed: 'We couldn’t save your photo. Free up some space and try again.',
  shareFailed: 'We couldn’t open sharing. Your photo is still saved.',
} as const;
