import { LIMITS } from '@/lib/api/generated/limits';
import type { Schemas } from '@/lib/api/types';

const MIN_GENRE_RATING_COUNT = 2;
const MAX_AXIS_COUNT = 8;
const TOP_GENRE_COUNT = 2;
const TENTHS_PER_STAR = 10;

type ListItem = Schemas['ListItem'];
type RatedItem = ListItem & { score: number };

export interface GenreRatings {
  genre: Schemas['Genre'];
  items: RatedItem[];
  exactMean: number;
  /** Rounded half up to 0.1, like a title's average. */
  roundedMean: number;
}

export interface Radar {
  ratingCount: number;
  /** The most rated genre first. Empty while there are too few ratings for a chart. */
  axes: GenreRatings[];
  /** The axes that suggestions are drawn from, the highest mean first. */
  topAxes: GenreRatings[];
}

export function isRatedItem(item: ListItem): item is RatedItem {
  return item.score !== null;
}

/** A title counts in each of its genres. */
export function groupRatingsByGenre(watchedItems: ListItem[]): GenreRatings[] {
  const ratedItems = watchedItems.filter(isRatedItem);
  const genres = new Set(ratedItems.flatMap((item) => item.title.genres));

  // Sorting the codes makes every later tie independent of the order of the list.
  return [...genres].sort().map((genre) => {
    const items = ratedItems.filter((item) => item.title.genres.includes(genre));
    const scoreSum = items.reduce((sum, item) => sum + item.score, 0);
    return {
      genre,
      items,
      exactMean: scoreSum / items.length,
      roundedMean: Math.round((scoreSum * TENTHS_PER_STAR) / items.length) / TENTHS_PER_STAR,
    };
  });
}

function compareByCount(left: GenreRatings, right: GenreRatings): number {
  return right.items.length - left.items.length;
}

function compareByMean(left: GenreRatings, right: GenreRatings): number {
  return right.exactMean - left.exactMean;
}

export function computeRadar(watchedItems: ListItem[]): Radar {
  const ratingCount = watchedItems.filter(isRatedItem).length;
  if (ratingCount < LIMITS.radar.minRatingCount) return { ratingCount, axes: [], topAxes: [] };

  const axes = groupRatingsByGenre(watchedItems)
    .filter(({ items }) => items.length >= MIN_GENRE_RATING_COUNT)
    .sort((left, right) => compareByCount(left, right) || compareByMean(left, right))
    .slice(0, MAX_AXIS_COUNT);
  const topAxes = [...axes]
    .sort((left, right) => compareByMean(left, right) || compareByCount(left, right))
    .slice(0, TOP_GENRE_COUNT);
  return { ratingCount, axes, topAxes };
}
