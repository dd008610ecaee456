import { z } from 'zod';

import { genreSchema } from '../titles/codes.ts';
import { titleSummarySchema } from '../titles/schemas.ts';

export const suggestionsQuerySchema = z.object({
  // Express parses a parameter that appears once as a string.
  genres: z.union([genreSchema.transform((genre) => [genre]), z.array(genreSchema)]),
});

export const suggestionsSchema = z
  .object({
    topRated: z.array(titleSummarySchema).meta({ description: 'Unrated titles, by average.' }),
    popular: z
      .array(titleSummarySchema)
      .meta({ description: 'Unwatched titles that are not in `topRated`, by popularity.' }),
  })
  .meta({ id: 'Suggestions' });
export type Suggestions = z.infer<typeof suggestionsSchema>;
