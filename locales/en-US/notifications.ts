export const notifications = {
  heading: 'Notifications',
  bell: {
    zero: 'Notifications',
    one: 'Notifications, 1 unread',
    other: 'Notifications, %{count} unread',
  },
  new: 'New',
  earlier: 'Earlier',
  unread: 'Unread',
  emptyTitle: 'All quiet for now',
  emptyMessage: 'Likes, comments and new followers will show up here.',
  emptyAction: 'Find a title to review',
  visitorTitle: 'Don’t miss a reply',
  visitorMessage: 'Sign in to see who likes your reviews, answers you and follows you.',
  push: {
    undetermined: 'Hear about replies and likes even when Platea is closed.',
    granted: 'Push notifications are allowed on this phone.',
    denied: 'Push notifications are off on this phone. You’ll still see your activity in Platea.',
    unsupported: 'This version of the app can’t receive push notifications.',
    enable: 'Turn on',
    openSettings: 'Settings',
  },
  settings: {
    heading: 'Notification settings',
    activity: 'Activity',
    hint: 'Applies both in the app and to push notifications.',
    like: { label: 'Likes', description: 'On anything you publish' },
    comment: { label: 'Comments', description: 'On your reviews, articles, videos and posts' },
    reply: { label: 'Replies', description: 'When someone answers your comment' },
    follow: { label: 'New followers', description: 'When someone follows you' },
    communityPost: { label: 'Communities', description: 'New posts where you’re a member' },
  },
  // In the headlines, `count` is the number of actors besides the first.
  like: {
    review: {
      zero: '%{actor} liked your review',
      one: '%{actor} and %{previousActor} liked your review',
      other: '%{actor} and %{count} others liked your review',
    },
    article: {
      zero: '%{actor} liked your article',
      one: '%{actor} and %{previousActor} liked your article',
      other: '%{actor} and %{count} others liked your article',
    },
    video: {
      zero: '%{actor} liked your video',
      one: '%{actor} and %{previousActor} liked your video',
      other: '%{actor} and %{count} others liked your video',
    },
    list: {
      zero: '%{actor} liked your list',
      one: '%{actor} and %{previousActor} liked your list',
      other: '%{actor} and %{count} others liked your list',
    },
    post: {
      zero: '%{actor} liked your post',
      one: '%{actor} and %{previousActor} liked your post',
      other: '%{actor} and %{count} others liked your post',
    },
    comment: {
      zero: '%{actor} liked your comment',
      one: '%{actor} and %{previousActor} liked your comment',
      other: '%{actor} and %{count} others liked your comment',
    },
  },
  comment: {
    review: {
      zero: '%{actor} commented on your review',
      one: '%{actor} and %{previousActor} commented on your review',
      other: '%{actor} and %{count} others commented on your review',
    },
    article: {
      zero: '%{actor} commented on your article',
      one: '%{actor} and %{previousActor} commented on your article',
      other: '%{actor} and %{count} others commented on your article',
    },
    video: {
      zero: '%{actor} commented on your video',
      one: '%{actor} and %{previousActor} commented on your video',
      other: '%{actor} and %{count} others commented on your video',
    },
    post: {
      zero: '%{actor} commented on your post',
      one: '%{actor} and %{previousActor} commented on your post',
      other: '%{actor} and %{count} others commented on your post',
    },
  },
  reply: {
    zero: '%{actor} replied to your comment',
    one: '%{actor} and %{previousActor} replied to your comment',
    other: '%{actor} and %{count} others replied to your comment',
  },
  follow: {
    zero: '%{actor} started following you',
    one: '%{actor} and %{previousActor} started following you',
    other: '%{actor} and %{count} others started following you',
  },
  communityPost: {
    zero: '%{actor} posted in your community',
    one: '%{actor} and %{previousActor} posted in your community',
    other: '%{actor} and %{count} others posted in your community',
  },
} as const;
