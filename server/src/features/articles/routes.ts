import { Router } from 'express';

import { PUBLIC_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { listArticles } from './queries.ts';
import { getArticle } from './readService.ts';
import { articleQuerySchema, articleSchema, articleSummarySchema } from './schemas.ts';

export const articleRouter = Router();

articleRouter.get(
  '/articles',
  defineOperation(
    {
      summary: 'List published articles, newest first',
      access: PUBLIC_ACCESS,
      request: { query: articleQuerySchema },
      response: createPageSchema(articleSummarySchema),
    },
    ({ query, viewer }, { db }) => listArticles(db, viewer, query),
  ),
);

articleRouter.get(
  '/articles/:id',
  defineOperation(
    {
      summary: "Get a published article, or the signed-in user's unpublished one",
      access: PUBLIC_ACCESS,
      request: { params: idParamsSchema },
      response: articleSchema,
    },
    ({ params, viewer }, services) => getArticle(services, viewer, params.id),
  ),
);
