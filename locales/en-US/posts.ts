export const posts = {
  prompt: 'Write a post…',
  openCommunity: 'Open %{name}',
  composer: {
    label: 'Your post',
    placeholder: 'Ask a question, share a find, start a debate.',
    linkTitle: 'Link a title',
    unlinkTitle: 'Remove %{name}',
    submit: 'Post',
    tooLong: 'This is too long for one post.',
  },
  empty: {
    title: 'No posts yet',
    memberMessage: 'Get things going with a question or a recommendation.',
    nonMemberMessage: 'Posts from members will show up here.',
    joinedMessage: 'Open one of your communities and write the first.',
  },
  deletion: {
    action: 'Delete post',
    title: 'Delete this post?',
    message: 'Its likes and comments go with it. This can’t be undone.',
    done: 'Post deleted',
  },
  errors: {
    membership_required: 'Only members can post in this community.',
  },
} as const;
