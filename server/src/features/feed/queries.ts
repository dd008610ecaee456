import { queryRows, type Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import { createPage, type Page, type PageRequest, type TimeCursor } from '../../http/pagination.ts';
import type { Locale } from '../../locales.ts';
import { ARTICLE_SUMMARY_COLUMNS } from '../articles/queries.ts';
import { REQUESTED_CONTENTS } from '../contents/queries.ts';
import { CARD_PREVIEW_TITLE_COUNT, LIST_CARD_COLUMNS } from '../lists/queries.ts';
import { REVIEW_SUMMARY_COLUMNS } from '../reviews/queries.ts';
import { VIDEO_COLUMNS } from '../videos/queries.ts';
import type { FeedItem, FeedItemType, Source } from './schemas.ts';

export interface SourceRead extends Source {
  limit: number;
}

export interface Candidate {
  id: string;
  type: FeedItemType;
  language: Locale;
  userId: string;
  publishedAt: string;
  likeCount: number;
  commentCount: number;
  /** From 0 to 1, where 1 is the genre that the viewer rates highly most often. */
  genreAffinity: number;
}

/** Must equal the bound of the partial index on `ratings (user_id, edited_at)`. */
const MIN_LIKED_HALF_STARS = 8;
const LIKED_TITLE_COUNT = 40;

/** Reads each source from its position and returns all the rows, newest first. */
export function listCandidates(
  db: Queryable,
  viewerId: string | null,
  reads: SourceRead[],
): Promise<Candidate[]> {
  return queryRows(
    db,
    `WITH liked_genres AS (
       SELECT genre, count(*)::float / max(count(*)) OVER () AS affinity
         FROM (SELECT title_id FROM ratings
                WHERE user_id = (SELECT $1::uuid) AND half_stars >= ${MIN_LIKED_HALF_STARS}
                ORDER BY edited_at DESC
                LIMIT ${LIKED_TITLE_COUNT}) AS liked,
              unnest((SELECT genres FROM titles WHERE id = liked.title_id)) AS genre
        GROUP BY genre
     ), affinities AS MATERIALIZED (
       SELECT array_agg(genre) AS genres, array_agg(affinity) AS scores FROM liked_genres
     )
     SELECT candidates.*
       FROM json_to_recordset($2) AS sources (type text, language text, time timestamptz, id uuid, "limit" int),
            LATERAL (
              SELECT contents.id, contents.type, contents.language,
                     contents.user_id AS "userId",
                     contents.published_at AS "publishedAt",
                     contents.like_count AS "likeCount",
                     contents.comment_count AS "commentCount",
                     subjects.affinity AS "genreAffinity"
                FROM feed_contents($1) AS contents,
                     LATERAL (
                       SELECT bool_and(titles.is_approved) AS is_approved,
                              coalesce(sum((SELECT scores FROM affinities)[
                                array_position((SELECT genres FROM affinities), genre)
                              ]) / count(*), 0) AS affinity
                         FROM (SELECT title_id FROM content_titles WHERE content_id = contents.id
                               UNION ALL
                               (SELECT title_id FROM list_items
                                 WHERE contents.type = 'list' AND list_id = contents.id AND is_present
                                 ORDER BY sort_key, title_id
                                 LIMIT ${CARD_PREVIEW_TITLE_COUNT})) AS links
                         JOIN titles ON titles.id = links.title_id
                         LEFT JOIN unnest(titles.genres) AS genre ON true
                     ) AS subjects
               WHERE contents.type = sources.type AND contents.language = sources.language
                 AND (contents.published_at, contents.id) < (coalesce(sources.time, 'infinity'), sources.id)
                 AND subjects.is_approved IS NOT FALSE
               ORDER BY contents.published_at DESC, contents.id DESC
               LIMIT sources."limit"
            ) AS candidates
      ORDER BY candidates."publishedAt" DESC, candidates.id DESC`,
    [viewerId, JSON.stringify(reads)],
  );
}

/** Selects the content of `followee_id` that is older than the cursor in $2 and $3, newest first. */
const FOLLOWEE_CONTENTS = `
  SELECT id, published_at AS time
    FROM feed_contents($1)
   WHERE user_id = followee_id AND (published_at, id) < ($2, $3)
   ORDER BY published_at DESC, id DESC`;

export async function listFolloweeContents(
  db: Queryable,
  followerId: string,
  { cursor, limit }: PageRequest<TimeCursor>,
): Promise<Page<TimeCursor>> {
  // A page of n rows has at most n authors, so the other followees cost one index entry each.
  const rows = await queryRows<TimeCursor>(
    db,
    `WITH latest_authors AS (
       SELECT followee_id
         FROM follows, LATERAL (${FOLLOWEE_CONTENTS} LIMIT 1) AS latest
        WHERE follower_id = $1
        ORDER BY time DESC, id DESC
        LIMIT $4
     )
     SELECT id, time
       FROM latest_authors, LATERAL (${FOLLOWEE_CONTENTS} LIMIT $4) AS contents
      ORDER BY time DESC, id DESC
      LIMIT $4`,
    [followerId, cursor?.time ?? 'infinity', cursor?.id, limit + 1],
  );
  return createPage(rows, limit, (lastRow) => lastRow);
}

/** Returns the items in the order of `contentIds`, without those withdrawn since they were ranked. */
export function listFeedItems(
  db: Queryable,
  viewer: Viewer,
  contentIds: string[],
): Promise<FeedItem[]> {
  return queryRows(
    db,
    `SELECT id,
            type,
            CASE type
              WHEN 'review' THEN (SELECT to_json(card) FROM (
                SELECT ${REVIEW_SUMMARY_COLUMNS} FROM reviews WHERE id = contents.id) AS card)
              WHEN 'article' THEN (SELECT to_json(card) FROM (
                SELECT ${ARTICLE_SUMMARY_COLUMNS} FROM articles AS version WHERE id = contents.id) AS card)
              WHEN 'video' THEN (SELECT to_json(card) FROM (
                SELECT ${VIDEO_COLUMNS} FROM videos WHERE id = contents.id) AS card)
              WHEN 'list' THEN (SELECT to_json(card) FROM (
                SELECT ${LIST_CARD_COLUMNS} FROM lists WHERE id = contents.id) AS card)
            END AS content
       FROM ${REQUESTED_CONTENTS}
      ORDER BY requested.rank`,
    [viewer.id, viewer.locale, contentIds],
  );
}
