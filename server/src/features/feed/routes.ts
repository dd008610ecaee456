import { Router } from 'express';

import { MEMBER_ACCESS, PUBLIC_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { feedItemSchema, followingQuerySchema, forYouQuerySchema } from './schemas.ts';
import { getFollowingPage, getForYouPage } from './service.ts';

export const feedRouter = Router();

feedRouter.get(
  '/feed',
  defineOperation(
    {
      summary: 'List public content, ranked for the viewer',
      access: PUBLIC_ACCESS,
      request: { query: forYouQuerySchema },
      response: createPageSchema(feedItemSchema),
    },
    ({ query, viewer }, { db }) => getForYouPage(db, viewer, query),
  ),
);

feedRouter.get(
  '/feed/following',
  defineOperation(
    {
      summary: "List the content of the signed-in user's followees, newest first",
      access: MEMBER_ACCESS,
      request: { query: followingQuerySchema },
      response: createPageSchema(feedItemSchema),
    },
    ({ query, user, viewer }, { db }) => getFollowingPage(db, { ...viewer, id: user.id }, query),
  ),
);
