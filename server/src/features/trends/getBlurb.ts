import type { Locale } from '../../locales.ts';
import { BLURB_WORDING } from './blurbWording.ts';
import type { TrendFigures } from './queries.ts';

const MAX_TOP_RANK = 5;
const MIN_NOTABLE_RANK_GAIN = 3;

function isTopRank(rank: number | null): boolean {
  return rank !== null && rank <= MAX_TOP_RANK;
}

function formatScore(score: number, locale: Locale): string {
  return score.toLocaleString(locale, { minimumFractionDigits: 1 });
}

/** Returns null if the entry's standing among the others is not notable. */
function describeStanding(figures: TrendFigures, locale: Locale): string | null {
  const { rank, previousRank, bestEarlierRank, averageScore, reviewCount } = figures;
  const wording = BLURB_WORDING[locale];

  if (figures.isMostReviewed && reviewCount > 1) {
    return wording.mostReviewed(reviewCount.toLocaleString(locale));
  }
  // The app labels an entry without `previousRank` as new, which `backInTopFive` would contradict.
  if (previousRank === null) return null;
  if (rank > 1 && isTopRank(rank) && !isTopRank(previousRank) && isTopRank(bestEarlierRank)) {
    return wording.backInTopFive;
  }
  if (averageScore === null) return null;

  const ratingCount = figures.ratingCount.toLocaleString(locale);
  const average = formatScore(averageScore, locale);
  if (rank === 1 && previousRank === 1) return wording.stillFirst(ratingCount, average);

  const rankGain = previousRank - rank;
  if (rankGain < MIN_NOTABLE_RANK_GAIN) return null;
  return wording.rise(rankGain.toLocaleString(locale), ratingCount, average);
}

function describeLargestCount(figures: TrendFigures, locale: Locale): string {
  const { ratingCount, averageScore, reviewCount, watchlistCount, customListCount } = figures;
  const wording = BLURB_WORDING[locale];
  // Rating a title also marks it watched, so `watchedCount` would nearly always be the largest.
  const watchedCount = ratingCount > 0 ? 0 : figures.watchedCount;
  const maxCount = Math.max(
    ratingCount,
    reviewCount,
    watchedCount,
    watchlistCount,
    customListCount,
  );
  const count = maxCount.toLocaleString(locale);

  if (maxCount === watchlistCount) return wording.watchlist(count);
  if (maxCount === ratingCount && averageScore !== null) {
    return wording.ratings(count, formatScore(averageScore, locale));
  }
  if (maxCount === watchedCount) return wording.watched(count);
  if (maxCount === customListCount) return wording.customLists(count);
  return reviewCount === 1 ? wording.singleReview : wording.reviews(count);
}

export function getBlurb(figures: TrendFigures, locale: Locale): string {
  return describeStanding(figures, locale) ?? describeLargestCount(figures, locale);
}
