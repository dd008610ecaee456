import { Router } from 'express';

import { PUBLIC_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { createLastPage, createPageSchema } from '../../http/pagination.ts';
import { parseInput } from '../../http/parseInput.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  imageWidthSchema,
  IMMUTABLE_CACHE_CONTROL,
  sendStoredFile,
} from '../../http/sendStoredFile.ts';
import { getLeaderboard, listQuizzes } from './queries.ts';
import { leaderboardSchema, quizSchema } from './schemas.ts';
import { ensureCoverFile, requireQuiz } from './service.ts';

const coverRequestSchema = idParamsSchema.extend({ width: imageWidthSchema.prefault('720') });

export const quizRouter = Router();

quizRouter.get(
  '/quizzes',
  defineOperation(
    {
      summary: 'List the quizzes',
      access: PUBLIC_ACCESS,
      request: {},
      response: createPageSchema(quizSchema),
    },
    async ({ viewer }, { db }) => createLastPage(await listQuizzes(db, viewer)),
  ),
);

quizRouter.get(
  '/quizzes/:id',
  defineOperation(
    {
      summary: 'Get a quiz, without its questions',
      access: PUBLIC_ACCESS,
      request: { params: idParamsSchema },
      response: quizSchema,
    },
    ({ params, viewer }, { db }) => requireQuiz(db, viewer, params.id),
  ),
);

quizRouter.get(
  '/quizzes/:id/leaderboard',
  defineOperation(
    {
      summary: "Get a quiz's best attempts and the viewer's own rank",
      access: PUBLIC_ACCESS,
      request: { params: idParamsSchema },
      response: leaderboardSchema,
    },
    async ({ params, viewer }, { db }) => {
      await requireQuiz(db, viewer, params.id);
      return getLeaderboard(db, viewer.id, params.id);
    },
  ),
);

// `:version` only makes the URL change with the artwork. Any version gets the current cover.
quizRouter.get('/quiz-covers/:id/:version.webp', async (request, response) => {
  const { id, width } = parseInput(coverRequestSchema, {
    id: request.params.id,
    width: request.query.width,
  });
  const key = await ensureCoverFile(request.app.locals.services, id, width);
  sendStoredFile(response, key, IMMUTABLE_CACHE_CONTROL);
});
