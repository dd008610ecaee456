import { executeStatement } from '../../src/db/query.ts';
import { getCatalogTitleId } from '../../src/features/catalog/stableIds.ts';
import { refreshTitles } from '../../src/features/titles/queries.ts';
import type { DemoContext } from './demoContext.ts';

/** The last is a misspelled duplicate of a seeded film, for staff to merge. */
const ADDED_TITLES = [
  { name: 'Hundreds of Beavers', kind: 'movie', year: 2022, locale: 'en-US', halfStars: 9 },
  { name: 'Joe Pera Talks with You', kind: 'show', year: 2018, locale: 'en-US', halfStars: 10 },
  { name: 'Temporada de patos', kind: 'movie', year: 2004, locale: 'es-419', halfStars: 8 },
  { name: 'O Som do Silêncio', kind: 'movie', year: null, locale: 'pt-BR', halfStars: 8 },
  { name: 'Central do Brazil', kind: 'movie', year: 1998, locale: 'pt-BR', halfStars: 10 },
];

/** Has a demo member of each language add and rate titles that the seed lacks. */
export async function loadDemoAddedTitles({ db, users }: DemoContext): Promise<void> {
  const records = ADDED_TITLES.map((title) => ({
    ...title,
    id: getCatalogTitleId(title.name),
    userId: users.findLast((user) => user.locale === title.locale)?.id,
  }));
  await executeStatement(
    db,
    `WITH records AS (
       SELECT *, now() - interval '2 days' AS added_at
         FROM json_to_recordset($1)
           AS records (id uuid, name text, kind text, year int, "userId" uuid, "halfStars" int)
     ), titles_insert AS (
       INSERT INTO titles (id, original_name, kind, year, source, is_approved, created_at)
       SELECT id, name, kind, year, 'member', false, added_at FROM records
     ), submissions_insert AS (
       INSERT INTO title_submissions (title_id, user_id) SELECT id, "userId" FROM records
     ), ratings_insert AS (
       INSERT INTO ratings (user_id, title_id, half_stars, edited_at)
       SELECT "userId", id, "halfStars", added_at FROM records
     )
     INSERT INTO list_items (list_id, title_id, is_present, is_present_edited_at, added_at, sort_key)
     SELECT lists.id, records.id, true, added_at, added_at, get_default_sort_key(true, added_at)
       FROM records JOIN lists ON lists.user_id = "userId" AND template = 'watched'`,
    [JSON.stringify(records)],
  );
  await refreshTitles(
    db,
    records.map((record) => record.id),
  );
}
