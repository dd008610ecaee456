import { isConstraintViolation, type Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import { HttpError, requireFound } from '../../http/HttpError.ts';
import type { Locale } from '../../locales.ts';
import { retainOwnImage } from '../images/queries.ts';
import { findCommunity } from './queries.ts';
import type { Community, CommunityChanges, CommunityFields, MembershipKey } from './schemas.ts';
import { insertCommunity, lockCommunity, updateCommunity } from './writeQueries.ts';

export async function requireCommunity(
  db: Queryable,
  viewer: Viewer,
  communityId: string,
): Promise<Community> {
  return requireFound(await findCommunity(db, viewer, communityId), `communityId=${communityId}`);
}

/** Locks the community until the transaction ends, or throws a 404. */
export async function requireCommunityLock(db: Queryable, communityId: string) {
  return requireFound(await lockCommunity(db, communityId), `communityId=${communityId}`);
}

/** Locks the community, and throws a 403 unless `key.userId` owns it. */
export async function requireOwnership(db: Queryable, key: MembershipKey): Promise<void> {
  const { ownerId } = await requireCommunityLock(db, key.communityId);
  if (ownerId !== key.userId) {
    throw new HttpError(403, 'forbidden', `communityId=${key.communityId} has another owner`);
  }
}

function rethrowNameConflict(error: unknown): never {
  if (isConstraintViolation(error, 'communities_name_key')) {
    throw new HttpError(409, 'community_name_taken', 'body.name belongs to another community');
  }
  throw error;
}

export async function editCommunity(
  db: Queryable,
  owner: MembershipKey,
  changes: CommunityChanges,
): Promise<void> {
  await requireOwnership(db, owner);
  const { coverImageId } = changes;
  if (coverImageId && !(await retainOwnImage(db, owner.userId, coverImageId))) {
    throw new HttpError(
      400,
      'cover_not_found',
      `coverImageId=${coverImageId} is not an own upload`,
    );
  }
  await updateCommunity(db, owner.communityId, changes).catch(rethrowNameConflict);
}

/** Repeating a call with the same `owner.communityId` edits the community that the first created. */
export async function createCommunity(
  db: Queryable,
  owner: MembershipKey,
  fields: CommunityFields,
  language: Locale,
): Promise<void> {
  await insertCommunity(db, owner, fields.name, language).catch(rethrowNameConflict);
  await editCommunity(db, owner, fields);
}
