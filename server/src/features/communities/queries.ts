import { queryOptionalRow, queryRows, type Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import {
  createLastPage,
  createPage,
  type Page,
  type PageRequest,
  type TimeCursor,
} from '../../http/pagination.ts';
import { createNameTsQuery } from '../title-search/queries.ts';
import type { Community, CommunityCursor, CommunitySearch } from './schemas.ts';

const COVER_POST_COUNT = 50;
const COVER_TITLE_COUNT = 4;
const PREVIEW_MEMBER_COUNT = 3;

/** Selects `communitySchema` from `communities`, for the viewer in $1 and the locale in $2. */
const COMMUNITY_COLUMNS = `
  communities.id,
  communities.name,
  communities.description,
  communities.language,
  communities.owner_id AS "ownerId",
  communities.member_count AS "memberCount",
  communities.created_at AS "createdAt",
  communities.hidden_at IS NOT NULL AS "isHidden",
  CASE WHEN communities.hidden_at IS NULL THEN get_image_url(communities.cover_image_id) END AS "coverUrl",
  to_json(ARRAY(
    SELECT (SELECT summary FROM localized_titles($2) WHERE id = title_id)
      FROM (SELECT id, published_at
              FROM published_contents($1)
             WHERE community_id = communities.id AND type = 'post'
             ORDER BY published_at, id
             LIMIT ${COVER_POST_COUNT}) AS first_posts
      JOIN content_titles ON content_id = first_posts.id
     GROUP BY title_id
     ORDER BY min(published_at), title_id
     LIMIT ${COVER_TITLE_COUNT}
  )) AS "coverTitles",
  to_json(ARRAY(
    SELECT (SELECT summary FROM user_summaries WHERE id = user_id)
      FROM memberships JOIN visible_users($1) AS users ON users.id = user_id
     WHERE community_id = communities.id
     ORDER BY joined_at, user_id
     LIMIT ${PREVIEW_MEMBER_COUNT}
  )) AS "previewMembers",
  (SELECT CASE WHEN user_id = communities.owner_id THEN 'owner' ELSE 'member' END
     FROM memberships
    WHERE community_id = communities.id AND user_id = $1) AS "viewerRole",
  EXISTS (
    SELECT FROM community_bans WHERE community_id = communities.id AND user_id = $1
  ) AS "isViewerBanned"`;

function getCommunityCursor({ relevance, memberCount, id }: CommunityCursor): CommunityCursor {
  return { relevance, memberCount, id };
}

export function findCommunity(
  db: Queryable,
  viewer: Viewer,
  communityId: string,
): Promise<Community | null> {
  return queryOptionalRow(
    db,
    `SELECT ${COMMUNITY_COLUMNS} FROM visible_communities($1) AS communities WHERE id = $3`,
    [viewer.id, viewer.locale, communityId],
  );
}

/** Returns the communities in the viewer's language and then the others, each by member count. */
export async function listCommunities(
  db: Queryable,
  viewer: Viewer,
  { cursor, limit }: PageRequest<CommunityCursor>,
): Promise<Page<Community>> {
  const rows = await queryRows<Community & CommunityCursor>(
    db,
    `SELECT ${COMMUNITY_COLUMNS}, relevance
       FROM (VALUES (1), (0)) AS language_groups (relevance), LATERAL (
         SELECT *
           FROM visible_communities($1)
          WHERE (language = $2)::int = relevance
            AND ($3::int IS NULL OR (relevance, member_count, id) < ($3, $4, $5))
          ORDER BY member_count DESC, id DESC
          LIMIT $6
       ) AS communities
      ORDER BY relevance DESC, member_count DESC, id DESC
      LIMIT $6`,
    [viewer.id, viewer.locale, cursor?.relevance, cursor?.memberCount, cursor?.id, limit + 1],
  );
  return createPage(rows, limit, getCommunityCursor);
}

/** Returns the communities in the order of `communityIds`. */
function listCommunitiesByIds(
  db: Queryable,
  viewer: Viewer,
  communityIds: string[],
): Promise<Community[]> {
  return queryRows(
    db,
    `SELECT ${COMMUNITY_COLUMNS}
       FROM unnest((SELECT $3::uuid[])) WITH ORDINALITY AS requested (id, rank)
       JOIN visible_communities($1) AS communities USING (id)
      ORDER BY requested.rank`,
    [viewer.id, viewer.locale, communityIds],
  );
}

/** Returns an exact name, then matching names, then matching descriptions, each by member count. */
export async function searchCommunities(
  db: Queryable,
  viewer: Viewer,
  { query, cursor, limit }: CommunitySearch,
): Promise<Page<Community>> {
  const tsQuery = await createNameTsQuery(db, query);
  if (!tsQuery) return createLastPage([]);

  // Not prepared: the best plan depends on how common the words are.
  const { rows: matches } = await db.query<CommunityCursor>(
    `SELECT relevance, member_count AS "memberCount", id
       FROM visible_communities($1),
            LATERAL (SELECT CASE
              WHEN normalized_name = normalize_search_text($2) THEN 2
              WHEN name_prefixes @@ $3::tsquery THEN 1
              ELSE 0
            END) AS matches (relevance)
      WHERE search_terms @@ $3::tsquery
        AND ($4::int IS NULL OR (relevance, member_count, id) < ($4, $5, $6))
      ORDER BY relevance DESC, member_count DESC, id DESC
      LIMIT $7`,
    [viewer.id, query, tsQuery, cursor?.relevance, cursor?.memberCount, cursor?.id, limit + 1],
  );
  const { items, nextCursor } = createPage(matches, limit, getCommunityCursor);
  const communityIds = items.map(({ id }) => id);
  return { items: await listCommunitiesByIds(db, viewer, communityIds), nextCursor };
}

export async function listJoinedCommunities(
  db: Queryable,
  viewer: Viewer,
  { cursor, limit }: PageRequest<TimeCursor>,
): Promise<Page<Community>> {
  const rows = await queryRows<Community & TimeCursor>(
    db,
    `SELECT ${COMMUNITY_COLUMNS}, joined_at AS time
       FROM memberships JOIN visible_communities($1) AS communities ON communities.id = community_id
      WHERE user_id = $1 AND (joined_at, community_id) < ($3, $4)
      ORDER BY joined_at DESC, community_id DESC
      LIMIT $5`,
    [viewer.id, viewer.locale, cursor?.time ?? 'infinity', cursor?.id, limit + 1],
  );
  return createPage(rows, limit, ({ time, id }) => ({ time, id }));
}
