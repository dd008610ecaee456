import { querySingleRow, type Queryable } from '../../db/query.ts';
import { createPage, type Page } from '../../http/pagination.ts';
import type { Locale } from '../../locales.ts';
import { COLLECTION_CONDITION } from '../titles/discoveryQueries.ts';
import { listTitleSummaries } from '../titles/queries.ts';
import type { TitleSummary } from '../titles/schemas.ts';
import {
  YEARS_PER_DECADE,
  type BrowseCursor,
  type TitleBrowse,
  type TitleFacets,
} from './schemas.ts';

export async function browseTitles(
  db: Queryable,
  locale: Locale,
  browse: TitleBrowse,
): Promise<Page<TitleSummary>> {
  // Not prepared: knowing the values, the planner drops the unused filters and picks an index.
  const result = await db.query<BrowseCursor>(
    `SELECT sorting.value AS "sortValue", popularity, id
       FROM titles,
            (SELECT $1::text AS key) AS collections,
            LATERAL (SELECT CASE $2::text
                              WHEN 'newest' THEN coalesce(year, 0)
                              WHEN 'top-rated' THEN ranking_score
                              ELSE popularity
                            END AS value) AS sorting
      WHERE ${COLLECTION_CONDITION}
        AND ($2 <> 'top-rated' OR ranking_score IS NOT NULL)
        AND ($3::text IS NULL OR kind = $3)
        AND ($4::text IS NULL OR genres @> ARRAY[$4])
        AND ($5::text IS NULL OR countries @> ARRAY[$5])
        AND ($6::int IS NULL OR (coalesce(year, 0) >= $6 AND coalesce(year, 0) < $6 + ${YEARS_PER_DECADE}))
        AND ($9::uuid IS NULL OR (sorting.value, popularity, id) < ($7, $8, $9))
      ORDER BY sorting.value DESC, popularity DESC, id DESC
      LIMIT $10`,
    [
      browse.collection,
      browse.sort,
      browse.kind,
      browse.genre,
      browse.country,
      browse.decade,
      browse.cursor?.sortValue,
      browse.cursor?.popularity,
      browse.cursor?.id,
      browse.limit + 1,
    ],
  );
  const { items, nextCursor } = createPage(result.rows, browse.limit, (row) => row);
  const titleIds = items.map((row) => row.id);
  return { items: await listTitleSummaries(db, titleIds, locale), nextCursor };
}

export function getTitleFacets(db: Queryable): Promise<TitleFacets> {
  return querySingleRow(
    db,
    `SELECT ARRAY(SELECT value FROM title_facets WHERE facet = 'kind' ORDER BY 1) AS kinds,
            ARRAY(SELECT value FROM title_facets WHERE facet = 'genre' ORDER BY 1) AS genres,
            ARRAY(SELECT value::int FROM title_facets WHERE facet = 'decade' ORDER BY 1 DESC) AS decades,
            ARRAY(SELECT value FROM title_facets WHERE facet = 'country' ORDER BY 1) AS countries`,
  );
}
