import { queryOptionalRow, type Queryable } from '../../db/query.ts';
import { createLastPage, createPage, type Page } from '../../http/pagination.ts';
import type { Locale } from '../../locales.ts';
import { createNameTsQuery } from '../title-search/queries.ts';
import type { Person, PersonSearch, PersonSummary } from './schemas.ts';

/** Selects the fields of `personSummarySchema`, for the locale in $1. */
const PERSON_COLUMNS = `
  people.id,
  people.name,
  people.title_count AS "titleCount",
  ARRAY(
    SELECT role FROM credits WHERE person_id = people.id GROUP BY role ORDER BY count(*) DESC, role
  ) AS roles,
  (SELECT summary FROM localized_titles($1) WHERE id = people.known_for_title_id) AS "knownFor"`;

/** Returns null for a person whom no title credits. */
export function findPerson(
  db: Queryable,
  locale: Locale,
  personId: string,
): Promise<Person | null> {
  return queryOptionalRow(
    db,
    `SELECT ${PERSON_COLUMNS},
            format('/backgrounds/%s/%s.webp', known_for.id, known_for.artwork_version) AS "backgroundUrl",
            to_json(ARRAY(
              SELECT json_build_object(
                       'title', (SELECT summary FROM localized_titles($1) WHERE id = titles.id),
                       'roles', array_agg(DISTINCT role),
                       'character', string_agg(character_name, ' / ' ORDER BY position))
                FROM credits JOIN titles ON titles.id = credits.title_id
               WHERE person_id = people.id
               GROUP BY titles.id
               ORDER BY titles.year DESC NULLS LAST, titles.popularity DESC, titles.id
            )) AS filmography
       FROM people JOIN titles AS known_for ON known_for.id = people.known_for_title_id
      WHERE people.id = $2`,
    [locale, personId],
  );
}

/** Matches each word of the query to the start of a word of the name; most titles first. */
export async function searchPeople(
  db: Queryable,
  locale: Locale,
  { query, cursor, limit }: PersonSearch,
): Promise<Page<PersonSummary>> {
  const tsQuery = await createNameTsQuery(db, query);
  if (!tsQuery) return createLastPage([]);

  // Not prepared: the best index depends on how common the words are.
  const result = await db.query<PersonSummary>(
    `SELECT ${PERSON_COLUMNS}
       FROM people
      WHERE title_count > 0 AND prefixes @@ $2::tsquery
        AND ($4::uuid IS NULL OR (title_count, id) < ($3, $4))
      ORDER BY title_count DESC, id DESC
      LIMIT $5`,
    [locale, tsQuery, cursor?.titleCount, cursor?.id, limit + 1],
  );
  return createPage(result.rows, limit, ({ titleCount, id }) => ({ titleCount, id }));
}
