import { executeStatement, queryRows, type Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import { createPage, type Page, type PageRequest, type TimeCursor } from '../../http/pagination.ts';
import { CONTENT_COLUMNS } from '../contents/queries.ts';
import type { Post } from './schemas.ts';

/** Selects `postSchema` from `contents` and `posts`, for the viewer in $1 and the locale in $2. */
const POST_COLUMNS = `
  ${CONTENT_COLUMNS},
  posts.body,
  contents.community_id AS "communityId",
  CASE WHEN contents.hidden_at IS NULL THEN 'visible' ELSE 'hidden' END AS status,
  (SELECT json_build_object('id', id, 'name', name, 'ownerId', owner_id)
     FROM communities
    WHERE id = contents.community_id) AS community,
  (SELECT (SELECT summary FROM localized_titles($2) WHERE id = title_id)
     FROM content_titles
    WHERE content_id = contents.id) AS title`;

function getPostCursor({ publishedAt, id }: Post): TimeCursor {
  return { time: publishedAt, id };
}

/** Returns those of `postIds` that the viewer may open, in no particular order. */
export function listPostsByIds(db: Queryable, viewer: Viewer, postIds: string[]): Promise<Post[]> {
  return queryRows(
    db,
    `SELECT ${POST_COLUMNS}
       FROM visible_contents($1) AS contents JOIN posts USING (id)
      WHERE contents.id = ANY ($3)`,
    [viewer.id, viewer.locale, postIds],
  );
}

/** Includes the viewer's own hidden posts, so that they can see the notice and delete them. */
export async function listCommunityPosts(
  db: Queryable,
  viewer: Viewer,
  communityId: string,
  { cursor, limit }: PageRequest<TimeCursor>,
): Promise<Page<Post>> {
  const rows = await queryRows<Post>(
    db,
    `SELECT ${POST_COLUMNS}
       FROM visible_contents($1) AS contents JOIN posts USING (id)
      WHERE community_id = $3 AND type = 'post' AND (published_at, contents.id) < ($4, $5)
      ORDER BY published_at DESC, contents.id DESC
      LIMIT $6`,
    [viewer.id, viewer.locale, communityId, cursor?.time ?? 'infinity', cursor?.id, limit + 1],
  );
  return createPage(rows, limit, getPostCursor);
}

/** Merges one page from each of the viewer's communities. */
export async function listJoinedPosts(
  db: Queryable,
  viewer: Viewer,
  { cursor, limit }: PageRequest<TimeCursor>,
): Promise<Page<Post>> {
  const rows = await queryRows<Post>(
    db,
    `SELECT ${POST_COLUMNS}
       FROM memberships CROSS JOIN LATERAL (
         SELECT *
           FROM published_contents($1)
          WHERE community_id = memberships.community_id AND type = 'post'
            AND (published_at, id) < ($3, $4)
          ORDER BY published_at DESC, id DESC
          LIMIT $5
       ) AS contents
       JOIN posts USING (id)
      WHERE memberships.user_id = $1
        AND memberships.community_id IN (SELECT id FROM visible_communities(NULL))
      ORDER BY published_at DESC, contents.id DESC
      LIMIT $5`,
    [viewer.id, viewer.locale, cursor?.time ?? 'infinity', cursor?.id, limit + 1],
  );
  return createPage(rows, limit, getPostCursor);
}

export async function upsertPostBody(db: Queryable, postId: string, body: string): Promise<void> {
  await executeStatement(
    db,
    'INSERT INTO posts (id, body) VALUES ($1, $2) ON CONFLICT (id) DO UPDATE SET body = $2',
    [postId, body],
  );
}

export async function deletePostBody(db: Queryable, postId: string): Promise<void> {
  await executeStatement(db, 'DELETE FROM posts WHERE id = $1', [postId]);
}
