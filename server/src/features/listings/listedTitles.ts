import { executeStatement, type Queryable } from '../../db/query.ts';
import type { TitleKind } from '../titles/codes.ts';
import { getListingId } from './getListingId.ts';

/** A film or programme as an operator's file describes it. */
export interface ListedTitle {
  id: string;
  name: string;
  originalName?: string;
  kind?: TitleKind;
  year?: number;
  imdbId?: string;
}

export function createListedTitle(description: Omit<ListedTitle, 'id'>): ListedTitle {
  const { name, originalName, kind, year, imdbId } = description;
  const id = getListingId('title', name, originalName, kind, year, imdbId);
  return { id, name, originalName, kind, year, imdbId };
}

/**
 * Links by IMDb id, or else by a name that exactly one approved title of that kind and year has.
 * A release year may differ by one between countries. Null `listedTitleIds` links all.
 */
export async function linkListedTitles(
  db: Queryable,
  listedTitleIds: string[] | null,
): Promise<void> {
  await db.query(
    `WITH matches AS MATERIALIZED (
       SELECT listed.id, coalesce(
                (SELECT id FROM titles WHERE imdb_id = listed.imdb_id AND is_approved),
                (SELECT (array_agg(titles.id))[1]
                   FROM title_search JOIN titles ON titles.id = title_search.title_id
                  WHERE names && listed.name_keys
                    AND titles.is_approved
                    AND (listed.kind IS NULL OR titles.kind = listed.kind)
                    AND (listed.year IS NULL OR titles.kind = 'show' OR abs(titles.year - listed.year) <= 1)
                    AND (listed.imdb_id IS NULL OR titles.imdb_id IS NULL)
                 HAVING count(*) = 1)
              ) AS title_id
         FROM listed_titles AS listed
        WHERE $1::uuid[] IS NULL OR listed.id = ANY ($1)
     )
     UPDATE listed_titles
        SET title_id = matches.title_id
       FROM matches
      WHERE matches.id = listed_titles.id AND matches.title_id IS DISTINCT FROM listed_titles.title_id`,
    [listedTitleIds],
  );
}

export async function saveListedTitles(db: Queryable, titles: ListedTitle[]): Promise<void> {
  const titlesById = new Map(titles.map((title) => [title.id, title]));
  await executeStatement(
    db,
    `INSERT INTO listed_titles (id, name, original_name, kind, year, imdb_id)
     SELECT * FROM json_to_recordset($1)
         AS records (id uuid, name text, "originalName" text, kind text, year int, "imdbId" text)
     ON CONFLICT DO NOTHING`,
    [JSON.stringify([...titlesById.values()])],
  );
  await linkListedTitles(db, [...titlesById.keys()]);
}
