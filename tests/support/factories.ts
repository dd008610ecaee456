import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/lib/api/types';

export function createCurrentUser(
  overrides: Partial<Schemas['CurrentUser']> = {},
): Schemas['CurrentUser'] {
  return {
    id: randomUUID(),
    handle: 'lu_rewinds',
    displayName: 'Lu Ribeiro',
    avatarUrl: null,
    email: 'lu@platea.test',
    bio: '',
    city: null,
    locale: 'en-US',
    role: 'member',
    isOnboarded: true,
    watchedListId: randomUUID(),
    watchlistId: randomUUID(),
    createdAt: '2026-01-15T12:00:00.000Z',
    ...overrides,
  };
}

export function createTitleSummary(
  overrides: Partial<Schemas['TitleSummary']> = {},
): Schemas['TitleSummary'] {
  const name = overrides.name ?? 'Coco';
  return {
    id: randomUUID(),
    kind: 'movie',
    name,
    originalName: name,
    year: 2017,
    genres: ['animation', 'family'],
    directorName: 'Lee Unkrich',
    posterUrl: '/posters/title.webp',
    backdropUrl: '/backdrops/title.webp',
    dominantColor: '#2B1055',
    avgRating: 4.5,
    ratingCount: 2,
    ...overrides,
  };
}

export function createTitle(overrides: Partial<Schemas['Title']> = {}): Schemas['Title'] {
  return {
    ...createTitleSummary(overrides),
    originalLanguage: 'en',
    countries: ['US'],
    runtimeMinutes: 105,
    seasonCount: null,
    synopsis: 'A young musician visits the land of his ancestors.',
    backgroundUrl: '/backgrounds/title.webp',
    trailerUrl: null,
    trailerCaption: null,
    cast: [],
    crew: [],
    awards: [],
    externalIds: {},
    isApproved: true,
    ratingDistribution: [0, 0, 0, 0, 0, 0, 0, 1, 0, 1],
    viewerScore: null,
    ...overrides,
  };
}
