import { executeStatement, type Queryable } from '../../db/query.ts';
import type { StoredTitle } from '../catalog/lookupQueries.ts';

export type AddedTitle = StoredTitle & { name: string };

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
