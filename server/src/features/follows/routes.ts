import { Router } from 'express';
import { z } from 'zod';

import { MEMBER_ACCESS, PUBLIC_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import {
  createLastPage,
  createPageQuerySchema,
  createPageSchema,
  timeCursorSchema,
} from '../../http/pagination.ts';
import { idParamsSchema, idSchema } from '../../http/schemas.ts';
import { profileSummarySchema } from '../profiles/schemas.ts';
import { runWithUserLock } from '../sync/service.ts';
import { deleteFollow, listFolloweeIds, listFollowees, listFollowers } from './queries.ts';
import { followUser, requireVisibleUser } from './service.ts';

const FOLLOW_OPERATION = {
  access: MEMBER_ACCESS,
  request: { params: idParamsSchema },
  response: z.void(),
};

const FOLLOW_LIST_OPERATION = {
  access: PUBLIC_ACCESS,
  request: { params: idParamsSchema, query: createPageQuerySchema(timeCursorSchema) },
  response: createPageSchema(profileSummarySchema),
};

export const followRouter = Router();

followRouter.put(
  '/users/:id/follow',
  defineOperation(
    {
      ...FOLLOW_OPERATION,
      summary: 'Follow a user',
      errors: { 400: ['cannot_follow_self'], 409: ['follow_limit_reached'] },
    },
    ({ params, user }, { db }) =>
      runWithUserLock(db, user.id, (transaction) =>
        followUser(transaction, { followerId: user.id, followeeId: params.id }),
      ),
  ),
);

followRouter.delete(
  '/users/:id/follow',
  defineOperation({ ...FOLLOW_OPERATION, summary: 'Unfollow a user' }, ({ params, user }, { db }) =>
    deleteFollow(db, { followerId: user.id, followeeId: params.id }),
  ),
);

followRouter.get(
  '/users/:id/followers',
  defineOperation(
    { ...FOLLOW_LIST_OPERATION, summary: "List a user's followers, the latest first" },
    async ({ params, query, viewer }, { db }) => {
      await requireVisibleUser(db, viewer.id, params.id);
      return listFollowers(db, viewer.id, params.id, query);
    },
  ),
);

followRouter.get(
  '/users/:id/following',
  defineOperation(
    { ...FOLLOW_LIST_OPERATION, summary: 'List whom a user follows, the latest first' },
    async ({ params, query, viewer }, { db }) => {
      await requireVisibleUser(db, viewer.id, params.id);
      return listFollowees(db, viewer.id, params.id, query);
    },
  ),
);

followRouter.get(
  '/me/followee-ids',
  defineOperation(
    {
      summary: 'List the id of every user whom the signed-in user follows',
      access: MEMBER_ACCESS,
      request: {},
      response: createPageSchema(idSchema),
    },
    async ({ user }, { db }) => createLastPage(await listFolloweeIds(db, user.id)),
  ),
);
