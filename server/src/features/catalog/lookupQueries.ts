import type { PoolClient } from 'pg';

import { executeStatement, queryRows, type Queryable } from '../../db/query.ts';
import type { TitleKind } from '../titles/codes.ts';
import type { TitleSource } from './schemas.ts';

/** The ids that come from the seed or an operator. Each is unique. */
export interface CatalogIds {
  slug: string | null;
  imdbId: string | null;
  wikidataId: string | null;
}

/** The fields that decide whether a title is the one that a file or a user means. */
export interface StoredTitle extends CatalogIds {
  id: string;
  source: TitleSource;
  sourceHash: string | null;
  kind: TitleKind;
  year: number | null;
  claimedImdbId: string | null;
  claimedLetterboxdUri: string | null;
  nameKeys: string[];
  /** Set on a title that was merged, whose own `id` is only an alias of this one. */
  keptTitleId?: string;
}

/** Excludes other transactions that add titles, so that two cannot add the same one. */
export async function lockCatalog(transaction: PoolClient): Promise<void> {
  await executeStatement(transaction, `SELECT pg_advisory_xact_lock(hashtext('catalog'))`);
}

export async function getKeysByName(db: Queryable, names: string[]): Promise<Map<string, string>> {
  const rows = await queryRows<{ name: string; key: string }>(
    db,
    'SELECT name, get_name_key(name) AS key FROM unnest($1::text[]) AS name',
    [[...new Set(names)]],
  );
  return new Map(rows.map(({ name, key }) => [name, key]));
}

/** Returns the titles that have one of `nameKeys` or `externalIds`, the best known first. */
export async function listStoredTitles(
  db: Queryable,
  nameKeys: string[],
  externalIds: string[],
): Promise<StoredTitle[]> {
  // Not prepared: the best plan changes as an import grows the tables.
  const result = await db.query<StoredTitle>(
    `SELECT id, source, kind, year, slug,
            source_hash AS "sourceHash",
            imdb_id AS "imdbId",
            wikidata_id AS "wikidataId",
            claimed_imdb_id AS "claimedImdbId",
            claimed_letterboxd_uri AS "claimedLetterboxdUri",
            (SELECT names FROM title_search WHERE title_id = titles.id) AS "nameKeys"
       FROM titles
      WHERE id = ANY (ARRAY(
              SELECT title_id FROM unnest($1::text[]) AS key JOIN title_search ON names @> ARRAY[key]
               UNION
              SELECT id
                FROM titles
               WHERE slug = ANY ($2) OR imdb_id = ANY ($2) OR wikidata_id = ANY ($2)
                  OR claimed_imdb_id = ANY ($2) OR claimed_letterboxd_uri = ANY ($2)))
      ORDER BY is_approved DESC, popularity DESC, created_at, id`,
    [nameKeys, externalIds],
  );
  return result.rows;
}
