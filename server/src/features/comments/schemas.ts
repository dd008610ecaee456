import { z } from 'zod';

import { createPageSchema } from '../../http/pagination.ts';
import { idSchema, timestampSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { createTextSchema } from '../../text.ts';
import { contentSchema, contentTypeSchema } from '../contents/schemas.ts';
import { userSummarySchema } from '../users/schemas.ts';

export const parentTypeSchema = contentTypeSchema.extract(['review', 'article', 'video', 'post']);

export const engagementSchema = contentSchema
  .pick({ id: true, isLiked: true, likeCount: true, commentCount: true })
  .extend({
    type: contentTypeSchema,
    author: userSummarySchema.nullable(),
    isPublished: z
      .boolean()
      .meta({ description: 'Only published content takes likes and comments.' }),
  })
  .meta({ id: 'Engagement' });
export type Engagement = z.infer<typeof engagementSchema>;

export const commentSchema = contentSchema
  .pick({ id: true, isHidden: true, isLiked: true, likeCount: true, createdAt: true })
  .extend({
    userId: idSchema.nullable(),
    author: userSummarySchema.nullable().meta({ description: 'Null for a deleted account.' }),
    parentType: parentTypeSchema,
    parentId: idSchema,
    replyToId: idSchema.nullable().meta({ description: 'The first comment of the thread.' }),
    body: z.string(),
    status: z.enum(['visible', 'hidden']),
  })
  .meta({ id: 'Comment' });
export type Comment = z.infer<typeof commentSchema>;

export const threadSchema = z
  .object({
    id: idSchema,
    createdAt: timestampSchema,
    comment: commentSchema
      .nullable()
      .meta({ description: 'Null if only its replies are visible.' }),
    replyCount: z.int(),
    replies: createPageSchema(commentSchema),
  })
  .meta({ id: 'CommentThread' });
export type Thread = z.infer<typeof threadSchema>;

export const newCommentSchema = z
  .object({
    parentId: idSchema,
    replyToId: idSchema.nullish(),
    body: createTextSchema(LIMITS.commentBody),
  })
  .meta({ id: 'NewComment' });
export type NewComment = z.infer<typeof newCommentSchema> & { id: string };
