import { secondsInHour } from 'date-fns/constants';
import { Router } from 'express';
import { z } from 'zod';

import { MEMBER_ACCESS } from '../../http/access.ts';
import { parseInput } from '../../http/parseInput.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import { listArchiveEntries } from './archiveEntries.ts';
import { streamArchive } from './streamArchive.ts';

const EXPORT_RATE_LIMIT: RateLimit = {
  name: 'exports',
  maxPoints: 10,
  durationSeconds: secondsInHour,
};

/** Videos can take an archive past the size that an import accepts, so they can be left out. */
const exportQuerySchema = z.object({ includesMedia: z.stringbool().default(true) });

export const exportRouter = Router();

exportRouter.get('/me/export', async (request, response) => {
  const { services } = request.app.locals;
  const user = MEMBER_ACCESS.authorizeUser(response.locals.user);
  const options = parseInput(exportQuerySchema, request.query);
  await services.rateLimiter.consumePoints(EXPORT_RATE_LIMIT, user.id);
  const entries = await listArchiveEntries(services, user.id, options);

  response.attachment('platea-export.zip').set('Cache-Control', 'no-store');
  await streamArchive(entries, response);
});
