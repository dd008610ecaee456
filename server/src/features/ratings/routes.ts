import { Router } from 'express';
import { z } from 'zod';

import { MEMBER_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { editHeadersSchema } from '../sync/schemas.ts';
import { applyEdit } from '../sync/service.ts';
import { runWithTitleId } from '../titles/runWithTitleId.ts';
import { getTitleState } from './queries.ts';
import { ratingParamsSchema, scoreSchema, titleStateSchema } from './schemas.ts';
import { clearRating, rateTitle } from './service.ts';

export const ratingRouter = Router();

ratingRouter.put(
  '/ratings/:titleId',
  defineOperation(
    {
      summary: 'Rate a title, which moves it to Watched',
      access: MEMBER_ACCESS,
      request: {
        params: ratingParamsSchema,
        headers: editHeadersSchema,
        body: z.object({ score: scoreSchema }),
      },
      response: titleStateSchema,
    },
    ({ params, headers, body, user, viewer }, { db }) =>
      runWithTitleId(db, params.titleId, async (titleId) => {
        await applyEdit(db, user.id, headers, (transaction, edit) =>
          rateTitle(transaction, edit, titleId, body.score),
        );
        return getTitleState(db, viewer, titleId);
      }),
  ),
);

ratingRouter.delete(
  '/ratings/:titleId',
  defineOperation(
    {
      summary: 'Clear a rating',
      access: MEMBER_ACCESS,
      request: { params: ratingParamsSchema, headers: editHeadersSchema },
      response: titleStateSchema,
      errors: { 409: ['review_requires_rating'] },
    },
    ({ params, headers, user, viewer }, { db }) =>
      runWithTitleId(db, params.titleId, async (titleId) => {
        await applyEdit(db, user.id, headers, (transaction, edit) =>
          clearRating(transaction, edit, titleId),
        );
        return getTitleState(db, viewer, titleId);
      }),
  ),
);
