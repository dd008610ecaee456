import { Router } from 'express';

import { MEMBER_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { runWithUserLock } from '../sync/service.ts';
import { newReportSchema, reportSchema } from './schemas.ts';
import { submitReport } from './service.ts';

export const reportRouter = Router();

reportRouter.post(
  '/reports',
  defineOperation(
    {
      summary: 'Report content, a profile or a community; repeating it changes only the reason',
      access: MEMBER_ACCESS,
      request: { body: newReportSchema },
      response: reportSchema,
      errors: { 403: ['own_target_reported'] },
    },
    ({ body, user }, { db }) =>
      runWithUserLock(db, user.id, (transaction) => submitReport(transaction, user.id, body)),
  ),
);
