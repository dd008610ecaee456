export const blocking = {
  block: {
    action: 'Block @%{handle}',
    title: 'Block %{name}?',
    effects: {
      visibility: 'You won’t see each other’s profiles or anything either of you publishes.',
      interaction:
        'You’ll stop following each other, and neither can comment on or like the other’s posts.',
      notification: 'We won’t tell them. You can unblock them in Settings.',
    },
    exceptions:
      'Public posts stay visible to people who aren’t signed in, to moderators and, inside a community, to its owner.',
    confirm: 'Block',
    done: 'You blocked %{name}',
  },
  unblock: {
    action: 'Unblock',
    description: 'Unblock %{name}',
    done: 'You unblocked %{name}',
  },
  list: {
    heading: 'Blocked members',
    subtitle: 'Only you can see this list. Unblocking doesn’t restore follows.',
    emptyTitle: 'You haven’t blocked anyone',
    emptyMessage:
      'To block someone, open the menu on their profile or on something they published.',
    visitorMessage: 'Sign in to see who you’ve blocked.',
  },
  errors: {
    cannot_block_self: 'You can’t block yourself.',
  },
} as const;
