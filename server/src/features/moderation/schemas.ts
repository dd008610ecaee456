import { z } from 'zod';

import { idSchema, mediaUrlSchema, timestampSchema } from '../../http/schemas.ts';
import { articleSchema } from '../articles/schemas.ts';
import { contentTypeSchema } from '../contents/schemas.ts';
import { reasonSchema, targetKeySchema, targetTypeSchema } from '../reports/schemas.ts';
import { titleSummarySchema } from '../titles/schemas.ts';
import { userSummarySchema } from '../users/schemas.ts';

export const caseSummarySchema = targetKeySchema
  .extend({
    id: idSchema,
    openedAt: timestampSchema.nullable().meta({ description: 'Null once the case is decided.' }),
    isHidden: z.boolean().meta({ description: 'For a profile, the account is suspended.' }),
    isAutoHidden: z.boolean(),
    reasons: z.array(z.object({ reason: reasonSchema, count: z.int() })).meta({
      description: 'Of the open reports, or of all reports once the case is decided.',
    }),
    author: userSummarySchema.nullable(),
    isAuthorSuspended: z.boolean(),
    heading: z.string().nullable(),
    body: z
      .string()
      .meta({ description: 'Plain text, spoilers included. An article has its excerpt.' }),
    spoiler: z.boolean().meta({ description: 'The author marked the review as a spoiler.' }),
    imageUrl: mediaUrlSchema.nullable(),
    videoUrl: mediaUrlSchema.nullable(),
    titles: z.array(titleSummarySchema),
  })
  .meta({ id: 'ModerationCaseSummary' });
export type CaseSummary = z.infer<typeof caseSummarySchema>;

export const caseSchema = caseSummarySchema
  .extend({
    bodyHtml: z.string().nullable(),
    bodyImages: articleSchema.shape.bodyImages,
    bodyTitles: articleSchema.shape.bodyTitles,
    listNotes: z.array(z.object({ titleId: idSchema, titleName: z.string(), note: z.string() })),
    parent: z
      .object({ id: idSchema, type: contentTypeSchema.exclude(['comment']) })
      .nullable()
      .meta({ description: 'The content that a comment is on.' }),
  })
  .meta({ id: 'ModerationCase' });
export type CaseDetail = z.infer<typeof caseSchema>;

export const caseActionSchema = z.enum(['hide', 'dismiss']).meta({ id: 'ModerationCaseAction' });
export type CaseAction = z.infer<typeof caseActionSchema>;

export const decisionSchema = z
  .object({
    id: idSchema,
    action: z.enum(['autoHide', 'hide', 'dismiss', 'suspend', 'approveTitle', 'mergeTitle']),
    moderator: userSummarySchema.nullable(),
    targetType: targetTypeSchema.nullable(),
    caseId: idSchema.nullable().meta({ description: 'Null for a title or a deleted target.' }),
    author: userSummarySchema.nullable(),
    excerpt: z.string().nullable(),
    title: titleSummarySchema.nullable(),
    mergedTitleName: z.string().nullable(),
    createdAt: timestampSchema,
    isUndoable: z.boolean(),
    undoneAt: timestampSchema.nullable(),
    undoneBy: userSummarySchema.nullable(),
  })
  .meta({ id: 'ModerationDecision' });
export type Decision = z.infer<typeof decisionSchema>;

export const pendingTitleSchema = z
  .object({
    id: idSchema,
    title: titleSummarySchema,
    submitterCount: z.int(),
    claimedImdbId: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'PendingTitle' });
export type PendingTitle = z.infer<typeof pendingTitleSchema>;

/** A merge deletes the source title and keeps the target. */
export interface TitleMerge {
  sourceId: string;
  targetId: string;
}
