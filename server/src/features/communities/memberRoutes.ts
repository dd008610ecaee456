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
import { userSummarySchema } from '../users/schemas.ts';
import { deleteBan, listBannedUsers, listMemberships } from './memberQueries.ts';
import { banUser, joinCommunity, leaveCommunity, transferCommunity } from './memberService.ts';
import { communitySchema, membershipSchema } from './schemas.ts';
import { requireCommunity, requireOwnership } from './service.ts';

const PAGE_REQUEST = { params: idParamsSchema, query: createPageQuerySchema(timeCursorSchema) };

const MEMBERSHIP_OPERATION = {
  access: MEMBER_ACCESS,
  request: { params: idParamsSchema },
  response: communitySchema,
};

const BAN_OPERATION = {
  access: MEMBER_ACCESS,
  request: { params: idParamsSchema.extend({ userId: idSchema }) },
  response: z.void(),
};

export const membershipRouter = Router();

membershipRouter.get(
  '/communities/:id/members',
  defineOperation(
    {
      summary: "List a community's members, the longest-standing first",
      access: PUBLIC_ACCESS,
      request: PAGE_REQUEST,
      response: createPageSchema(membershipSchema),
    },
    async ({ params, query, viewer }, { db }) => {
      await requireCommunity(db, viewer, params.id);
      return listMemberships(db, viewer.id, params.id, query);
    },
  ),
);

membershipRouter.put(
  '/communities/:id/membership',
  defineOperation(
    {
      ...MEMBERSHIP_OPERATION,
      summary: 'Join a community',
      errors: { 403: ['banned_from_community'] },
    },
    ({ params, user, viewer }, { db }) =>
      runWithUserLock(db, user.id, async (transaction) => {
        await joinCommunity(transaction, { communityId: params.id, userId: user.id });
        return requireCommunity(transaction, viewer, params.id);
      }),
  ),
);

membershipRouter.delete(
  '/communities/:id/membership',
  defineOperation(
    {
      ...MEMBERSHIP_OPERATION,
      summary: 'Leave a community',
      errors: { 409: ['owner_cannot_leave'] },
    },
    ({ params, user, viewer }, { db }) =>
      runWithUserLock(db, user.id, async (transaction) => {
        await leaveCommunity(transaction, { communityId: params.id, userId: user.id });
        return requireCommunity(transaction, viewer, params.id);
      }),
  ),
);

membershipRouter.put(
  '/communities/:id/owner',
  defineOperation(
    {
      summary: 'Transfer an own community to one of its members',
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema, body: z.object({ userId: idSchema }) },
      response: z.void(),
      errors: { 409: ['new_owner_not_member'] },
    },
    ({ params, body, user }, { db }) =>
      runWithUserLock(db, user.id, (transaction) =>
        transferCommunity(transaction, { communityId: params.id, userId: user.id }, body.userId),
      ),
  ),
);

membershipRouter.get(
  '/communities/:id/bans',
  defineOperation(
    {
      summary: 'List the users removed from an own community, the latest first',
      access: MEMBER_ACCESS,
      request: PAGE_REQUEST,
      response: createPageSchema(userSummarySchema),
    },
    async ({ params, query, user }, { db }) => {
      await requireOwnership(db, { communityId: params.id, userId: user.id });
      return listBannedUsers(db, params.id, query);
    },
  ),
);

membershipRouter.put(
  '/communities/:id/bans/:userId',
  defineOperation(
    {
      ...BAN_OPERATION,
      summary: 'Remove a user from an own community and prevent them from rejoining',
      errors: { 409: ['owner_cannot_leave'] },
    },
    ({ params, user }, { db }) =>
      runWithUserLock(db, user.id, (transaction) =>
        banUser(transaction, { communityId: params.id, userId: user.id }, params.userId),
      ),
  ),
);

membershipRouter.delete(
  '/communities/:id/bans/:userId',
  defineOperation(
    { ...BAN_OPERATION, summary: 'Let a removed user join an own community again' },
    ({ params, user }, { db }) =>
      runWithUserLock(db, user.id, async (transaction) => {
        await requireOwnership(transaction, { communityId: params.id, userId: user.id });
        await deleteBan(transaction, { communityId: params.id, userId: params.userId });
      }),
  ),
);
