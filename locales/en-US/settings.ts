export const settings = {
  language: 'Language',
  signOut: {
    action: 'Sign out',
    discardAction: 'Discard and sign out',
    title: 'Sign out of Platea?',
    message: {
      zero: 'Your ratings and lists stay in your account.',
      one: '%{count} change hasn’t synced yet. If you sign out now, it will be lost.',
      other: '%{count} changes haven’t synced yet. If you sign out now, they will be lost.',
    },
  },
} as const;
