import { Router } from 'express';
import { z } from 'zod';

import { MEMBER_ACCESS, PUBLIC_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import {
  createPageQuerySchema,
  createPageSchema,
  timeCursorSchema,
} from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { requireCommunity } from '../communities/service.ts';
import { runWithUserLock } from '../sync/service.ts';
import { listCommunityPosts, listJoinedPosts } from './queries.ts';
import { newPostSchema, postSchema } from './schemas.ts';
import { deletePost, requirePost, savePost } from './service.ts';

const pageQuerySchema = createPageQuerySchema(timeCursorSchema);

export const postRouter = Router();

postRouter.get(
  '/communities/:id/posts',
  defineOperation(
    {
      summary: "List a community's posts, newest first",
      access: PUBLIC_ACCESS,
      request: { params: idParamsSchema, query: pageQuerySchema },
      response: createPageSchema(postSchema),
    },
    async ({ params, query, viewer }, { db }) => {
      await requireCommunity(db, viewer, params.id);
      return listCommunityPosts(db, viewer, params.id, query);
    },
  ),
);

postRouter.get(
  '/me/community-posts',
  defineOperation(
    {
      summary: "List the posts of all the signed-in user's communities, newest first",
      access: MEMBER_ACCESS,
      request: { query: pageQuerySchema },
      response: createPageSchema(postSchema),
    },
    ({ query, viewer }, { db }) => listJoinedPosts(db, viewer, query),
  ),
);

postRouter.get(
  '/posts/:id',
  defineOperation(
    {
      summary: 'Get a post',
      access: PUBLIC_ACCESS,
      request: { params: idParamsSchema },
      response: postSchema,
    },
    ({ params, viewer }, { db }) => requirePost(db, viewer, params.id),
  ),
);

postRouter.put(
  '/posts/:id',
  defineOperation(
    {
      summary: 'Post in a community under a client-generated id',
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema, body: newPostSchema },
      response: postSchema,
      errors: { 403: ['membership_required'] },
    },
    ({ params, body, user, viewer }, { db }) =>
      runWithUserLock(db, user.id, (transaction) =>
        savePost(transaction, { ...viewer, id: user.id }, { ...body, id: params.id }),
      ),
  ),
);

postRouter.delete(
  '/posts/:id',
  defineOperation(
    {
      summary: 'Delete an own post, or any post of an own community',
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema },
      response: z.void(),
    },
    ({ params, user, viewer }, { db }) =>
      runWithUserLock(db, user.id, (transaction) =>
        deletePost(transaction, { ...viewer, id: user.id }, params.id),
      ),
  ),
);
