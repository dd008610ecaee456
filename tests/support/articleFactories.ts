import type { Schemas } from '@/lib/api/types';

export function createArticle(overrides: Partial<Schemas['Article']> = {}): Schemas['Article'] {
  return {
    id: 'article-1',
    userId: 'author-1',
    author: { id: 'author-1', handle: 'maya', displayName: 'Maya Chen', avatarUrl: null },
    language: 'en-US',
    status: 'published',
    isHidden: false,
    isLiked: false,
    likeCount: 0,
    commentCount: 0,
    createdAt: '2026-03-01T15:00:00Z',
    publishedAt: '2026-03-01T15:00:00Z',
    editedAt: null,
    title: 'Notes from the third row',
    excerpt: 'An excerpt.',
    tag: 'opinion',
    readingMinutes: 1,
    coverUrl: null,
    coverImage: null,
    titleIds: [],
    titles: [],
    bodyHtml: '<p>A paragraph.</p>',
    bodyImages: [],
    bodyTitles: [],
    ...overrides,
  };
}
