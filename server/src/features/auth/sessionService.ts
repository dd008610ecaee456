import { randomBytes } from 'node:crypto';

import type { Queryable } from '../../db/query.ts';
import { computeSha256 } from '../../hashing.ts';
import type { SessionUser } from '../../http/access.ts';
import { findSessionUser, insertSession, renewSession } from './sessionQueries.ts';

const TOKEN_BYTES = 32;

/** Returns the bearer token of a new session. Only its hash is stored. */
export async function createSession(db: Queryable, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await insertSession(db, userId, computeSha256(token));
  return token;
}

/** Returns null if `token` is unknown, expired or revoked. */
export async function authenticateToken(db: Queryable, token: string): Promise<SessionUser | null> {
  const user = await findSessionUser(db, computeSha256(token));
  if (user?.needsRenewal) await renewSession(db, user.sessionId);
  return user;
}
