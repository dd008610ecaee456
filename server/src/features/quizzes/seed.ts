import { readdir, readFile } from 'node:fs/promises';

import type { Pool } from 'pg';
import { z } from 'zod';

import { runInTransaction } from '../../db/transactions.ts';
import { computeSha256 } from '../../hashing.ts';
import { LIMITS } from '../../limits.ts';
import { localeSchema } from '../../locales.ts';
import { artworkSchema } from '../artwork/schemas.ts';
import { replaceActiveQuestions, upsertQuiz } from './queries.ts';
import { OPTION_COUNT } from './schemas.ts';

const SEED_DIRECTORY = new URL('../../../seed/quizzes/', import.meta.url);

const localizedTextSchema = z.union([
  z.record(localeSchema, z.string().min(1)),
  z
    .string()
    .min(1)
    .transform((text) => ({ 'en-US': text, 'es-419': text, 'pt-BR': text })),
]);

const seedQuestionSchema = z
  .object({
    text: localizedTextSchema,
    answer: localizedTextSchema,
    distractors: z.array(localizedTextSchema).length(OPTION_COUNT - 1),
  })
  .transform(({ text, answer, distractors }) => ({ text, options: [answer, ...distractors] }))
  .refine(
    ({ options }) =>
      localeSchema.options.every(
        (locale) => new Set(options.map((option) => option[locale])).size === OPTION_COUNT,
      ),
    'answer and distractors must be distinct in every locale',
  );

const seedQuizSchema = z.object({
  slug: z.string().min(1),
  artwork: artworkSchema,
  title: localizedTextSchema,
  description: localizedTextSchema,
  questions: z.array(seedQuestionSchema).min(LIMITS.quiz.questionCount),
});

/** Validates the content of one seed file, and adds or updates the quiz that has its `slug`. */
export async function saveSeedQuiz(pool: Pool, fileContent: unknown): Promise<void> {
  const { questions, ...quiz } = seedQuizSchema.parse(fileContent);
  const hashedQuestions = questions.map((question) => ({
    ...question,
    sourceHash: computeSha256(JSON.stringify(question)),
  }));

  await runInTransaction(pool, async (transaction) => {
    const quizId = await upsertQuiz(transaction, quiz);
    await replaceActiveQuestions(transaction, quizId, hashedQuestions);
  });
}

export async function seedQuizzes(pool: Pool): Promise<void> {
  for (const fileName of await readdir(SEED_DIRECTORY)) {
    const text = await readFile(new URL(fileName, SEED_DIRECTORY), 'utf8');
    await saveSeedQuiz(pool, JSON.parse(text));
  }
}
