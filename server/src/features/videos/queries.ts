import { executeStatement, queryOptionalRow, queryRows, type Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import { createPage, type Page, type TimeCursor } from '../../http/pagination.ts';
import { CONTENT_COLUMNS, LINKED_TITLES_COLUMN, REQUESTED_CONTENTS } from '../contents/queries.ts';
import type { Video, VideoQuery } from './schemas.ts';

export const MEDIA_URL_COLUMNS = `
  CASE WHEN videos.status = 'ready' THEN '/videos/' || videos.id || '/video.mp4' END AS "mediaUrl",
  CASE WHEN videos.status = 'ready' THEN '/videos/' || videos.id || '/thumbnail.webp' END AS "thumbUrl"`;

/** Selects `videoSchema` from `contents` and `videos`, for the viewer in $1 and the locale in $2. */
export const VIDEO_COLUMNS = `
  ${CONTENT_COLUMNS},
  ${LINKED_TITLES_COLUMN},
  ${MEDIA_URL_COLUMNS},
  ARRAY(SELECT title_id FROM content_titles WHERE content_id = contents.id ORDER BY position) AS "titleIds",
  CASE WHEN contents.hidden_at IS NULL THEN videos.status ELSE 'hidden' END AS status,
  videos.caption,
  videos.failure_reason AS "failureReason",
  videos.duration_seconds AS "durationSec",
  videos.aspect_ratio AS "aspectRatio",
  videos.dominant_color AS "dominantColor"`;

function getVideoCursor({ publishedAt, createdAt, id }: Video): TimeCursor {
  return { time: publishedAt ?? createdAt, id };
}

export function findVideo(db: Queryable, viewer: Viewer, videoId: string): Promise<Video | null> {
  return queryOptionalRow(
    db,
    `SELECT ${VIDEO_COLUMNS}
       FROM visible_contents($1) AS contents JOIN videos USING (id)
      WHERE contents.id = $3`,
    [viewer.id, viewer.locale, videoId],
  );
}

/** Returns the videos in the order of `videoIds`, without those that feeds may not list. */
function listVideosByIds(db: Queryable, viewer: Viewer, videoIds: string[]): Promise<Video[]> {
  return queryRows(
    db,
    `SELECT ${VIDEO_COLUMNS}
       FROM ${REQUESTED_CONTENTS} JOIN videos USING (id)
      ORDER BY requested.rank`,
    [viewer.id, viewer.locale, videoIds],
  );
}

export async function listPublishedVideos(
  db: Queryable,
  viewer: Viewer,
  { userId, titleId, cursor, limit }: VideoQuery,
): Promise<Page<Video>> {
  // Not a prepared statement, because the best index depends on which filters are set.
  const { rows } = await db.query<TimeCursor>(
    `SELECT id, published_at AS time
       FROM published_contents($1)
      WHERE type = 'video'
        AND ($2::uuid IS NULL OR user_id = $2)
        AND ($3::uuid IS NULL OR id = ANY (ARRAY(
              SELECT id FROM content_titles JOIN videos ON id = content_id
               WHERE title_id = resolve_title_id($3))))
        AND ($4::timestamptz IS NULL OR (published_at, id) < ($4, $5::uuid))
      ORDER BY published_at DESC, id DESC
      LIMIT $6`,
    [viewer.id, userId, titleId, cursor?.time, cursor?.id, limit + 1],
  );
  const page = createPage(rows, limit, (lastRow) => lastRow);
  const videoIds = page.items.map(({ id }) => id);
  return { ...page, items: await listVideosByIds(db, viewer, videoIds) };
}

/** Includes the viewer's unfinished, failed and hidden videos. */
export async function listOwnVideos(
  db: Queryable,
  viewer: Viewer,
  { titleId, cursor, limit }: VideoQuery,
): Promise<Page<Video>> {
  const rows = await queryRows<Video>(
    db,
    `SELECT ${VIDEO_COLUMNS}
       FROM visible_contents($1) AS contents JOIN videos USING (id)
      WHERE user_id = $1 AND type = 'video'
        AND ($3::uuid IS NULL
             OR resolve_title_id($3) IN (SELECT title_id FROM content_titles WHERE content_id = contents.id))
        AND (coalesce(published_at, created_at), contents.id) < ($4, $5)
      ORDER BY coalesce(published_at, created_at) DESC, contents.id DESC
      LIMIT $6`,
    [viewer.id, viewer.locale, titleId, cursor?.time ?? 'infinity', cursor?.id, limit + 1],
  );
  return createPage(rows, limit, getVideoCursor);
}

/** Returns null unless the video has playable files. */
export function findMediaVisibility(
  db: Queryable,
  videoId: string,
): Promise<{ isPublic: boolean } | null> {
  return queryOptionalRow(
    db,
    `SELECT EXISTS (SELECT FROM published_contents(NULL) WHERE id = $1) AS "isPublic"
       FROM videos
      WHERE id = $1 AND status = 'ready'`,
    [videoId],
  );
}

export async function listUserVideoIds(db: Queryable, userId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    `SELECT id FROM contents WHERE user_id = $1 AND type = 'video'`,
    [userId],
  );
  return rows.map((row) => row.id);
}

export async function deleteVideoRow(db: Queryable, videoId: string): Promise<void> {
  await executeStatement(db, 'DELETE FROM videos WHERE id = $1', [videoId]);
}
