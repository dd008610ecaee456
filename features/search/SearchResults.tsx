import { useState } from 'react';

import { FilteredResults } from './FilteredResults';
import { FilterRow } from './FilterRow';
import { GroupedResults } from './GroupedResults';
import type { SearchFilter } from './queries';
import { RecentSearchList } from './RecentSearchList';
import { TitleResults } from './TitleResults';
import { useSearchRefresh } from './useSearchRefresh';

type SearchResultsProps = { searchText: string; onSelectRecent: (query: string) => void };

/** The filters, above the matches for `searchText` or, while it is blank, the recent searches. */
export function SearchResults({ searchText, onSelectRecent }: SearchResultsProps) {
  const [filter, setFilter] = useState<SearchFilter>('all');
  const query = searchText.trim();
  useSearchRefresh();

  function renderResults() {
    if (query === '') return <RecentSearchList onSelect={onSelectRecent} />;
    if (filter === 'all') return <GroupedResults query={query} onSeeAll={setFilter} />;
    if (filter === 'titles') return <TitleResults query={query} />;
    // The key keeps one type's results from serving as the placeholder of another's.
    return <FilteredResults key={filter} query={query} type={filter} />;
  }

  return (
    <>
      <FilterRow filter={filter} onChange={setFilter} />
      {renderResults()}
    </>
  );
}
