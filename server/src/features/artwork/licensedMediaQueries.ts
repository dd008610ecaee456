import { executeStatement, queryOptionalRow, type Queryable } from '../../db/query.ts';
import { idSchema } from '../../http/schemas.ts';
import type { MediaType } from './schemas.ts';

/** A title's id, and its storage key for each type of licensed media. */
type LicensedMediaKeys = Record<MediaType, string | null> & { titleId: string };

/** `identifier` is a slug, an IMDb id, a Wikidata id or a title id, in any letter case. */
export function findLicensedMediaKeys(
  db: Queryable,
  identifier: string,
): Promise<LicensedMediaKeys | null> {
  return queryOptionalRow(
    db,
    `SELECT id AS "titleId", poster_key AS poster, backdrop_key AS backdrop, trailer_key AS trailer
       FROM titles
      WHERE slug = lower($1) OR imdb_id = lower($1) OR wikidata_id = upper($1)
         OR id = (SELECT resolve_title_id($2))`,
    [identifier, idSchema.safeParse(identifier).data],
  );
}

export async function setLicensedMediaKey(
  db: Queryable,
  titleId: string,
  mediaType: MediaType,
  key: string,
): Promise<void> {
  await executeStatement(
    db,
    `WITH caption_removal AS (
       UPDATE title_translations SET trailer_caption = NULL WHERE title_id = $1 AND $2 = 'trailer'
     )
     UPDATE titles
        SET poster_key = CASE $2 WHEN 'poster' THEN $3 ELSE poster_key END,
            backdrop_key = CASE $2 WHEN 'backdrop' THEN $3 ELSE backdrop_key END,
            trailer_key = CASE $2 WHEN 'trailer' THEN $3 ELSE trailer_key END
      WHERE id = $1`,
    [titleId, mediaType, key],
  );
}
