import { z } from 'zod';

import { createPageQuerySchema } from '../../http/pagination.ts';
import { idSchema, mediaUrlSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { createTextSchema } from '../../text.ts';
import { creditRoleSchema } from '../titles/codes.ts';
import { titleSummarySchema } from '../titles/schemas.ts';

export const personSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    titleCount: z.int(),
    roles: z.array(creditRoleSchema).meta({ description: 'The most frequent first.' }),
    knownFor: titleSummarySchema.meta({ description: 'Their most popular title.' }),
  })
  .meta({ id: 'PersonSummary' });
export type PersonSummary = z.infer<typeof personSummarySchema>;

const filmographyEntrySchema = z
  .object({
    title: titleSummarySchema,
    roles: z.array(creditRoleSchema),
    character: z.string().nullable(),
  })
  .meta({ id: 'FilmographyEntry' });

export const personSchema = personSummarySchema
  .extend({
    backgroundUrl: mediaUrlSchema.meta({ description: 'The background of `knownFor`.' }),
    filmography: z.array(filmographyEntrySchema).meta({ description: 'The newest first.' }),
  })
  .meta({ id: 'Person' });
export type Person = z.infer<typeof personSchema>;

export const personSearchSchema = createPageQuerySchema(
  z.object({ titleCount: z.int32(), id: idSchema }),
).extend({
  query: createTextSchema(LIMITS.searchQuery).default(''),
});
export type PersonSearch = z.infer<typeof personSearchSchema>;
