import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { EmptyView } from '@/components/EmptyView';
import { IconButton } from '@/components/IconButton';
import { joinMetadata } from '@/components/joinMetadata';
import { PagedList } from '@/components/PagedList';
import { PageHeading } from '@/components/PageHeading';
import { PageHeadingSkeleton } from '@/components/PageHeadingSkeleton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Skeleton } from '@/components/Skeleton';
import { TitlePoster } from '@/components/TitlePoster';
import { useShouldShowSkeleton } from '@/components/useShouldShowSkeleton';
import { useTitleSummary } from '@/features/titles/useTitleSummary';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ReviewCard } from './ReviewCard';
import { openReviewEditor } from './reviewNavigation';
import { ReviewListSkeleton } from './ReviewSkeletons';
import { ReviewSortTabs } from './ReviewSortTabs';
import { useTitleReviews } from './useTitleReviews';
import { useWriteReviewAction } from './WriteReviewAction';

const POSTER_WIDTH = 44;

function WriteReviewButton({ title }: { title: Schemas['TitleSummary'] }) {
  return <IconButton variant="accent" {...useWriteReviewAction(title)} />;
}

function ReviewsHeading({ titleId }: { titleId: string }) {
  const { t } = useTranslation();
  const { data: title, error } = useTitleSummary(titleId);
  const isLoading = useShouldShowSkeleton({ isLoading: !title && !error });

  return (
    <View className="flex-row gap-3.5 pb-1.5 pt-2">
      {isLoading && <Skeleton className="h-[66px] w-11 rounded-poster-small" />}
      {title && <TitlePoster title={title} width={POSTER_WIDTH} />}
      <View className="flex-1">
        {isLoading ? (
          <PageHeadingSkeleton title={t('reviews.heading')} />
        ) : (
          <PageHeading
            title={t('reviews.heading')}
            subtitle={title && joinMetadata([title.name, title.year])}
          />
        )}
      </View>
    </View>
  );
}

export function TitleReviewsScreen({ titleId }: { titleId: string }) {
  const { t } = useTranslation();
  const { data: title } = useTitleSummary(titleId);
  const { reviewsQuery, reviews } = useTitleReviews(titleId);

  return (
    <ScreenLayout header={<ScreenHeader actions={title && <WriteReviewButton title={title} />} />}>
      <PagedList
        query={reviewsQuery}
        items={reviews}
        keyExtractor={(review) => review.id}
        renderItem={({ item }) => <ReviewCard review={item} variant="title" />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <>
            <ReviewsHeading titleId={titleId} />
            {reviewsQuery.data?.length !== 0 && <ReviewSortTabs />}
          </>
        }
        skeleton={<ReviewListSkeleton />}
        emptyView={
          <EmptyView
            icon="create-outline"
            title={t('reviews.emptyTitle')}
            message={t('reviews.emptyMessage')}
            action={title && { label: t('reviews.write'), onPress: () => openReviewEditor(title) }}
          />
        }
      />
    </ScreenLayout>
  );
}
