import { randomBytes } from 'node:crypto';

import type { PoolClient } from 'pg';

import { isConstraintViolation, type Queryable } from '../../db/query.ts';
import { HttpError } from '../../http/HttpError.ts';
import { retainOwnImage } from '../images/queries.ts';
import { insertSystemLists } from '../lists/queries.ts';
import { getCurrentUser, insertUser, updateUser, type NewUser } from './queries.ts';
import type { CurrentUser, UserChanges } from './schemas.ts';

const HANDLE_SUFFIX_BYTES = 5;

/** The first handle is random: one derived from the email address would publish that address. */
export function generateHandle(): string {
  return `fan_${randomBytes(HANDLE_SUFFIX_BYTES).toString('hex')}`;
}

/** Creates a user with both system lists, and returns the user's id. */
export async function createAccount(transaction: PoolClient, user: NewUser): Promise<string> {
  const userId = await insertUser(transaction, user);
  await insertSystemLists(transaction, userId, user.locale);
  return userId;
}

export async function updateCurrentUser(
  db: Queryable,
  userId: string,
  changes: UserChanges,
): Promise<CurrentUser> {
  const { avatarImageId } = changes;
  if (avatarImageId && !(await retainOwnImage(db, userId, avatarImageId))) {
    throw new HttpError(
      400,
      'avatar_not_found',
      `avatarImageId=${avatarImageId} is not an own upload`,
    );
  }
  try {
    await updateUser(db, userId, changes);
  } catch (error) {
    if (!isConstraintViolation(error, 'users_handle_key')) throw error;
    throw new HttpError(409, 'handle_taken', `handle=${changes.handle} belongs to another user`);
  }
  return getCurrentUser(db, userId);
}
