import type { PoolClient } from 'pg';

import type { Queryable } from '../../db/query.ts';
import { HttpError, requireFound } from '../../http/HttpError.ts';
import { requireNoBlock } from '../blocks/service.ts';
import { notifyFollow } from '../notifications/notifyService.ts';
import { findVisibleUser } from '../users/queries.ts';
import { insertFollow, listFolloweeIds, type Follow } from './queries.ts';

/** Bounds the list of followee ids, which the app holds in full. */
const MAX_FOLLOWEE_COUNT = 5000;

export async function requireVisibleUser(
  db: Queryable,
  viewerId: string | null,
  userId: string,
): Promise<void> {
  requireFound(await findVisibleUser(db, viewerId, userId), `userId=${userId}`);
}

/** Requires the follower's lock. Following again changes nothing. */
export async function followUser(transaction: PoolClient, follow: Follow): Promise<void> {
  const { followerId, followeeId } = follow;
  if (followerId === followeeId) {
    throw new HttpError(400, 'cannot_follow_self', `userId=${followeeId} is the signed-in user`);
  }
  await requireVisibleUser(transaction, followerId, followeeId);
  await requireNoBlock(transaction, followerId, followeeId);
  if (!(await insertFollow(transaction, follow))) return;

  const followeeIds = await listFolloweeIds(transaction, followerId);
  if (followeeIds.length > MAX_FOLLOWEE_COUNT) {
    const detail = `followerId=${followerId} has reached MAX_FOLLOWEE_COUNT=${MAX_FOLLOWEE_COUNT}`;
    throw new HttpError(409, 'follow_limit_reached', detail);
  }
  await notifyFollow(transaction, follow);
}
