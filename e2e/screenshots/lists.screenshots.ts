import { expect, test } from '../support/fixtures';
import { tapScore } from '../support/lists';
import { saveLoadedScreenshot, saveScreenshot } from '../support/saveScreenshot';
import { findTitle } from '../support/titles';

test('lists hub and Watched', async ({ page, signInAsDemoUser, messages: { lists } }) => {
  await signInAsDemoUser('member');
  await page.goto('/lists');
  const watchedCard = page.getByRole('button', { name: lists.watched.name });
  await expect(watchedCard).toBeVisible();
  await saveLoadedScreenshot(page, 'lists-hub');

  await watchedCard.click();
  const sortChip = page.getByRole('button', { name: lists.sort.heading });
  await expect(sortChip).toBeVisible();
  await saveLoadedScreenshot(page, 'lists-watched');

  await page.getByRole('button', { name: lists.showRows }).click();
  await saveScreenshot(page, 'lists-watched-rows');

  await sortChip.click();
  await expect(page.getByText(lists.sort.reverse)).toBeInViewport();
  await saveScreenshot(page, 'lists-sort');
});

test('watchlist', async ({ page, signInAsDemoUser, messages: { lists } }) => {
  await signInAsDemoUser('member');
  await page.goto('/lists/watchlist');
  const pickButton = page.getByRole('button', { name: lists.pick.action });
  await expect(pickButton).toBeVisible();
  await saveLoadedScreenshot(page, 'lists-watchlist');

  await pickButton.click();
  await expect(page.getByRole('button', { name: lists.pick.open })).toBeInViewport();
  await saveScreenshot(page, 'lists-pick');
});

test('empty list and sharing', async ({ page, user: _user, messages: { lists } }) => {
  await page.goto('/lists/watched');
  await expect(page.getByText(lists.watched.emptyTitle)).toBeVisible();
  await saveScreenshot(page, 'lists-empty');

  await page.getByRole('button', { name: lists.sharing.heading }).click();
  await expect(page.getByText(lists.sharing.publishAndShare)).toBeInViewport();
  await saveScreenshot(page, 'lists-sharing');
});

test('rating sheet and pending edits', async ({ page, context, user: _user, messages }) => {
  const { common, ratings, sync } = messages;
  await page.route('**/lists/*/items/*', (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found' } }),
  );
  await page.goto(`/titles/${(await findTitle('Coco')).id}`);
  await page.getByRole('checkbox', { name: ratings.wantToWatch }).click();
  await expect(page.getByText(common.failed, { exact: true })).toBeVisible();
  await saveScreenshot(page, 'ratings-failed');

  await expect(page.getByRole('button', { name: sync.details })).toBeHidden();
  await page.getByRole('button', { name: common.rate, exact: true }).click();
  const sheet = page.getByTestId('sheet');
  await sheet.getByRole('button', { name: ratings.watchDate.label }).click();
  await context.setOffline(true);
  await tapScore(sheet, 3.5);
  await saveScreenshot(page, 'ratings-sheet');

  await page.goBack();
  await page.getByRole('button', { name: common.offlineStatus.zero }).click();
  await expect(page.getByText(sync.discard)).toBeInViewport();
  await saveScreenshot(page, 'sync-pending-edits');
});
