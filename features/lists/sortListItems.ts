import type { Schemas } from '@/lib/api/types';

type ListItem = Schemas['ListItem'];

export type SortField = 'added' | 'watchDate' | 'name' | 'year' | 'score' | 'average';

export interface ListSort {
  field: SortField;
  /** The default order is A to Z for names, and newest or highest first for every other field. */
  isReversed: boolean;
}

const SORT_VALUE_GETTERS: Record<Exclude<SortField, 'name'>, (item: ListItem) => number | null> = {
  added: (item) => Date.parse(item.addedAt),
  watchDate: (item) => (item.watchedOn === null ? null : Date.parse(item.watchedOn)),
  year: (item) => item.title.year,
  score: (item) => item.score,
  average: (item) => item.title.avgRating,
};

/** Items that have no value for `sort.field` come last in both directions. */
export function sortListItems(
  items: ListItem[],
  sort: ListSort,
  compareText: (left: string, right: string) => number,
): ListItem[] {
  const direction = sort.isReversed ? -1 : 1;
  if (sort.field === 'name') {
    return [...items].sort(
      (left, right) => direction * compareText(left.title.name, right.title.name),
    );
  }

  const getSortValue = SORT_VALUE_GETTERS[sort.field];
  return items
    .map((item) => ({ item, value: getSortValue(item) }))
    .sort((left, right) => {
      if (left.value === null || right.value === null) {
        return Number(left.value === null) - Number(right.value === null);
      }
      return direction * (right.value - left.value);
    })
    .map(({ item }) => item);
}
