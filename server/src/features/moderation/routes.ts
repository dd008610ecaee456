import { Router } from 'express';
import { z } from 'zod';

import { runInTransaction } from '../../db/transactions.ts';
import { STAFF_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import {
  createPageQuerySchema,
  createPageSchema,
  timeCursorSchema,
} from '../../http/pagination.ts';
import { idParamsSchema, idSchema } from '../../http/schemas.ts';
import { listActiveSuspensions, listDecisions } from './decisionQueries.ts';
import { decideCase, suspendUser, undoDecision } from './decisionService.ts';
import { getCase, getDecision, getQueuePage, signDecisionPage } from './readService.ts';
import { caseActionSchema, caseSchema, caseSummarySchema, decisionSchema } from './schemas.ts';

const pageQuerySchema = createPageQuerySchema(timeCursorSchema);

export const moderationRouter = Router();

moderationRouter.get(
  '/moderation/cases',
  defineOperation(
    {
      summary: 'List the reported targets that await a decision, oldest first',
      access: STAFF_ACCESS,
      request: { query: pageQuerySchema },
      response: createPageSchema(caseSummarySchema),
    },
    ({ query, viewer }, services) => getQueuePage(services, viewer, query),
  ),
);

moderationRouter.get(
  '/moderation/cases/:id',
  defineOperation(
    {
      summary: 'Get a case with its whole target, even if that is hidden',
      access: STAFF_ACCESS,
      request: { params: idParamsSchema },
      response: caseSchema,
    },
    ({ params, viewer }, services) => getCase(services, viewer, params.id),
  ),
);

moderationRouter.post(
  '/moderation/cases/:id/decisions',
  defineOperation(
    {
      summary: 'Hide the target or dismiss its reports; hiding a profile suspends its user',
      access: STAFF_ACCESS,
      request: { params: idParamsSchema, body: z.object({ action: caseActionSchema }) },
      response: decisionSchema,
      errors: { 403: ['staff_not_suspendable'], 409: ['already_decided'] },
    },
    async ({ params, body, user, viewer }, services) => {
      const decisionId = await runInTransaction(services.db, (transaction) =>
        decideCase(transaction, user.id, params.id, body.action),
      );
      return getDecision(services, viewer, decisionId);
    },
  ),
);

moderationRouter.get(
  '/moderation/suspensions',
  defineOperation(
    {
      summary: 'List the suspensions in effect, newest first',
      access: STAFF_ACCESS,
      request: { query: pageQuerySchema },
      response: createPageSchema(decisionSchema),
    },
    async ({ query, viewer }, { db, secret }) =>
      signDecisionPage(secret, await listActiveSuspensions(db, viewer, query)),
  ),
);

moderationRouter.post(
  '/moderation/suspensions',
  defineOperation(
    {
      summary: 'Suspend a user until the decision is undone',
      access: STAFF_ACCESS,
      request: { body: z.object({ userId: idSchema }) },
      response: decisionSchema,
      errors: { 403: ['staff_not_suspendable'], 409: ['already_decided'] },
    },
    async ({ body, user, viewer }, services) => {
      const decisionId = await runInTransaction(services.db, (transaction) =>
        suspendUser(transaction, user.id, body.userId),
      );
      return getDecision(services, viewer, decisionId);
    },
  ),
);

moderationRouter.get(
  '/moderation/decisions',
  defineOperation(
    {
      summary: 'List all decisions, newest first',
      access: STAFF_ACCESS,
      request: { query: pageQuerySchema },
      response: createPageSchema(decisionSchema),
    },
    async ({ query, viewer }, { db, secret }) =>
      signDecisionPage(secret, await listDecisions(db, viewer, query)),
  ),
);

moderationRouter.post(
  '/moderation/decisions/:id/undo',
  defineOperation(
    {
      summary: 'Undo a decision',
      access: STAFF_ACCESS,
      request: { params: idParamsSchema },
      response: decisionSchema,
      errors: { 409: ['decision_not_undoable'] },
    },
    async ({ params, user, viewer }, services) => {
      await runInTransaction(services.db, (transaction) =>
        undoDecision(transaction, user.id, params.id),
      );
      return getDecision(services, viewer, params.id);
    },
  ),
);
