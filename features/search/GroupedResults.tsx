import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { SectionTitle } from '@/components/SectionTitle';
import { useDebouncedValue } from '@/components/useDebouncedValue';
import { AddTitlePrompt } from '@/features/titles/AddTitlePrompt';
import { SEARCH_DEBOUNCE_MS } from '@/features/titles/useTitleSearch';
import { isConnectionError } from '@/lib/api/ApiError';
import type { Schemas } from '@/lib/api/types';
import { useIsOnline } from '@/lib/api/useIsOnline';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { getGroupedSearchQueryOptions, RESULT_TYPES, type ResultType } from './queries';
import { ResultRow } from './ResultRow';
import { ResultsScrollView } from './ResultsScrollView';
import { openAddTitleSheet, TitleResults } from './TitleResults';

type GroupedResultsProps = { query: string; onSeeAll: (type: ResultType) => void };

function ResultGroups({
  query,
  onSeeAll,
  results,
}: GroupedResultsProps & { results: Schemas['SearchResults'] }) {
  const { t } = useTranslation();
  const matchedTypes = RESULT_TYPES.filter((type) => results[type].items.length > 0);

  return (
    <View className="gap-gap">
      {matchedTypes.map((type) => (
        <View key={type} role="group" aria-label={t(`search.filters.${type}`)}>
          <SectionTitle
            title={t(`search.filters.${type}`)}
            action={
              results[type].nextCursor === null
                ? undefined
                : { label: t('common.seeAll'), onPress: () => onSeeAll(type) }
            }
          />
          {results[type].items.map((result) => (
            <ResultRow key={result.id} type={type} result={result} />
          ))}
        </View>
      ))}
      <AddTitlePrompt
        hasResults={matchedTypes.length > 0}
        onPress={() => openAddTitleSheet(query)}
      />
    </View>
  );
}

export function GroupedResults({ query, onSeeAll }: GroupedResultsProps) {
  const isOnline = useIsOnline();
  const debouncedQuery = useDebouncedValue(query, SEARCH_DEBOUNCE_MS);
  const search = useQuery({ ...getGroupedSearchQueryOptions(debouncedQuery), enabled: isOnline });

  // Only titles can be searched without the server.
  if (!isOnline || isConnectionError(search.error)) return <TitleResults query={query} />;
  return (
    <ResultsScrollView>
      <QueryView query={search} skeleton={<RowListSkeleton />}>
        {(results) => <ResultGroups query={query} results={results} onSeeAll={onSeeAll} />}
      </QueryView>
    </ResultsScrollView>
  );
}
