import { useQuery } from '@tanstack/react-query';
import { ScrollView, View } from 'react-native';

import { ChipRowSkeleton } from '@/components/ChipRowSkeleton';
import { DeferredContent } from '@/components/DeferredContent';
import { PosterCarouselSkeleton } from '@/components/PosterCarouselSkeleton';
import { QueryView } from '@/components/QueryView';
import { useRefreshControl } from '@/components/useRefreshControl';
import { useScrollPadding } from '@/components/useScrollPadding';
import { ListingCarousel, useAvailableTitles } from '@/features/nearby/ListingCarousel';
import { CollectionCarousel } from '@/features/titles/CollectionCarousel';
import { EmptyCatalogView } from '@/features/titles/EmptyCatalogView';
import { titleCollectionsQueryOptions } from '@/features/titles/queries';
import type { Schemas } from '@/lib/api/types';

import { ExploreTiles } from './ExploreTiles';
import { CountryShortcuts, DecadeShortcuts, GenreShortcuts } from './FacetShortcuts';
import { titleFacetsQueryOptions } from './queries';

function CatalogSkeleton() {
  return (
    <View className="gap-4">
      <PosterCarouselSkeleton />
      <ChipRowSkeleton />
      <PosterCarouselSkeleton />
    </View>
  );
}

function CatalogSections({ collections }: { collections: Schemas['TitleCollection'][] }) {
  function renderCollection(key: Schemas['CollectionKey']) {
    const collection = collections.find((candidate) => candidate.key === key);
    return collection && <CollectionCarousel collection={collection} />;
  }

  return (
    <View className="gap-4">
      <ListingCarousel tab="theaters" />
      <GenreShortcuts />
      {renderCollection('latin-america')}
      <CountryShortcuts />
      <DeferredContent>
        <ListingCarousel tab="tv" />
        {renderCollection('recent')}
        {renderCollection('popular')}
        {renderCollection('shows')}
        {renderCollection('top-rated')}
        <DecadeShortcuts />
        {renderCollection('classics')}
      </DeferredContent>
    </View>
  );
}

/** What Explore shows until something is typed. */
export function ExploreSections() {
  const scrollPadding = useScrollPadding();
  const collectionsQuery = useQuery(titleCollectionsQueryOptions);
  // A query result with no property read during a render causes a render on every state change.
  const { refetch: refetchFacets } = useQuery(titleFacetsQueryOptions);
  const { refetch: refetchAvailableTitles } = useAvailableTitles();
  const refreshControl = useRefreshControl(() =>
    Promise.all([
      collectionsQuery.refetch({ throwOnError: true }),
      refetchFacets(),
      refetchAvailableTitles(),
    ]),
  );

  return (
    <View className="-mx-gutter flex-1">
      <ScrollView
        contentContainerStyle={{ flexGrow: 1, ...scrollPadding }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
      >
        <ExploreTiles />
        <QueryView query={collectionsQuery} skeleton={<CatalogSkeleton />}>
          {(collections) =>
            collections.length === 0 ? (
              <EmptyCatalogView onRetry={() => void collectionsQuery.refetch()} />
            ) : (
              <CatalogSections collections={collections} />
            )
          }
        </QueryView>
      </ScrollView>
    </View>
  );
}
