import type { Schemas } from '@/lib/api/types';

import { getNormalizedNames } from './getNormalizedNames';

type ListItem = Schemas['ListItem'];

export type SortField = 'added' | 'watchDate' | 'name' | 'year' | 'score' | 'average';

export interface ListSort {
  field: SortField;
  /** The default order is A to Z for names, and newest or highest first for every other field. */
  isReversed: boolean;
}

const SORT_VALUE_GETTERS: Record<SortField, (item: ListItem) => string | number | null> = {
  added: (item) => item.addedAt,
  watchDate: (item) => item.watchedOn,
  // Hermes runs each `Intl.Collator` comparison in platform code; 5,000 names need about 55,000.
  name: (item) => getNormalizedNames(item.title).name,
  year: (item) => item.title.year,
  score: (item) => item.score,
  average: (item) => item.title.avgRating,
};

/** Items that have no value for `field` come last in both directions. */
export function sortListItems(items: ListItem[], { field, isReversed }: ListSort): ListItem[] {
  const isAscending = field === 'name' ? !isReversed : isReversed;
  const direction = isAscending ? 1 : -1;

  return items
    .map((item) => ({ item, value: SORT_VALUE_GETTERS[field](item) }))
    .sort((left, right) => {
      if (left.value === right.value) return 0;
      if (left.value === null) return 1;
      if (right.value === null) return -1;
      return left.value > right.value ? direction : -direction;
    })
    .map(({ item }) => item);
}
