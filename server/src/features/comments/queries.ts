import { executeStatement, queryOptionalRow, queryRows, type Queryable } from '../../db/query.ts';
import { createPage, type Page, type PageRequest, type TimeCursor } from '../../http/pagination.ts';
import { CONTENT_COLUMNS } from '../contents/queries.ts';
import type { Comment, Engagement, NewComment, Thread } from './schemas.ts';

const PREVIEW_REPLY_COUNT = 3;

/** Selects the fields of `commentSchema` for the comments that viewer $1 may see. */
const SELECT_COMMENTS = `
  SELECT contents.id,
         authors.id AS "userId",
         authors.summary AS author,
         contents.like_count AS "likeCount",
         EXISTS (SELECT FROM likes WHERE content_id = contents.id AND user_id = $1) AS "isLiked",
         contents.hidden_at IS NOT NULL AS "isHidden",
         comments.created_at AS "createdAt",
         comments.body,
         comments.parent_id AS "parentId",
         comments.reply_to_id AS "replyToId",
         parents.type AS "parentType",
         CASE WHEN contents.hidden_at IS NULL THEN 'visible' ELSE 'hidden' END AS status
    FROM comments
    JOIN visible_contents($1) AS contents ON contents.id = comments.id
    JOIN visible_contents($1) AS parents ON parents.id = comments.parent_id
    LEFT JOIN user_summaries AS authors ON authors.id = contents.user_id`;

function getTimeCursor({ id, createdAt }: { id: string; createdAt: string }): TimeCursor {
  return { time: createdAt, id };
}

export function findEngagement(
  db: Queryable,
  viewerId: string | null,
  contentId: string,
): Promise<Engagement | null> {
  return queryOptionalRow(
    db,
    `SELECT ${CONTENT_COLUMNS}, type, is_public AND hidden_at IS NULL AS "isPublished"
       FROM reachable_contents($1) AS contents
      WHERE id = $2`,
    [viewerId, contentId],
  );
}

export function findComment(
  db: Queryable,
  viewerId: string | null,
  commentId: string,
): Promise<Comment | null> {
  return queryOptionalRow(db, `${SELECT_COMMENTS} WHERE comments.id = $2`, [viewerId, commentId]);
}

/** Returns the first `PREVIEW_REPLY_COUNT + 1` replies of each thread, oldest first. */
function listPreviewReplies(
  db: Queryable,
  viewerId: string | null,
  threadIds: string[],
): Promise<Comment[]> {
  return queryRows(
    db,
    `SELECT replies.*
       FROM unnest((SELECT $2::uuid[])) AS threads (id), LATERAL (
         ${SELECT_COMMENTS}
          WHERE comments.reply_to_id = threads.id
          ORDER BY comments.created_at, comments.id
          LIMIT ${PREVIEW_REPLY_COUNT + 1}
       ) AS replies
      ORDER BY replies."createdAt", replies.id`,
    [viewerId, threadIds],
  );
}

/** Returns the threads that have at least one visible comment, newest first. */
export async function listThreads(
  db: Queryable,
  viewerId: string | null,
  parentId: string,
  { cursor, limit }: PageRequest<TimeCursor>,
): Promise<Page<Thread>> {
  const rows = await queryRows<Pick<Thread, 'id' | 'createdAt' | 'replyCount'>>(
    db,
    `SELECT threads.id, threads.created_at AS "createdAt", replies.count AS "replyCount"
       FROM comments AS threads, LATERAL (
         SELECT count(*) FROM comments JOIN visible_contents($1) USING (id) WHERE reply_to_id = threads.id
       ) AS replies
      WHERE threads.parent_id = $2 AND threads.reply_to_id IS NULL
        AND (threads.created_at, threads.id) < (coalesce($3::timestamptz, 'infinity'), $4::uuid)
        AND (replies.count > 0 OR (SELECT true FROM visible_contents($1) WHERE id = threads.id))
      ORDER BY threads.created_at DESC, threads.id DESC
      LIMIT $5`,
    [viewerId, parentId, cursor?.time, cursor?.id, limit + 1],
  );
  const threadIds = rows.map(({ id }) => id);
  const comments = await queryRows<Comment>(
    db,
    `${SELECT_COMMENTS} WHERE comments.id = ANY (ARRAY(SELECT unnest($2::uuid[])))`,
    [viewerId, threadIds],
  );
  const replies = await listPreviewReplies(db, viewerId, threadIds);

  const threads = rows.map((row) => {
    const threadReplies = replies.filter(({ replyToId }) => replyToId === row.id);
    return {
      ...row,
      comment: comments.find(({ id }) => id === row.id) ?? null,
      replies: createPage(threadReplies, PREVIEW_REPLY_COUNT, getTimeCursor),
    };
  });
  return createPage(threads, limit, getTimeCursor);
}

/** Returns the replies of a thread, oldest first. */
export async function listReplies(
  db: Queryable,
  viewerId: string | null,
  thread: { parentId: string; id: string },
  { cursor, limit }: PageRequest<TimeCursor>,
): Promise<Page<Comment>> {
  const rows = await queryRows<Comment>(
    db,
    `${SELECT_COMMENTS}
      WHERE comments.parent_id = $2 AND comments.reply_to_id = $3
        AND (comments.created_at, comments.id) > (coalesce($4::timestamptz, '-infinity'), $5::uuid)
      ORDER BY comments.created_at, comments.id
      LIMIT $6`,
    [viewerId, thread.parentId, thread.id, cursor?.time, cursor?.id, limit + 1],
  );
  return createPage(rows, limit, getTimeCursor);
}

export async function insertComment(db: Queryable, comment: NewComment): Promise<void> {
  await executeStatement(
    db,
    'INSERT INTO comments (id, parent_id, reply_to_id, body) VALUES ($1, $2, $3, $4)',
    [comment.id, comment.parentId, comment.replyToId, comment.body],
  );
}

export async function eraseCommentBody(db: Queryable, commentId: string): Promise<void> {
  await executeStatement(db, 'UPDATE comments SET body = NULL WHERE id = $1', [commentId]);
}
