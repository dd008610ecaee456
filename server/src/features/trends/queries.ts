import { queryRows, type Queryable } from '../../db/query.ts';
import type { Locale } from '../../locales.ts';
import type { TitleSummary } from '../titles/schemas.ts';
import type { TrendEntry } from './schemas.ts';

const MAX_LISTED_WEEK_COUNT = 52;

interface RecapRecord {
  id: string;
  weekOf: string;
  locale: Locale;
}

export interface TrendFigures {
  rank: number;
  previousRank: number | null;
  /** The best rank in any earlier week. */
  bestEarlierRank: number | null;
  /** No other entry of the recap has as many reviews. */
  isMostReviewed: boolean;
  averageScore: number | null;
  ratingCount: number;
  reviewCount: number;
  watchedCount: number;
  watchlistCount: number;
  customListCount: number;
}

/** Returns the recaps that have entries, newest first. */
export function listRecaps(db: Queryable, locale: Locale): Promise<RecapRecord[]> {
  return queryRows(
    db,
    `SELECT id, locale, week_of AS "weekOf"
       FROM trend_recaps
      WHERE locale = $1 AND EXISTS (SELECT FROM trend_entries WHERE recap_id = trend_recaps.id)
      ORDER BY week_of DESC
      LIMIT $2`,
    [locale, MAX_LISTED_WEEK_COUNT],
  );
}

export function listEntries(
  db: Queryable,
  recap: RecapRecord,
): Promise<(Omit<TrendEntry, 'blurb'> & TrendFigures)[]> {
  return queryRows(
    db,
    `SELECT entries.rank, availability, history.*,
            title_id AS "titleId",
            (SELECT summary FROM localized_titles($2) WHERE id = title_id) AS title,
            count(*) OVER (ORDER BY review_count DESC) = 1 AS "isMostReviewed",
            average_score AS "averageScore",
            rating_count AS "ratingCount",
            review_count AS "reviewCount",
            watched_count AS "watchedCount",
            watchlist_count AS "watchlistCount",
            custom_list_count AS "customListCount"
       FROM trend_entries AS entries,
            LATERAL (
              SELECT min(rank) FILTER (WHERE week_of = $3::date - interval '1 week') AS "previousRank",
                     min(rank) AS "bestEarlierRank"
                FROM trend_entries JOIN trend_recaps ON id = recap_id
               WHERE title_id = entries.title_id AND locale = $2::text AND week_of < $3::date
            ) AS history
      WHERE recap_id = $1
      ORDER BY entries.rank`,
    [recap.id, recap.locale, recap.weekOf],
  );
}

export async function listOnAirShows(db: Queryable, recap: RecapRecord): Promise<TitleSummary[]> {
  const rows = await queryRows<{ summary: TitleSummary }>(
    db,
    `SELECT (SELECT summary FROM localized_titles($2) WHERE id = title_id)
       FROM trend_on_air_shows
      WHERE recap_id = $1
      ORDER BY rank`,
    [recap.id, recap.locale],
  );
  return rows.map((row) => row.summary);
}
