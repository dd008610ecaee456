export const imageSharing = {
  heading: 'Share as an image',
  share: 'Share image',
  failed: 'The image couldn’t be shared. Try again.',
} as const;
