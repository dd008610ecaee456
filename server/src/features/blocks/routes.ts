import { Router } from 'express';
import { z } from 'zod';

import { MEMBER_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import {
  createPageQuerySchema,
  createPageSchema,
  timeCursorSchema,
} from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { deleteBlock, listBlocks } from './queries.ts';
import { blockSchema } from './schemas.ts';
import { blockUser } from './service.ts';

export const blockRouter = Router();

blockRouter.put(
  '/users/:id/block',
  defineOperation(
    {
      summary: 'Block a user, ending follows in both directions',
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema },
      response: z.void(),
      errors: { 400: ['cannot_block_self'] },
    },
    ({ params, user }, { db }) => blockUser(db, { blockerId: user.id, blockedId: params.id }),
  ),
);

blockRouter.delete(
  '/users/:id/block',
  defineOperation(
    {
      summary: 'Unblock a user',
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema },
      response: z.void(),
    },
    ({ params, user }, { db }) => deleteBlock(db, { blockerId: user.id, blockedId: params.id }),
  ),
);

blockRouter.get(
  '/me/blocks',
  defineOperation(
    {
      summary: 'List whom the signed-in user has blocked, the latest first',
      access: MEMBER_ACCESS,
      request: { query: createPageQuerySchema(timeCursorSchema) },
      response: createPageSchema(blockSchema),
    },
    ({ query, user }, { db }) => listBlocks(db, user.id, query),
  ),
);
