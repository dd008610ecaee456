import type { Route } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { answerQuestions, openQuiz } from './support/quizzes';
import { readBody } from './support/users';

const NEXT_QUESTION_TIMEOUT_MS = 30_000;

test('a question that times out is scored wrong and the next one appears', async ({
  page,
  user,
}) => {
  await openQuiz(page);

  await page.getByRole('button', { name: 'Play' }).click();

  await expect(page.getByText('Question 2 of 10')).toBeVisible({
    timeout: NEXT_QUESTION_TIMEOUT_MS,
  });
  const id = page.url().split('/').at(-1) ?? '';
  const attempt = await readBody(user.api.GET('/quiz-attempts/{id}', { params: { path: { id } } }));
  expect(attempt.answeredQuestions).toMatchObject([{ outcome: 'timeout' }]);
});

test('a finished attempt is pinned under the leaderboard', async ({ page, user }) => {
  await openQuiz(page);
  await page.getByRole('button', { name: 'Play' }).click();

  await answerQuestions(page, 10);

  await expect(page.getByText(/\d+ of 10 correct/)).toBeVisible();
  await expect(page.getByTestId('own-rank').filter({ visible: true })).toContainText(
    user.displayName,
  );
});

test('leaving an attempt needs a confirmation', async ({ page, user: _user }) => {
  await openQuiz(page);
  await page.getByRole('button', { name: 'Play' }).click();

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Leave quiz' }).click();

  await expect(page.getByRole('heading', { name: 'Leaderboard' })).toBeVisible();
});

test('a quiz does not start offline', async ({ page, context, user: _user }) => {
  await openQuiz(page);
  await expect(page.getByRole('button', { name: 'Play' })).toBeVisible();
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Play' }).click();

  await expect(page.getByText('You’re offline. Check your connection')).toBeVisible();
});

test('going back while Play is pending does not open the attempt', async ({
  page,
  user: _user,
}) => {
  const pendingRoute = new Promise<Route>((resolve) => page.route('**/quiz-attempts/*', resolve));
  await page.goto('/quizzes');
  await page.getByRole('button', { name: 'Latin American Cinema' }).click();
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  const route = await pendingRoute;

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await route.continue();
  await (await route.request().response())?.finished();

  // An open attempt would cover the quiz list.
  await page.getByRole('button', { name: 'Latin American Cinema' }).click();
  await expect(page.getByRole('heading', { name: 'Leaderboard' })).toBeVisible();
});
