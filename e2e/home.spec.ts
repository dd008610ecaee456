import { expect, test } from './support/fixtures';
import { blockApi, countStorageKeys } from './support/offline';

test('fills Following from its suggestions', async ({ page, user: _user }) => {
  const panel = page.getByRole('tabpanel');
  await page.goto('/');
  await page.getByRole('tab', { name: 'Following' }).click();

  await panel
    .getByRole('button', { name: /^Follow / })
    .first()
    .click();
  await panel.getByRole('button', { name: 'Show my feed' }).click();

  await expect(panel.getByText('reviewed ·').first()).toBeVisible();
});

test('shows the cached feed after a restart without a connection', async ({ page }) => {
  await page.goto('/');
  await expect.poll(() => countStorageKeys(page, 'forYou')).toBe(1);

  await blockApi(page);
  await page.reload();

  await expect(page.getByText('reviewed ·').first()).toBeVisible();
});

test('starts a review from the create sheet', async ({ page, user: _user }) => {
  await page.goto('/');

  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await page.getByRole('dialog').getByText('Review', { exact: true }).click();
  await page.getByRole('searchbox').fill('Bacurau');
  await page.getByRole('dialog').getByText('Bacurau', { exact: true }).click();

  await expect(page).toHaveURL(/\/titles\/.+\/review$/);
});

test('pressing the Home tab scrolls only the selected panel', async ({ page }) => {
  const panel = page.getByRole('tabpanel');
  const previousWeekButton = panel.getByRole('button', { name: 'Previous week' });
  await page.goto('/');
  await page.getByRole('tab', { name: 'Trends' }).click();
  await previousWeekButton.scrollIntoViewIfNeeded();
  await page.getByRole('tab', { name: 'For You' }).click();
  await panel.getByText('Trending this week').hover();
  await page.mouse.wheel(0, 500);
  await expect(panel.getByText('Trending this week')).not.toBeInViewport();

  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(panel.getByText('Trending this week')).toBeInViewport();
  await page.getByRole('tab', { name: 'Trends' }).click();
  await expect(previousWeekButton).toBeInViewport();
});
