import { querySingleRow, type Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import type { Suggestions } from './schemas.ts';

const MIN_TOP_RATED_RATING_COUNT = 50;
const MAX_SUGGESTION_COUNT = 15;

export function getSuggestions(
  db: Queryable,
  viewer: Viewer,
  genres: string[],
): Promise<Suggestions> {
  return querySingleRow(
    db,
    `WITH top_rated AS (
       SELECT id, average_rating, rating_count
         FROM titles
        WHERE is_approved AND rating_count >= $4 AND genres && $3
          AND id NOT IN (SELECT title_id FROM ratings WHERE user_id = $1 AND half_stars IS NOT NULL)
        ORDER BY average_rating DESC, rating_count DESC, id
        LIMIT $5
     ), popular AS (
       SELECT id, popularity
         FROM titles
        WHERE is_approved AND genres && $3
          AND id NOT IN (SELECT id FROM top_rated)
          AND id NOT IN (
            SELECT title_id
              FROM list_items JOIN lists ON lists.id = list_id
             WHERE lists.user_id = $1 AND template = 'watched' AND is_present
          )
        ORDER BY popularity DESC, id DESC
        LIMIT $5
     )
     SELECT ARRAY(
              SELECT summary FROM top_rated JOIN localized_titles($2) USING (id)
               ORDER BY average_rating DESC, rating_count DESC, id
            ) AS "topRated",
            ARRAY(
              SELECT summary FROM popular JOIN localized_titles($2) USING (id)
               ORDER BY popularity DESC, id DESC
            ) AS popular`,
    [viewer.id, viewer.locale, genres, MIN_TOP_RATED_RATING_COUNT, MAX_SUGGESTION_COUNT],
  );
}
