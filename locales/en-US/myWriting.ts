export const myWriting = {
  heading: 'My articles',
  tabs: {
    draft: 'Drafts',
    published: 'Published',
  },
  emptyTitles: {
    draft: 'No drafts',
    published: 'Nothing published yet',
  },
  emptyMessages: {
    draft: 'Whatever you start writing is saved here, even offline.',
    published: 'Share some news or your take on a movie or show.',
  },
  unpublishedChanges: 'Unpublished changes',
  hidden: 'Hidden by moderation',
  options: 'Options for %{title}',
  continueWriting: 'Continue writing',
  unpublish: 'Unpublish',
  unpublishTitle: 'Unpublish this article?',
  unpublishMessage:
    'It goes back to your drafts. Its likes and comments return if you publish it again.',
  unpublished: 'Moved to your drafts',
  deleteTitles: {
    draft: 'Delete this draft?',
    published: 'Delete this article?',
  },
  deleteMessage: '“%{title}” will be deleted for good. You can’t undo this.',
} as const;
