import { z } from 'zod';

import { idSchema, timestampSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { createTextSchema } from '../../text.ts';
import { communitySchema } from '../communities/schemas.ts';
import { contentSchema } from '../contents/schemas.ts';
import { titleSummarySchema } from '../titles/schemas.ts';

export const postSchema = contentSchema
  .extend({
    communityId: idSchema,
    community: communitySchema.pick({ id: true, name: true, ownerId: true }),
    body: z.string(),
    title: titleSummarySchema.nullable(),
    status: z.enum(['visible', 'hidden']),
    publishedAt: timestampSchema,
  })
  .meta({ id: 'Post' });
export type Post = z.infer<typeof postSchema>;

export const newPostSchema = z
  .object({
    communityId: idSchema,
    body: createTextSchema(LIMITS.postBody),
    titleId: idSchema.nullish(),
  })
  .meta({ id: 'NewPost' });
export type NewPost = z.infer<typeof newPostSchema> & { id: string };
