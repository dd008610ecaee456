import { Router } from 'express';

import { PUBLIC_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { createLastPage, createPageSchema } from '../../http/pagination.ts';
import { titleSummarySchema } from '../titles/schemas.ts';
import { nearMatchQuerySchema, titleSearchSchema } from './schemas.ts';
import { listNearMatches, searchTitles } from './service.ts';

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

titleSearchRouter.get(
  '/catalog/near-matches',
  defineOperation(
    {
      summary: 'List the titles that a user who is about to add one may mean',
      access: PUBLIC_ACCESS,
      request: { query: nearMatchQuerySchema },
      response: createPageSchema(titleSummarySchema),
    },
    async ({ query, viewer }, { db }) =>
      createLastPage(await listNearMatches(db, viewer, query.name)),
  ),
);
