import {
  executeStatement,
  queryOptionalRow,
  querySingleRow,
  type Queryable,
} from '../../db/query.ts';
import type { Locale } from '../../locales.ts';
import type { Preferences, PushToken } from './schemas.ts';

const DEFAULT_PREFERENCES: Preferences = {
  like: true,
  comment: true,
  reply: true,
  follow: true,
  communityPost: true,
};

export async function getPreferences(db: Queryable, userId: string): Promise<Preferences> {
  const { overrides } = await querySingleRow<{ overrides: Partial<Preferences> | null }>(
    db,
    'SELECT json_object_agg(type, is_enabled) AS overrides FROM notification_preferences WHERE user_id = $1',
    [userId],
  );
  return { ...DEFAULT_PREFERENCES, ...overrides };
}

export async function updatePreferences(
  db: Queryable,
  userId: string,
  changes: Partial<Preferences>,
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO notification_preferences (user_id, type, is_enabled)
     SELECT $1, key, value::boolean FROM json_each_text($2)
         ON CONFLICT (user_id, type) DO UPDATE SET is_enabled = excluded.is_enabled`,
    [userId, JSON.stringify(changes)],
  );
}

/** Replaces the session's token, and takes the token from any session that had it before. */
export async function savePushToken(
  db: Queryable,
  sessionId: string,
  { token, platform }: PushToken,
): Promise<void> {
  await executeStatement(db, 'DELETE FROM push_tokens WHERE session_id = $1', [sessionId]);
  await executeStatement(
    db,
    `INSERT INTO push_tokens (token, platform, session_id) SELECT $1, $2, id FROM sessions WHERE id = $3
         ON CONFLICT (token) DO UPDATE SET platform = $2, session_id = $3`,
    [token, platform, sessionId],
  );
}

export function findPushTarget(
  db: Queryable,
  sessionId: string,
): Promise<(PushToken & { userId: string; locale: Locale }) | null> {
  return queryOptionalRow(
    db,
    `SELECT token, platform, users.id AS "userId", users.locale
       FROM push_tokens
       JOIN sessions ON sessions.id = push_tokens.session_id
       JOIN visible_users(NULL) AS users ON users.id = sessions.user_id
      WHERE session_id = $1`,
    [sessionId],
  );
}

export async function deletePushToken(db: Queryable, token: string): Promise<void> {
  await executeStatement(db, 'DELETE FROM push_tokens WHERE token = $1', [token]);
}
