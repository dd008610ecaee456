export const navigation = {
  tabs: {
    home: 'Home',
    explore: 'Explore',
    lists: 'Lists',
    communities: 'Communities',
    profile: 'Profile',
  },
  notFound: {
    title: 'This scene didn’t make the cut',
    message: 'The link may be incomplete or out of date.',
    goHome: 'Go to Home',
  },
  appError: {
    title: 'Something went wrong',
    message: 'Platea ran into a problem. Your ratings and lists are safe.',
  },
} as const;
