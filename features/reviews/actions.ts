import { ignoreUnavailableError } from '@/features/contents/ignoreUnavailableError';
import { feedKeys, removeOwnFeedItem } from '@/features/feed/queries';
import { getTitleStateQueryKeys, writeTitleState } from '@/features/lists/listCache';
import { api, unwrapResponse } from '@/lib/api/client';
import { queryClient } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';
import { removeMutations } from '@/lib/offline/mutationQueue';

import { isDraftSaveOfTitle } from './mutations';
import {
  getReviewQueryOptions,
  ownReviewsQueryOptions,
  reviewDraftsQueryOptions,
  reviewKeys,
} from './queries';

/** Caches that the review of `titleId` is `reviewId`, or deleted if null. Either clears the draft. */
async function writeOwnReview(titleId: string, reviewId: string | null): Promise<void> {
  await queryClient.cancelQueries({ queryKey: reviewKeys.own });
  await queryClient.cancelQueries({ queryKey: reviewKeys.drafts });
  await removeMutations((mutation) => isDraftSaveOfTitle(mutation, titleId));

  queryClient.setQueryData(reviewDraftsQueryOptions.queryKey, (drafts) =>
    drafts?.filter((draft) => draft.titleId !== titleId),
  );
  queryClient.setQueryData(ownReviewsQueryOptions.queryKey, (reviews = []) => {
    const otherReviews = reviews.filter((review) => review.titleId !== titleId);
    return reviewId === null ? otherReviews : [...otherReviews, { id: reviewId, titleId }];
  });
  void queryClient.invalidateQueries({ queryKey: reviewKeys.lists });
}

export async function publishReview(
  titleId: string,
  content: Schemas['ReviewContent'],
): Promise<Schemas['Review']> {
  const { titleState, ...review } = await unwrapResponse(
    api.POST('/titles/{id}/review/publish', { params: { path: { id: titleId } }, body: content }),
  );

  writeTitleState(titleState);
  // A read that started before the publication would overwrite the rating with older data.
  for (const queryKey of getTitleStateQueryKeys(titleId)) {
    void queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' });
  }
  queryClient.setQueryData(getReviewQueryOptions(review.id).queryKey, review);
  await writeOwnReview(titleId, review.id);
  void queryClient.invalidateQueries({ queryKey: feedKeys.forYou });
  return review;
}

export async function deleteReview({ id, titleId }: Schemas['ReviewReference']): Promise<void> {
  const request = api.DELETE('/reviews/{id}', { params: { path: { id } } });
  await unwrapResponse(request).catch(ignoreUnavailableError);
  await writeOwnReview(titleId, null);
  removeOwnFeedItem(id);
  void queryClient.invalidateQueries({ queryKey: reviewKeys.detail(id) });
}
