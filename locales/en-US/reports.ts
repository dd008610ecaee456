export const reports = {
  action: 'Report',
  title: 'What’s the problem?',
  message: 'A moderator will take a look. Your name isn’t shown to anyone.',
  reasons: {
    spam: 'Spam',
    spoiler: 'Spoiler',
    abuse: 'Abuse',
    other: 'Other',
  },
  reasonDescriptions: {
    spam: 'Ads, scams or pirated streams',
    spoiler: 'Gives away the plot without warning',
    abuse: 'Harassment, hate or threats',
    other: 'Breaks another community guideline',
  },
  submit: 'Send report',
  offline: 'You’re offline. Reconnect to send this report.',
  done: 'Report sent. Thanks for telling us.',
  errors: {
    own_target_reported: 'You can’t report something of your own.',
  },
} as const;
