import { z } from 'zod';

import { idSchema, mediaUrlSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import {
  awardCategorySchema,
  awardEventSchema,
  collectionKeySchema,
  countryCodeSchema,
  creditRoleSchema,
  genreSchema,
  titleKindSchema,
} from './codes.ts';

export const yearSchema = z.int().min(LIMITS.titleYear.min).max(LIMITS.titleYear.max);

/** The `summary` column of the SQL function `localized_titles`. */
export const titleSummarySchema = z
  .object({
    id: idSchema,
    kind: titleKindSchema,
    name: z.string(),
    originalName: z.string(),
    year: z.int().nullable(),
    genres: z.array(genreSchema),
    directorName: z.string().nullable().meta({ description: 'For a show, its creator.' }),
    posterUrl: mediaUrlSchema,
    backdropUrl: mediaUrlSchema,
    dominantColor: z.string(),
    avgRating: z.number().nullable(),
    ratingCount: z.int(),
  })
  .meta({ id: 'TitleSummary' });
export type TitleSummary = z.infer<typeof titleSummarySchema>;

const creditSchema = z
  .object({
    personId: idSchema,
    personName: z.string(),
    role: creditRoleSchema,
    character: z.string().nullable(),
  })
  .meta({ id: 'Credit' });

export const awardSchema = z
  .object({
    event: awardEventSchema,
    category: awardCategorySchema,
    year: yearSchema.meta({ description: 'The year of the ceremony.' }),
    result: z.enum(['won', 'nominated']),
  })
  .meta({ id: 'Award' });

export const ratingDistributionSchema = z
  .array(z.int())
  .meta({ description: 'Ten rating counts, from 0.5 to 5 stars.' });

export const titleSchema = titleSummarySchema
  .extend({
    originalLanguage: z.string().nullable(),
    countries: z.array(countryCodeSchema),
    runtimeMinutes: z.int().nullable(),
    seasonCount: z.int().nullable(),
    synopsis: z.string(),
    backgroundUrl: mediaUrlSchema.meta({ description: 'The backdrop without its glyph.' }),
    trailerUrl: mediaUrlSchema.nullable(),
    trailerCaption: z.string().nullable(),
    cast: z.array(creditSchema),
    crew: z.array(creditSchema),
    awards: z.array(awardSchema),
    externalIds: z.object({ imdb: z.string(), wikidata: z.string() }).partial(),
    isApproved: z.boolean(),
    ratingDistribution: ratingDistributionSchema,
    viewerScore: z.number().nullable(),
  })
  .meta({ id: 'Title' });
export type Title = z.infer<typeof titleSchema>;

export const titleCollectionSchema = z
  .object({
    key: collectionKeySchema,
    titles: z.array(titleSummarySchema),
  })
  .meta({ id: 'TitleCollection' });
export type TitleCollection = z.infer<typeof titleCollectionSchema>;
