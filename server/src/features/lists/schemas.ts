import { z } from 'zod';

import { createPageQuerySchema } from '../../http/pagination.ts';
import { idSchema, timestampSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { createTextSchema } from '../../text.ts';
import { contentSchema } from '../contents/schemas.ts';
import { titleSummarySchema } from '../titles/schemas.ts';

const DEFAULT_ITEM_PAGE_SIZE = 40;

const listTemplateSchema = z
  .enum(['ranked', 'themed', 'year', 'blank', 'watched', 'want'])
  .meta({ id: 'ListTemplate' });
export type ListTemplate = z.infer<typeof listTemplateSchema>;

export const listSchema = contentSchema
  .extend({
    name: z.string().meta({ description: 'In English for a system list; the app translates it.' }),
    template: listTemplateSchema,
    isSystem: z.boolean(),
    isPublic: z.boolean(),
    itemCount: z.int(),
    previewTitles: z.array(titleSummarySchema),
  })
  .meta({ id: 'List' });
export type List = z.infer<typeof listSchema>;

export const listChangesSchema = z
  .object({ name: createTextSchema(LIMITS.listName), isPublic: z.boolean() })
  .partial()
  .meta({ id: 'ListChanges' });
export type ListChanges = z.infer<typeof listChangesSchema>;

export const listItemSchema = z
  .object({
    titleId: idSchema,
    position: z.int().meta({ description: 'From 1. A system list starts with its newest item.' }),
    note: z.string(),
    watchedOn: z.iso.date().nullable(),
    addedAt: timestampSchema,
    score: z.number().nullable().meta({ description: "The list owner's rating." }),
    title: titleSummarySchema,
  })
  .meta({ id: 'ListItem' });
export type ListItem = z.infer<typeof listItemSchema>;

export const listItemChangesSchema = z
  .object({
    note: createTextSchema(LIMITS.listNote),
    watchedOn: z.iso.date().nullable(),
    addedAt: timestampSchema.meta({
      description: 'Restores the date of an item put back by Undo.',
    }),
  })
  .partial()
  .meta({ id: 'ListItemChanges' });
export type ListItemChanges = z.infer<typeof listItemChangesSchema>;

export const listItemParamsSchema = z.object({ id: idSchema, titleId: idSchema });

const itemCursorSchema = z.object({ sortKey: z.int(), titleId: idSchema, position: z.int32() });
export type ItemCursor = z.infer<typeof itemCursorSchema>;

export const itemPageQuerySchema = createPageQuerySchema(itemCursorSchema, {
  defaultPageSize: DEFAULT_ITEM_PAGE_SIZE,
  maxPageSize: LIMITS.listItems.maxPageSize,
});
