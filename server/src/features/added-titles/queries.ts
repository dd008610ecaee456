import { executeStatement, queryRows, type Queryable } from '../../db/query.ts';
import type { StoredTitle } from '../catalog/lookupQueries.ts';

export type AddedTitle = StoredTitle & { name: string };

/** Returns the merged titles that had one of `nameKeys` or `externalIds`. */
export function listMergedTitles(
  db: Queryable,
  nameKeys: string[],
  externalIds: string[],
): Promise<StoredTitle[]> {
  return queryRows(
    db,
    `SELECT alias_id AS id, title_id AS "keptTitleId", 'member' AS source, kind, year,
            ARRAY[name_key] AS "nameKeys",
            claimed_imdb_id AS "claimedImdbId",
            claimed_letterboxd_uri AS "claimedLetterboxdUri",
            NULL AS "sourceHash", NULL AS slug, NULL AS "imdbId", NULL AS "wikidataId"
       FROM title_aliases
      WHERE name_key = ANY ($1) OR claimed_imdb_id = ANY ($2) OR claimed_letterboxd_uri = ANY ($2)
      ORDER BY alias_id`,
    [nameKeys, externalIds],
  );
}

export async function insertAddedTitles(db: Queryable, titles: AddedTitle[]): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO titles (id, kind, original_name, year, claimed_imdb_id, claimed_letterboxd_uri,
                         source, is_approved)
     SELECT *, 'member', false
       FROM json_to_recordset($1) AS records
            (id uuid, kind text, name text, year int, "claimedImdbId" text, "claimedLetterboxdUri" text)`,
    [JSON.stringify(titles)],
  );
}

/** Changes only titles that users added: a user's file never changes the catalog's own. */
export async function updateClaimedIds(db: Queryable, titles: StoredTitle[]): Promise<void> {
  await executeStatement(
    db,
    `UPDATE titles
        SET claimed_imdb_id = "claimedImdbId", claimed_letterboxd_uri = "claimedLetterboxdUri"
       FROM json_to_recordset($1) AS records (id uuid, "claimedImdbId" text, "claimedLetterboxdUri" text)
      WHERE titles.id = records.id AND source = 'member'
        AND (claimed_imdb_id, claimed_letterboxd_uri) IS DISTINCT FROM ("claimedImdbId", "claimedLetterboxdUri")`,
    [JSON.stringify(titles)],
  );
}

/** Makes the user a holder of those of `titleIds` that are unapproved. */
export async function insertSubmissions(
  db: Queryable,
  userId: string,
  titleIds: string[],
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO title_submissions (title_id, user_id)
     SELECT id, $1 FROM titles WHERE id = ANY ($2) AND NOT is_approved
     ON CONFLICT DO NOTHING`,
    [userId, titleIds],
  );
}
