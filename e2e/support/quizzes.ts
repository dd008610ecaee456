import { expect, type Locator, type Page } from '@playwright/test';

import { createApiClient, readBody } from './users';

/** Opens the seeded quiz whose English title is `title`. */
export async function openQuiz(page: Page, title = 'Latin American Cinema'): Promise<void> {
  const { items } = await readBody(createApiClient().GET('/quizzes'));
  await page.goto(`/quizzes/${items.find((quiz) => quiz.title === title)?.id}`);
}

export function getFirstEnabledOption(page: Page): Locator {
  return page
    .getByTestId('quiz-option')
    .and(page.getByRole('button', { disabled: false }))
    .first();
}

export async function answerQuestions(page: Page, questionCount: number): Promise<void> {
  for (let index = 0; index < questionCount; index += 1) {
    const option = getFirstEnabledOption(page);
    const optionText = (await option.textContent()) ?? '';
    await option.click();
    // The text tells this option from the next question's, in case the feedback has already ended.
    await expect(option.filter({ hasText: optionText })).toBeHidden();
  }
}
