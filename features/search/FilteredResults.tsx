import { useInfiniteQuery } from '@tanstack/react-query';

import { EmptyView } from '@/components/EmptyView';
import { PagedList } from '@/components/PagedList';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { useDebouncedValue } from '@/components/useDebouncedValue';
import { SEARCH_DEBOUNCE_MS } from '@/features/titles/useTitleSearch';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { getFilteredSearchQueryOptions, type ResultType } from './queries';
import { ResultRow } from './ResultRow';

type FilteredResultsProps = { query: string; type: Exclude<ResultType, 'titles'> };

export function FilteredResults({ query, type }: FilteredResultsProps) {
  const { t } = useTranslation();
  const debouncedQuery = useDebouncedValue(query, SEARCH_DEBOUNCE_MS);
  const search = useInfiniteQuery(getFilteredSearchQueryOptions(type, debouncedQuery));

  return (
    <PagedList
      query={search}
      keyExtractor={(result) => result.id}
      renderItem={({ item }) => <ResultRow type={type} result={item} />}
      skeleton={<RowListSkeleton image={type === 'lists' ? 'poster' : 'avatar'} />}
      emptyView={
        <EmptyView
          icon="search-outline"
          title={t('search.emptyTitle')}
          message={t(`search.noResults.${type}`)}
        />
      }
    />
  );
}
