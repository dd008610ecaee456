import { executeStatement, type Queryable } from '../../db/query.ts';
import { localeSchema } from '../../locales.ts';
import type { StoredTitle } from './lookupQueries.ts';
import type { ImportedEntry } from './schemas.ts';
import { getPersonId } from './stableIds.ts';

export type CatalogRecord = Omit<ImportedEntry, keyof StoredTitle> & StoredTitle;

export async function updateTitleIds(db: Queryable, titles: StoredTitle[]): Promise<void> {
  await executeStatement(
    db,
    `UPDATE titles
        SET slug = records.slug, imdb_id = "imdbId", wikidata_id = "wikidataId"
       FROM json_to_recordset($1) AS records (id uuid, slug text, "imdbId" text, "wikidataId" text)
      WHERE titles.id = records.id`,
    [JSON.stringify(titles)],
  );
}

export async function upsertTitles(db: Queryable, records: CatalogRecord[]): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO titles (id, source, source_hash, slug, kind, year, original_name, original_language,
                         countries, genres, runtime_minutes, season_count, popularity, artwork,
                         imdb_id, wikidata_id)
     SELECT *
       FROM json_to_recordset($1) AS records (
              id uuid, source text, "sourceHash" text, slug text, kind text, year int,
              "originalName" text, "originalLanguage" text, countries text[], genres text[],
              "runtimeMinutes" int, "seasonCount" int, popularity int, artwork jsonb,
              "imdbId" text, "wikidataId" text)
     ON CONFLICT (id) DO UPDATE
        SET is_approved = true,
            source = excluded.source,
            source_hash = excluded.source_hash,
            slug = excluded.slug,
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
      personId: getPersonId(credit.personName, credit.personKey),
    })),
  );
  const creditsJson = JSON.stringify(credits);

  // Statements that search a table are not prepared: a plan made for a new catalog scans all of it.
  const { rows: removedCredits } = await db.query<{ personId: string }>(
    'DELETE FROM credits WHERE title_id = ANY ($1) RETURNING person_id AS "personId"',
    [records.map((record) => record.id)],
  );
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
  await db.query(
    `UPDATE people
        SET (title_count, known_for_title_id) = (
              SELECT count(*), (array_agg(id ORDER BY popularity DESC, id))[1]
                FROM titles
               WHERE id = ANY (ARRAY(SELECT title_id FROM credits WHERE person_id = people.id))
            )
      WHERE id = ANY ($1)`,
    [[...removedCredits, ...credits].map((credit) => credit.personId)],
  );
}

export async function replaceAwards(db: Queryable, records: CatalogRecord[]): Promise<void> {
  const awards = records.flatMap((record) =>
    record.awards.map((award, position) => ({ ...award, id: record.id, position })),
  );
  await db.query('DELETE FROM awards WHERE title_id = ANY ($1)', [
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

/** Updates the statistics and flushes the index pending lists that search plans depend on. */
export async function vacuumCatalog(db: Queryable): Promise<void> {
  await db.query(
    'VACUUM ANALYZE titles, title_translations, title_search, search_vocabulary, people, credits',
  );
}
