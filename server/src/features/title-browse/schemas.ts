import { z } from 'zod';

import { createPageQuerySchema } from '../../http/pagination.ts';
import { idSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import {
  collectionKeySchema,
  countryCodeSchema,
  genreSchema,
  titleKindSchema,
} from '../titles/codes.ts';

export const YEARS_PER_DECADE = 10;
/** Fills whole rows of a three-column grid. */
const DEFAULT_PAGE_SIZE = 30;

const browseCursorSchema = z.object({ sortValue: z.int32(), popularity: z.int32(), id: idSchema });
export type BrowseCursor = z.infer<typeof browseCursorSchema>;

export const titleBrowseSchema = createPageQuerySchema(browseCursorSchema, {
  defaultPageSize: DEFAULT_PAGE_SIZE,
}).extend({
  collection: collectionKeySchema.optional(),
  kind: titleKindSchema.optional(),
  genre: genreSchema.optional(),
  country: countryCodeSchema.optional(),
  decade: z.coerce
    .number()
    .min(LIMITS.titleYear.min)
    .max(LIMITS.titleYear.max)
    .multipleOf(YEARS_PER_DECADE)
    .optional()
    .meta({ description: 'Its first year, such as 1990.' }),
  sort: z
    .enum(['popular', 'top-rated', 'newest'])
    .meta({
      id: 'TitleSort',
      description: '`top-rated` lists only titles with 10 or more ratings.',
    })
    .default('popular'),
});
export type TitleBrowse = z.infer<typeof titleBrowseSchema>;

export const titleFacetsSchema = z
  .object({
    kinds: z.array(titleKindSchema),
    genres: z.array(genreSchema),
    decades: z.array(z.int()),
    countries: z.array(countryCodeSchema),
  })
  .meta({ id: 'TitleFacets' });
export type TitleFacets = z.infer<typeof titleFacetsSchema>;
