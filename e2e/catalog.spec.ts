import { expect, test } from './support/fixtures';
import { findTitle } from './support/titles';

test('opens a title that the member has just added', async ({ page, user, messages }) => {
  await page.goto('/explore');
  await page.getByRole('searchbox').fill(`Home movies of ${user.handle}`);

  await page.getByRole('button', { name: messages.addTitle.prompt }).click();
  await page.getByRole('button', { name: messages.addTitle.submit }).click();

  await expect(page.getByText(messages.addTitle.awaitingReview)).toBeVisible();
});

test('narrows a genre by country', async ({ page }) => {
  await page.goto('/browse?genre=animation');

  await page.getByRole('button', { name: 'Country' }).click();
  await page.getByRole('radio', { name: 'Brazil' }).click();

  await expect(page.getByRole('button', { name: /^Boy (and|&) the World/ })).toBeVisible();
});

test('opens a filmography from the full credits', async ({ page }) => {
  const title = await findTitle('Central do Brasil');
  await page.goto(`/titles/${title.id}/credits`);

  await page.getByRole('button', { name: /Walter Salles/ }).click();

  await expect(page.getByRole('button', { name: "I'm Still Here" })).toBeVisible();
});
