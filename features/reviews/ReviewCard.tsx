import { View } from 'react-native';

import { joinMetadata } from '@/components/joinMetadata';
import { Text } from '@/components/Text';
import { TitlePoster } from '@/components/TitlePoster';
import { Touchable } from '@/components/Touchable';
import { ContentCounts } from '@/features/comments/ContentCounts';
import { AuthorByline } from '@/features/contents/AuthorByline';
import { HiddenNotice } from '@/features/contents/HiddenNotice';
import type { Schemas } from '@/lib/api/types';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ReviewExcerpt } from './ReviewExcerpt';
import { openReview } from './reviewNavigation';
import { ReviewStars } from './ReviewStars';
import { SpoilerGuard } from './SpoilerGuard';

const POSTER_WIDTH = 64;

interface ReviewProps {
  review: Schemas['ReviewSummary'];
}

interface ReviewCardProps extends ReviewProps {
  /** `profile` leaves out the author, and `title` leaves out the title and its poster. */
  variant: 'feed' | 'profile' | 'title';
}

function FeedHeading({ review }: ReviewProps) {
  const { t } = useTranslation();
  const relativeTime = useFormatter().formatRelativeTime(review.publishedAt);

  return (
    <View className="gap-2">
      <AuthorByline
        size="small"
        author={review.author}
        subtitle={joinMetadata([t('reviews.reviewed'), relativeTime])}
      />
      <TitleLine review={review} className="flex-wrap" />
    </View>
  );
}

function TitleLine({ review, className }: ReviewProps & { className: string }) {
  return (
    <Touchable
      onPress={() => openReview(review)}
      className={`flex-row items-center gap-x-2 ${className}`}
    >
      <Text variant="rowTitle" numberOfLines={2} className="shrink">
        {review.title.name}
      </Text>
      <ReviewStars review={review} />
    </Touchable>
  );
}

function AuthorHeading({ review }: ReviewProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const isOwnReview = useCurrentUser()?.id === review.userId;

  return (
    <View className="gap-2 pb-1">
      {isOwnReview && <Text variant="overline">{t('reviews.yourReview')}</Text>}
      <AuthorByline
        size="small"
        author={review.author}
        subtitle={format.formatRelativeTime(review.publishedAt)}
        trailing={<ReviewStars review={review} />}
      />
    </View>
  );
}

/** Draws no rule of its own; lists separate cards with `Divider`. */
export function ReviewCard({ review, variant }: ReviewCardProps) {
  const poster = <TitlePoster title={review.title} width={POSTER_WIDTH} />;

  return (
    <View className="pb-1 pt-4">
      <HiddenNotice content={review} className="mb-gap" />
      <View className="flex-row items-start gap-3.5">
        {variant === 'profile' && poster}
        <View className="flex-1">
          {variant === 'feed' && <FeedHeading review={review} />}
          {variant === 'profile' && <TitleLine review={review} className="justify-between" />}
          {variant === 'title' && <AuthorHeading review={review} />}
          <SpoilerGuard review={review}>
            <Touchable onPress={() => openReview(review)} className="min-h-touch pt-1">
              <ReviewExcerpt review={review} />
            </Touchable>
          </SpoilerGuard>
          <ContentCounts content={review} type="review" />
        </View>
        {variant === 'feed' && poster}
      </View>
    </View>
  );
}
