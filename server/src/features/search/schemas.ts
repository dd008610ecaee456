import { z } from 'zod';

import { createPageSchema } from '../../http/pagination.ts';
import { LIMITS } from '../../limits.ts';
import { createTextSchema } from '../../text.ts';
import { communitySchema } from '../communities/schemas.ts';
import { listSchema } from '../lists/schemas.ts';
import { personSummarySchema } from '../people/schemas.ts';
import { profileSummarySchema } from '../profiles/schemas.ts';
import { titleSummarySchema } from '../titles/schemas.ts';

export const searchQuerySchema = z.object({
  query: createTextSchema({ ...LIMITS.searchQuery, minLength: 1 }),
});

export const searchResultsSchema = z
  .object({
    titles: createPageSchema(titleSummarySchema),
    people: createPageSchema(personSummarySchema),
    users: createPageSchema(profileSummarySchema),
    lists: createPageSchema(listSchema),
    communities: createPageSchema(communitySchema),
  })
  .meta({ id: 'SearchResults' });
export type SearchResults = z.infer<typeof searchResultsSchema>;
