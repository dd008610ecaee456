import { useQuery } from '@tanstack/react-query';

import { getTitleQueryOptions } from '@/features/titles/queries';
import type { Schemas } from '@/lib/api/types';

import { replaceViewerScore, type RatingStats } from './replaceViewerScore';
import { useTitleState, type TitleState } from './useTitleState';

function getRatingStats(title: Schemas['Title'], { score, isLoaded }: TitleState): RatingStats {
  return replaceViewerScore(title, isLoaded ? score : (score ?? title.viewerScore));
}

/** Returns the average and distribution of `title`, including a rating that is still pending. */
export function useRatingStats(title: Schemas['Title']): RatingStats {
  return getRatingStats(title, useTitleState(title.id));
}

/** Includes a pending rating once the title's distribution has loaded. */
export function useAverageRating(summary: Schemas['TitleSummary']): number | null {
  const { data: title } = useQuery(getTitleQueryOptions(summary.id));
  const titleState = useTitleState(summary.id);
  return title ? getRatingStats(title, titleState).avgRating : summary.avgRating;
}
