import type { Queryable } from '../../db/query.ts';
import { HttpError } from '../../http/HttpError.ts';
import { requireNoBlock } from '../blocks/service.ts';
import type { Engagement } from '../comments/schemas.ts';
import { requireEngagement } from '../comments/service.ts';
import { notifyLike } from '../notifications/notifyService.ts';
import { deleteLike, insertLike } from './queries.ts';

export async function likeContent(
  db: Queryable,
  userId: string,
  contentId: string,
): Promise<Engagement> {
  const content = await requireEngagement(db, userId, contentId);
  if (!content.isPublished) {
    throw new HttpError(
      409,
      'content_not_published',
      `contentId=${contentId} is private or hidden`,
    );
  }
  await requireNoBlock(db, userId, content.author?.id);
  if (await insertLike(db, userId, contentId)) await notifyLike(db, userId, content);
  return requireEngagement(db, userId, contentId);
}

export async function unlikeContent(
  db: Queryable,
  userId: string,
  contentId: string,
): Promise<Engagement> {
  await deleteLike(db, userId, contentId);
  return requireEngagement(db, userId, contentId);
}
