import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { AverageRating } from '@/components/AverageRating';
import { PosterCarousel } from '@/components/PosterCarousel';
import { PosterCarouselSkeleton } from '@/components/PosterCarouselSkeleton';
import { SectionTitle } from '@/components/SectionTitle';
import { getSimilarTitlesQueryOptions } from '@/features/titles/queries';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function SimilarTitlesSection({ title }: { title: Schemas['Title'] }) {
  const { t } = useTranslation();
  const { data: similarTitles = [], isLoading } = useQuery(getSimilarTitlesQueryOptions(title.id));

  if (isLoading) {
    return <PosterCarouselSkeleton />;
  }
  if (similarTitles.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionTitle title={t('titles.similarTitles')} />
      <PosterCarousel
        titles={similarTitles}
        renderCaption={({ avgRating }) => <AverageRating average={avgRating} />}
      />
    </View>
  );
}
