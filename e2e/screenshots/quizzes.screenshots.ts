import { expect, test } from '../support/fixtures';
import { answerQuestions, getFirstEnabledOption, openQuiz } from '../support/quizzes';
import { saveLoadedScreenshot, saveUnscannedScreenshot } from '../support/saveScreenshot';

const ELAPSED_MS = 4_000;

test('quizzes', async ({ page, signInAsDemoUser, messages: { quizzes } }) => {
  await signInAsDemoUser('member');
  await page.goto('/quizzes');
  const playedQuiz = page.getByRole('button', { name: /\d+$/ }).first();
  await expect(playedQuiz).toBeVisible();
  await saveLoadedScreenshot(page, 'quizzes');

  await playedQuiz.click();
  await expect(page.getByText(quizzes.ownBest, { exact: true })).toBeVisible();
  await saveLoadedScreenshot(page, 'quizzes-detail');
});

test('quiz attempt', async ({ page, user: _user, messages: { quizzes } }) => {
  await page.clock.install();
  await openQuiz(page);
  await page.getByRole('button', { name: quizzes.play }).click();
  await answerQuestions(page, 3);
  await expect(getFirstEnabledOption(page)).toBeVisible();
  // The offline test scans the play screen, with a running clock.
  await page.clock.pauseAt(Date.now() + ELAPSED_MS);
  await saveUnscannedScreenshot(page, 'quizzes-question');

  await getFirstEnabledOption(page).click();
  const correctLabel = quizzes.gradedOption.correct.replace('%{option}', '');
  await expect(async () => {
    await page.clock.runFor(1);
    expect(await page.getByRole('button', { name: correctLabel }).isVisible()).toBe(true);
  }).toPass();
  await saveUnscannedScreenshot(page, 'quizzes-feedback');

  await page.clock.resume();
  await answerQuestions(page, 6);
  await expect(page.getByRole('tab', { name: quizzes.answers })).toBeVisible();
  await saveLoadedScreenshot(page, 'quizzes-score');

  await page.getByRole('tab', { name: quizzes.answers }).click();
  await saveLoadedScreenshot(page, 'quizzes-answers');
});

test('quiz offline', async ({ page, context, user: _user, messages: { quizzes, common } }) => {
  await openQuiz(page);
  await page.getByRole('button', { name: quizzes.play }).click();
  await expect(getFirstEnabledOption(page)).toBeVisible();
  await context.setOffline(true);
  await answerQuestions(page, 1);
  await expect(page.getByRole('button', { name: common.retry })).toBeVisible();
  await saveLoadedScreenshot(page, 'quizzes-offline');

  await page.getByRole('button', { name: common.close }).click();
  await expect(page.getByText(quizzes.exit.message)).toBeInViewport();
  await saveLoadedScreenshot(page, 'quizzes-exit');
});
