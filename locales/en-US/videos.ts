export const videos = {
  heading: 'Videos',
  byAuthor: 'Video by %{name}',
  shareMessage: 'Watch this video by %{name} on Platea',
  megabytes: '%{value} MB',
  composer: {
    heading: 'New video',
    caption: 'Caption',
    captionPlaceholder: 'What’s this video about?',
    captionTooLong: 'Use up to %{maxLength} characters.',
    submit: 'Upload video',
    visitorTitle: 'Say it on camera',
    visitorMessage: 'Sign in to share your own videos about movies and shows.',
  },
  clip: {
    prompt: 'Share your take',
    limits: 'Up to %{maxMinutes} minutes and %{maxSize}',
    pick: 'Choose from gallery',
    record: 'Record',
    recordHint: 'Recording uses your camera and microphone.',
    remove: 'Remove video',
    previewFailed: 'This video can’t be previewed on your phone. You can still try to upload it.',
    tooLong:
      'This video is %{duration} long. The limit is %{maxMinutes} minutes, so trim it or choose another.',
    tooLarge: 'This video is %{size}. The limit is %{maxSize}, so trim it or choose another.',
    cameraDenied:
      'Platea can’t use your camera. Allow it in Settings, or choose from your gallery.',
    openSettings: 'Open Settings',
  },
  upload: {
    uploading: 'Uploading video',
    reconnecting: 'Waiting for a connection',
    progress: '%{sentSize} of %{totalSize}',
    cancel: 'Cancel upload',
  },
  statuses: {
    uploading: 'Upload unfinished',
    processing: 'Processing your video',
    failed: 'Processing failed',
  },
  unfinishedMessage:
    'You can pick up where it stopped. Unfinished uploads are removed after 24 hours.',
  processingMessage: 'It will be published as soon as it’s ready. You can leave this screen.',
  failureReasons: {
    unreadable: 'The file is damaged or in a format we can’t read.',
    too_long: 'This video is over the limit of %{maxMinutes} minutes.',
    server_error: 'Something went wrong on our side.',
  },
  privateNotice: 'Only you can see this.',
  resume: 'Resume upload',
  replace: 'Choose another video',
  deletion: {
    action: 'Delete video',
    title: 'Delete this video?',
    message: 'Its likes and comments will go with it. This can’t be undone.',
    done: 'Video deleted',
  },
  errors: {
    video_too_long: 'This video is too long. Trim it or choose another.',
    video_too_large: 'This video is too large. Trim it or choose another.',
    video_file_unavailable: 'This video can’t be opened on your phone. Choose it again.',
  },
} as const;
