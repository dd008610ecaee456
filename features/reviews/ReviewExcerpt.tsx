import { useQuery } from '@tanstack/react-query';

import { Text } from '@/components/Text';
import { getErrorCodeMessage, getErrorMessage } from '@/lib/api/getErrorMessage';
import type { Schemas } from '@/lib/api/types';

import { getReviewQueryOptions } from './queries';
import { ReviewTextSkeleton } from './ReviewSkeletons';

const MAX_LINE_COUNT = 4;

function ExcerptText({ text }: { text: string }) {
  return (
    <Text color="foreground-muted" numberOfLines={MAX_LINE_COUNT}>
      {text}
    </Text>
  );
}

function SpoilerExcerpt({ reviewId }: { reviewId: string }) {
  const { data: review, error, isPaused } = useQuery(getReviewQueryOptions(reviewId));

  if (review) return <ExcerptText text={review.body} />;
  if (isPaused) return <Text variant="metadata">{getErrorCodeMessage('network_error')}</Text>;
  if (error) return <Text variant="metadata">{getErrorMessage(error)}</Text>;
  return <ReviewTextSkeleton />;
}

/** A summary carries no text of a spoiler, so this requests it. Render it in a `SpoilerGuard`. */
export function ReviewExcerpt({ review }: { review: Schemas['ReviewSummary'] }) {
  if (review.excerpt === null) return <SpoilerExcerpt reviewId={review.id} />;
  return <ExcerptText text={review.excerpt} />;
}
