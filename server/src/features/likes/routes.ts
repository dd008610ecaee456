import { Router } from 'express';

import { MEMBER_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { engagementSchema } from '../comments/schemas.ts';
import { runWithUserLock } from '../sync/service.ts';
import { likeContent, unlikeContent } from './service.ts';

export const likeRouter = Router();

likeRouter.put(
  '/contents/:id/like',
  defineOperation(
    {
      summary: 'Like a review, article, video, list, post or comment',
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema },
      response: engagementSchema,
      errors: { 409: ['content_not_published'] },
    },
    ({ params, user }, { db }) =>
      runWithUserLock(db, user.id, (transaction) => likeContent(transaction, user.id, params.id)),
  ),
);

likeRouter.delete(
  '/contents/:id/like',
  defineOperation(
    {
      summary: 'Remove a like',
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema },
      response: engagementSchema,
    },
    ({ params, user }, { db }) =>
      runWithUserLock(db, user.id, (transaction) => unlikeContent(transaction, user.id, params.id)),
  ),
);
