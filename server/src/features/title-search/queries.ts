import { queryRows, querySingleRow, type Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import type { PageRequest } from '../../http/pagination.ts';
import type { SearchCursor } from './schemas.ts';

export interface SearchTerms {
  /** For each word of the query, the spellings of which a title must have one. */
  spellingsByWord: string[][];
  /** Normalized names that rank first. */
  exactNames: string[];
}

export async function splitIntoSearchWords(db: Queryable, query: string): Promise<string[]> {
  const row = await querySingleRow<{ words: string[] }>(
    db,
    `SELECT string_to_array(normalize_search_text($1), ' ') AS words`,
    [query],
  );
  return row.words;
}

/** Returns those of `candidates` that occur in the name of some title. */
export async function filterKnownWords(db: Queryable, candidates: string[]): Promise<Set<string>> {
  const rows = await queryRows<{ word: string }>(
    db,
    'SELECT word FROM search_vocabulary WHERE word = ANY ($1)',
    [candidates],
  );
  return new Set(rows.map((row) => row.word));
}

/** Normalized words hold no quote or backslash, so quoting makes each a literal lexeme. */
function formatTsQuery(spellingsByWord: string[][]): string {
  return spellingsByWord.map((spellings) => `('${spellings.join("' | '")}')`).join(' & ');
}

/** Returns a tsquery for the result of `get_name_prefixes`; it is empty if `query` has no word. */
export async function createNameTsQuery(db: Queryable, query: string): Promise<string> {
  const words = await splitIntoSearchWords(db, query);
  return formatTsQuery(words.map((word) => [word]));
}

/** Returns up to `limit + 1` matches: exact names first, then by popularity. */
export async function listTitleMatches(
  db: Queryable,
  viewer: Viewer,
  terms: SearchTerms,
  { cursor, limit }: PageRequest<SearchCursor>,
): Promise<SearchCursor[]> {
  // Not prepared: the best index depends on how common the words are.
  const result = await db.query<SearchCursor>(
    `(SELECT true AS "isExact", popularity, title_id AS id
        FROM searchable_titles($1)
       WHERE names && $2
         AND ($6::uuid IS NULL OR (true, popularity, title_id) < ($4, $5, $6)))
     UNION ALL
     (SELECT false, popularity, title_id
        FROM searchable_titles($1)
       WHERE prefixes @@ $3::tsquery AND NOT names && $2
         AND ($6::uuid IS NULL OR (false, popularity, title_id) < ($4, $5, $6))
       ORDER BY popularity DESC, title_id DESC
       LIMIT $7)
     ORDER BY "isExact" DESC, popularity DESC, id DESC
     LIMIT $7`,
    [
      viewer.id,
      terms.exactNames,
      formatTsQuery(terms.spellingsByWord),
      cursor?.isExact,
      cursor?.popularity,
      cursor?.id,
      limit + 1,
    ],
  );
  return result.rows;
}

/** Returns those of `titleIds` that have a name similar to `name`, the most similar first. */
export async function rankByNameSimilarity(
  db: Queryable,
  titleIds: string[],
  name: string,
  minSimilarity: number,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    `SELECT title_id AS id
       FROM title_search,
            LATERAL (SELECT max(similarity(name, $2)) AS score FROM unnest(names) AS name) AS best
      WHERE title_id = ANY ($1) AND score >= $3
      ORDER BY score DESC, popularity DESC, title_id`,
    [titleIds, name, minSimilarity],
  );
  return rows.map((row) => row.id);
}
