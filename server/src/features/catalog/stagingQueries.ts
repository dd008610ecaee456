import type { PoolClient } from 'pg';

import { getEntryIds, listEntryNames } from './planEntry.ts';
import type { ImportedEntry } from './schemas.ts';

export interface StagedRow<Entry extends ImportedEntry> {
  lineNumber: number;
  entry: Entry;
}

export async function createStagingTables(connection: PoolClient): Promise<void> {
  await connection.query(
    `CREATE TEMPORARY TABLE staged_entries (
       line_number integer PRIMARY KEY,
       slug text UNIQUE,
       imdb_id text UNIQUE,
       wikidata_id text UNIQUE,
       entry json NOT NULL
     );
     CREATE TEMPORARY TABLE staged_names (line_number integer, name_key text, year integer, kind text);
     CREATE INDEX ON staged_names (line_number);
     CREATE INDEX ON staged_names (name_key, year, kind);`,
  );
}

/** Returns the line numbers that were inserted: those that repeat no id of an earlier row. */
export async function insertStagedRows(
  connection: PoolClient,
  rows: StagedRow<ImportedEntry>[],
): Promise<Set<number>> {
  const records = rows.map(({ lineNumber, entry }) => ({
    ...getEntryIds(entry),
    lineNumber,
    entry,
    names: listEntryNames(entry),
    year: entry.year,
    kind: entry.kind,
  }));
  const result = await connection.query<{ lineNumber: number }>(
    `WITH records AS (
       SELECT * FROM json_to_recordset($1) AS records (
         "lineNumber" int, slug text, "imdbId" text, "wikidataId" text, entry json,
         names text[], year int, kind text)
     ), inserted AS (
       INSERT INTO staged_entries
       SELECT "lineNumber", slug, "imdbId", "wikidataId", entry FROM records
       ON CONFLICT DO NOTHING
       RETURNING line_number AS "lineNumber"
     ), names_insert AS (
       INSERT INTO staged_names
       SELECT "lineNumber", get_name_key(name), year, kind
         FROM inserted JOIN records USING ("lineNumber"), unnest(names) AS name
     )
     SELECT * FROM inserted`,
    [JSON.stringify(records)],
  );
  return new Set(result.rows.map((row) => row.lineNumber));
}

/** Autovacuum never analyzes temporary tables. */
export async function analyzeStagingTables(connection: PoolClient): Promise<void> {
  await connection.query('ANALYZE staged_entries (line_number), staged_names');
}

export async function listStagedRows<Entry extends ImportedEntry>(
  connection: PoolClient,
  afterLineNumber: number,
  limit: number,
): Promise<StagedRow<Entry>[]> {
  const result = await connection.query<StagedRow<Entry> & { hasNamesake: boolean }>(
    `SELECT line_number AS "lineNumber", entry,
            (SELECT count(*) > 0
               FROM staged_names AS own JOIN staged_names AS other USING (name_key, year, kind)
              WHERE own.line_number = staged_entries.line_number
                AND other.line_number <> own.line_number) AS "hasNamesake"
       FROM staged_entries
      WHERE line_number > $1
      ORDER BY line_number
      LIMIT $2`,
    [afterLineNumber, limit],
  );
  return result.rows.map(({ lineNumber, entry, hasNamesake }) => ({
    lineNumber,
    entry: { ...entry, hasNamesake },
  }));
}
