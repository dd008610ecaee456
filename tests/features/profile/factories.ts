import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/lib/api/types';

export function createProfile(overrides: Partial<Schemas['Profile']> = {}): Schemas['Profile'] {
  return {
    id: randomUUID(),
    handle: 'ana_souza',
    displayName: 'Ana Souza',
    avatarUrl: null,
    bio: '',
    city: null,
    followsViewer: false,
    artworkUrl: null,
    watchedList: null,
    reviewCount: 0,
    followerCount: 0,
    followingCount: 0,
    ...overrides,
  };
}
