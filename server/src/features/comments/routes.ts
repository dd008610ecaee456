import { Router } from 'express';
import { z } from 'zod';

import { MEMBER_ACCESS, PUBLIC_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import {
  createPageQuerySchema,
  createPageSchema,
  timeCursorSchema,
} from '../../http/pagination.ts';
import { idParamsSchema, idSchema } from '../../http/schemas.ts';
import { runWithUserLock } from '../sync/service.ts';
import { listReplies, listThreads } from './queries.ts';
import { commentSchema, engagementSchema, newCommentSchema, threadSchema } from './schemas.ts';
import { createComment, deleteOwnComment, requireEngagement } from './service.ts';

const pageQuerySchema = createPageQuerySchema(timeCursorSchema);

export const commentRouter = Router();

commentRouter.get(
  '/contents/:id/engagement',
  defineOperation(
    {
      summary: 'Get the like and comment counts of any content',
      access: PUBLIC_ACCESS,
      request: { params: idParamsSchema },
      response: engagementSchema,
    },
    ({ params, viewer }, { db }) => requireEngagement(db, viewer.id, params.id),
  ),
);

commentRouter.get(
  '/contents/:id/comments',
  defineOperation(
    {
      summary: 'List comment threads, newest first, each with its first replies',
      access: PUBLIC_ACCESS,
      request: { params: idParamsSchema, query: pageQuerySchema },
      response: createPageSchema(threadSchema),
    },
    async ({ params, query, viewer }, { db }) => {
      await requireEngagement(db, viewer.id, params.id);
      return listThreads(db, viewer.id, params.id, query);
    },
  ),
);

commentRouter.get(
  '/contents/:id/comments/:threadId/replies',
  defineOperation(
    {
      summary: 'List the replies of a thread, oldest first',
      access: PUBLIC_ACCESS,
      request: { params: idParamsSchema.extend({ threadId: idSchema }), query: pageQuerySchema },
      response: createPageSchema(commentSchema),
    },
    async ({ params, query, viewer }, { db }) => {
      await requireEngagement(db, viewer.id, params.id);
      return listReplies(db, viewer.id, { parentId: params.id, id: params.threadId }, query);
    },
  ),
);

commentRouter.put(
  '/comments/:id',
  defineOperation(
    {
      summary: 'Post a comment or a reply under a client-generated id',
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema, body: newCommentSchema },
      response: commentSchema,
      errors: {
        403: ['banned_from_community'],
        404: ['reply_target_not_found'],
        409: ['content_not_published'],
      },
    },
    ({ params, body, user, viewer }, { db }) =>
      runWithUserLock(db, user.id, (transaction) =>
        createComment(
          transaction,
          { id: user.id, locale: viewer.locale },
          { ...body, id: params.id },
        ),
      ),
  ),
);

commentRouter.delete(
  '/comments/:id',
  defineOperation(
    {
      summary: "Delete one of the signed-in user's comments",
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema },
      response: z.void(),
    },
    ({ params, user }, { db }) =>
      runWithUserLock(db, user.id, (transaction) =>
        deleteOwnComment(transaction, user.id, params.id),
      ),
  ),
);
