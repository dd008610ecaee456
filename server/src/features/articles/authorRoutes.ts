import { Router } from 'express';
import { z } from 'zod';

import { MEMBER_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { editHeadersSchema } from '../sync/schemas.ts';
import { applyEdit, runWithUserLock } from '../sync/service.ts';
import { prepareBody } from './prepareBody.ts';
import { getArticle, getDraft, listDrafts } from './readService.ts';
import {
  articleSchema,
  draftChangesSchema,
  draftQuerySchema,
  draftSchema,
  draftSummarySchema,
  publicationSchema,
  savedDraftSchema,
} from './schemas.ts';
import { deleteArticle, publishArticle, saveDraft, unpublishArticle } from './writeService.ts';

export const articleAuthorRouter = Router();

articleAuthorRouter.get(
  '/me/articles',
  defineOperation(
    {
      summary: "List the working copies of the signed-in user's articles, last edited first",
      access: MEMBER_ACCESS,
      request: { query: draftQuerySchema },
      response: createPageSchema(draftSummarySchema),
    },
    ({ query, viewer }, services) => listDrafts(services, viewer, query),
  ),
);

articleAuthorRouter.get(
  '/articles/:id/draft',
  defineOperation(
    {
      summary: "Get the author's working copy of an article",
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema },
      response: draftSchema,
    },
    ({ params, viewer }, services) => getDraft(services, viewer, params.id),
  ),
);

articleAuthorRouter.put(
  '/articles/:id',
  defineOperation(
    {
      summary: "Save changed fields of an article's draft, creating the article if its id is new",
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema, headers: editHeadersSchema, body: draftChangesSchema },
      response: savedDraftSchema,
    },
    async ({ params, headers, body: { bodyHtml, ...fields }, user, viewer }, services) => {
      const { db } = services;
      const body = bodyHtml === undefined ? null : await prepareBody(db, user.id, bodyHtml);
      const target = { articleId: params.id, locale: viewer.locale };
      await applyEdit(db, user.id, headers, (transaction, edit) =>
        saveDraft(transaction, { ...edit, ...target }, fields, body),
      );
      const draft = await getDraft(services, viewer, params.id);
      return { ...draft, isBodySuperseded: body !== null && body.html !== draft.bodyHtml };
    },
  ),
);

articleAuthorRouter.post(
  '/articles/:id/publish',
  defineOperation(
    {
      summary: 'Publish the complete content of an article, creating it if its id is new',
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema, body: publicationSchema },
      response: articleSchema,
      errors: { 400: ['article_too_short', 'article_too_long'] },
    },
    async ({ params, body: { bodyHtml, ...fields }, user, viewer }, services) => {
      const body = await prepareBody(services.db, user.id, bodyHtml);
      const target = { articleId: params.id, locale: viewer.locale };
      await applyEdit(services.db, user.id, {}, (transaction, edit) =>
        publishArticle(transaction, { ...edit, ...target }, fields, body),
      );
      return getArticle(services, viewer, params.id);
    },
  ),
);

articleAuthorRouter.post(
  '/articles/:id/unpublish',
  defineOperation(
    {
      summary: 'Turn a published article back into a draft',
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema },
      response: draftSchema,
    },
    async ({ params, user, viewer }, services) => {
      await runWithUserLock(services.db, user.id, (transaction) =>
        unpublishArticle(transaction, user.id, params.id),
      );
      return getDraft(services, viewer, params.id);
    },
  ),
);

articleAuthorRouter.delete(
  '/articles/:id',
  defineOperation(
    {
      summary: 'Delete an article and its draft permanently',
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema, headers: editHeadersSchema },
      response: z.void(),
    },
    ({ params, headers, user, viewer }, { db }) =>
      applyEdit(db, user.id, headers, (transaction, edit) =>
        deleteArticle(transaction, { ...edit, articleId: params.id, locale: viewer.locale }),
      ),
  ),
);
