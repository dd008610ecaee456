import { Router } from 'express';

import { MEMBER_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import {
  createPageQuerySchema,
  createPageSchema,
  timeCursorSchema,
} from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { editHeadersSchema } from '../sync/schemas.ts';
import { applyEdit } from '../sync/service.ts';
import { runWithTitleId } from '../titles/runWithTitleId.ts';
import {
  clearReviewDraft,
  getReviewDraft,
  listReviewDrafts,
  saveReviewDraft,
} from './draftQueries.ts';
import { reviewDraftChangesSchema, reviewDraftSchema } from './schemas.ts';

export const reviewDraftRouter = Router();

reviewDraftRouter.get(
  '/me/review-drafts',
  defineOperation(
    {
      summary: "List the signed-in user's review drafts, most recently edited first",
      access: MEMBER_ACCESS,
      request: { query: createPageQuerySchema(timeCursorSchema) },
      response: createPageSchema(reviewDraftSchema),
    },
    ({ query, viewer }, { db }) => listReviewDrafts(db, viewer, query),
  ),
);

reviewDraftRouter.put(
  '/titles/:id/review',
  defineOperation(
    {
      summary: 'Save the changed fields of a review draft',
      access: MEMBER_ACCESS,
      request: {
        params: idParamsSchema,
        headers: editHeadersSchema,
        body: reviewDraftChangesSchema,
      },
      response: reviewDraftSchema,
    },
    ({ params, headers, body, user, viewer }, { db }) =>
      runWithTitleId(db, params.id, async (titleId) => {
        await applyEdit(db, user.id, headers, (transaction, edit) =>
          saveReviewDraft(transaction, edit, titleId, body),
        );
        return getReviewDraft(db, viewer, titleId);
      }),
  ),
);

reviewDraftRouter.delete(
  '/titles/:id/review/draft',
  defineOperation(
    {
      summary: 'Discard a review draft; fields that were edited later stay',
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema, headers: editHeadersSchema },
      response: reviewDraftSchema,
    },
    ({ params, headers, user, viewer }, { db }) =>
      runWithTitleId(db, params.id, async (titleId) => {
        await applyEdit(db, user.id, headers, (transaction, edit) =>
          clearReviewDraft(transaction, edit, titleId),
        );
        return getReviewDraft(db, viewer, titleId);
      }),
  ),
);
