import type { Queryable } from '../../db/query.ts';
import { HttpError } from '../../http/HttpError.ts';
import { findVisibleUser } from '../users/queries.ts';
import {
  deleteMembership,
  deleteUserMemberships,
  findSuccessor,
  hasBan,
  hasMembership,
  insertBan,
  insertMembership,
} from './memberQueries.ts';
import type { MembershipKey } from './schemas.ts';
import { requireCommunityLock, requireOwnership } from './service.ts';
import { deleteCommunity, lockJoinedCommunities, updateOwner } from './writeQueries.ts';

export async function requireNoBan(db: Queryable, key: MembershipKey): Promise<void> {
  if (await hasBan(db, key)) {
    throw new HttpError(
      403,
      'banned_from_community',
      `userId=${key.userId} is banned from communityId=${key.communityId}`,
    );
  }
}

export async function joinCommunity(db: Queryable, key: MembershipKey): Promise<void> {
  await requireCommunityLock(db, key.communityId);
  await requireNoBan(db, key);
  await insertMembership(db, key);
}

export async function leaveCommunity(db: Queryable, key: MembershipKey): Promise<void> {
  const { ownerId } = await requireCommunityLock(db, key.communityId);
  if (ownerId === key.userId) {
    throw new HttpError(
      409,
      'owner_cannot_leave',
      `userId=${key.userId} must first transfer communityId=${key.communityId}`,
    );
  }
  await deleteMembership(db, key);
}

/** Also bans a user who is not a member, so that leaving first does not evade the ban. */
export async function banUser(db: Queryable, owner: MembershipKey, userId: string): Promise<void> {
  await requireOwnership(db, owner);
  const key = { communityId: owner.communityId, userId };
  await leaveCommunity(db, key);
  await insertBan(db, key);
}

export async function transferCommunity(
  db: Queryable,
  owner: MembershipKey,
  newOwnerId: string,
): Promise<void> {
  await requireOwnership(db, owner);
  const newOwner = { communityId: owner.communityId, userId: newOwnerId };
  const isActiveUser = (await findVisibleUser(db, null, newOwnerId)) !== null;
  if (!isActiveUser || !(await hasMembership(db, newOwner))) {
    throw new HttpError(
      409,
      'new_owner_not_member',
      `userId=${newOwnerId} is not an active member`,
    );
  }
  await updateOwner(db, newOwner);
}

/**
 * Ends every membership of `userId`. Each community that they own passes to its longest-standing
 * member, or is deleted if it has none. Call it under `runWithUserLock` when deleting the account.
 */
export async function leaveAllCommunities(db: Queryable, userId: string): Promise<void> {
  const communities = await lockJoinedCommunities(db, userId);
  for (const { id } of communities.filter(({ ownerId }) => ownerId === userId)) {
    const successor = await findSuccessor(db, { communityId: id, userId });
    if (successor) await updateOwner(db, successor);
    else await deleteCommunity(db, id);
  }
  await deleteUserMemberships(db, userId);
}
