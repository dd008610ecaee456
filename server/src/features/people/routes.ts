import { Router } from 'express';

import { PUBLIC_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { requireFound } from '../../http/HttpError.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { findPerson, searchPeople } from './queries.ts';
import { personSchema, personSearchSchema, personSummarySchema } from './schemas.ts';

export const personRouter = Router();

personRouter.get(
  '/people',
  defineOperation(
    {
      summary: 'Search cast and crew by name',
      access: PUBLIC_ACCESS,
      request: { query: personSearchSchema },
      response: createPageSchema(personSummarySchema),
    },
    ({ query, viewer }, { db }) => searchPeople(db, viewer.locale, query),
  ),
);

personRouter.get(
  '/people/:id',
  defineOperation(
    {
      summary: 'Get a person with their filmography',
      access: PUBLIC_ACCESS,
      request: { params: idParamsSchema },
      response: personSchema,
    },
    async ({ params, viewer }, { db }) =>
      requireFound(await findPerson(db, viewer.locale, params.id), `personId=${params.id}`),
  ),
);
