import { useInfiniteQuery } from '@tanstack/react-query';
import { create } from 'zustand';

import type { Schemas } from '@/lib/api/types';

import { getTitleReviewsQueryOptions } from './queries';

/** Shared, so that the full list opens in the order chosen on the title page. */
export const useReviewSortStore = create<{ sort: Schemas['ReviewSort'] }>(() => ({
  sort: 'helpful',
}));

export function useTitleReviews(titleId: string) {
  const { sort } = useReviewSortStore();
  const reviewsQuery = useInfiniteQuery(getTitleReviewsQueryOptions(titleId, sort));
  // A review that loses likes between two requests can be on both pages.
  const reviewsById = new Map(reviewsQuery.data?.map((review) => [review.id, review]));

  return { reviewsQuery, reviews: [...reviewsById.values()] };
}
