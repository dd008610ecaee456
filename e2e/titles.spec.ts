import { expect, test } from './support/fixtures';
import { findTitle } from './support/titles';

test('shows the credits of a title opened from a link', async ({ page }) => {
  const title = await findTitle('City of God');

  await page.goto(`/titles/${title.id}`);

  await expect(page.getByText('Alexandre Rodrigues')).toBeVisible();
});

test('goes back to Home from a title opened from a link', async ({ page }) => {
  const title = await findTitle('City of God');
  await page.goto(`/titles/${title.id}`);

  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('tab', { name: 'For You' })).toBeVisible();
});
