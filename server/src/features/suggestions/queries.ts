import type { Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import type { Suggestions } from './schemas.ts';

const MAX_SUGGESTION_COUNT = 15;

export async function getSuggestions(
  db: Queryable,
  viewer: Viewer,
  genres: string[],
): Promise<Suggestions> {
  // Not prepared: the best index depends on how common the genres are.
  const { rows } = await db.query<Suggestions>(
    `WITH top_rated AS (
       SELECT id, ranking_score, rating_count
         FROM titles
        WHERE is_approved AND is_widely_rated AND genres && $3
          AND (SELECT count(half_stars) = 0 FROM ratings WHERE user_id = $1 AND title_id = titles.id)
        ORDER BY ranking_score DESC, rating_count DESC, id
        LIMIT $4
     ), popular AS (
       SELECT id, popularity
         FROM titles
        WHERE is_approved AND genres && $3
          AND id NOT IN (SELECT id FROM top_rated)
          AND (SELECT count(*) = 0 FROM list_items
                WHERE title_id = titles.id AND is_present
                  AND list_id = (SELECT id FROM lists WHERE user_id = $1 AND template = 'watched'))
        ORDER BY popularity DESC, id DESC
        LIMIT $4
     )
     SELECT ARRAY(
              SELECT summary FROM top_rated JOIN localized_titles($2) USING (id)
               ORDER BY ranking_score DESC, rating_count DESC, id
            ) AS "topRated",
            ARRAY(
              SELECT summary FROM popular JOIN localized_titles($2) USING (id)
               ORDER BY popularity DESC, id DESC
            ) AS popular`,
    [viewer.id, viewer.locale, genres, MAX_SUGGESTION_COUNT],
  );
  return rows[0] ?? { topRated: [], popular: [] };
}
