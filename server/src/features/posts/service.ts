import type { Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import { HttpError, requireFound } from '../../http/HttpError.ts';
import { hasMembership, listMemberIds } from '../communities/memberQueries.ts';
import {
  requireCommunity,
  requireCommunityLock,
  requireOwnership,
} from '../communities/service.ts';
import {
  insertContent,
  markContentDeleted,
  replaceLinkedTitles,
  setContentPublic,
  type ContentKey,
} from '../contents/queries.ts';
import { requireOwnContent } from '../contents/service.ts';
import { notifyCommunityPost } from '../notifications/notifyService.ts';
import { resolveTitleId } from '../titles/service.ts';
import { deletePostBody, listPostsByIds, upsertPostBody } from './queries.ts';
import type { NewPost, Post } from './schemas.ts';

type SignedInViewer = Viewer & { id: string };

export async function requirePost(db: Queryable, viewer: Viewer, postId: string): Promise<Post> {
  const [post] = await listPostsByIds(db, viewer, [postId]);
  return requireFound(post, `postId=${postId}`);
}

/**
 * Repeating a call with the same `post.id` replaces the body and the title and notifies nobody, so
 * a user who corrects the text after a lost response still has one post.
 */
export async function savePost(
  db: Queryable,
  author: SignedInViewer,
  post: NewPost,
): Promise<Post> {
  const { id, communityId } = post;
  const key: ContentKey = { id, type: 'post', userId: author.id };
  await requireCommunityLock(db, communityId);
  await requireCommunity(db, author, communityId);
  if (!(await hasMembership(db, { communityId, userId: author.id }))) {
    throw new HttpError(
      403,
      'membership_required',
      `userId=${author.id} is not a member of communityId=${communityId}`,
    );
  }

  const isNew = await insertContent(db, { ...key, communityId, language: author.locale });
  if (isNew) {
    await setContentPublic(db, id, true);
    await notifyCommunityPost(db, { ...key, communityId }, await listMemberIds(db, communityId));
  } else if ((await requireOwnContent(db, key)).communityId !== communityId) {
    throw new HttpError(400, 'invalid_request', `postId=${id} belongs to another community`);
  }

  await upsertPostBody(db, id, post.body);
  await replaceLinkedTitles(db, id, post.titleId ? [await resolveTitleId(db, post.titleId)] : []);
  return requirePost(db, author, id);
}

/** Allowed for the post's author and for the community's owner. */
export async function deletePost(
  db: Queryable,
  viewer: SignedInViewer,
  postId: string,
): Promise<void> {
  const { communityId, userId } = await requirePost(db, viewer, postId);
  if (userId === viewer.id) await requireCommunityLock(db, communityId);
  else await requireOwnership(db, { communityId, userId: viewer.id });

  await markContentDeleted(db, postId);
  await replaceLinkedTitles(db, postId, []);
  await deletePostBody(db, postId);
}
