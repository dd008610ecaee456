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
import { runWithUserLock } from '../sync/service.ts';
import { listCommunities, listJoinedCommunities, searchCommunities } from './queries.ts';
import {
  communityChangesSchema,
  communityFieldsSchema,
  communitySchema,
  communitySearchSchema,
} from './schemas.ts';
import { createCommunity, editCommunity, requireCommunity, requireOwnership } from './service.ts';
import { deleteCommunity } from './writeQueries.ts';

const SAVE_OPERATION = {
  access: MEMBER_ACCESS,
  response: communitySchema,
  errors: { 400: ['cover_not_found'], 409: ['community_name_taken'] },
};

export const communityRouter = Router();

communityRouter.get(
  '/communities',
  defineOperation(
    {
      summary: "Search communities, or browse them with the viewer's language first",
      access: PUBLIC_ACCESS,
      request: { query: communitySearchSchema },
      response: createPageSchema(communitySchema),
    },
    ({ query: search, viewer }, { db }) =>
      search.query === ''
        ? listCommunities(db, viewer, search)
        : searchCommunities(db, viewer, search),
  ),
);

communityRouter.get(
  '/me/communities',
  defineOperation(
    {
      summary: "List the signed-in user's communities, the last joined first",
      access: MEMBER_ACCESS,
      request: { query: createPageQuerySchema(timeCursorSchema) },
      response: createPageSchema(communitySchema),
    },
    ({ query, viewer }, { db }) => listJoinedCommunities(db, viewer, query),
  ),
);

communityRouter.get(
  '/communities/:id',
  defineOperation(
    {
      summary: 'Get a community',
      access: PUBLIC_ACCESS,
      request: { params: idParamsSchema },
      response: communitySchema,
    },
    ({ params, viewer }, { db }) => requireCommunity(db, viewer, params.id),
  ),
);

communityRouter.put(
  '/communities/:id',
  defineOperation(
    {
      ...SAVE_OPERATION,
      summary: 'Create a community under a client-generated id',
      request: { params: idParamsSchema, body: communityFieldsSchema },
    },
    ({ params, body, user, viewer }, { db }) =>
      runWithUserLock(db, user.id, async (transaction) => {
        const owner = { communityId: params.id, userId: user.id };
        await createCommunity(transaction, owner, body, viewer.locale);
        return requireCommunity(transaction, viewer, params.id);
      }),
  ),
);

communityRouter.patch(
  '/communities/:id',
  defineOperation(
    {
      ...SAVE_OPERATION,
      summary: 'Edit an own community',
      request: { params: idParamsSchema, body: communityChangesSchema },
    },
    ({ params, body, user, viewer }, { db }) =>
      runWithUserLock(db, user.id, async (transaction) => {
        await editCommunity(transaction, { communityId: params.id, userId: user.id }, body);
        return requireCommunity(transaction, viewer, params.id);
      }),
  ),
);

communityRouter.delete(
  '/communities/:id',
  defineOperation(
    {
      summary: 'Delete an own community with its posts and their comments',
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema },
      response: z.void(),
    },
    ({ params, user }, { db }) =>
      runWithUserLock(db, user.id, async (transaction) => {
        await requireOwnership(transaction, { communityId: params.id, userId: user.id });
        await deleteCommunity(transaction, params.id);
      }),
  ),
);
