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
  heading: 'Settings',
  sections: {
    profile: 'Profile',
    preferences: 'Preferences',
    about: 'About',
    account: 'Account',
  },
  privacy: {
    heading: 'Privacy',
    summary:
      'Your profile, who you follow and what you publish are public. Your email, phone number and drafts never are.',
    lists: 'Show on your profile',
    contacts: 'Contacts',
    visitorMessage: 'Sign in to choose who can see your lists and find you.',
    publicList: 'Anyone can see this list',
    privateList: 'Only you can see this list',
  },
  credits: {
    heading: 'Credits',
    subtitle: 'Platea is built on work that others share freely.',
    artwork: {
      title: 'Poster icons',
      description:
        'By Lorc, Delapouite and the other artists of game-icons.net, recolored and arranged for our posters.',
    },
    cities: {
      title: 'Cities',
      description: 'City names, locations and time zones come from GeoNames.',
    },
    catalog: {
      title: 'Movie and show data',
      description: 'The catalog draws on the work of Wikidata’s contributors.',
    },
    fonts: {
      title: 'Fonts',
      description:
        'Inter and Newsreader in the app. Abril Fatface, Anton, Bebas Neue, Cinzel, Limelight, Michroma and Rye on posters.',
    },
  },
} as const;
