import { executeStatement, queryOptionalRow, queryRows, type Queryable } from '../../db/query.ts';
import { createPage, type Page, type PageRequest, type TimeCursor } from '../../http/pagination.ts';
import type { Block, BlockKey } from './schemas.ts';

/**
 * Locks both users in id order, which excludes a concurrent follow by either. Returns the ids of
 * those whose account exists.
 */
export async function lockBlockUsers(db: Queryable, key: BlockKey): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    'SELECT id FROM users WHERE id IN ($1, $2) AND deleted_at IS NULL ORDER BY id FOR NO KEY UPDATE',
    [key.blockerId, key.blockedId],
  );
  return rows.map((row) => row.id);
}

export async function insertBlock(db: Queryable, key: BlockKey): Promise<void> {
  await executeStatement(
    db,
    'INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [key.blockerId, key.blockedId],
  );
}

export async function deleteBlock(db: Queryable, key: BlockKey): Promise<void> {
  await executeStatement(db, 'DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [
    key.blockerId,
    key.blockedId,
  ]);
}

export async function hasBlockBetween(
  db: Queryable,
  userId: string,
  otherUserId: string,
): Promise<boolean> {
  const row = await queryOptionalRow(
    db,
    'SELECT FROM blocks WHERE (blocker_id, blocked_id) IN (($1, $2), ($2, $1))',
    [userId, otherUserId],
  );
  return row !== null;
}

export async function listBlocks(
  db: Queryable,
  blockerId: string,
  { cursor, limit }: PageRequest<TimeCursor>,
): Promise<Page<Block>> {
  const rows = await queryRows<Block>(
    db,
    `SELECT summary AS user, created_at AS "createdAt"
       FROM blocks JOIN user_summaries ON id = blocked_id
      WHERE blocker_id = $1 AND (created_at, blocked_id) < ($2, $3)
      ORDER BY created_at DESC, blocked_id DESC
      LIMIT $4`,
    [blockerId, cursor?.time ?? 'infinity', cursor?.id, limit + 1],
  );
  return createPage(rows, limit, ({ createdAt, user }) => ({ time: createdAt, id: user.id }));
}
