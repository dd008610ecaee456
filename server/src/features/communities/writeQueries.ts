import { executeStatement, queryOptionalRow, queryRows, type Queryable } from '../../db/query.ts';
import type { Locale } from '../../locales.ts';
import type { Community, CommunityChanges, MembershipKey } from './schemas.ts';

type CommunityRecord = Pick<Community, 'id' | 'ownerId'>;

/** Every write to a community, its memberships, bans or posts takes this lock first. */
export function lockCommunity(db: Queryable, communityId: string): Promise<CommunityRecord | null> {
  return queryOptionalRow(
    db,
    'SELECT id, owner_id AS "ownerId" FROM communities WHERE id = $1 FOR NO KEY UPDATE',
    [communityId],
  );
}

/** Locks in id order, so that two such calls cannot deadlock. */
export function lockJoinedCommunities(db: Queryable, userId: string): Promise<CommunityRecord[]> {
  return queryRows(
    db,
    `SELECT id, owner_id AS "ownerId"
       FROM communities
      WHERE id IN (SELECT community_id FROM memberships WHERE user_id = $1)
      ORDER BY id
        FOR NO KEY UPDATE`,
    [userId],
  );
}

/** Changes nothing if `owner.communityId` is taken. */
export async function insertCommunity(
  db: Queryable,
  owner: MembershipKey,
  name: string,
  language: Locale,
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO communities (id, owner_id, name, language) VALUES ($1, $2, $3, $4)
     ON CONFLICT (id) DO NOTHING`,
    [owner.communityId, owner.userId, name, language],
  );
}

export async function updateCommunity(
  db: Queryable,
  communityId: string,
  { name, description, coverImageId }: CommunityChanges,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE communities
        SET name = coalesce($2, name),
            description = coalesce($3, description),
            cover_image_id = CASE WHEN $4 THEN $5 ELSE cover_image_id END
      WHERE id = $1`,
    [communityId, name, description, coverImageId !== undefined, coverImageId],
  );
}

export async function updateOwner(db: Queryable, newOwner: MembershipKey): Promise<void> {
  await executeStatement(db, 'UPDATE communities SET owner_id = $2 WHERE id = $1', [
    newOwner.communityId,
    newOwner.userId,
  ]);
}

export async function deleteCommunity(db: Queryable, communityId: string): Promise<void> {
  await executeStatement(db, 'DELETE FROM communities WHERE id = $1', [communityId]);
}
