import { Router } from 'express';

import type { Queryable } from '../../db/query.ts';
import { MEMBER_ACCESS, PUBLIC_ACCESS, type Viewer } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { requireFound } from '../../http/HttpError.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getTitleState } from '../ratings/queries.ts';
import { titleStateSchema } from '../ratings/schemas.ts';
import { editHeadersSchema } from '../sync/schemas.ts';
import { applyEdit } from '../sync/service.ts';
import { runWithTitleId } from '../titles/runWithTitleId.ts';
import { findOwnItem, listItems } from './itemQueries.ts';
import { findListRecord } from './queries.ts';
import {
  itemPageQuerySchema,
  listItemChangesSchema,
  listItemParamsSchema,
  listItemSchema,
} from './schemas.ts';
import { removeListItem, saveListItem } from './service.ts';

const itemStateSchema = titleStateSchema
  .extend({ item: listItemSchema.nullable() })
  .meta({ id: 'ListItemState' });

async function getItemState(db: Queryable, viewer: Viewer, listId: string, titleId: string) {
  const item = await findOwnItem(db, listId, titleId, viewer);
  return { ...(await getTitleState(db, viewer, titleId)), item };
}

export const listItemRouter = Router();

listItemRouter.get(
  '/lists/:id/items',
  defineOperation(
    {
      summary: 'List the items of a list in order',
      access: PUBLIC_ACCESS,
      request: { params: idParamsSchema, query: itemPageQuerySchema },
      response: createPageSchema(listItemSchema),
    },
    async ({ params, query, viewer }, { db }) => {
      const page = await listItems(db, viewer, params.id, query);
      if (page.items.length === 0) {
        requireFound(await findListRecord(db, viewer.id, params.id), `listId=${params.id}`);
      }
      return page;
    },
  ),
);

listItemRouter.put(
  '/lists/:id/items/:titleId',
  defineOperation(
    {
      summary: 'Add a title to a list or change its fields; `item` is null if a later removal won',
      access: MEMBER_ACCESS,
      request: {
        params: listItemParamsSchema,
        headers: editHeadersSchema,
        body: listItemChangesSchema,
      },
      response: itemStateSchema,
      errors: { 409: ['list_item_limit_reached'] },
    },
    ({ params, headers, body, user, viewer }, { db }) =>
      runWithTitleId(db, params.titleId, async (titleId) => {
        await applyEdit(db, user.id, headers, (transaction, edit) =>
          saveListItem(transaction, edit, { listId: params.id, titleId }, body),
        );
        return getItemState(db, viewer, params.id, titleId);
      }),
  ),
);

listItemRouter.delete(
  '/lists/:id/items/:titleId',
  defineOperation(
    {
      summary: 'Remove a title from a list; `item` is set if a later addition won',
      access: MEMBER_ACCESS,
      request: { params: listItemParamsSchema, headers: editHeadersSchema },
      response: itemStateSchema,
      errors: { 409: ['review_requires_rating'] },
    },
    ({ params, headers, user, viewer }, { db }) =>
      runWithTitleId(db, params.titleId, async (titleId) => {
        await applyEdit(db, user.id, headers, (transaction, edit) =>
          removeListItem(transaction, edit, { listId: params.id, titleId }),
        );
        return getItemState(db, viewer, params.id, titleId);
      }),
  ),
);
