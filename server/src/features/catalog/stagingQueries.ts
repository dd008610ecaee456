import type { PoolClient } from 'pg';

import { getEntryIds, listEntryNames } from './planEntry.ts';
import type { ImportedEntry } from './schemas.ts';

export interface StagedRow<Entry extends ImportedEntry> {
  /** Counts the file's records from 1. Several may share a line. */
  position: number;
  lineNumber: number;
  entry: Entry;
}

export async function createStagingTables(connection: PoolClient): Promise<void> {
  await connection.query(
    `CREATE TEMPORARY TABLE staged_entries (
       position integer PRIMARY KEY,
       line_number integer NOT NULL,
       slug text UNIQUE,
       imdb_id text UNIQUE,
       wikidata_id text UNIQUE,
       entry json NOT NULL
     );
     CREATE TEMPORARY TABLE staged_names (position integer, name_key text, year integer, kind text);
     CREATE INDEX ON staged_names (position);
     CREATE INDEX ON staged_names (name_key, year, kind);`,
  );
}

/** Returns the positions that were inserted: those that repeat no id of an earlier row. */
export async function insertStagedRows(
  connection: PoolClient,
  rows: StagedRow<ImportedEntry>[],
): Promise<Set<number>> {
  const records = rows.map(({ position, lineNumber, entry }) => ({
    ...getEntryIds(entry),
    position,
    lineNumber,
    entry,
    names: listEntryNames(entry),
    year: entry.year,
    kind: entry.kind,
  }));
  const result = await connection.query<{ position: number }>(
    `WITH records AS (
       SELECT * FROM json_to_recordset($1) AS records (
         position int, "lineNumber" int, slug text, "imdbId" text, "wikidataId" text, entry json,
         names text[], year int, kind text)
     ), inserted AS (
       INSERT INTO staged_entries
       SELECT position, "lineNumber", slug, "imdbId", "wikidataId", entry FROM records
       ON CONFLICT DO NOTHING
       RETURNING position
     ), names_insert AS (
       INSERT INTO staged_names
       SELECT position, get_name_key(name), year, kind
         FROM inserted JOIN records USING (position), unnest(names) AS name
     )
     SELECT * FROM inserted`,
    [JSON.stringify(records)],
  );
  return new Set(result.rows.map((row) => row.position));
}

/** Autovacuum never analyzes temporary tables. */
export async function analyzeStagingTables(connection: PoolClient): Promise<void> {
  await connection.query('ANALYZE staged_entries (position), staged_names');
}

export async function listStagedRows<Entry extends ImportedEntry>(
  connection: PoolClient,
  afterPosition: number,
  limit: number,
): Promise<StagedRow<Entry>[]> {
  const result = await connection.query<StagedRow<Entry> & { hasNamesake: boolean }>(
    `SELECT position, line_number AS "lineNumber", entry,
            (SELECT count(*) > 0
               FROM staged_names AS own JOIN staged_names AS other USING (name_key, year, kind)
              WHERE own.position = staged_entries.position
                AND other.position <> own.position) AS "hasNamesake"
       FROM staged_entries
      WHERE position > $1
      ORDER BY position
      LIMIT $2`,
    [afterPosition, limit],
  );
  return result.rows.map(({ position, lineNumber, entry, hasNamesake }) => ({
    position,
    lineNumber,
    entry: { ...entry, hasNamesake },
  }));
}
