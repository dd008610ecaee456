import { RatingStars } from '@/components/RatingStars';
import { useTitleScore } from '@/features/ratings/useTitleState';
import type { Schemas } from '@/lib/api/types';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';

interface ReviewStarsProps {
  review: Schemas['ReviewSummary'];
  size?: number;
}

/** The user's own review shows their current rating, which may be newer than the cached review. */
export function ReviewStars({ review, size }: ReviewStarsProps) {
  const isOwnReview = useCurrentUser()?.id === review.userId;
  const ownScore = useTitleScore(review.titleId);
  const score = isOwnReview && ownScore !== null ? ownScore : review.ratingScore;

  return <RatingStars score={score} size={size} />;
}
