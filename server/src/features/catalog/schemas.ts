import { z } from 'zod';

import { LIMITS } from '../../limits.ts';
import { localeSchema } from '../../locales.ts';
import { createTextSchema } from '../../text.ts';
import { artworkSchema } from '../artwork/schemas.ts';
import {
  countryCodeSchema,
  creditRoleSchema,
  genreSchema,
  titleKindSchema,
} from '../titles/codes.ts';
import { awardSchema, yearSchema } from '../titles/schemas.ts';

const MAX_SYNOPSIS_LENGTH = 2000;
const MAX_POPULARITY = 100;

const nameSchema = createTextSchema(LIMITS.titleName);
const synopsisSchema = createTextSchema({ minLength: 1, maxLength: MAX_SYNOPSIS_LENGTH });

/** One line of a catalog file. */
export const catalogEntrySchema = z.object({
  slug: z.string().regex(/^[a-z0-9-]{1,200}$/),
  kind: titleKindSchema,
  year: yearSchema.optional(),
  originalName: nameSchema,
  originalLanguage: z
    .string()
    .regex(/^[a-z]{2}$/)
    .optional(),
  countries: z.array(countryCodeSchema).default([]),
  runtimeMinutes: z.int32().positive().optional(),
  seasonCount: z.int32().positive().optional(),
  genres: z.array(genreSchema).default([]),
  popularity: z.int().min(0).max(MAX_POPULARITY).default(0),
  externalIds: z
    .object({ imdb: z.string().regex(/^tt\d{7,10}$/), wikidata: z.string().regex(/^Q\d{1,12}$/) })
    .partial()
    .default({}),
  translations: z
    .partialRecord(localeSchema, z.object({ name: nameSchema, synopsis: synopsisSchema }).partial())
    .default({}),
  cast: z.array(z.object({ personName: nameSchema, character: nameSchema.optional() })).default([]),
  crew: z.array(z.object({ personName: nameSchema, role: creditRoleSchema })).default([]),
  awards: z.array(awardSchema).default([]),
  artwork: artworkSchema.optional(),
});
export type CatalogEntry = z.infer<typeof catalogEntrySchema>;
