import { randomUUID } from 'node:crypto';

import { insertContent, setContentPublic } from '../../src/features/contents/queries.ts';
import { db } from './testServer.ts';

/** Creates only the row in `contents`, which is all that likes, comments and reports refer to. */
export async function createContent(
  author,
  { type = 'article', isPublic = true, communityId } = {},
) {
  const content = { id: randomUUID(), type, userId: author.id, language: 'en-US', communityId };
  await insertContent(db, content);
  await setContentPublic(db, content.id, isPublic);
  return content;
}

export function hideContent(content) {
  return db.query('UPDATE contents SET hidden_at = now() WHERE id = $1', [content.id]);
}

export function blockUser(blocker, blockedUser) {
  return db.query('INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2)', [
    blocker.id,
    blockedUser.id,
  ]);
}
