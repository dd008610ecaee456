import { z } from 'zod';

import { idSchema, timestampSchema } from './schemas.ts';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The decoded `?cursor=&limit=` of a request. */
export interface PageRequest<Cursor> {
  cursor?: Cursor;
  limit: number;
}

/** The cursor of a collection ordered by a timestamp and an id. */
export const timeCursorSchema = z.object({ time: timestampSchema, id: idSchema });
export type TimeCursor = z.infer<typeof timeCursorSchema>;

function decodeCursor(text: string): unknown {
  try {
    return JSON.parse(Buffer.from(text, 'base64url').toString());
  } catch {
    return null;
  }
}

export function createPageQuerySchema<CursorSchema extends z.ZodType>(
  cursorSchema: CursorSchema,
  { defaultPageSize = DEFAULT_PAGE_SIZE, maxPageSize = MAX_PAGE_SIZE } = {},
) {
  return z.object({
    cursor: z.string().transform(decodeCursor).pipe(cursorSchema).optional(),
    limit: z.coerce.number().int().min(1).max(maxPageSize).default(defaultPageSize),
  });
}

export function createPageSchema<ItemSchema extends z.ZodType>(itemSchema: ItemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Builds a page from up to `limit + 1` rows; the extra row only shows that a next page exists. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getCursor: (lastRow: Row) => object,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastRow = items.at(-1);
  if (rows.length <= limit || lastRow === undefined) return createLastPage(items);
  const nextCursor = Buffer.from(JSON.stringify(getCursor(lastRow))).toString('base64url');
  return { items, nextCursor };
}

export function createLastPage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
