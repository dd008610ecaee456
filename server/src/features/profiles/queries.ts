import { queryOptionalRow, type Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import { createLastPage, createPage, type Page } from '../../http/pagination.ts';
import { createNameTsQuery } from '../title-search/queries.ts';
import type { Profile, ProfileSearch, ProfileSummary } from './schemas.ts';

/** Selects `profileSummarySchema` from a relation named `users`, for the viewer in $1. */
export const PROFILE_SUMMARY_COLUMNS = `
  users.id,
  users.handle,
  users.bio,
  users.display_name AS "displayName",
  get_image_url(users.avatar_image_id) AS "avatarUrl",
  (SELECT count(*) > 0 FROM follows WHERE follower_id = users.id AND followee_id = $1) AS "followsViewer"`;

export function findProfile(
  db: Queryable,
  viewer: Viewer,
  userId: string,
): Promise<Profile | null> {
  return queryOptionalRow(
    db,
    `WITH watched_list AS (
       SELECT id, lists.item_count AS "itemCount"
         FROM lists JOIN visible_contents($1) USING (id)
        WHERE lists.user_id = $3 AND lists.template = 'watched'
     ), published_reviews AS NOT MATERIALIZED (
       SELECT id, published_at FROM published_contents($1) WHERE user_id = $3 AND type = 'review'
     )
     SELECT ${PROFILE_SUMMARY_COLUMNS},
            users.city,
            (SELECT summary ->> 'posterUrl' FROM localized_titles($2) WHERE id = coalesce(
              (SELECT title_id FROM reviews
                WHERE id = (SELECT id FROM published_reviews ORDER BY published_at DESC, id DESC LIMIT 1)),
              (SELECT title_id FROM list_items
                WHERE list_id = (SELECT id FROM watched_list) AND is_present
                ORDER BY sort_key, title_id LIMIT 1)
            )) AS "artworkUrl",
            (SELECT to_json(watched_list) FROM watched_list) AS "watchedList",
            (SELECT count(*) FROM published_reviews) AS "reviewCount",
            (SELECT count(*) FROM follows
              WHERE followee_id = $3 AND follower_id NOT IN (SELECT id FROM hidden_users($1))) AS "followerCount",
            (SELECT count(*) FROM follows
              WHERE follower_id = $3 AND followee_id NOT IN (SELECT id FROM hidden_users($1))) AS "followingCount"
       FROM visible_users($1) AS users
      WHERE users.id = $3`,
    [viewer.id, viewer.locale, userId],
  );
}

/**
 * Matches each word of the query to the start of a word of the handle or the name. An exact handle
 * comes first, then the users whom the viewer follows, then exact names.
 */
export async function searchProfiles(
  db: Queryable,
  viewerId: string | null,
  { query, cursor, limit }: ProfileSearch,
): Promise<Page<ProfileSummary>> {
  const tsQuery = await createNameTsQuery(db, query);
  if (!tsQuery) return createLastPage([]);

  // Not prepared: the best plan depends on how common the words are.
  const { rows } = await db.query<ProfileSummary & { rank: number }>(
    `SELECT ${PROFILE_SUMMARY_COLUMNS}, rank
       FROM visible_users($1) AS users,
            LATERAL (SELECT CASE
              WHEN handle = lower(ltrim($2, '@')) THEN 1
              WHEN id IN (SELECT followee_id FROM follows WHERE follower_id = $1) THEN 2
              WHEN lower(unaccent(display_name)) = lower(unaccent($2)) THEN 3
              ELSE 4
            END) AS ranks (rank)
      WHERE prefixes @@ $3::tsquery AND ($4::int IS NULL OR (rank, handle) > ($4, $5))
      ORDER BY rank, handle
      LIMIT $6`,
    [viewerId, query, tsQuery, cursor?.rank, cursor?.handle, limit + 1],
  );
  return createPage(rows, limit, ({ rank, handle }) => ({ rank, handle }));
}
