import { z } from 'zod';

import { idSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { listItemSchema } from '../lists/schemas.ts';
import { ratingDistributionSchema } from '../titles/schemas.ts';

export const scoreSchema = z
  .number()
  .min(LIMITS.score.min)
  .max(LIMITS.score.max)
  .multipleOf(LIMITS.score.step);

export const ratingParamsSchema = z.object({ titleId: idSchema });

export const titleStateSchema = z
  .object({
    titleId: idSchema,
    score: z.number().nullable(),
    watchedItem: listItemSchema.nullable(),
    watchlistItem: listItemSchema.nullable(),
    avgRating: z.number().nullable(),
    ratingCount: z.int(),
    ratingDistribution: ratingDistributionSchema,
  })
  .meta({
    id: 'TitleState',
    description: "A title's ratings, and its entries in the user's system lists, after a write.",
  });
export type TitleState = z.infer<typeof titleStateSchema>;
