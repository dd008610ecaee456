import { expect, test } from './support/fixtures';
import { addListItem, tapScore } from './support/lists';
import { rateDramas } from './support/radar';
import { findTitle } from './support/titles';

test('a member with 9 ratings is asked for one more and sees no chart', async ({ page, user }) => {
  await rateDramas(user, 9);

  await page.goto('/lists/radar');

  await expect(page.getByRole('heading', { name: 'Rate 1 more title' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Radar chart' })).toHaveCount(0);
});

test('the tenth rating reveals the chart, also offline', async ({ page, context, user }) => {
  await rateDramas(user, 9);
  await addListItem(user, user.watchedListId, (await findTitle('Psycho')).id);
  await page.goto('/lists/radar');
  await page.getByRole('button', { name: 'Psycho' }).click();
  await context.setOffline(true);

  await tapScore(page.getByTestId('sheet'), 5);

  await expect(page.getByRole('img', { name: 'Radar chart' })).toBeVisible();
});

test('an axis opens its rated titles', async ({ page, user }) => {
  await rateDramas(user, 10);
  await page.goto('/lists/radar');

  await page.getByRole('button', { name: 'Drama: 4.0 out of 5, from 10 ratings' }).click();

  await expect(page.getByText('10 ratings · Your average is 4.0')).toBeVisible();
});

test('the radar is shared as a PNG', async ({ page, signInAsDemoUser }) => {
  await signInAsDemoUser('member');
  await page.goto('/lists/radar');
  await page.getByRole('button', { name: 'Share' }).click();
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Share image' }).click();

  expect((await download).suggestedFilename()).toMatch(/\.png$/);
});
