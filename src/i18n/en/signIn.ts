export const signIn = {
  headline: 'Train today.\nCook this week.',
  pitch: {
    train: 'A plan fitted to your level and kit',
    eat: 'A week of meals, sized to your goal',
    shop: 'A shopping list that writes itself',
  },
  email: 'Email',
  emailPlaceholder: 'you@example.com',
  emailHint: 'New or returning: we send a one-time code. No password.',
  sendCode: 'Send me a code',
  codeTitle: 'Enter your code',
  sent: {
    email: 'We sent six digits to {{email}}. They work for {{minutes}} minutes.',
    terminal:
      'This server is in local mode and sends no mail. The code for {{email}} is in the terminal where you started it.',
  },
  code: 'Six-digit code',
  verify: 'Sign in',
  resend: 'Send a new code',
  resent: 'A new code is on its way.',
  changeEmail: 'Use another email',
};
