import type { Queryable } from '../../db/query.ts';
import { HttpError, requireFound } from '../../http/HttpError.ts';
import {
  findVisibleContent,
  isContentDeleted,
  type ContentKey,
  type ContentRecord,
} from './queries.ts';

/**
 * Returns content that `key.userId` may edit. Throws a 410 if that user has deleted it, a 404 if
 * they cannot see it, and a 403 if it is another user's.
 */
export async function requireOwnContent(db: Queryable, key: ContentKey): Promise<ContentRecord> {
  const description = `${key.type}Id=${key.id}`;
  const visibleContent = await findVisibleContent(db, key.userId, key.id);
  if (!visibleContent && (await isContentDeleted(db, key))) {
    throw new HttpError(410, 'content_deleted', `${description} is deleted`);
  }

  const content = requireFound(
    visibleContent?.type === key.type ? visibleContent : null,
    description,
  );
  if (content.userId !== key.userId) {
    throw new HttpError(403, 'forbidden', `${description} belongs to another user`);
  }
  return content;
}
