import { router } from 'expo-router';
import { Fragment } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { MenuRow } from '@/components/MenuRow';
import { QueryView } from '@/components/QueryView';
import { SectionTitle } from '@/components/SectionTitle';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ReviewCard } from './ReviewCard';
import { openReviewEditor } from './reviewNavigation';
import { ReviewListSkeleton } from './ReviewSkeletons';
import { ReviewSortTabs } from './ReviewSortTabs';
import { useTitleReviews } from './useTitleReviews';

const PREVIEW_COUNT = 3;

export function TitleReviewsSection({ title }: { title: Schemas['TitleSummary'] }) {
  const { t } = useTranslation();
  const { reviewsQuery, reviews } = useTitleReviews(title.id);

  if (reviewsQuery.data?.length === 0) {
    return (
      <View>
        <SectionTitle title={t('reviews.heading')} />
        <View className="rounded-panel bg-surface px-4 py-1.5">
          <MenuRow
            icon="create-outline"
            label={t('reviews.emptyTitle')}
            description={t('reviews.emptyMessage')}
            onPress={() => openReviewEditor(title)}
          />
        </View>
      </View>
    );
  }
  return (
    <View>
      <SectionTitle
        title={t('reviews.heading')}
        action={{
          label: t('common.seeAll'),
          onPress: () => router.push(`/titles/${title.id}/reviews`),
        }}
      />
      <ReviewSortTabs />
      <QueryView
        isInline
        query={reviewsQuery}
        skeleton={<ReviewListSkeleton rowCount={PREVIEW_COUNT} />}
      >
        {() =>
          reviews.slice(0, PREVIEW_COUNT).map((review) => (
            <Fragment key={review.id}>
              <ReviewCard review={review} variant="title" />
              <Divider />
            </Fragment>
          ))
        }
      </QueryView>
    </View>
  );
}
