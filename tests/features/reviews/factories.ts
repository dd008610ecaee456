import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/lib/api/types';
import { createTitleSummary } from '@/tests/support/factories';

export function createReview(overrides: Partial<Schemas['Review']> = {}): Schemas['Review'] {
  const {
    title = createTitleSummary(),
    userId = randomUUID(),
    body = 'Slow to start, then impossible to leave.',
    spoiler = false,
  } = overrides;

  return {
    id: randomUUID(),
    userId,
    author: { id: userId, handle: 'maya_chen', displayName: 'Maya Chen', avatarUrl: null },
    titleId: title.id,
    title,
    language: 'en-US',
    status: 'published',
    ratingScore: 4,
    body,
    excerpt: spoiler ? null : body,
    spoiler,
    isHidden: false,
    isLiked: false,
    likeCount: 0,
    commentCount: 0,
    createdAt: '2026-07-20T12:00:00Z',
    publishedAt: '2026-07-20T12:00:00Z',
    editedAt: null,
    ...overrides,
  };
}
