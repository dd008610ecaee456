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

export const nameSchema = createTextSchema(LIMITS.titleName).overwrite((name) =>
  name.replace(/\s+/g, ' '),
);
const synopsisSchema = createTextSchema({ minLength: 1, maxLength: MAX_SYNOPSIS_LENGTH });

export const imdbIdSchema = z.string().regex(/^tt\d{7,10}$/);
export const wikidataIdSchema = z.string().regex(/^Q\d{1,12}$/);
/** ISO 639-1. */
export const languageCodeSchema = z.string().regex(/^[a-z]{2}$/);

/** `personKey` tells apart people who share a name. */
const personSchema = z.object({ personName: nameSchema, personKey: nameSchema.optional() });

/** One line of a catalog file. */
export const catalogEntrySchema = z.object({
  slug: z.string().regex(/^[a-z0-9-]{1,200}$/),
  kind: titleKindSchema,
  year: yearSchema.optional(),
  originalName: nameSchema,
  originalLanguage: languageCodeSchema.optional(),
  countries: z.array(countryCodeSchema).default([]),
  runtimeMinutes: z.int32().positive().optional(),
  seasonCount: z.int32().positive().optional(),
  genres: z.array(genreSchema).default([]),
  popularity: z.int().min(0).max(MAX_POPULARITY).default(0),
  externalIds: z.object({ imdb: imdbIdSchema, wikidata: wikidataIdSchema }).partial().default({}),
  translations: z
    .partialRecord(localeSchema, z.object({ name: nameSchema, synopsis: synopsisSchema }).partial())
    .default({}),
  cast: z.array(personSchema.extend({ character: nameSchema.optional() })).default([]),
  crew: z.array(personSchema.extend({ role: creditRoleSchema })).default([]),
  awards: z.array(awardSchema).default([]),
  artwork: artworkSchema.optional(),
});
export type CatalogEntry = z.infer<typeof catalogEntrySchema>;

/** A title from a catalog file, or from Wikidata, whose titles have a Wikidata id and no slug. */
export type ImportedEntry = Omit<CatalogEntry, 'slug'> & {
  slug?: string;
  /** Whether another entry of the same file has its name, year and kind. */
  hasNamesake?: boolean;
};

/** An import overwrites a title only if the title's source has no higher precedence. */
export const SOURCE_PRECEDENCE = { member: 0, wikidata: 1, curated: 2, operator: 3 };
export type TitleSource = keyof typeof SOURCE_PRECEDENCE;
