import { executeStatement, queryOptionalRow, queryRows, type Queryable } from '../../db/query.ts';
import { createPage, type Page } from '../../http/pagination.ts';
import type { Locale } from '../../locales.ts';
import type { EntryReference, HistoryEntry, HistoryList } from './history.ts';
import type { AmbiguousEntry, DiaryEntry, PositionPageQuery } from './schemas.ts';

export interface UnmatchedEntry {
  position: number;
  reference: EntryReference;
}

export interface EntryMatch {
  position: number;
  /** Absent if the user has to choose among `candidateIds`. */
  titleId?: string;
  candidateIds?: string[];
}

export interface MatchedEntry extends Pick<HistoryEntry, 'activity' | 'offeredRowCount'> {
  titleId: string;
  name: string;
}

function serializeWithPositions(records: object[]): string {
  return JSON.stringify(records.map((record, index) => ({ ...record, position: index + 1 })));
}

export async function insertEntries(
  db: Queryable,
  importId: string,
  entries: HistoryEntry[],
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO import_entries (import_id, position, reference, activity, row_count, offered_row_count)
     SELECT $1, * FROM json_to_recordset($2) AS entries
            (position int, reference jsonb, activity jsonb, "rowCount" int, "offeredRowCount" int)`,
    [importId, serializeWithPositions(entries)],
  );
}

export async function insertPendingLists(
  db: Queryable,
  importId: string,
  lists: HistoryList[],
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO import_lists (import_id, position, list_id, fields, row_count)
     SELECT $1, * FROM json_to_recordset($2) AS lists (position int, "listId" uuid, fields jsonb, "rowCount" int)`,
    [importId, serializeWithPositions(lists)],
  );
}

/** Returns the lists that remain to be created. The caller creates them in the same transaction. */
export function claimPendingLists(db: Queryable, importId: string): Promise<HistoryList[]> {
  return queryRows(
    db,
    `WITH claimed AS (DELETE FROM import_lists WHERE import_id = $1 RETURNING *)
     SELECT list_id AS "listId", fields, row_count AS "rowCount" FROM claimed ORDER BY position`,
    [importId],
  );
}

export function listUnmatchedEntries(db: Queryable, importId: string): Promise<UnmatchedEntry[]> {
  return queryRows(
    db,
    `SELECT position, reference FROM import_entries
      WHERE import_id = $1 AND status = 'unmatched'
      ORDER BY position`,
    [importId],
  );
}

/** Returns the title of each reference that has a Platea id, or that the user has decided before. */
export function listKnownTitleIds(
  db: Queryable,
  userId: string,
  references: EntryReference[],
): Promise<{ titleId: string | null }[]> {
  return queryRows(
    db,
    `WITH choices AS MATERIALIZED (
       SELECT DISTINCT ON (reference) reference, title_id
         FROM import_entries JOIN imports ON imports.id = import_id
        WHERE user_id = $1 AND candidate_ids <> '{}' AND title_id IS NOT NULL
        ORDER BY reference, created_at DESC
     )
     SELECT resolve_title_id(coalesce(title_id, (reference ->> 'titleId')::uuid)) AS "titleId"
       FROM jsonb_array_elements($2) WITH ORDINALITY AS requested (reference, position)
       LEFT JOIN choices USING (reference)
      ORDER BY position`,
    [userId, JSON.stringify(references)],
  );
}

export async function saveEntryMatches(
  db: Queryable,
  importId: string,
  matches: EntryMatch[],
): Promise<void> {
  // A lookup in one JSON object stays linear, whereas a join is planned for a few rows.
  const matchesByPosition = Object.fromEntries(matches.map((match) => [match.position, match]));
  await executeStatement(
    db,
    `UPDATE import_entries
        SET (title_id, candidate_ids, status) = (
              SELECT "titleId", coalesce("candidateIds", candidate_ids),
                     CASE WHEN "titleId" IS NULL THEN 'ambiguous' ELSE 'matched' END
                FROM jsonb_to_record($2::jsonb -> position::text) AS match ("titleId" uuid, "candidateIds" uuid[]))
      WHERE import_id = $1 AND status IN ('unmatched', 'ambiguous') AND $2::jsonb ? position::text`,
    [importId, matchesByPosition],
  );
}

/** Marks the next entries as written. The caller writes them in the same transaction. */
export function claimMatchedEntries(
  db: Queryable,
  importId: string,
  maxCount: number,
): Promise<MatchedEntry[]> {
  return queryRows(
    db,
    `UPDATE import_entries SET status = 'written'
      WHERE import_id = $1 AND position = ANY (ARRAY(
              SELECT position FROM import_entries
               WHERE import_id = $1 AND status = 'matched' ORDER BY position LIMIT $2))
     RETURNING resolve_title_id(title_id) AS "titleId", reference ->> 'name' AS name,
               activity, offered_row_count AS "offeredRowCount"`,
    [importId, maxCount],
  );
}

export function findAmbiguousEntry(
  db: Queryable,
  importId: string,
  position: number,
): Promise<UnmatchedEntry | null> {
  return queryOptionalRow(
    db,
    `SELECT position, reference FROM import_entries
      WHERE import_id = $1 AND position = $2 AND status = 'ambiguous'`,
    [importId, position],
  );
}

export async function listAmbiguousEntries(
  db: Queryable,
  importId: string,
  locale: Locale,
  { cursor, limit }: PositionPageQuery,
): Promise<Page<AmbiguousEntry>> {
  const rows = await queryRows<AmbiguousEntry>(
    db,
    `SELECT position, reference -> 'name' AS name, reference -> 'year' AS year,
            to_json(ARRAY(
              SELECT (SELECT summary FROM localized_titles($2) WHERE id = resolve_title_id(candidate_id))
                FROM unnest(candidate_ids) AS candidate_id
            )) AS candidates
       FROM import_entries
      WHERE import_id = $1 AND status = 'ambiguous' AND position > $3
      ORDER BY position
      LIMIT $4`,
    [importId, locale, cursor?.position ?? 0, limit + 1],
  );
  return createPage(rows, limit, ({ position }) => ({ position }));
}

export async function listDiaryEntries(
  db: Queryable,
  importId: string,
  locale: Locale,
  { cursor, limit }: PositionPageQuery,
): Promise<Page<DiaryEntry>> {
  const rows = await queryRows<DiaryEntry>(
    db,
    `SELECT position, activity #>> '{watched,watchedOn}' AS "watchedOn",
            (SELECT summary FROM localized_titles($2) WHERE id = resolve_title_id(title_id)) AS title
       FROM import_entries
      WHERE import_id = $1 AND status = 'written' AND offered_row_count > 0 AND position > $3
      ORDER BY position
      LIMIT $4`,
    [importId, locale, cursor?.position ?? 0, limit + 1],
  );
  return createPage(rows, limit, ({ position }) => ({ position }));
}

/** Makes offered entries writable again: those at `positions`, or all if it is omitted. */
export async function acceptOfferedEntries(
  db: Queryable,
  importId: string,
  positions?: number[],
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE import_entries
        SET status = 'matched', offered_row_count = 0,
            activity = (activity - 'watchlist') || '{"itemsByListId": {}}'
      WHERE import_id = $1 AND status = 'written' AND offered_row_count > 0
        AND ($2::int[] IS NULL OR position = ANY ($2))`,
    [importId, positions],
  );
}

export async function listMostPopularTitleIds(
  db: Queryable,
  titleIds: string[],
  maxCount: number,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    'SELECT id FROM titles WHERE id = ANY ($1) ORDER BY popularity DESC, id LIMIT $2',
    [titleIds, maxCount],
  );
  return rows.map((row) => row.id);
}
