export const dataExport = {
  heading: 'Export your data',
  subtitle: 'Everything you’ve put on Platea, in one ZIP that’s yours to keep.',
  visitorMessage: 'Sign in to download your ratings, lists and everything you’ve written.',
  library: {
    title: 'Ratings and lists',
    description:
      'With watch dates, order and notes, also as CSVs for Letterboxd or another Platea account.',
  },
  writing: {
    title: 'Your writing',
    description: 'Reviews, articles, drafts, posts and comments.',
  },
  account: {
    title: 'Profile and activity',
    description: 'Follows, likes, communities, quizzes, blocks, reports and settings.',
  },
  media: {
    title: 'Include photos and videos',
    description: 'Leave them out to stay within the %{megabytes} MB that an import accepts.',
  },
  privacy: 'The ZIP includes your email address and private lists, so share it with care.',
  download: 'Download my data',
  preparing: 'Preparing your ZIP. Keep Platea open.',
  failed: 'The download didn’t finish. Check your connection and try again later.',
} as const;
