import { Router } from 'express';

import { PUBLIC_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { requireFound } from '../../http/HttpError.ts';
import { createLastPage, createPageSchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { listSimilarTitles, listStarterTitles, listTitleCollections } from './discoveryQueries.ts';
import { findTitle } from './queries.ts';
import { titleCollectionSchema, titleSchema, titleSummarySchema } from './schemas.ts';
import { resolveTitleId } from './service.ts';

export const titleRouter = Router();

titleRouter.get(
  '/titles/:id',
  defineOperation(
    {
      summary: 'Get a title',
      access: PUBLIC_ACCESS,
      request: { params: idParamsSchema },
      response: titleSchema,
    },
    async ({ params, viewer }, { db }) =>
      requireFound(await findTitle(db, viewer, params.id), `titleId=${params.id}`),
  ),
);

titleRouter.get(
  '/titles/:id/similar',
  defineOperation(
    {
      summary: 'List titles that are similar to a title',
      access: PUBLIC_ACCESS,
      request: { params: idParamsSchema },
      response: createPageSchema(titleSummarySchema),
    },
    async ({ params, viewer }, { db }) => {
      const titleId = await resolveTitleId(db, params.id);
      return createLastPage(await listSimilarTitles(db, titleId, viewer.locale));
    },
  ),
);

titleRouter.get(
  '/title-collections',
  defineOperation(
    {
      summary: 'List the poster carousels',
      access: PUBLIC_ACCESS,
      request: {},
      response: createPageSchema(titleCollectionSchema),
    },
    async ({ viewer }, { db }) => createLastPage(await listTitleCollections(db, viewer.locale)),
  ),
);

titleRouter.get(
  '/starter-titles',
  defineOperation(
    {
      summary: 'List varied popular titles for a new user to rate',
      access: PUBLIC_ACCESS,
      request: {},
      response: createPageSchema(titleSummarySchema),
    },
    async ({ viewer }, { db }) => createLastPage(await listStarterTitles(db, viewer.locale)),
  ),
);
