import { blockUser } from '@/features/blocking/actions';
import { followKeys } from '@/features/follows/queries';
import { reviewKeys } from '@/features/reviews/queries';
import { queryClient } from '@/lib/api/queryClient';
import {
  flushPersistedCache,
  loadPersistedCache,
  startCachePersistence,
} from '@/lib/offline/persistedCache';
import { createReview } from '@/tests/features/reviews/factories';
import { mockApiRoute, throwNetworkError } from '@/tests/support/fakeApi';

const BLOCKED_USER_ID = 'blocked-user';
const blockedReview = createReview({ id: 'blocked-review', userId: BLOCKED_USER_ID });
const otherReview = createReview({ id: 'other-review' });

function getCachedReview({ id }: { id: string }) {
  return queryClient.getQueryData(reviewKeys.detail(id));
}

beforeEach(async () => {
  mockApiRoute('PUT /users/{id}/block', null);
  await loadPersistedCache(null);
  const stopCachePersistence = startCachePersistence();
  queryClient.setQueryData(reviewKeys.detail(blockedReview.id), blockedReview);
  queryClient.setQueryData(reviewKeys.detail(otherReview.id), otherReview);
  await flushPersistedCache();
  stopCachePersistence();
});

it("removes only the blocked user's content from memory", async () => {
  await blockUser(BLOCKED_USER_ID);

  expect([blockedReview, otherReview].map(getCachedReview)).toEqual([undefined, otherReview]);
});

it("removes only the blocked user's content from storage", async () => {
  await blockUser(BLOCKED_USER_ID);

  queryClient.clear();
  await loadPersistedCache(null);

  expect([blockedReview, otherReview].map(getCachedReview)).toEqual([undefined, otherReview]);
});

it('keeps the other followees cached', async () => {
  queryClient.setQueryData(followKeys.followeeIds, [BLOCKED_USER_ID, 'other-user']);

  await blockUser(BLOCKED_USER_ID);

  expect(queryClient.getQueryData(followKeys.followeeIds)).toEqual(['other-user']);
});

it('keeps the cache when the request fails', async () => {
  mockApiRoute('PUT /users/{id}/block', throwNetworkError);

  await expect(blockUser(BLOCKED_USER_ID)).rejects.toThrow();

  expect(getCachedReview(blockedReview)).toEqual(blockedReview);
});
