export const onboarding = {
  continue: 'Continue',
  welcome: {
    tagline: 'Everything you’ve watched, and people to talk about it with.',
    browse: 'Browse without an account',
  },
  profile: {
    title: 'Your profile',
    subtitle: 'This is how other fans will see you. You can change it anytime.',
    later: 'Later',
  },
  taste: {
    title: 'Your taste',
    subtitle: 'Tap what you’ve seen and give it stars.',
    skip: 'Skip',
    progress: 'Rating progress',
    remaining: {
      zero: 'You’re all set',
      one: 'Rate %{count} more title',
      other: 'Rate %{count} more titles',
    },
    notSeen: 'Haven’t seen it',
    clearRating: 'Clear rating',
  },
} as const;
