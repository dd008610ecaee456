import { Router } from 'express';

import { PUBLIC_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { trendsQuerySchema, trendsSchema } from './schemas.ts';
import { getTrends } from './service.ts';

export const trendRouter = Router();

trendRouter.get(
  '/trends',
  defineOperation(
    {
      summary: "Get one week's recap for the viewer's locale, by default the latest",
      access: PUBLIC_ACCESS,
      request: { query: trendsQuerySchema },
      response: trendsSchema,
    },
    ({ query, viewer }, { db }) => getTrends(db, viewer.locale, query.weekOf),
  ),
);
