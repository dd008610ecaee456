import { z } from 'zod';

import { idSchema, timestampSchema } from '../../http/schemas.ts';
import { localeSchema } from '../../locales.ts';
import { userSummarySchema } from '../users/schemas.ts';

export const contentTypeSchema = z
  .enum(['review', 'article', 'video', 'list', 'post', 'comment'])
  .meta({ id: 'ContentType' });
export type ContentType = z.infer<typeof contentTypeSchema>;

/** The fields that every list, review, article, video and post has: see `CONTENT_COLUMNS`. */
export const contentSchema = z.object({
  id: idSchema,
  userId: idSchema,
  author: userSummarySchema,
  language: localeSchema,
  isHidden: z.boolean().meta({ description: 'Hidden by moderation; only its author sees it.' }),
  isLiked: z.boolean(),
  likeCount: z.int(),
  commentCount: z.int(),
  createdAt: timestampSchema,
  publishedAt: timestampSchema.nullable(),
});
