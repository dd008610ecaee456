import { executeStatement, queryOptionalRow, queryRows, type Queryable } from '../../db/query.ts';
import { createPage, type Page, type PageRequest, type TimeCursor } from '../../http/pagination.ts';
import type { Membership, MembershipKey } from './schemas.ts';

export async function hasMembership(db: Queryable, key: MembershipKey): Promise<boolean> {
  const row = await queryOptionalRow(
    db,
    'SELECT FROM memberships WHERE community_id = $1 AND user_id = $2',
    [key.communityId, key.userId],
  );
  return row !== null;
}

export async function insertMembership(db: Queryable, key: MembershipKey): Promise<void> {
  await executeStatement(
    db,
    'INSERT INTO memberships (community_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [key.communityId, key.userId],
  );
}

export async function deleteMembership(db: Queryable, key: MembershipKey): Promise<void> {
  await executeStatement(db, 'DELETE FROM memberships WHERE community_id = $1 AND user_id = $2', [
    key.communityId,
    key.userId,
  ]);
}

export async function deleteUserMemberships(db: Queryable, userId: string): Promise<void> {
  await executeStatement(db, 'DELETE FROM memberships WHERE user_id = $1', [userId]);
}

export async function listMemberIds(db: Queryable, communityId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    'SELECT user_id AS id FROM memberships WHERE community_id = $1',
    [communityId],
  );
  return rows.map((row) => row.id);
}

/** Returns the longest-standing member other than `owner`. Suspended members come last. */
export function findSuccessor(db: Queryable, owner: MembershipKey): Promise<MembershipKey | null> {
  return queryOptionalRow(
    db,
    `SELECT community_id AS "communityId", user_id AS "userId"
       FROM memberships JOIN users ON users.id = user_id
      WHERE community_id = $1 AND user_id <> $2 AND users.deleted_at IS NULL
      ORDER BY users.suspended_at IS NOT NULL, joined_at, user_id
      LIMIT 1`,
    [owner.communityId, owner.userId],
  );
}

/** The owner also sees blocked and suspended members, in order to remove them. */
export async function listMemberships(
  db: Queryable,
  viewerId: string | null,
  communityId: string,
  { cursor, limit }: PageRequest<TimeCursor>,
): Promise<Page<Membership>> {
  const rows = await queryRows<Membership>(
    db,
    `SELECT community_id AS "communityId",
            user_id AS "userId",
            joined_at AS "joinedAt",
            user_summaries.summary AS user,
            CASE WHEN user_id = owner_id THEN 'owner' ELSE 'member' END AS role
       FROM memberships
       JOIN communities ON communities.id = community_id
       JOIN user_summaries ON user_summaries.id = user_id
      WHERE community_id = $2 AND (joined_at, user_id) > ($3, $4)
        AND (owner_id = $1 OR (SELECT true FROM visible_users($1) WHERE id = user_id))
      ORDER BY joined_at, user_id
      LIMIT $5`,
    [viewerId, communityId, cursor?.time ?? '-infinity', cursor?.id, limit + 1],
  );
  return createPage(rows, limit, ({ joinedAt, userId }) => ({ time: joinedAt, id: userId }));
}

export async function hasBan(db: Queryable, key: MembershipKey): Promise<boolean> {
  const row = await queryOptionalRow(
    db,
    'SELECT FROM community_bans WHERE community_id = $1 AND user_id = $2',
    [key.communityId, key.userId],
  );
  return row !== null;
}

export async function insertBan(db: Queryable, key: MembershipKey): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO community_bans (community_id, user_id)
     SELECT $1, id FROM users WHERE id = $2
     ON CONFLICT DO NOTHING`,
    [key.communityId, key.userId],
  );
}

export async function deleteBan(db: Queryable, key: MembershipKey): Promise<void> {
  await executeStatement(
    db,
    'DELETE FROM community_bans WHERE community_id = $1 AND user_id = $2',
    [key.communityId, key.userId],
  );
}

export async function listBannedUsers(
  db: Queryable,
  communityId: string,
  { cursor, limit }: PageRequest<TimeCursor>,
): Promise<Page<Membership['user']>> {
  const rows = await queryRows<TimeCursor & { summary: Membership['user'] }>(
    db,
    `SELECT id, summary, created_at AS time
       FROM community_bans JOIN user_summaries ON id = user_id
      WHERE community_id = $1 AND (created_at, id) < ($2, $3)
      ORDER BY created_at DESC, id DESC
      LIMIT $4`,
    [communityId, cursor?.time ?? 'infinity', cursor?.id, limit + 1],
  );
  const page = createPage(rows, limit, ({ time, id }) => ({ time, id }));
  return { ...page, items: page.items.map((row) => row.summary) };
}
