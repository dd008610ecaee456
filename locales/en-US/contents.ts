export const contents = {
  deletedUser: 'deleted user',
  hiddenNotice: 'This was hidden after being reported. Only you can see it.',
  types: {
    review: 'Review',
    article: 'Article',
    video: 'Video',
    list: 'List',
    post: 'Post',
    comment: 'Comment',
    profile: 'Profile',
    community: 'Community',
  },
} as const;
