import { Router } from 'express';
import { z } from 'zod';

import { MEMBER_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { editHeadersSchema } from '../sync/schemas.ts';
import { applyEdit } from '../sync/service.ts';
import { listOrderedTitleIds } from './customListQueries.ts';
import {
  copyList,
  deleteList,
  getOwnCustomList,
  reorderList,
  saveList,
} from './customListService.ts';
import { listCopySchema, listOrderSchema, listSchema, newListSchema } from './schemas.ts';
import { requireOwnCustomList } from './service.ts';

export const customListRouter = Router();

customListRouter.put(
  '/lists/:id',
  defineOperation(
    {
      summary: 'Create a custom list under a client-generated id, or change the given fields',
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema, headers: editHeadersSchema, body: newListSchema },
      response: listSchema,
      errors: { 409: ['list_limit_reached', 'system_list_locked'] },
    },
    async ({ params, headers, body, user, viewer }, { db }) => {
      await applyEdit(db, user.id, headers, (transaction, edit) =>
        saveList(transaction, edit, { id: params.id, language: viewer.locale }, body),
      );
      return getOwnCustomList(db, user.id, viewer, params.id);
    },
  ),
);

customListRouter.delete(
  '/lists/:id',
  defineOperation(
    {
      summary: 'Delete a custom list; later edits of it answer 410',
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema, headers: editHeadersSchema },
      response: z.void(),
      errors: { 409: ['system_list_locked'] },
    },
    ({ params, headers, user }, { db }) =>
      applyEdit(db, user.id, headers, (transaction) => deleteList(transaction, user.id, params.id)),
  ),
);

customListRouter.put(
  '/lists/:id/order',
  defineOperation(
    {
      summary: 'Reorder a custom list, ignoring absent ids and appending unlisted items',
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema, headers: editHeadersSchema, body: listOrderSchema },
      response: listOrderSchema,
      errors: { 409: ['system_list_locked'] },
    },
    async ({ params, headers, body, user }, { db }) => {
      await applyEdit(db, user.id, headers, (transaction, edit) =>
        reorderList(transaction, edit, params.id, body.titleIds),
      );
      // A repeated idempotency key skips the check in `reorderList`.
      await requireOwnCustomList(db, user.id, params.id);
      return { titleIds: await listOrderedTitleIds(db, params.id) };
    },
  ),
);

customListRouter.post(
  '/lists/:id/copy',
  defineOperation(
    {
      summary: "Copy a list's template and titles to a new private list",
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema, body: listCopySchema },
      response: listSchema,
      errors: { 409: ['list_limit_reached', 'list_item_limit_reached', 'system_list_locked'] },
    },
    async ({ params, body, user, viewer }, { db }) => {
      await applyEdit(db, user.id, {}, (transaction, edit) =>
        copyList(transaction, edit, params.id, { ...body, language: viewer.locale }),
      );
      return getOwnCustomList(db, user.id, viewer, body.id);
    },
  ),
);
