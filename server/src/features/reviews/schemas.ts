import { z } from 'zod';

import { createPageQuerySchema, timeCursorSchema } from '../../http/pagination.ts';
import { idSchema, timestampSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { createTextSchema } from '../../text.ts';
import { contentSchema } from '../contents/schemas.ts';
import { scoreSchema } from '../ratings/schemas.ts';
import { titleSummarySchema } from '../titles/schemas.ts';

export const reviewSummarySchema = contentSchema
  .extend({
    titleId: idSchema,
    title: titleSummarySchema,
    status: z.enum(['published', 'hidden']),
    ratingScore: z.number().meta({ description: "The author's current rating of the title." }),
    spoiler: z.boolean(),
    excerpt: z.string().nullable().meta({ description: 'Null for a spoiler.' }),
    publishedAt: timestampSchema,
    editedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'ReviewSummary' });
export type ReviewSummary = z.infer<typeof reviewSummarySchema>;

export const reviewSchema = reviewSummarySchema.extend({ body: z.string() }).meta({ id: 'Review' });
export type Review = z.infer<typeof reviewSchema>;

export const reviewReferenceSchema = z
  .object({ id: idSchema, titleId: idSchema })
  .meta({ id: 'ReviewReference' });
export type ReviewReference = z.infer<typeof reviewReferenceSchema>;

export const reviewContentSchema = z
  .object({
    ratingScore: scoreSchema,
    body: createTextSchema(LIMITS.reviewBody),
    spoiler: z.boolean().default(false),
  })
  .meta({ id: 'ReviewContent' });
export type ReviewContent = z.infer<typeof reviewContentSchema>;

export const reviewDraftSchema = z
  .object({
    titleId: idSchema,
    title: titleSummarySchema,
    status: z.literal('draft'),
    ratingScore: z.number().nullable(),
    body: z.string().nullable(),
    spoiler: z.boolean().nullable(),
    updatedAt: timestampSchema,
  })
  .meta({
    id: 'ReviewDraft',
    description: 'A null field is unchanged from the published review or the current rating.',
  });
export type ReviewDraft = z.infer<typeof reviewDraftSchema>;

export const reviewDraftChangesSchema = z
  .object({
    ratingScore: scoreSchema.nullable(),
    // Only the request size limits a draft, so that a long paste is saved and can be shortened.
    body: createTextSchema({ maxLength: LIMITS.jsonBody.maxBytes }),
    spoiler: z.boolean(),
  })
  .partial()
  .meta({ id: 'ReviewDraftChanges' });

const reviewCursorSchema = timeCursorSchema.extend({ likeCount: z.int32() });
export type ReviewCursor = z.infer<typeof reviewCursorSchema>;

export const titleReviewsQuerySchema = createPageQuerySchema(reviewCursorSchema).extend({
  sort: z.enum(['helpful', 'new']).meta({ id: 'ReviewSort' }).default('helpful'),
});
export type TitleReviewsQuery = z.infer<typeof titleReviewsQuerySchema>;

export const reviewsQuerySchema = createPageQuerySchema(reviewCursorSchema).extend({
  userId: idSchema.optional(),
});
export type ReviewsQuery = z.infer<typeof reviewsQuerySchema>;
