export const profile = {
  displayName: { label: 'Name', rule: 'Enter a name of up to %{maxLength} characters.' },
  handle: {
    label: 'Username',
    rule: 'Use %{minLength} to %{maxLength} letters, numbers or underscores.',
    available: 'This username is available.',
  },
  visitor: {
    title: 'Your seat is waiting',
    message: 'Sign in to rate what you watch and keep your lists on every device.',
  },
  setup: { message: 'Choose your name and tell us what you like.', action: 'Set up' },
  counts: { watched: 'Watched', ratings: 'Ratings', watchlist: 'Want to Watch' },
  recentlyWatched: 'Recently watched',
  errors: { handle_taken: 'That username is taken. Try another.' },
} as const;
