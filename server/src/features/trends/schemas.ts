import { z } from 'zod';

import { idSchema } from '../../http/schemas.ts';
import { localeSchema } from '../../locales.ts';
import { titleSummarySchema } from '../titles/schemas.ts';

const weekSchema = z.iso.date().meta({ description: 'The Monday that starts the week, in UTC.' });

const trendEntrySchema = z
  .object({
    titleId: idSchema,
    title: titleSummarySchema,
    rank: z.int(),
    previousRank: z.int().nullable().meta({ description: 'Null if unranked the week before.' }),
    availability: z.enum(['on_air', 'in_theaters']).nullable(),
    blurb: z.string(),
  })
  .meta({ id: 'TrendEntry' });
export type TrendEntry = z.infer<typeof trendEntrySchema>;

const trendRecapSchema = z
  .object({
    id: idSchema,
    weekOf: weekSchema,
    locale: localeSchema,
    entries: z.array(trendEntrySchema),
    onAirShows: z.array(titleSummarySchema),
  })
  .meta({ id: 'TrendRecap' });

export const trendsSchema = z
  .object({
    weeks: z.array(weekSchema).meta({ description: 'The weeks that have a recap, newest first.' }),
    recap: trendRecapSchema.nullable(),
  })
  .meta({ id: 'Trends' });
export type Trends = z.infer<typeof trendsSchema>;

export const trendsQuerySchema = z.object({ weekOf: weekSchema.optional() });
