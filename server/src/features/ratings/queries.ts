import { executeStatement, querySingleRow, type Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import type { Edit } from '../sync/schemas.ts';
import type { TitleState } from './schemas.ts';

/** A null `score` writes a tombstone. */
export async function upsertRating(
  db: Queryable,
  { userId, editedAt }: Edit,
  titleId: string,
  score: number | null,
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO ratings (user_id, title_id, half_stars, edited_at)
     VALUES ($1, $2, $3::real * 2, $4)
     ON CONFLICT (user_id, title_id) DO UPDATE
        SET half_stars = excluded.half_stars, edited_at = $4, is_imported = false
      WHERE ratings.edited_at <= $4`,
    [userId, titleId, score, editedAt],
  );
}

export function getTitleState(db: Queryable, viewer: Viewer, titleId: string): Promise<TitleState> {
  return querySingleRow(
    db,
    `SELECT id AS "titleId",
            average_rating AS "avgRating",
            rating_count AS "ratingCount",
            rating_distribution AS "ratingDistribution",
            (SELECT score FROM ratings WHERE user_id = $1 AND title_id = $3),
            (SELECT item FROM own_list_items($2)
              WHERE user_id = $1 AND title_id = $3 AND template = 'watched') AS "watchedItem",
            (SELECT item FROM own_list_items($2)
              WHERE user_id = $1 AND title_id = $3 AND template = 'want') AS "watchlistItem"
       FROM titles
      WHERE id = $3`,
    [viewer.id, viewer.locale, titleId],
  );
}
