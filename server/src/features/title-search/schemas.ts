import { z } from 'zod';

import { createPageQuerySchema } from '../../http/pagination.ts';
import { idSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { createTextSchema } from '../../text.ts';

const searchCursorSchema = z.object({ isExact: z.boolean(), popularity: z.int32(), id: idSchema });
export type SearchCursor = z.infer<typeof searchCursorSchema>;

export const titleSearchSchema = createPageQuerySchema(searchCursorSchema).extend({
  query: createTextSchema(LIMITS.searchQuery).default(''),
});
export type TitleSearch = z.infer<typeof titleSearchSchema>;

export const nearMatchQuerySchema = z.object({ name: createTextSchema(LIMITS.titleName) });
