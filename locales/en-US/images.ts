export const images = {
  add: 'Add a photo',
  change: 'Change',
  remove: 'Remove photo',
  uploading: 'Uploading photo',
  cancelUpload: 'Cancel upload',
  cropHeading: 'Crop photo',
  cropHint: 'Drag to move. Pinch or double-tap to zoom.',
  confirmCrop: 'Use photo',
  viewer: 'Full-screen image',
  openFullScreen: 'View image full screen',
  errors: {
    image_unsupported: 'This image can’t be opened. Try a JPEG, PNG or WebP.',
    image_too_large: 'This image is too large. Try a smaller one.',
  },
} as const;
