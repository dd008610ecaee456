import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { EmptyView } from '@/components/EmptyView';
import { IconButton } from '@/components/IconButton';
import { joinMetadata } from '@/components/joinMetadata';
import { PagedList } from '@/components/PagedList';
import { PageHeading } from '@/components/PageHeading';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { TitlePoster } from '@/components/TitlePoster';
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

export function TitleReviewsScreen({ titleId }: { titleId: string }) {
  const { t } = useTranslation();
  const { data: title, error: titleError } = useTitleSummary(titleId);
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
            <View className={`flex-row gap-3.5 pt-2 ${!title && titleError ? '' : 'min-h-20'}`}>
              {title && <TitlePoster title={title} width={POSTER_WIDTH} />}
              <View className="flex-1">
                <PageHeading
                  title={t('reviews.heading')}
                  subtitle={title && joinMetadata([title.name, title.year])}
                />
              </View>
            </View>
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
