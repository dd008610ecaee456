import { Router } from 'express';

import { PUBLIC_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { titleSummarySchema } from '../titles/schemas.ts';
import { browseTitles, getTitleFacets } from './queries.ts';
import { titleBrowseSchema, titleFacetsSchema } from './schemas.ts';

export const titleBrowseRouter = Router();

titleBrowseRouter.get(
  '/catalog/titles',
  defineOperation(
    {
      summary: 'List approved titles by collection, kind, genre, decade and country',
      access: PUBLIC_ACCESS,
      request: { query: titleBrowseSchema },
      response: createPageSchema(titleSummarySchema),
    },
    ({ query, viewer }, { db }) => browseTitles(db, viewer.locale, query),
  ),
);

titleBrowseRouter.get(
  '/catalog/facets',
  defineOperation(
    {
      summary: 'Get the kinds, genres, decades and countries that the catalog has',
      access: PUBLIC_ACCESS,
      request: {},
      response: titleFacetsSchema,
    },
    (_context, { db }) => getTitleFacets(db),
  ),
);
