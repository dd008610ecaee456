import { useDeferredValue, useMemo } from 'react';

import type { Schemas } from '@/lib/api/types';

import { filterListItems, searchListItems, type ListFilters } from './filterListItems';
import { sortListItems, type ListSort } from './sortListItems';

/** The criteria are deferred, so that a pressed chip or typed letter paints before the posters. */
export function useVisibleItems(
  items: Schemas['ListItem'][],
  sort: ListSort,
  filters: ListFilters,
  searchText: string,
): Schemas['ListItem'][] {
  const deferredSort = useDeferredValue(sort);
  const deferredFilters = useDeferredValue(filters);
  const deferredSearchText = useDeferredValue(searchText);

  const sortedItems = useMemo(() => sortListItems(items, deferredSort), [items, deferredSort]);
  return useMemo(
    () => searchListItems(filterListItems(sortedItems, deferredFilters), deferredSearchText),
    [sortedItems, deferredFilters, deferredSearchText],
  );
}
