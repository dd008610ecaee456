import type { Schemas } from '@/lib/api/types';
import { createTitleSummary, createCurrentUser } from '@/tests/support/factories';
import { mockApiRoute } from '@/tests/support/fakeApi';

type ListItem = Schemas['ListItem'];

const TIMESTAMP = '2026-01-01T12:00:00.000Z';

export function createListItem(
  titleFields: Partial<Schemas['TitleSummary']> = {},
  overrides: Partial<ListItem> = {},
): ListItem {
  const title = createTitleSummary(titleFields);
  return {
    titleId: title.id,
    title,
    position: 1,
    note: '',
    watchedOn: null,
    addedAt: TIMESTAMP,
    score: null,
    ...overrides,
  };
}

export function createList(
  author: Schemas['CurrentUser'],
  overrides: Partial<Schemas['List']> = {},
): Schemas['List'] {
  return {
    id: author.watchedListId,
    userId: author.id,
    author,
    language: 'en-US',
    name: 'Watched',
    description: '',
    template: 'watched',
    targetCount: null,
    genre: null,
    year: null,
    isSystem: true,
    isPublic: false,
    isHidden: false,
    isLiked: false,
    likeCount: 0,
    commentCount: 0,
    itemCount: 0,
    previewTitles: [],
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    publishedAt: null,
    ...overrides,
  };
}

/** The server's response to a write that leaves `watchedItem` in Watched only. */
export function createWatchedState(watchedItem: ListItem): Schemas['TitleState'] {
  const { titleId, score } = watchedItem;
  return {
    titleId,
    score,
    watchedItem,
    watchlistItem: null,
    avgRating: score,
    ratingCount: 1,
    ratingDistribution: [],
  };
}

/** Returns a user whose system lists the fake API serves. */
export function createUserWithLists({
  watched = [],
  watchlist = [],
}: { watched?: ListItem[]; watchlist?: ListItem[] } = {}) {
  const user = createCurrentUser();
  mockApiRoute('GET /lists', {
    items: [createList(user), createList(user, { id: user.watchlistId, template: 'want' })],
    nextCursor: null,
  });
  mockApiRoute('GET /lists/{id}/items', ({ path }) => ({
    items: path.includes(user.watchedListId) ? watched : watchlist,
    nextCursor: null,
  }));
  return user;
}
