export const addTitle = {
  prompt: 'Can’t find it? Add it',
  heading: 'Add a title',
  name: 'Name',
  nameRequired: 'Enter the title’s name.',
  nameTooLong: 'Use at most %{maxLength} characters.',
  year: 'Year',
  yearPlaceholder: 'Optional',
  yearInvalid: 'Enter a year from %{min} to %{max}.',
  nearMatches: 'Is it one of these?',
  submit: 'Add title',
  submitAnyway: 'No, add my title',
  explanation:
    'You can rate, list and review it right away. Everyone can find it once our team approves it.',
  awaitingReview:
    'Added by a member and awaiting approval. You can already rate, list and review it.',
} as const;
