import { Router } from 'express';
import { z } from 'zod';

import { MEMBER_ACCESS, PUBLIC_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { requireFound } from '../../http/HttpError.ts';
import { createLastPage, createPageSchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getTitleState } from '../ratings/queries.ts';
import { titleStateSchema } from '../ratings/schemas.ts';
import { runWithUserLock } from '../sync/service.ts';
import { runWithTitleId } from '../titles/runWithTitleId.ts';
import { resolveTitleId } from '../titles/service.ts';
import { findReview, listOwnReviewReferences, listReviews } from './queries.ts';
import {
  reviewContentSchema,
  reviewReferenceSchema,
  reviewSchema,
  reviewsQuerySchema,
  reviewSummarySchema,
  titleReviewsQuerySchema,
} from './schemas.ts';
import { deleteReview, listTitleReviews, publishReview } from './service.ts';

export const reviewRouter = Router();

reviewRouter.get(
  '/reviews',
  defineOperation(
    {
      summary: 'List the reviews of all users or of one, newest first',
      access: PUBLIC_ACCESS,
      request: { query: reviewsQuerySchema },
      response: createPageSchema(reviewSummarySchema),
    },
    ({ query, viewer }, { db }) => listReviews(db, viewer, query),
  ),
);

reviewRouter.get(
  '/reviews/:id',
  defineOperation(
    {
      summary: 'Get a review',
      access: PUBLIC_ACCESS,
      request: { params: idParamsSchema },
      response: reviewSchema,
    },
    async ({ params, viewer }, { db }) =>
      requireFound(await findReview(db, viewer, params.id), `reviewId=${params.id}`),
  ),
);

reviewRouter.delete(
  '/reviews/:id',
  defineOperation(
    {
      summary: 'Delete a review and its draft, keeping the rating',
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema },
      response: z.void(),
    },
    ({ params, user }, { db }) =>
      runWithUserLock(db, user.id, (transaction) => deleteReview(transaction, user.id, params.id)),
  ),
);

reviewRouter.get(
  '/me/reviews',
  defineOperation(
    {
      summary: "List the id and title id of each of the signed-in user's reviews",
      access: MEMBER_ACCESS,
      request: {},
      response: createPageSchema(reviewReferenceSchema),
    },
    async ({ user }, { db }) => createLastPage(await listOwnReviewReferences(db, user.id)),
  ),
);

reviewRouter.get(
  '/titles/:id/reviews',
  defineOperation(
    {
      summary: "List a title's reviews, starting with the viewer's own",
      access: PUBLIC_ACCESS,
      request: { params: idParamsSchema, query: titleReviewsQuerySchema },
      response: createPageSchema(reviewSummarySchema),
    },
    async ({ params, query, viewer }, { db }) =>
      listTitleReviews(db, viewer, await resolveTitleId(db, params.id), query),
  ),
);

reviewRouter.post(
  '/titles/:id/review/publish',
  defineOperation(
    {
      summary: "Publish or replace the signed-in user's review, which also rates the title",
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema, body: reviewContentSchema },
      response: reviewSchema.extend({ titleState: titleStateSchema }),
    },
    ({ params, body, user, viewer }, { db }) =>
      runWithTitleId(db, params.id, async (titleId) => {
        const review = await runWithUserLock(db, user.id, (transaction) =>
          publishReview(transaction, user.id, { ...body, titleId, language: viewer.locale }),
        );
        return { ...review, titleState: await getTitleState(db, viewer, titleId) };
      }),
  ),
);
