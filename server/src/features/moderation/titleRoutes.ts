import { Router } from 'express';
import { z } from 'zod';

import { runInTransaction } from '../../db/transactions.ts';
import { STAFF_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import {
  createLastPage,
  createPageQuerySchema,
  createPageSchema,
  timeCursorSchema,
} from '../../http/pagination.ts';
import { idParamsSchema, idSchema } from '../../http/schemas.ts';
import { titleSummarySchema } from '../titles/schemas.ts';
import { resolveTitleId } from '../titles/service.ts';
import { getDecision } from './readService.ts';
import { decisionSchema, pendingTitleSchema } from './schemas.ts';
import { listMergeCandidates, listPendingTitles } from './titleQueries.ts';
import { approveTitle, mergeTitle } from './titleService.ts';

export const titleModerationRouter = Router();

titleModerationRouter.get(
  '/moderation/titles',
  defineOperation(
    {
      summary: 'List the user-added titles that await approval, oldest first',
      access: STAFF_ACCESS,
      request: { query: createPageQuerySchema(timeCursorSchema) },
      response: createPageSchema(pendingTitleSchema),
    },
    ({ query, viewer }, { db }) => listPendingTitles(db, viewer, query),
  ),
);

titleModerationRouter.get(
  '/moderation/titles/:id/candidates',
  defineOperation(
    {
      summary: 'List the approved titles that a user-added title may duplicate',
      access: STAFF_ACCESS,
      request: { params: idParamsSchema },
      response: createPageSchema(titleSummarySchema),
    },
    async ({ params, viewer }, { db }) =>
      createLastPage(await listMergeCandidates(db, viewer, await resolveTitleId(db, params.id))),
  ),
);

titleModerationRouter.post(
  '/moderation/titles/:id/approve',
  defineOperation(
    {
      summary: 'Add a user-added title to the catalog',
      access: STAFF_ACCESS,
      request: { params: idParamsSchema },
      response: decisionSchema,
      errors: { 409: ['already_decided'] },
    },
    async ({ params, user, viewer }, services) => {
      const decisionId = await runInTransaction(services.db, (transaction) =>
        approveTitle(transaction, user.id, params.id),
      );
      return getDecision(services, viewer, decisionId);
    },
  ),
);

titleModerationRouter.post(
  '/moderation/titles/:id/merge',
  defineOperation(
    {
      summary: 'Merge an unapproved title into another, for which its id stays an alias',
      access: STAFF_ACCESS,
      request: { params: idParamsSchema, body: z.object({ targetId: idSchema }) },
      response: decisionSchema,
      errors: { 409: ['already_decided'] },
    },
    async ({ params, body, user, viewer }, services) => {
      const decisionId = await runInTransaction(services.db, (transaction) =>
        mergeTitle(transaction, user.id, { sourceId: params.id, targetId: body.targetId }),
      );
      return getDecision(services, viewer, decisionId);
    },
  ),
);
