import { secondsInHour } from 'date-fns/constants';
import { Router } from 'express';

import { MEMBER_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { requireFound } from '../../http/HttpError.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import { listTitleSummaries } from '../titles/queries.ts';
import { titleSummarySchema } from '../titles/schemas.ts';
import { newTitleSchema } from './schemas.ts';
import { findOrCreateTitles } from './service.ts';

const ADD_TITLE_RATE_LIMIT: RateLimit = {
  name: 'added-titles',
  maxPoints: 200,
  durationSeconds: secondsInHour,
};

export const addedTitleRouter = Router();

addedTitleRouter.post(
  '/titles',
  defineOperation(
    {
      summary: 'Add a missing title, or get the one that has this name, kind and year',
      access: MEMBER_ACCESS,
      request: { body: newTitleSchema },
      response: titleSummarySchema,
    },
    async ({ user, viewer, body }, { db, rateLimiter }) => {
      await rateLimiter.consumePoints(ADD_TITLE_RATE_LIMIT, user.id);
      const titleIds = await findOrCreateTitles(db, user.id, [body]);
      const [title] = await listTitleSummaries(db, titleIds, viewer.locale);
      return requireFound(title, `titleId=${titleIds.join()}`);
    },
  ),
);
