import { router } from 'expo-router';

import { EmptyView } from '@/components/EmptyView';
import { PageHeading } from '@/components/PageHeading';
import { PageHeadingSkeleton } from '@/components/PageHeadingSkeleton';
import { PosterGrid } from '@/components/PosterGrid';
import { PosterGridSkeleton } from '@/components/PosterGridSkeleton';
import { QueryView } from '@/components/QueryView';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { ListItemCaption } from '@/features/lists/ListItemCaption';
import { useCatalogLabels } from '@/features/titles/useCatalogLabels';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { groupRatingsByGenre } from './computeRadar';
import { RadarVisitorView } from './RadarVisitorView';
import { useRadar, type OwnRadar } from './useRadar';
import { useRadarLabels } from './useRadarLabels';

function GenreRatingsSkeleton({ genre }: { genre: string }) {
  const { getGenreLabel } = useCatalogLabels();

  return (
    <>
      <PageHeadingSkeleton title={getGenreLabel(genre)} />
      <PosterGridSkeleton />
    </>
  );
}

function GenreRatingsGrid({ radar, genre }: { radar: OwnRadar; genre: string }) {
  const { t } = useTranslation();
  const { getAxisLabels } = useRadarLabels();
  // Not read from `radar.axes`: clearing a rating here can take the genre off the chart.
  const ratings = groupRatingsByGenre(radar.watchedItems).find((group) => group.genre === genre);

  if (!ratings) {
    return (
      <EmptyView
        title={t('radar.emptyGenreTitle')}
        message={t('radar.emptyGenreMessage')}
        action={{ label: t('lists.findTitles'), onPress: () => router.navigate('/explore') }}
      />
    );
  }

  const labels = getAxisLabels(ratings);
  const subtitle = t('radar.genreSubtitle', { count: ratings.items.length, score: labels.score });
  return (
    <PosterGrid
      items={[...ratings.items].sort((left, right) => right.score - left.score)}
      getTitle={(item) => item.title}
      renderCaption={(item) => <ListItemCaption item={item} showsAverage={false} />}
      ListHeaderComponent={<PageHeading title={labels.genre} subtitle={subtitle} />}
    />
  );
}

export function GenreRatingsScreen({ genre }: { genre: string }) {
  const user = useCurrentUser();
  const radarQuery = useRadar();

  return (
    <ScreenLayout header={<ScreenHeader />}>
      {user ? (
        <QueryView query={radarQuery} skeleton={<GenreRatingsSkeleton genre={genre} />}>
          {(radar) => <GenreRatingsGrid radar={radar} genre={genre} />}
        </QueryView>
      ) : (
        <RadarVisitorView />
      )}
    </ScreenLayout>
  );
}
