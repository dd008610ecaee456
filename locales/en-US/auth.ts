export const auth = {
  continueWithEmail: 'Continue with email',
  prompt: {
    title: 'Sign in to continue',
    message: 'It only takes your email. Then you’ll pick up right where you left off.',
    notNow: 'Not now',
    benefits: {
      rate: 'Rate movies and shows',
      track: 'Keep track of everything you’ve watched',
      plan: 'Save what you want to watch next',
    },
  },
  email: {
    title: 'What’s your email?',
    subtitle: 'We’ll send you a code to sign in or create your account. No password needed.',
    label: 'Email',
    placeholder: 'you@example.com',
    hint: 'Other members never see your email.',
    invalid: 'Enter an email like you@example.com.',
    submit: 'Send code',
  },
  code: {
    title: 'Check your email',
    subtitle: 'Enter the six-digit code we sent to %{email}.',
    label: 'Six-digit code',
    submit: 'Confirm code',
    resend: 'Send a new code',
    resendCountdown: 'Send a new code in %{count}s',
    resent: 'A new code is on its way.',
  },
  errors: {
    account_suspended: 'This account is suspended. To appeal, write to the address in the Terms.',
    code_expired: 'That code no longer works. Send a new one.',
    invalid_code: 'That code isn’t right. Check it and try again.',
    mail_not_sent: 'We couldn’t send the email. Try again in a moment.',
  },
} as const;
