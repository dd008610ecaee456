import { router } from 'expo-router';
import { create } from 'zustand';

import type { Schemas } from '@/lib/api/types';
import { requireSignIn } from '@/lib/auth/requireSignIn';
import { saveOpenedTitle } from '@/lib/titles/openedTitles';

type ReviewSummary = Schemas['ReviewSummary'];

const useOpenedReviewsStore = create<Partial<Record<string, ReviewSummary>>>(() => ({}));

/** Returns the summary of a pressed card, which the review screen shows until the body loads. */
export function useOpenedReview(reviewId: string): ReviewSummary | undefined {
  return useOpenedReviewsStore((reviewsById) => reviewsById[reviewId]);
}

export function openReview(review: ReviewSummary): void {
  useOpenedReviewsStore.setState({ [review.id]: review });
  router.push(`/reviews/${review.id}`);
}

export function openReviewEditor(title: Schemas['TitleSummary']): void {
  saveOpenedTitle(title);
  requireSignIn(() => router.push(`/titles/${title.id}/review`));
}
