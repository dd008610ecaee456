import { z } from 'zod';

import { createPageQuerySchema, timeCursorSchema } from '../../http/pagination.ts';
import { idSchema } from '../../http/schemas.ts';
import { localeSchema } from '../../locales.ts';
import { articleSummarySchema } from '../articles/schemas.ts';
import { listSchema } from '../lists/schemas.ts';
import { reviewSummarySchema } from '../reviews/schemas.ts';
import { videoSchema } from '../videos/schemas.ts';

/** For You ranks at most this many items at a time. */
export const WINDOW_SIZE = 60;

export const feedItemTypeSchema = z.enum(['review', 'article', 'video', 'list']);
export type FeedItemType = z.infer<typeof feedItemTypeSchema>;

export const feedItemSchema = z
  .discriminatedUnion('type', [
    z.object({ id: idSchema, type: z.literal('review'), content: reviewSummarySchema }),
    z.object({ id: idSchema, type: z.literal('article'), content: articleSummarySchema }),
    z.object({ id: idSchema, type: z.literal('video'), content: videoSchema }),
    z.object({ id: idSchema, type: z.literal('list'), content: listSchema }),
  ])
  .meta({ id: 'FeedItem' });
export type FeedItem = z.infer<typeof feedItemSchema>;

/** The content of one type in one language, newest first. `time` and `id` are of the last row read. */
const sourceSchema = timeCursorSchema
  .partial()
  .extend({ type: feedItemTypeSchema, language: localeSchema });
export type Source = z.infer<typeof sourceSchema>;

function areSourcesDistinct(sources: Source[]): boolean {
  return (
    new Set(sources.map(({ type, language }) => `${type}:${language}`)).size === sources.length
  );
}

const forYouCursorSchema = z.object({
  /** Ranked and not yet sent. Carrying them fixes their order against later likes and ratings. */
  pendingIds: z.array(idSchema).max(WINDOW_SIZE),
  /** The sources that may have unread rows. */
  sources: z.array(sourceSchema).refine(areSourcesDistinct),
});
export type ForYouCursor = z.infer<typeof forYouCursorSchema>;

export const forYouQuerySchema = createPageQuerySchema(forYouCursorSchema);
export const followingQuerySchema = createPageQuerySchema(timeCursorSchema);
