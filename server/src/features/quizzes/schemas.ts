import { z } from 'zod';

import { idSchema, mediaUrlSchema, timestampSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { userSummarySchema } from '../users/schemas.ts';

export const OPTION_COUNT = 4;

const optionIndexSchema = z
  .int()
  .min(0)
  .max(OPTION_COUNT - 1);

export const quizSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    description: z.string(),
    coverUrl: mediaUrlSchema,
    dominantColor: z.string(),
    viewerBestScore: z.int().nullable(),
  })
  .meta({ id: 'Quiz' });
export type Quiz = z.infer<typeof quizSchema>;

const leaderboardEntrySchema = z
  .object({ rank: z.int(), user: userSummarySchema, score: z.int(), durationMs: z.int() })
  .meta({ id: 'QuizLeaderboardEntry' });

export const leaderboardSchema = z
  .object({
    topEntries: z.array(leaderboardEntrySchema),
    viewerEntry: leaderboardEntrySchema.nullable(),
    playerCount: z.int(),
  })
  .meta({ id: 'QuizLeaderboard' });
export type Leaderboard = z.infer<typeof leaderboardSchema>;

const questionSchema = z.object({ text: z.string(), options: z.array(z.string()) });

export const startedQuestionSchema = questionSchema
  .extend({ remainingMs: z.int() })
  .meta({ id: 'StartedQuizQuestion' });
export type StartedQuestion = z.infer<typeof startedQuestionSchema>;

const answeredQuestionSchema = questionSchema
  .extend({
    outcome: z.enum(['correct', 'wrong', 'timeout']),
    selectedIndex: optionIndexSchema.nullable(),
    correctIndex: optionIndexSchema,
  })
  .meta({ id: 'AnsweredQuizQuestion' });
export type AnsweredQuestion = z.infer<typeof answeredQuestionSchema>;

export const attemptSchema = z
  .object({
    id: idSchema,
    quizId: idSchema,
    userId: idSchema,
    answeredQuestions: z.array(answeredQuestionSchema),
    score: z.int().nullable(),
    durationMs: z.int().nullable(),
    finishedAt: timestampSchema.nullable(),
  })
  .meta({
    id: 'QuizAttempt',
    description: '`score`, `durationMs` and `finishedAt` are null until the last answer.',
  });
export type Attempt = z.infer<typeof attemptSchema>;

export const newAttemptSchema = z.object({ quizId: idSchema });

export const questionParamsSchema = z.object({
  attemptId: idSchema,
  questionIndex: z.coerce
    .number()
    .int()
    .min(0)
    .max(LIMITS.quiz.questionCount - 1),
});

export const answerSchema = z.object({
  selectedIndex: optionIndexSchema.nullable().meta({ description: 'Null reports a timeout.' }),
});
