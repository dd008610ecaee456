import { View } from 'react-native';

import { DeferredContent } from '@/components/DeferredContent';
import { Text } from '@/components/Text';
import { TitleArticlesSection } from '@/features/articles/ArticleSections';
import { TitleListingsSection } from '@/features/nearby/TitleListingsSection';
import { TitleReviewsSection } from '@/features/reviews/TitleReviewsSection';
import { UnapprovedTitleNotice } from '@/features/titles/UnapprovedTitleNotice';
import { TitleVideosSection } from '@/features/videos/TitleVideosSection';
import type { Schemas } from '@/lib/api/types';

import { AwardsSection } from './AwardsSection';
import { CastSection } from './CastSection';
import { CrewSection } from './CrewSection';
import { DetailsSection } from './DetailsSection';
import { RatingStatsSection } from './RatingStatsSection';
import { SimilarTitlesSection } from './SimilarTitlesSection';

/** Each section takes the title and renders nothing when it has no content. */
export function TitleSections({ title }: { title: Schemas['Title'] }) {
  return (
    <View className="gap-4">
      <UnapprovedTitleNotice title={title} />
      {title.synopsis ? <Text color="foreground-muted">{title.synopsis}</Text> : null}
      <RatingStatsSection title={title} />
      <DeferredContent>
        <TitleListingsSection title={title} />
        <CastSection title={title} />
        <CrewSection title={title} />
        <TitleReviewsSection title={title} />
        <TitleArticlesSection title={title} />
        <TitleVideosSection title={title} />
        <AwardsSection title={title} />
        <DetailsSection title={title} />
        <SimilarTitlesSection title={title} />
      </DeferredContent>
    </View>
  );
}
