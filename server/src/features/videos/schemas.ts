import { z } from 'zod';

import { createPageQuerySchema, timeCursorSchema } from '../../http/pagination.ts';
import { idSchema, mediaUrlSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { createTextSchema } from '../../text.ts';
import { contentSchema } from '../contents/schemas.ts';
import { titleSummarySchema } from '../titles/schemas.ts';

const failureReasonSchema = z.enum(['unreadable', 'too_long', 'server_error']);
export type FailureReason = z.infer<typeof failureReasonSchema>;

export const videoSchema = contentSchema
  .extend({
    caption: z.string(),
    status: z.enum(['uploading', 'processing', 'ready', 'failed', 'hidden']),
    failureReason: failureReasonSchema.nullable(),
    mediaUrl: mediaUrlSchema.nullable(),
    thumbUrl: mediaUrlSchema.nullable(),
    durationSec: z.int().nullable(),
    aspectRatio: z.number().nullable(),
    dominantColor: z.string().nullable(),
    titleIds: z.array(idSchema),
    titles: z.array(titleSummarySchema),
  })
  .meta({ id: 'Video', description: 'The media fields are null until processing succeeds.' });
export type Video = z.infer<typeof videoSchema>;

export const videoQuerySchema = createPageQuerySchema(timeCursorSchema).extend({
  userId: idSchema.optional(),
  titleId: idSchema.optional(),
});
export type VideoQuery = z.infer<typeof videoQuerySchema>;

export const chunkFieldsSchema = z.object({
  id: idSchema.meta({ description: 'Client-generated. The first request creates the video.' }),
  uploadId: idSchema.meta({
    description: 'Client-generated. A new value restarts an unfinished or failed video at byte 0.',
  }),
  sizeBytes: z.coerce.number().int().min(1).meta({ description: 'The size of the whole file.' }),
  offset: z.coerce.number().int().min(0).default(0),
  durationSec: z.coerce.number().int().min(0).optional(),
  caption: createTextSchema(LIMITS.videoCaption).default(''),
  titleIds: z
    .string()
    .meta({ description: 'Comma-separated.' })
    .transform((text) => text.split(',').filter(Boolean))
    .pipe(z.array(idSchema).max(LIMITS.linkedTitles.maxCount))
    .optional(),
});
export type ChunkFields = z.infer<typeof chunkFieldsSchema>;

export const uploadProgressSchema = videoSchema
  .pick({ id: true, status: true, mediaUrl: true, thumbUrl: true })
  .extend({ receivedBytes: z.int().meta({ description: 'The `offset` of the next chunk.' }) })
  .meta({ id: 'VideoUploadProgress' });
export type UploadProgress = z.infer<typeof uploadProgressSchema>;
