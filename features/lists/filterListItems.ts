import type { Schemas } from '@/lib/api/types';
import { normalizeSearchText } from '@/lib/text/normalizeSearchText';

import { getNormalizedNames } from './getNormalizedNames';

type ListItem = Schemas['ListItem'];
type TitleSummary = Schemas['TitleSummary'];

const YEARS_PER_DECADE = 10;

/** A null field matches every item. */
export interface ListFilters {
  kind: TitleSummary['kind'] | null;
  genre: TitleSummary['genres'][number] | null;
  decade: number | null;
  score: number | 'unrated' | null;
  minAverage: number | null;
}

export const EMPTY_FILTERS: ListFilters = {
  kind: null,
  genre: null,
  decade: null,
  score: null,
  minAverage: null,
};

export function getDecade(year: number | null): number | null {
  return year === null ? null : Math.floor(year / YEARS_PER_DECADE) * YEARS_PER_DECADE;
}

export function filterListItems(items: ListItem[], filters: ListFilters): ListItem[] {
  const { kind, genre, decade, score, minAverage } = filters;
  return items.filter(
    (item) =>
      (kind === null || item.title.kind === kind) &&
      (genre === null || item.title.genres.includes(genre)) &&
      (decade === null || getDecade(item.title.year) === decade) &&
      (score === null || (item.score ?? 'unrated') === score) &&
      (minAverage === null || (item.title.avgRating ?? 0) >= minAverage),
  );
}

/** Keeps the items whose translated or original name contains every word of `query`. */
export function searchListItems(items: ListItem[], query: string): ListItem[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return items;

  const words = normalizedQuery.split(' ');
  return items.filter((item) => {
    const { name, originalName } = getNormalizedNames(item.title);
    return words.every((word) => name.includes(word) || originalName.includes(word));
  });
}
