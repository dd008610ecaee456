import {
  executeStatement,
  queryOptionalRow,
  querySingleRow,
  type Queryable,
} from '../../db/query.ts';
import type { Locale } from '../../locales.ts';
import type { CurrentUser, UserChanges } from './schemas.ts';

export interface NewUser {
  email: string;
  handle: string;
  displayName: string;
  locale: Locale;
}

export async function insertUser(db: Queryable, user: NewUser): Promise<string> {
  const row = await querySingleRow<{ id: string }>(
    db,
    'INSERT INTO users (email, handle, display_name, locale) VALUES ($1, $2, $3, $4) RETURNING id',
    [user.email, user.handle, user.displayName, user.locale],
  );
  return row.id;
}

export function findUserByEmail(
  db: Queryable,
  email: string,
): Promise<{ id: string; isSuspended: boolean } | null> {
  return queryOptionalRow(
    db,
    'SELECT id, suspended_at IS NOT NULL AS "isSuspended" FROM users WHERE email = $1',
    [email],
  );
}

export function findVisibleUser(
  db: Queryable,
  viewerId: string | null,
  userId: string,
): Promise<{ id: string } | null> {
  return queryOptionalRow(db, 'SELECT id FROM visible_users($1) WHERE id = $2', [viewerId, userId]);
}

export function getCurrentUser(db: Queryable, userId: string): Promise<CurrentUser> {
  return querySingleRow(
    db,
    `SELECT id, email, handle, bio, city, locale, role,
            display_name AS "displayName",
            get_image_url(avatar_image_id) AS "avatarUrl",
            is_onboarded AS "isOnboarded",
            created_at AS "createdAt",
            (SELECT id FROM lists WHERE user_id = $1 AND template = 'watched') AS "watchedListId",
            (SELECT id FROM lists WHERE user_id = $1 AND template = 'want') AS "watchlistId"
       FROM users
      WHERE id = $1`,
    [userId],
  );
}

export async function updateUser(
  db: Queryable,
  userId: string,
  changes: UserChanges,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE users
        SET handle = coalesce($2, handle),
            display_name = coalesce($3, display_name),
            locale = coalesce($4, locale),
            is_onboarded = coalesce($5, is_onboarded),
            bio = coalesce($6, bio),
            city = CASE WHEN $7 THEN nullif($8, '') ELSE city END,
            avatar_image_id = CASE WHEN $9 THEN $10 ELSE avatar_image_id END
      WHERE id = $1`,
    [
      userId,
      changes.handle,
      changes.displayName,
      changes.locale,
      changes.isOnboarded,
      changes.bio,
      changes.city !== undefined,
      changes.city,
      changes.avatarImageId !== undefined,
      changes.avatarImageId,
    ],
  );
}

/** A user's own handle is available to that user. */
export async function isHandleAvailable(
  db: Queryable,
  handle: string,
  userId: string,
): Promise<boolean> {
  const holder = await queryOptionalRow(db, 'SELECT id FROM users WHERE handle = $1 AND id <> $2', [
    handle,
    userId,
  ]);
  return holder === null;
}
