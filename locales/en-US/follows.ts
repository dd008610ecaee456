export const follows = {
  follow: {
    label: 'Follow',
    description: 'Follow %{name}',
  },
  following: {
    label: 'Following',
    description: 'Following %{name}',
  },
  tabs: { followers: 'Followers', following: 'Following' },
  followsYou: 'Follows you',
  suggested: 'People to follow',
  mutualCount: {
    zero: 'No mutual connections',
    one: '%{count} mutual connection',
    other: '%{count} mutual connections',
  },
  empty: {
    followers: {
      title: 'No followers yet',
      message: 'People who follow this profile will show up here.',
      ownMessage: 'Let your friends know you’re here.',
    },
    following: {
      title: 'Nobody here yet',
      message: 'This person isn’t following anyone yet.',
      ownMessage: 'Follow people to see their reviews and lists on Home.',
    },
  },
  errors: {
    cannot_follow_self: 'That’s your own profile.',
    follow_limit_reached: 'You can’t follow more people. Unfollow someone first.',
  },
} as const;
