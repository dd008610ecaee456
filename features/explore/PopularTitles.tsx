import { useQuery } from '@tanstack/react-query';

import { PosterGrid } from '@/components/PosterGrid';
import { PosterGridSkeleton } from '@/components/PosterGridSkeleton';
import { QueryView } from '@/components/QueryView';
import { SectionTitle } from '@/components/SectionTitle';
import { EmptyCatalogView } from '@/features/titles/EmptyCatalogView';
import { starterTitlesQueryOptions } from '@/features/titles/queries';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function PopularTitles() {
  const { t } = useTranslation();
  const titlesQuery = useQuery(starterTitlesQueryOptions);

  return (
    <PosterGrid
      items={titlesQuery.data ?? []}
      getTitle={(title) => title}
      ListHeaderComponent={<SectionTitle title={t('search.popularTitles')} />}
      ListEmptyComponent={
        <QueryView query={titlesQuery} skeleton={<PosterGridSkeleton />}>
          {() => <EmptyCatalogView onRetry={() => void titlesQuery.refetch()} />}
        </QueryView>
      }
    />
  );
}
