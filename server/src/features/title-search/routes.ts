import { Router } from 'express';

import { PUBLIC_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { titleSummarySchema } from '../titles/schemas.ts';
import { titleSearchSchema } from './schemas.ts';
import { searchTitles } from './service.ts';

export const titleSearchRouter = Router();

titleSearchRouter.get(
  '/titles',
  defineOperation(
    {
      summary: 'Search titles by any of their names',
      access: PUBLIC_ACCESS,
      request: { query: titleSearchSchema },
      response: createPageSchema(titleSummarySchema),
    },
    ({ query, viewer }, { db }) => searchTitles(db, viewer, query),
  ),
);
