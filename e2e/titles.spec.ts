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

test('offers Add to list offline for a title whose page is not cached', async ({
  page,
  context,
}) => {
  await page.goto('/browse?country=BR');
  const poster = page.getByRole('button', { name: 'City of God', exact: true });
  await poster.waitFor();
  await context.setOffline(true);

  await poster.click();

  await expect(page.getByRole('button', { name: 'Add to list' })).toBeVisible();
});
