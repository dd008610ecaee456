import { executeStatement, queryRows, querySingleRow, type Queryable } from '../../db/query.ts';
import { PROFILE_SUMMARY_COLUMNS } from '../profiles/queries.ts';
import type { ProfileSummary } from '../profiles/schemas.ts';
import type { DiscoverySettings } from './schemas.ts';

export function getDiscoverySettings(db: Queryable, userId: string): Promise<DiscoverySettings> {
  return querySingleRow(
    db,
    `SELECT count(*) > 0 AS "isDiscoverable", count(phone_hash) > 0 AS "hasPhoneNumber"
       FROM discoverable_users
      WHERE user_id = $1`,
    [userId],
  );
}

/** An undefined `phoneHash` keeps the stored one. */
export async function upsertDiscoverableUser(
  db: Queryable,
  userId: string,
  { emailHash, phoneHash }: { emailHash: string; phoneHash: string | null | undefined },
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO discoverable_users AS stored (user_id, email_hash, phone_hash) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE
        SET email_hash = $2, phone_hash = CASE WHEN $4 THEN $3 ELSE stored.phone_hash END`,
    [userId, emailHash, phoneHash, phoneHash !== undefined],
  );
}

export async function deleteDiscoverableUser(db: Queryable, userId: string): Promise<void> {
  await executeStatement(db, 'DELETE FROM discoverable_users WHERE user_id = $1', [userId]);
}

/** Ordered by handle, so that the order does not tell which hash matched which user. */
export function listMatchingProfiles(
  db: Queryable,
  viewerId: string,
  keyedHashes: string[],
): Promise<ProfileSummary[]> {
  return queryRows(
    db,
    `SELECT ${PROFILE_SUMMARY_COLUMNS}
       FROM discoverable_users JOIN visible_users($1) AS users ON users.id = user_id
      WHERE (email_hash = ANY ($2) OR phone_hash = ANY ($2)) AND users.id <> $1
      ORDER BY users.handle`,
    [viewerId, keyedHashes],
  );
}
