import { useQuery } from '@tanstack/react-query';

import type { QueryState } from '@/components/QueryView';
import { useTitleSummary } from '@/features/titles/useTitleSummary';
import { isUnavailableError } from '@/lib/api/ApiError';
import type { Schemas } from '@/lib/api/types';

import { useOwnReviewId } from './ownReviews';
import { getReviewQueryOptions } from './queries';
import { useReviewDraft } from './useReviewDrafts';

export interface EditorSource {
  title: Schemas['TitleSummary'];
  publishedReview: Schemas['Review'] | null;
  draft: Schemas['ReviewDraft'] | null;
}

function usePublishedReview(titleId: string): QueryState<Schemas['Review'] | null> {
  const { data: reviewId, error, refetch } = useOwnReviewId(titleId);
  const reviewQuery = useQuery(getReviewQueryOptions(reviewId ?? undefined));

  // A cached id is unavailable when another device has deleted the review.
  if (reviewId === null || isUnavailableError(reviewQuery.error)) {
    return { data: null, error: null, refetch };
  }
  return reviewId === undefined ? { data: undefined, error, refetch } : reviewQuery;
}

/** Has data only when all of it is known, so that typing never replaces text that has not loaded. */
export function useEditorSource(titleId: string): QueryState<EditorSource> {
  const queries = [
    useTitleSummary(titleId),
    usePublishedReview(titleId),
    useReviewDraft(titleId),
  ] as const;
  const [{ data: title }, { data: publishedReview }, { data: draft }] = queries;
  const isLoaded = title !== undefined && publishedReview !== undefined && draft !== undefined;

  return {
    data: isLoaded ? { title, publishedReview, draft } : undefined,
    error: queries.find((query) => query.error)?.error,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
