import { executeStatement, queryRows, type Queryable } from '../../db/query.ts';
import { localeSchema } from '../../locales.ts';
import type { CatalogEntry } from './schemas.ts';
import { getPersonId } from './stableIds.ts';

export type CatalogRecord = CatalogEntry & { id: string; sourceHash: string };

export async function listSourceHashes(db: Queryable, titleIds: string[]): Promise<Set<string>> {
  const rows = await queryRows<{ sourceHash: string }>(
    db,
    'SELECT source_hash AS "sourceHash" FROM titles WHERE id = ANY ($1)',
    [titleIds],
  );
  return new Set(rows.map((row) => row.sourceHash));
}

export async function upsertTitles(db: Queryable, records: CatalogRecord[]): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO titles (id, source, source_hash, slug, kind, year, original_name, original_language,
                         countries, genres, runtime_minutes, season_count, popularity, artwork,
                         imdb_id, wikidata_id)
     SELECT id, 'curated', "sourceHash", slug, kind, year, "originalName", "originalLanguage",
            countries, genres, "runtimeMinutes", "seasonCount", popularity, artwork,
            "externalIds" ->> 'imdb', "externalIds" ->> 'wikidata'
       FROM json_to_recordset($1) AS records (
              id uuid, "sourceHash" text, slug text, kind text, year int, "originalName" text,
              "originalLanguage" text, countries text[], genres text[], "runtimeMinutes" int,
              "seasonCount" int, popularity int, artwork jsonb, "externalIds" json)
     ON CONFLICT (id) DO UPDATE
        SET source_hash = excluded.source_hash,
            kind = excluded.kind,
            year = excluded.year,
            original_name = excluded.original_name,
            original_language = excluded.original_language,
            countries = excluded.countries,
            genres = excluded.genres,
            runtime_minutes = excluded.runtime_minutes,
            season_count = excluded.season_count,
            popularity = excluded.popularity,
            artwork = excluded.artwork,
            imdb_id = excluded.imdb_id,
            wikidata_id = excluded.wikidata_id`,
    [JSON.stringify(records)],
  );
}

export async function upsertTranslations(db: Queryable, records: CatalogRecord[]): Promise<void> {
  const translations = records.flatMap((record) =>
    localeSchema.options.map((locale) => ({
      id: record.id,
      locale,
      ...record.translations[locale],
    })),
  );
  await executeStatement(
    db,
    `INSERT INTO title_translations (title_id, locale, name, synopsis)
     SELECT * FROM json_to_recordset($1) AS records (id uuid, locale text, name text, synopsis text)
     ON CONFLICT (title_id, locale) DO UPDATE SET name = excluded.name, synopsis = excluded.synopsis`,
    [JSON.stringify(translations)],
  );
}

export async function replaceCredits(db: Queryable, records: CatalogRecord[]): Promise<void> {
  const credits = records.flatMap(({ id, cast, crew }) =>
    [...cast.map((credit) => ({ ...credit, role: 'actor' })), ...crew].map((credit, position) => ({
      ...credit,
      id,
      position,
      personId: getPersonId(credit.personName),
    })),
  );
  const creditsJson = JSON.stringify(credits);

  await executeStatement(db, 'DELETE FROM credits WHERE title_id = ANY ($1)', [
    records.map((record) => record.id),
  ]);
  await executeStatement(
    db,
    `INSERT INTO people (id, name)
     SELECT * FROM json_to_recordset($1) AS records ("personId" uuid, "personName" text)
     ON CONFLICT DO NOTHING`,
    [creditsJson],
  );
  await executeStatement(
    db,
    `INSERT INTO credits (title_id, position, person_id, role, character_name)
     SELECT * FROM json_to_recordset($1)
         AS records (id uuid, position int, "personId" uuid, role text, "character" text)`,
    [creditsJson],
  );
}

export async function replaceAwards(db: Queryable, records: CatalogRecord[]): Promise<void> {
  const awards = records.flatMap((record) =>
    record.awards.map((award, position) => ({ ...award, id: record.id, position })),
  );
  await executeStatement(db, 'DELETE FROM awards WHERE title_id = ANY ($1)', [
    records.map((record) => record.id),
  ]);
  await executeStatement(
    db,
    `INSERT INTO awards (title_id, position, event, category, year, result)
     SELECT * FROM json_to_recordset($1)
         AS records (id uuid, position int, event text, category text, year int, result text)`,
    [JSON.stringify(awards)],
  );
}
