import { queryOptionalRow, type Queryable } from '../../db/query.ts';
import type { Locale } from '../../locales.ts';
import type { Artwork } from './schemas.ts';

export interface ArtworkSource {
  id: string;
  name: string;
  year: number | null;
  genres: string[];
  artwork: Artwork | null;
  version: string;
  posterKey: string | null;
  backdropKey: string | null;
}

export function findArtworkSource(
  db: Queryable,
  titleId: string,
  locale: Locale,
): Promise<ArtworkSource | null> {
  return queryOptionalRow(
    db,
    `SELECT id, name, year, genres, artwork,
            artwork_version AS version,
            poster_key AS "posterKey",
            backdrop_key AS "backdropKey"
       FROM titles JOIN localized_titles($2) USING (id)
      WHERE id = (SELECT resolve_title_id($1))`,
    [titleId, locale],
  );
}
