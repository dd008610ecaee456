import { useQuery } from '@tanstack/react-query';

import { queryClient } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';

import { ownReviewsQueryOptions, reviewDraftsQueryOptions } from './queries';

function findReviewId(reviews: Schemas['ReviewReference'][], titleId: string): string | null {
  return reviews.find((review) => review.titleId === titleId)?.id ?? null;
}

/** Reads the cache without a request. Returns null if it holds no review of `titleId`. */
export function findOwnReviewId(titleId: string): string | null {
  return findReviewId(queryClient.getQueryData(ownReviewsQueryOptions.queryKey) ?? [], titleId);
}

/** `data` is null if the user has published no review of `titleId`. */
export function useOwnReviewId(titleId: string) {
  return useQuery({
    ...ownReviewsQueryOptions,
    enabled: useCurrentUser() !== null,
    select: (reviews) => findReviewId(reviews, titleId),
  });
}

/** Loads the user's drafts and reviewed titles at sign-in, so that they are there offline. */
export function useOwnReviewPrefetch(): void {
  const enabled = useCurrentUser() !== null;
  useQuery({ ...ownReviewsQueryOptions, enabled, notifyOnChangeProps: [] });
  useQuery({ ...reviewDraftsQueryOptions, enabled, notifyOnChangeProps: [] });
}
