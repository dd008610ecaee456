const MEGABYTE = 1024 * 1024;

/**
 * The limits that both the server and the app enforce. `npm run generate:api` copies them into the
 * OpenAPI file and the app. Lengths count code points.
 */
export const LIMITS = {
  email: { maxLength: 254 },
  signInCode: { length: 6, lifetimeMinutes: 10 },
  handle: { minLength: 3, maxLength: 20, pattern: '^[a-z0-9_]+$' },
  displayName: { minLength: 1, maxLength: 50 },
  bio: { maxLength: 160 },
  city: { maxLength: 80 },
  searchQuery: { maxLength: 200 },
  titleName: { minLength: 1, maxLength: 200 },
  titleYear: { min: 1870, max: 2100 },
  score: { min: 0.5, max: 5, step: 0.5 },
  customLists: { maxCount: 200 },
  listName: { minLength: 1, maxLength: 80 },
  listDescription: { maxLength: 1000 },
  listItems: { maxCount: 500, maxPageSize: 500 },
  listNote: { maxLength: 280 },
  linkedTitles: { maxCount: 30 },
  articleTitle: { minLength: 5, maxLength: 120 },
  articleBody: { minLength: 100, maxLength: 20_000 },
  reviewBody: { minLength: 20, maxLength: 5000 },
  commentBody: { minLength: 1, maxLength: 1000 },
  commentSubscriptions: { maxCount: 20 },
  radar: { minRatingCount: 10 },
  communityName: { minLength: 1, maxLength: 50 },
  communityDescription: { maxLength: 500 },
  postBody: { minLength: 1, maxLength: 2000 },
  contactHashes: { maxCount: 1000, maxCountPerDay: 5000 },
  image: { maxBytes: 10 * MEGABYTE, maxPixels: 50_000_000, maxStoredDimension: 2048 },
  video: { maxBytes: 200 * MEGABYTE, maxDurationSeconds: 180, maxChunkBytes: 2 * MEGABYTE },
  videoCaption: { maxLength: 300 },
  quiz: { questionCount: 10, secondsPerQuestion: 15 },
  importFile: { maxBytes: 20 * MEGABYTE, maxUnpackedBytes: 100 * MEGABYTE, maxRowCount: 50_000 },
  jsonBody: { maxBytes: 256 * 1024 },
} as const;
