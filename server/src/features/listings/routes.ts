import { Router } from 'express';
import { z } from 'zod';

import { PUBLIC_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { locationQuerySchema } from '../cities/schemas.ts';
import { resolveLocation } from '../cities/service.ts';
import { resolveTitleId } from '../titles/service.ts';
import { findNextBroadcast, listChannelGuides } from './broadcastQueries.ts';
import {
  availableTitlesSchema,
  broadcastQuerySchema,
  channelGuideSchema,
  coverageSchema,
  nextBroadcastSchema,
  scheduleSchema,
  showtimeQuerySchema,
} from './schemas.ts';
import { getAvailableTitles, getCoverage, getSchedule } from './service.ts';

export const listingRouter = Router();

listingRouter.get(
  '/showtimes',
  defineOperation(
    {
      summary: 'List one day’s upcoming showtimes near a position or a city, nearest first',
      access: PUBLIC_ACCESS,
      request: { query: showtimeQuerySchema },
      response: scheduleSchema,
    },
    ({ query, viewer }, { db }) => getSchedule(db, viewer.locale, query),
  ),
);

listingRouter.get(
  '/broadcasts',
  defineOperation(
    {
      summary: 'List the channels of a region with their broadcasts of one evening',
      access: PUBLIC_ACCESS,
      request: { query: broadcastQuerySchema },
      response: createPageSchema(channelGuideSchema),
    },
    async ({ query, viewer }, { db }) => {
      const { city } = await resolveLocation(db, viewer.locale, query);
      return listChannelGuides(db, viewer.locale, city, query);
    },
  ),
);

listingRouter.get(
  '/titles/:id/next-broadcast',
  defineOperation(
    {
      summary: 'Get the current or next broadcast of a title in a region',
      access: PUBLIC_ACCESS,
      request: { params: idParamsSchema, query: locationQuerySchema },
      response: z.object({ broadcast: nextBroadcastSchema.nullable() }),
    },
    async ({ params, query, viewer }, { db }) => {
      const { city } = await resolveLocation(db, viewer.locale, query);
      return { broadcast: await findNextBroadcast(db, city, await resolveTitleId(db, params.id)) };
    },
  ),
);

listingRouter.get(
  '/listings/coverage',
  defineOperation(
    {
      summary: 'Get a location’s city and dates with showtimes, or the nearest covered cities',
      access: PUBLIC_ACCESS,
      request: { query: locationQuerySchema },
      response: coverageSchema,
    },
    ({ query, viewer }, { db }) => getCoverage(db, viewer.locale, query),
  ),
);

listingRouter.get(
  '/listings/titles',
  defineOperation(
    {
      summary: 'List popular titles in theaters and on air, near a location if one is given',
      access: PUBLIC_ACCESS,
      request: { query: locationQuerySchema },
      response: availableTitlesSchema,
    },
    ({ query, viewer }, { db }) => getAvailableTitles(db, viewer.locale, query),
  ),
);
