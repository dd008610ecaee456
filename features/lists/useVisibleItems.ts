import { useDeferredValue, useMemo } from 'react';

import type { Schemas } from '@/lib/api/types';

import { filterListItems, searchListItems, type ListFilters } from './filterListItems';
import { sortListItems, type ListSort } from './sortListItems';

/** `searchText` is deferred, so that a typed letter paints before the posters. */
export function useVisibleItems(
  items: Schemas['ListItem'][],
  sort: ListSort,
  filters: ListFilters,
  searchText: string,
): Schemas['ListItem'][] {
  const deferredSearchText = useDeferredValue(searchText);

  const sortedItems = useMemo(() => sortListItems(items, sort), [items, sort]);
  return useMemo(
    () => searchListItems(filterListItems(sortedItems, filters), deferredSearchText),
    [sortedItems, filters, deferredSearchText],
  );
}
