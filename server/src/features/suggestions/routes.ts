import { Router } from 'express';

import { MEMBER_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { getSuggestions } from './queries.ts';
import { suggestionsQuerySchema, suggestionsSchema } from './schemas.ts';

export const suggestionRouter = Router();

suggestionRouter.get(
  '/suggestions',
  defineOperation(
    {
      summary: 'Suggest titles in any of the given genres to the signed-in user',
      access: MEMBER_ACCESS,
      request: { query: suggestionsQuerySchema },
      response: suggestionsSchema,
    },
    ({ query, viewer }, { db }) => getSuggestions(db, viewer, query.genres),
  ),
);
