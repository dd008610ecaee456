import { Router } from 'express';

import { PUBLIC_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { searchQuerySchema, searchResultsSchema } from './schemas.ts';
import { searchAllTypes } from './service.ts';

export const searchRouter = Router();

searchRouter.get(
  '/search',
  defineOperation(
    {
      summary: "Get the best matches of each type; a cursor continues on that type's own route",
      access: PUBLIC_ACCESS,
      request: { query: searchQuerySchema },
      response: searchResultsSchema,
    },
    ({ query: { query }, viewer }, { db }) => searchAllTypes(db, viewer, query),
  ),
);
