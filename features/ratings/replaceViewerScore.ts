import { LIMITS } from '@/lib/api/generated/limits';
import type { Schemas } from '@/lib/api/types';

const TENTHS_PER_STAR = 10;
const TENTHS_PER_HALF_STAR = 5;

export type RatingStats = Pick<
  Schemas['Title'],
  'avgRating' | 'ratingCount' | 'ratingDistribution' | 'viewerScore'
>;

/** Returns `stats` as the server will compute them once the viewer's rating is `score`. */
export function replaceViewerScore(stats: RatingStats, score: number | null): RatingStats {
  if (score === stats.viewerScore) return stats;

  const ratingDistribution = stats.ratingDistribution.map((count, index) => {
    const bucketScore = (index + 1) * LIMITS.score.step;
    return count - Number(bucketScore === stats.viewerScore) + Number(bucketScore === score);
  });
  const ratingCount = ratingDistribution.reduce((sum, count) => sum + count, 0);
  const halfStarSum = ratingDistribution.reduce(
    (sum, count, index) => sum + count * (index + 1),
    0,
  );
  // One division of integers keeps a tie exact, so that 4.35 rounds up to 4.4.
  const averageTenths = Math.round((halfStarSum * TENTHS_PER_HALF_STAR) / ratingCount);
  const avgRating = ratingCount === 0 ? null : averageTenths / TENTHS_PER_STAR;

  return { avgRating, ratingCount, ratingDistribution, viewerScore: score };
}
