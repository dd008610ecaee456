import { Router } from 'express';

import { PUBLIC_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { requireFound } from '../../http/HttpError.ts';
import { createLastPage, createPageSchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { findProfile, searchProfiles } from './queries.ts';
import {
  profileSchema,
  profileSearchSchema,
  profileSummarySchema,
  suggestedProfileSchema,
} from './schemas.ts';
import { listSuggestedProfiles } from './suggestionQueries.ts';

export const profileRouter = Router();

profileRouter.get(
  '/users',
  defineOperation(
    {
      summary: 'Search users by handle or name',
      access: PUBLIC_ACCESS,
      request: { query: profileSearchSchema },
      response: createPageSchema(profileSummarySchema),
    },
    ({ query, viewer }, { db }) => searchProfiles(db, viewer.id, query),
  ),
);

profileRouter.get(
  '/users/:id',
  defineOperation(
    {
      summary: "Get a user's profile",
      access: PUBLIC_ACCESS,
      request: { params: idParamsSchema },
      response: profileSchema,
    },
    async ({ params, viewer }, { db }) =>
      requireFound(await findProfile(db, viewer, params.id), `userId=${params.id}`),
  ),
);

profileRouter.get(
  '/suggested-users',
  defineOperation(
    {
      summary: 'Suggest users to follow',
      access: PUBLIC_ACCESS,
      request: {},
      response: createPageSchema(suggestedProfileSchema),
    },
    async ({ viewer }, { db }) => createLastPage(await listSuggestedProfiles(db, viewer)),
  ),
);
