export const account = {
  deletion: {
    action: 'Delete account',
    subtitle: 'This takes effect at once and can’t be undone.',
    visitorMessage: 'Sign in to the account you want to delete.',
    export: {
      title: 'Take your history with you',
      message: 'Save your ratings, lists and writing before they’re gone.',
      action: 'Export my data',
    },
    removed: {
      title: 'What goes',
      profile: 'Your profile, email, follows and likes',
      history: 'Your ratings, lists and quiz scores',
      content: 'Your reviews, articles, drafts, posts, photos and videos',
    },
    retained: {
      title: 'What stays',
      comments: 'Your comments on other people’s posts, shown as “deleted user”',
      communities:
        'Your communities, passed to their longest-standing member. Empty ones are deleted.',
      titles: 'Titles you added, with no link to you',
    },
    timing:
      'What goes disappears from Platea right away and is erased from our servers within 30 days. You can sign up again with the same email.',
    confirmation: {
      title: 'Delete your account for good?',
      message:
        'The account for %{email} will be deleted and signed out on every device. We can’t bring it back.',
      action: 'Delete for good',
      cancel: 'Keep my account',
    },
    done: 'Your account was deleted.',
  },
} as const;
