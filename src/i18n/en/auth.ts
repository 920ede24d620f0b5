export const auth = {
  welcome: {
    title: 'Three dinners from what you already have',
    message:
      'Type or photograph what’s in your kitchen. We’ll find the quickest, the most filling and something new.',
    emailLabel: 'Your e-mail address',
    emailRequired: 'Enter your e-mail address to get a code.',
    emailInvalid: 'That doesn’t look like an e-mail address.',
    sendCode: 'Send me a code',
    noPassword: 'No password needed.',
  },
  code: {
    title: 'Check your e-mail',
    message: 'We sent a six-digit code to <bold>{{email}}</bold>.\nIt works for 10 minutes.',
    label: 'Six-digit code',
    signIn: 'Sign in',
    resend: 'Send a new code',
    resendCountdown: 'Send a new code in 0:{{seconds}}',
    resending: 'Sending…',
    resent: 'A new code is on its way. Check your junk mail too.',
  },
  setup: {
    eyebrow: 'One quick step',
    title: 'Where do you cook?',
    message: 'Dishes, ingredients and prices follow your country. You can change this later.',
    agree: 'Agree and open my kitchen',
  },
} as const;
