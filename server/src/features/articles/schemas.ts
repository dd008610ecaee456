import { z } from 'zod';

import { createPageQuerySchema, timeCursorSchema } from '../../http/pagination.ts';
import { idSchema, mediaUrlSchema, timestampSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { localeSchema } from '../../locales.ts';
import { createTextSchema } from '../../text.ts';
import { contentSchema } from '../contents/schemas.ts';
import { uploadedImageSchema } from '../images/schemas.ts';
import { titleSummarySchema } from '../titles/schemas.ts';

const articleTagSchema = z.enum(['news', 'opinion']).meta({ id: 'ArticleTag' });

export const articleSummarySchema = contentSchema
  .extend({
    status: z.enum(['draft', 'published', 'hidden']),
    title: z.string(),
    excerpt: z.string().meta({ description: 'Plain text without spoilers.' }),
    tag: articleTagSchema,
    readingMinutes: z.int(),
    coverUrl: mediaUrlSchema.nullable(),
    coverImage: uploadedImageSchema.nullable(),
    titleIds: z.array(idSchema),
    titles: z.array(titleSummarySchema),
    editedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'ArticleSummary' });
export type ArticleSummary = z.infer<typeof articleSummarySchema>;

export const articleSchema = articleSummarySchema
  .extend({
    bodyHtml: z.string(),
    bodyImages: z.array(uploadedImageSchema),
    bodyTitles: z.array(titleSummarySchema).meta({ description: 'The titles of the title cards.' }),
  })
  .meta({ id: 'Article' });
export type Article = z.infer<typeof articleSchema>;

const draftStateShape = {
  hasUnpublishedChanges: z.boolean(),
  updatedAt: timestampSchema,
};

export const draftSummarySchema = articleSummarySchema
  .extend(draftStateShape)
  .meta({ id: 'ArticleDraftSummary' });
export type DraftSummary = z.infer<typeof draftSummarySchema>;

export const draftSchema = articleSchema.extend(draftStateShape).meta({ id: 'ArticleDraft' });
export type Draft = z.infer<typeof draftSchema>;

export const savedDraftSchema = draftSchema
  .extend({
    isBodySuperseded: z.boolean().meta({
      description: 'The request carried a body, and a later edit has stored a different one.',
    }),
  })
  .meta({ id: 'SavedArticleDraft' });

// Not createTextSchema: NFC would fuse a tag's ">" with a combining mark that follows it.
const bodyHtmlSchema = z.string().refine((html) => !html.includes('\0'), 'must not contain NUL');

/** Only the request's size limits a draft, so that text over the publishing limits is kept. */
export const draftChangesSchema = z
  .object({
    title: createTextSchema({ maxLength: LIMITS.jsonBody.maxBytes }),
    bodyHtml: bodyHtmlSchema,
    tag: articleTagSchema,
    coverImageId: idSchema.nullable(),
    titleIds: z.array(idSchema).max(LIMITS.linkedTitles.maxCount),
    language: localeSchema,
  })
  .partial()
  .meta({ id: 'ArticleDraftChanges' });
export type DraftChanges = z.infer<typeof draftChangesSchema>;

export const publicationSchema = draftChangesSchema
  .extend({
    title: createTextSchema(LIMITS.articleTitle),
    bodyHtml: bodyHtmlSchema,
    tag: articleTagSchema,
  })
  .meta({ id: 'ArticlePublication', description: "An omitted field keeps the draft's value." });

export const articleQuerySchema = createPageQuerySchema(timeCursorSchema).extend({
  tag: articleTagSchema.optional(),
  language: localeSchema.optional(),
  userId: idSchema.optional(),
  titleId: idSchema.optional(),
  relatedToId: idSchema.optional().meta({
    description: 'Selects the other articles that share a linked title with this article.',
  }),
});
export type ArticleQuery = z.infer<typeof articleQuerySchema>;

export const draftQuerySchema = createPageQuerySchema(timeCursorSchema).extend({
  status: z.enum(['draft', 'published']).optional().meta({
    description: '`published` includes hidden articles.',
  }),
});
export type DraftQuery = z.infer<typeof draftQuerySchema>;
