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
  counts: {
    watched: 'Watched',
    reviews: { zero: 'Reviews', one: 'Review', other: 'Reviews' },
    followers: { zero: 'Followers', one: 'Follower', other: 'Followers' },
    following: 'Following',
  },
  tabs: {
    reviews: {
      label: 'Reviews',
      emptyTitle: 'No reviews yet',
      ownEmptyMessage: 'Pick something you’ve seen and say what you thought.',
      create: 'Find a title',
    },
    articles: {
      label: 'Articles',
      emptyTitle: 'No articles yet',
      ownEmptyMessage: 'Share news or an opinion with other fans.',
      create: 'Write an article',
    },
    videos: {
      label: 'Videos',
      emptyTitle: 'No videos yet',
      ownEmptyMessage: 'Record your take on a movie or show, in up to 3 minutes.',
      create: 'Upload video',
    },
    lists: {
      label: 'Lists',
      emptyTitle: 'No public lists yet',
      ownEmptyMessage: 'Make a list public and it will show up here.',
      create: 'Go to my lists',
    },
  },
  emptyMessage: 'What this person publishes will show up here.',
  share: 'Share profile',
  shareMessage: '%{name} (@%{handle}) on Platea',
  edit: {
    heading: 'Edit profile',
    bio: 'Bio',
    bioPlaceholder: 'What do you love to watch?',
    city: 'City',
    cityHint: 'Optional. Anyone can see it on your profile.',
    tooLong: 'Use up to %{maxLength} characters.',
  },
  errors: {
    handle_taken: 'That username is taken. Try another.',
    avatar_not_found: 'That photo is no longer available. Choose it again.',
  },
} as const;
