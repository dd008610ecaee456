import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { EmptyView } from '@/components/EmptyView';
import { IconButton } from '@/components/IconButton';
import { OptionSheet } from '@/components/OptionSheet';
import { PageHeading } from '@/components/PageHeading';
import { PosterGrid } from '@/components/PosterGrid';
import { PosterGridSkeleton } from '@/components/PosterGridSkeleton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { usePagedListProps } from '@/components/usePagedListProps';
import type { BrowseFilters } from '@/features/titles/browseFilters';
import { TitleCaption } from '@/features/titles/TitleCaption';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { BrowseFilterChips } from './BrowseFilterChips';
import { getBrowseQueryOptions } from './queries';
import { useFacetOptions } from './useFacetOptions';

const SORTS: Schemas['TitleSort'][] = ['popular', 'top-rated', 'newest'];

type BrowseGridProps = { filters: BrowseFilters; onClearFilters: () => void };

/** Names the collection, or else the most specific filter. */
function useBrowseHeading(filters: BrowseFilters): string {
  const { t } = useTranslation();
  const { genres, countries, decades, kinds } = useFacetOptions(filters);

  if (filters.collection) return t(`titles.collections.${filters.collection}`);
  const options = [...genres, ...countries, ...decades, ...kinds];
  return options.find((option) => option.isSelected)?.label ?? t('explore.allTitles');
}

function BrowseGrid({ filters, onClearFilters }: BrowseGridProps) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getBrowseQueryOptions(filters));
  const pagedListProps = usePagedListProps({
    query,
    // The padding of a `PosterGrid` cell, which the list's empty component does not receive.
    skeleton: (
      <View className="px-1.5">
        <PosterGridSkeleton />
      </View>
    ),
    emptyView: (
      <EmptyView
        title={t('explore.emptyTitle')}
        message={t('explore.emptyMessage')}
        action={{ label: t('lists.filters.clear'), onPress: onClearFilters }}
      />
    ),
  });

  return (
    <PosterGrid
      items={query.data ?? []}
      getTitle={(title) => title}
      renderCaption={(title) => <TitleCaption title={title} />}
      {...pagedListProps}
    />
  );
}

export function BrowseScreen({ initialFilters }: { initialFilters: BrowseFilters }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(initialFilters);
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const heading = useBrowseHeading(filters);
  const sort = filters.sort ?? (filters.collection === 'top-rated' ? 'top-rated' : 'popular');

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          actions={
            <IconButton
              icon="swap-vertical"
              label={t('lists.sort.heading')}
              onPress={() => setIsSortSheetOpen(true)}
            />
          }
        />
      }
    >
      <PageHeading title={heading} subtitle={t(`explore.sorts.${sort}`)} />
      <BrowseFilterChips filters={filters} onChange={setFilters} />
      <BrowseGrid
        // Resets the scroll offset when a filter changes.
        key={JSON.stringify(filters)}
        filters={{ ...filters, sort }}
        onClearFilters={() => setFilters({ collection: filters.collection, sort })}
      />
      {isSortSheetOpen && (
        <OptionSheet
          title={t('lists.sort.heading')}
          options={SORTS.map((value) => ({ value, label: t(`explore.sorts.${value}`) }))}
          value={sort}
          onSelect={(selectedSort) => setFilters({ ...filters, sort: selectedSort })}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}
