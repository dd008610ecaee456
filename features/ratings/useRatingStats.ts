import type { Schemas } from '@/lib/api/types';

import { replaceViewerScore, type RatingStats } from './replaceViewerScore';
import { useTitleState } from './useTitleState';

/** Returns the average and distribution of `title`, including a rating that is still pending. */
export function useRatingStats(title: Schemas['Title']): RatingStats {
  const { score, isLoaded } = useTitleState(title.id);
  return replaceViewerScore(title, isLoaded ? score : (score ?? title.viewerScore));
}
