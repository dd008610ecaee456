import { Router } from 'express';

import { PUBLIC_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { createLastPage, createPageSchema } from '../../http/pagination.ts';
import { citySchema, citySearchSchema } from './schemas.ts';
import { suggestCities } from './service.ts';

export const cityRouter = Router();

cityRouter.get(
  '/cities',
  defineOperation(
    {
      summary: 'Suggest cities by any of their names, the most populous first',
      access: PUBLIC_ACCESS,
      request: { query: citySearchSchema },
      response: createPageSchema(citySchema),
    },
    async ({ query, viewer }, { db }) =>
      createLastPage(await suggestCities(db, viewer.locale, query.query)),
  ),
);
