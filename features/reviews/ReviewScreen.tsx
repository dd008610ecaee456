import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { ArtworkCard } from '@/components/ArtworkCard';
import { Divider } from '@/components/Divider';
import { joinMetadata } from '@/components/joinMetadata';
import { QueryView, type QueryState } from '@/components/QueryView';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Text } from '@/components/Text';
import { LikeButton } from '@/features/comments/LikeButton';
import { ThreadLayout } from '@/features/comments/ThreadLayout';
import { AuthorByline } from '@/features/contents/AuthorByline';
import { HiddenNotice } from '@/features/contents/HiddenNotice';
import { isUnavailableError } from '@/lib/api/ApiError';
import type { Schemas } from '@/lib/api/types';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { openTitle } from '@/lib/titles/titleNavigation';

import { getReviewQueryOptions } from './queries';
import { ReviewMenu } from './ReviewMenu';
import { useOpenedReview } from './reviewNavigation';
import { ReviewScreenSkeleton, ReviewTextSkeleton } from './ReviewSkeletons';
import { ReviewStars } from './ReviewStars';
import { SpoilerGuard } from './SpoilerGuard';

const STAR_SIZE = 18;

interface ReviewProps {
  review: Schemas['ReviewSummary'];
}

function ReviewHeading({ review }: ReviewProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { title, publishedAt, editedAt } = review;

  return (
    <>
      <ArtworkCard
        isTitleBackdrop
        path={title.backdropUrl}
        placeholderColor={title.dominantColor}
        onPress={() => openTitle(title)}
      >
        <Text role="heading" variant="subheading">
          {title.name}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <Text variant="metadata" color="foreground-muted">
            {joinMetadata([title.year, title.directorName])}
          </Text>
          <ReviewStars review={review} size={STAR_SIZE} />
        </View>
      </ArtworkCard>
      <AuthorByline
        author={review.author}
        subtitle={joinMetadata([format.formatDate(publishedAt), editedAt && t('reviews.edited')])}
      />
    </>
  );
}

/** Shows the excerpt until the body has loaded. */
function ReviewBody({ review, query }: ReviewProps & { query: QueryState<Schemas['Review']> }) {
  const { data, error, refetch } = query;
  const placeholderText = error ? null : review.excerpt;
  const text = data?.body ?? placeholderText ?? undefined;

  return (
    <QueryView query={{ data: text, error, refetch }} skeleton={<ReviewTextSkeleton />}>
      {() => (
        <Text selectable variant="articleBody" accessibilityLanguage={review.language}>
          {text}
        </Text>
      )}
    </QueryView>
  );
}

export function ReviewScreen({ reviewId }: { reviewId: string }) {
  const reviewQuery = useQuery(getReviewQueryOptions(reviewId));
  const openedReview = useOpenedReview(reviewId);
  const review = reviewQuery.data ?? openedReview;

  if (!review || isUnavailableError(reviewQuery.error)) {
    return (
      <ScreenLayout header={<ScreenHeader />}>
        <QueryView query={reviewQuery} skeleton={<ReviewScreenSkeleton />}>
          {() => null}
        </QueryView>
      </ScreenLayout>
    );
  }
  return (
    <ThreadLayout
      contentId={review.id}
      header={<ScreenHeader actions={<ReviewMenu review={review} />} />}
    >
      <View className="gap-4 pt-1">
        <HiddenNotice content={review} />
        <ReviewHeading review={review} />
        <SpoilerGuard review={review}>
          <ReviewBody review={review} query={reviewQuery} />
        </SpoilerGuard>
      </View>
      <View className="flex-row py-2">
        <LikeButton content={review} size="large" />
      </View>
      <Divider />
    </ThreadLayout>
  );
}
