import { Router } from 'express';

import { MEMBER_ACCESS, PUBLIC_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { requireFound } from '../../http/HttpError.ts';
import { createLastPage, createPageSchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { editHeadersSchema } from '../sync/schemas.ts';
import { applyEdit } from '../sync/service.ts';
import { listPublicLists } from './publicListQueries.ts';
import { findList, listOwnLists } from './queries.ts';
import {
  listChangesSchema,
  listDetailSchema,
  listSchema,
  ownListsQuerySchema,
  publicListsQuerySchema,
} from './schemas.ts';
import { updateList } from './service.ts';

export const listRouter = Router();

listRouter.get(
  '/lists',
  defineOperation(
    {
      summary: "List the signed-in user's lists",
      access: MEMBER_ACCESS,
      request: { query: ownListsQuerySchema },
      response: createPageSchema(listSchema),
    },
    async ({ query, viewer }, { db }) =>
      createLastPage(await listOwnLists(db, viewer, query.titleId)),
  ),
);

listRouter.get(
  '/public-lists',
  defineOperation(
    {
      summary: 'List or search public lists, newest first; `userId` alone includes system lists',
      access: PUBLIC_ACCESS,
      request: { query: publicListsQuerySchema },
      response: createPageSchema(listSchema),
    },
    ({ query, viewer }, { db }) => listPublicLists(db, viewer, query),
  ),
);

listRouter.get(
  '/lists/:id',
  defineOperation(
    {
      summary: 'Get a list',
      access: PUBLIC_ACCESS,
      request: { params: idParamsSchema },
      response: listDetailSchema,
    },
    async ({ params, viewer }, { db }) =>
      requireFound(await findList(db, viewer, params.id), `listId=${params.id}`),
  ),
);

listRouter.patch(
  '/lists/:id',
  defineOperation(
    {
      summary: 'Change fields of a list',
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema, headers: editHeadersSchema, body: listChangesSchema },
      response: listSchema,
      errors: { 409: ['system_list_locked'] },
    },
    async ({ params, headers, body, user, viewer }, { db }) => {
      await applyEdit(db, user.id, headers, (transaction, edit) =>
        updateList(transaction, edit, params.id, body),
      );
      return requireFound(await findList(db, viewer, params.id), `listId=${params.id}`);
    },
  ),
);
