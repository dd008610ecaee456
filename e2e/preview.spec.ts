import { expect, test } from './support/fixtures';

test('the dev panel signs in as a test login', async ({ page }) => {
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Developer panel' }).click();

  await page.getByRole('button', { name: 'newcomer@platea.test' }).click();
  await page.getByRole('tab', { name: 'Lists' }).click();

  await expect(page.getByRole('button', { name: 'Watched, 9 titles' })).toBeVisible();
});

test('a wide window shows the app in a phone frame and follows its route', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');

  await page.getByTitle('Platea').contentFrame().getByRole('tab', { name: 'Profile' }).click();

  await expect(page).toHaveURL('/profile');
});
