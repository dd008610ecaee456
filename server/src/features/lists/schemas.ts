import { z } from 'zod';

import { createPageQuerySchema, timeCursorSchema } from '../../http/pagination.ts';
import { idSchema, timestampSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { createTextSchema } from '../../text.ts';
import { contentSchema } from '../contents/schemas.ts';
import { genreSchema } from '../titles/codes.ts';
import { titleSummarySchema, yearSchema } from '../titles/schemas.ts';

const DEFAULT_ITEM_PAGE_SIZE = 40;

const listTemplateSchema = z
  .enum(['ranked', 'themed', 'year', 'blank', 'watched', 'want'])
  .meta({ id: 'ListTemplate' });
export type ListTemplate = z.infer<typeof listTemplateSchema>;

const customListTemplateSchema = listTemplateSchema
  .exclude(['watched', 'want'])
  .meta({ id: 'CustomListTemplate' });

const templateOptionsShape = {
  targetCount: z.int().min(1).max(LIMITS.listItems.maxCount).nullable().meta({
    description: 'The N of a ranked Top N. The list may hold more items.',
  }),
  genre: genreSchema.nullable(),
  year: yearSchema.nullable(),
};

export const listSchema = contentSchema
  .extend({
    name: z.string().meta({ description: 'In English for a system list; the app translates it.' }),
    description: z.string(),
    template: listTemplateSchema,
    ...templateOptionsShape,
    isSystem: z.boolean(),
    isPublic: z.boolean(),
    itemCount: z.int(),
    previewTitles: z.array(titleSummarySchema),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'List' });
export type List = z.infer<typeof listSchema>;

export const listDetailSchema = listSchema
  .extend({
    watchedCount: z.int().nullable().meta({
      description: 'How many of the items the viewer has watched; null for a visitor.',
    }),
  })
  .meta({ id: 'ListDetail' });
export type ListDetail = z.infer<typeof listDetailSchema>;

export const listChangesSchema = z
  .object({
    name: createTextSchema(LIMITS.listName),
    description: createTextSchema(LIMITS.listDescription),
    template: customListTemplateSchema,
    ...templateOptionsShape,
    isPublic: z.boolean(),
  })
  .partial()
  .meta({ id: 'ListChanges' });
export type ListChanges = z.infer<typeof listChangesSchema>;

export const newListSchema = listChangesSchema
  .required({ name: true, template: true })
  .meta({ id: 'NewList' });
export type NewList = z.infer<typeof newListSchema>;

export const listCopySchema = z.object({
  id: idSchema.meta({ description: 'The client-generated id of the copy.' }),
  name: createTextSchema(LIMITS.listName),
});
export type ListCopy = z.infer<typeof listCopySchema>;

export const listOrderSchema = z.object({ titleIds: z.array(idSchema) }).meta({ id: 'ListOrder' });

export const ownListsQuerySchema = z.object({
  titleId: idSchema.optional().meta({ description: 'Keeps the lists that contain this title.' }),
});

export const publicListsQuerySchema = createPageQuerySchema(timeCursorSchema).extend({
  userId: idSchema.optional(),
  query: createTextSchema(LIMITS.searchQuery).optional().meta({
    description: "Each word must match the start of a word of a custom list's name.",
  }),
});
export type PublicListsQuery = z.infer<typeof publicListsQuerySchema>;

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
