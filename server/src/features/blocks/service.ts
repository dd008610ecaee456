import type { Pool } from 'pg';

import type { Queryable } from '../../db/query.ts';
import { runInTransaction } from '../../db/transactions.ts';
import { HttpError } from '../../http/HttpError.ts';
import { deleteFollow } from '../follows/queries.ts';
import { hasBlockBetween, insertBlock, lockBlockUsers } from './queries.ts';
import type { BlockKey } from './schemas.ts';

/** Also ends the follows in both directions. Blocking again changes nothing. */
export async function blockUser(pool: Pool, key: BlockKey): Promise<void> {
  const { blockerId, blockedId } = key;
  if (blockerId === blockedId) {
    throw new HttpError(400, 'cannot_block_self', `userId=${blockedId} is the signed-in user`);
  }
  await runInTransaction(pool, async (transaction) => {
    const existingUserIds = await lockBlockUsers(transaction, key);
    if (!existingUserIds.includes(blockerId)) {
      throw new HttpError(401, 'unauthenticated', `userId=${blockerId} is deleted`);
    }
    if (!existingUserIds.includes(blockedId)) {
      throw new HttpError(404, 'not_found', `userId=${blockedId} does not exist`);
    }
    await insertBlock(transaction, key);
    await deleteFollow(transaction, { followerId: blockerId, followeeId: blockedId });
    await deleteFollow(transaction, { followerId: blockedId, followeeId: blockerId });
  });
}

/** Staff and community owners see across a block, so visibility alone does not stop their writes. */
export async function requireNoBlock(
  db: Queryable,
  userId: string,
  otherUserId: string | null | undefined,
): Promise<void> {
  if (otherUserId && (await hasBlockBetween(db, userId, otherUserId))) {
    throw new HttpError(403, 'forbidden', `userId=${userId} may not contact userId=${otherUserId}`);
  }
}
