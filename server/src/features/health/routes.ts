import { Router } from 'express';
import { z } from 'zod';

import { PUBLIC_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';

export const healthRouter = Router();

healthRouter.get(
  '/health',
  defineOperation(
    {
      summary: 'Check that the server and its database answer',
      access: PUBLIC_ACCESS,
      request: {},
      response: z.object({ isReady: z.boolean() }),
    },
    async (_context, { db }) => {
      await db.query('SELECT 1');
      return { isReady: true };
    },
  ),
);
