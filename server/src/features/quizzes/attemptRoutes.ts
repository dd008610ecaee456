import { Router } from 'express';

import { MEMBER_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { runWithUserLock } from '../sync/service.ts';
import {
  answerQuestion,
  createAttempt,
  requireOwnAttempt,
  startQuestion,
} from './attemptService.ts';
import {
  answerSchema,
  attemptSchema,
  newAttemptSchema,
  questionParamsSchema,
  startedQuestionSchema,
} from './schemas.ts';

export const quizAttemptRouter = Router();

quizAttemptRouter.put(
  '/quiz-attempts/:id',
  defineOperation(
    {
      summary: "Create an attempt under a client-generated id, replacing the quiz's unfinished one",
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema, body: newAttemptSchema },
      response: attemptSchema,
    },
    ({ params, body, user, viewer }, { db }) =>
      runWithUserLock(db, user.id, (transaction) =>
        createAttempt(transaction, viewer, { id: params.id, quizId: body.quizId, userId: user.id }),
      ),
  ),
);

quizAttemptRouter.get(
  '/quiz-attempts/:id',
  defineOperation(
    {
      summary: "Get one of the signed-in user's attempts with its answered questions",
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema },
      response: attemptSchema,
    },
    ({ params, viewer }, { db }) => requireOwnAttempt(db, viewer, params.id),
  ),
);

quizAttemptRouter.put(
  '/quiz-attempts/:attemptId/questions/:questionIndex/start',
  defineOperation(
    {
      summary: "Start a question's clock, unless it has started, and get the question",
      access: MEMBER_ACCESS,
      request: { params: questionParamsSchema },
      response: startedQuestionSchema,
      errors: { 409: ['question_not_started'] },
    },
    ({ params, user, viewer }, { db }) =>
      runWithUserLock(db, user.id, (transaction) => startQuestion(transaction, viewer, params)),
  ),
);

quizAttemptRouter.put(
  '/quiz-attempts/:attemptId/questions/:questionIndex/answer',
  defineOperation(
    {
      summary: 'Answer a question, unless it is answered',
      access: MEMBER_ACCESS,
      request: { params: questionParamsSchema, body: answerSchema },
      response: attemptSchema,
      errors: { 409: ['question_not_started'] },
    },
    ({ params, body, user, viewer }, { db }) =>
      runWithUserLock(db, user.id, (transaction) =>
        answerQuestion(transaction, viewer, params, body.selectedIndex),
      ),
  ),
);
