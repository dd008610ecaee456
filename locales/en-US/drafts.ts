export const drafts = {
  saved: 'Saved',
  saving: 'Saving',
  savedOnDevice: 'Saved on this phone',
  failed: 'Not saved',
} as const;
