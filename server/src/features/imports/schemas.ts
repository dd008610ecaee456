import { z } from 'zod';

import { DATE_ORDERS } from '../../csv/dates.ts';
import { createPageQuerySchema } from '../../http/pagination.ts';
import { idSchema, timestampSchema } from '../../http/schemas.ts';
import { titleSummarySchema } from '../titles/schemas.ts';

const targetListSchema = z.enum(['watched', 'want']);
export type TargetList = z.infer<typeof targetListSchema>;

export const importOptionsSchema = z
  .object({
    dateOrder: z.enum(DATE_ORDERS).meta({ description: 'For files whose dates do not settle it.' }),
    targetList: targetListSchema.meta({ description: 'For a CSV whose columns fit both lists.' }),
  })
  .partial()
  .meta({ id: 'ImportOptions' });
export type ImportOptions = z.infer<typeof importOptionsSchema>;

const importFailureSchema = z
  .object({
    code: z.enum([
      'ambiguous_dates',
      'not_utf8',
      'malformed',
      'missing_header',
      'invalid_archive',
      'archive_too_large',
      'too_many_rows',
      'no_rows',
      'server_error',
    ]),
    fileName: z.string().optional(),
    lineNumber: z.int().optional(),
    value: z.string().optional(),
  })
  .meta({ id: 'ImportFailure' });
export type ImportFailure = z.infer<typeof importFailureSchema>;

const importPreviewSchema = z
  .object({
    rowCount: z.int(),
    episodeCount: z.int(),
    titleCount: z.int(),
    newTitleCount: z.int(),
    ambiguousTitleCount: z.int(),
    watchedCount: z.int(),
    ratingCount: z.int(),
    watchlistCount: z.int(),
    listCount: z.int(),
    reviewCount: z.int(),
    targetList: targetListSchema.nullable().meta({
      description: 'Set when the columns fit both lists, so that the user can choose the other.',
    }),
    sampleTitleIds: z.array(idSchema),
  })
  .meta({ id: 'ImportPreview', description: 'What the upload contains.' });
export type ImportPreview = z.infer<typeof importPreviewSchema>;

const importSummarySchema = z
  .object({
    processedTitleCount: z.int(),
    importedRowCount: z.int(),
    pendingRowCount: z.int().meta({ description: 'Rows that await a decision by the user.' }),
    skippedRowCount: z.int(),
    noticeCount: z.int(),
    ambiguousTitleCount: z.int(),
    diaryTitleCount: z.int(),
    publishableReviewCount: z.int(),
  })
  .meta({
    id: 'ImportSummary',
    description:
      "Once completed, its row counts and the preview's episodeCount add up to rowCount.",
  });
export type ImportSummary = z.infer<typeof importSummarySchema>;

export const importSchema = z
  .object({
    id: idSchema,
    fileName: z.string(),
    status: z.enum(['parsing', 'preview', 'importing', 'completed', 'failed']),
    preview: importPreviewSchema.nullable(),
    failure: importFailureSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Import' });
export type Import = z.infer<typeof importSchema>;

export const importDetailSchema = importSchema
  .extend({ summary: importSummarySchema, sampleTitles: z.array(titleSummarySchema) })
  .meta({ id: 'ImportDetail' });
export type ImportDetail = z.infer<typeof importDetailSchema>;

export const importNoticeSchema = z
  .object({
    position: z.int(),
    code: z.enum([
      'unreadable_file',
      'invalid_row',
      'invalid_year',
      'invalid_rating',
      'invalid_date',
      'unsupported_type',
      'namesake_assumed',
      'name_shortened',
      'note_shortened',
      'description_shortened',
      'review_too_long',
      'list_full',
      'list_limit_reached',
      'list_deleted',
      'rating_kept',
      'removal_kept',
      'review_kept',
    ]),
    subject: z.string().nullable().meta({ description: 'The name of the title or the list.' }),
    value: z.string().nullable().meta({ description: 'The rejected cell, or the full list.' }),
    fileName: z.string().nullable(),
    lineNumber: z.int().nullable(),
    skippedRowCount: z.int(),
  })
  .meta({ id: 'ImportNotice' });
export type ImportNotice = z.infer<typeof importNoticeSchema>;
export type NewNotice = Pick<ImportNotice, 'code'> & Partial<Omit<ImportNotice, 'position'>>;

export const ambiguousEntrySchema = z
  .object({
    position: z.int(),
    name: z.string(),
    year: z.int().nullable(),
    candidates: z.array(titleSummarySchema),
  })
  .meta({ id: 'AmbiguousImportEntry' });
export type AmbiguousEntry = z.infer<typeof ambiguousEntrySchema>;

export const diaryEntrySchema = z
  .object({ position: z.int(), watchedOn: z.iso.date().nullable(), title: titleSummarySchema })
  .meta({ id: 'DiaryImportEntry' });
export type DiaryEntry = z.infer<typeof diaryEntrySchema>;

export const positionPageQuerySchema = createPageQuerySchema(z.object({ position: z.int() }));
export type PositionPageQuery = z.infer<typeof positionPageQuerySchema>;
