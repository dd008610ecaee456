export const home = {
  tabs: {
    forYou: 'For You',
    following: 'Following',
    trends: 'Trends',
  },
  featuredToday: 'Featured today',
  trending: 'Trending this week',
  following: {
    visitor: {
      title: 'Follow people with your taste',
      message: 'Sign in to see their reviews, articles, videos and lists in one place.',
      action: 'Sign in',
    },
    empty: {
      title: 'Nothing here yet',
      message: 'Follow a few people, and what they publish will show up here.',
      action: 'Find friends',
    },
    ready: {
      title: 'Your feed is ready',
      message: 'Follow more people, or see what they’ve published so far.',
      action: 'Show my feed',
    },
  },
  create: {
    heading: 'Create',
    pickTitle: 'What did you watch?',
    review: {
      label: 'Review',
      description: 'Rate a movie or show and say why',
    },
    article: {
      label: 'Article',
      description: 'Share news or an opinion',
    },
    video: {
      label: 'Video',
      description: 'Record or upload a short clip',
    },
    list: {
      label: 'List',
      description: 'Rank or collect your favorites',
    },
  },
} as const;
