import type { QueryResult } from 'pg';

import { queryRows, type Queryable } from '../../db/query.ts';

// The functions that return a QueryResult select CSV files: each column name is a header.

/** Letterboxd's import columns, then the two that let Platea restore the exact title. */
const TITLE_COLUMNS = `
  titles.name AS "Title",
  titles.year AS "Year",
  titles.imdb_id AS "imdbID",
  titles.letterboxd_uri AS "LetterboxdURI",
  titles.kind AS "TitleType",
  titles.id AS "PlateaID"`;

/** Oldest first, as in Letterboxd's own export. */
export function selectWatchedTable(db: Queryable, userId: string): Promise<QueryResult> {
  return db.query(
    `SELECT ${TITLE_COLUMNS}, score AS "Rating", watched_on AS "WatchedDate",
            added_at::date AS "Date", ratings.edited_at::date AS "DateRated", note AS "Notes"
       FROM lists
       JOIN list_items ON list_id = lists.id AND is_present
       JOIN exported_titles AS titles ON titles.id = title_id
       LEFT JOIN ratings ON ratings.user_id = $1 AND ratings.title_id = titles.id AND score IS NOT NULL
      WHERE lists.user_id = $1 AND template = 'watched'
      ORDER BY sort_key DESC, titles.id DESC`,
    [userId],
  );
}

export function selectWatchlistTable(db: Queryable, userId: string): Promise<QueryResult> {
  return db.query(
    `SELECT ${TITLE_COLUMNS}, added_at::date AS "Date", note AS "Notes"
       FROM lists
       JOIN list_items ON list_id = lists.id AND is_present
       JOIN exported_titles AS titles ON titles.id = title_id
      WHERE user_id = $1 AND template = 'want'
      ORDER BY sort_key DESC, title_id DESC`,
    [userId],
  );
}

export function selectReviewTable(db: Queryable, userId: string): Promise<QueryResult> {
  return db.query(
    `SELECT ${TITLE_COLUMNS}, half_stars / 2.0 AS "Rating", body AS "Review",
            spoiler::text AS "Spoiler", published_at::date AS "Date"
       FROM reviews JOIN exported_titles AS titles ON titles.id = title_id
      WHERE user_id = $1
      ORDER BY published_at`,
    [userId],
  );
}

export function selectListIndexTable(db: Queryable, userId: string): Promise<QueryResult> {
  return db.query(
    `SELECT id AS "PlateaID", created_at::date AS "Date", name AS "Name", description AS "Description",
            template AS "Template", target_count AS "TargetCount", genre AS "Genre", year AS "ListYear"
       FROM lists JOIN contents USING (id, user_id)
      WHERE user_id = $1 AND NOT is_system
      ORDER BY created_at`,
    [userId],
  );
}

/** Letterboxd reads a list's notes from the Review column. */
export function selectListTable(db: Queryable, listId: string): Promise<QueryResult> {
  return db.query(
    `SELECT row_number() OVER (ORDER BY sort_key, title_id) AS "Position", ${TITLE_COLUMNS}, note AS "Review"
       FROM list_items JOIN exported_titles AS titles ON titles.id = title_id
      WHERE list_id = $1 AND is_present
      ORDER BY "Position"`,
    [listId],
  );
}

export function listCustomLists(
  db: Queryable,
  userId: string,
): Promise<{ id: string; name: string }[]> {
  return queryRows(
    db,
    `SELECT id, name FROM lists JOIN contents USING (id, user_id)
      WHERE user_id = $1 AND NOT is_system
      ORDER BY created_at`,
    [userId],
  );
}

export function listOwnImages(db: Queryable, userId: string): Promise<{ id: string }[]> {
  return queryRows(db, 'SELECT id FROM images WHERE user_id = $1', [userId]);
}
