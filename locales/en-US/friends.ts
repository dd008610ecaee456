export const friends = {
  heading: 'Find friends',
  visitorMessage: 'Sign in to follow your friends and see what they’re watching.',
  contacts: {
    check: 'Check my contacts',
    recheck: 'Check again',
    openSettings: 'Open phone settings',
    matches: 'You may know',
    matchesHint: 'From your contacts',
    idle: {
      title: 'See who’s already here',
      message:
        'Platea compares coded versions of your contacts’ emails and numbers, and stores none of them.',
    },
    denied: {
      title: 'No access to contacts',
      message:
        'Platea needs your contacts to look for friends, and never stores them. Allow access in your phone’s settings, or send an invite instead.',
    },
    complete: {
      title: 'No matches yet',
      message: 'Only people who chose to be found show up here. Send your friends an invite.',
    },
    limited: {
      title: 'That’s all for today',
      message: 'You’ve reached the daily limit, so some contacts weren’t checked.',
    },
  },
  discovery: {
    label: 'Let friends find me',
    description:
      'People who have your email or number in their contacts will see your profile as a suggestion.',
  },
  phone: {
    heading: 'Your number',
    label: 'Phone number',
    added: 'Added',
    optional: 'Optional',
    explanation:
      'Friends who saved your number can find you. Platea keeps only a coded version and never shows it.',
    hint: 'Include the country code, like +1.',
    invalid: 'Enter the full number with its country code.',
    remove: 'Remove my number',
  },
  invite: {
    label: 'Invite friends',
    description: 'Send a link to your profile.',
    share: 'Share an invite',
    message: 'Join me on Platea to rate movies and shows. I’m @%{handle}.',
  },
} as const;
