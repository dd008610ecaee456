import { executeStatement, queryRows, type Queryable } from '../../db/query.ts';
import { createPage, type Page, type PageRequest, type TimeCursor } from '../../http/pagination.ts';
import { PROFILE_SUMMARY_COLUMNS } from '../profiles/queries.ts';
import type { ProfileSummary } from '../profiles/schemas.ts';

export interface Follow {
  followerId: string;
  followeeId: string;
}

/** Returns false if the follow already exists. */
export async function insertFollow(db: Queryable, follow: Follow): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    'INSERT INTO follows (follower_id, followee_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [follow.followerId, follow.followeeId],
  );
  return rowCount === 1;
}

export async function deleteFollow(db: Queryable, follow: Follow): Promise<void> {
  await executeStatement(db, 'DELETE FROM follows WHERE follower_id = $1 AND followee_id = $2', [
    follow.followerId,
    follow.followeeId,
  ]);
}

export async function listFolloweeIds(db: Queryable, userId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    'SELECT id FROM follows JOIN visible_users($1) ON id = followee_id WHERE follower_id = $1 ORDER BY id',
    [userId],
  );
  return rows.map((row) => row.id);
}

export async function listFollowers(
  db: Queryable,
  viewerId: string | null,
  userId: string,
  { cursor, limit }: PageRequest<TimeCursor>,
): Promise<Page<ProfileSummary>> {
  const rows = await queryRows<ProfileSummary & TimeCursor>(
    db,
    `SELECT ${PROFILE_SUMMARY_COLUMNS}, follows.created_at AS time
       FROM follows JOIN visible_users($1) AS users ON users.id = follower_id
      WHERE followee_id = $2 AND (follows.created_at, follower_id) < ($3, $4)
      ORDER BY follows.created_at DESC, follower_id DESC
      LIMIT $5`,
    [viewerId, userId, cursor?.time ?? 'infinity', cursor?.id, limit + 1],
  );
  return createPage(rows, limit, ({ time, id }) => ({ time, id }));
}

export async function listFollowees(
  db: Queryable,
  viewerId: string | null,
  userId: string,
  { cursor, limit }: PageRequest<TimeCursor>,
): Promise<Page<ProfileSummary>> {
  const rows = await queryRows<ProfileSummary & TimeCursor>(
    db,
    `SELECT ${PROFILE_SUMMARY_COLUMNS}, follows.created_at AS time
       FROM follows JOIN visible_users($1) AS users ON users.id = followee_id
      WHERE follower_id = $2 AND (follows.created_at, followee_id) < ($3, $4)
      ORDER BY follows.created_at DESC, followee_id DESC
      LIMIT $5`,
    [viewerId, userId, cursor?.time ?? 'infinity', cursor?.id, limit + 1],
  );
  return createPage(rows, limit, ({ time, id }) => ({ time, id }));
}
