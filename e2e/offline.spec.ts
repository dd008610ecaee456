import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { addListItem, rateTitle, readListItems, tapScore } from './support/lists';
import { blockApi, countStorageKeys, waitForEmptyQueue } from './support/offline';
import { findTitle } from './support/titles';

async function openTitlePage(page: Page, name: string) {
  const title = await findTitle(name);
  await page.goto(`/titles/${title.id}`);
  await expect(page.getByRole('heading', { name: 'Cast' })).toBeVisible();
  return title;
}

test('shows an offline list edit as pending and syncs it once', async ({ page, context, user }) => {
  const title = await openTitlePage(page, 'Coco');
  await context.setOffline(true);
  await page.getByRole('checkbox', { name: 'Want to watch' }).click();
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();

  await context.setOffline(false);

  await waitForEmptyQueue(page);
  await expect(page.getByText('Pending', { exact: true })).toBeHidden();
  expect(await readListItems(user, user.watchlistId)).toMatchObject([{ titleId: title.id }]);
});

test('shows a pending rating after a restart without a connection', async ({ page, user }) => {
  await openTitlePage(page, 'Coco');
  await expect.poll(() => countStorageKeys(page, user.watchedListId)).toBeGreaterThan(0);
  await blockApi(page);
  await tapScore(page, 4);
  await expect(page.getByText('Your rating: 4.0')).toBeVisible();

  await page.goto('/lists/watched');

  await expect(page.getByRole('button', { name: 'Coco' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'You’re offline · 1 pending' })).toBeVisible();
});

test('sends a pending rating after a restart', async ({ page, user }) => {
  await openTitlePage(page, 'Coco');
  await blockApi(page);
  await tapScore(page, 4);
  await expect(page.getByText('Your rating: 4.0')).toBeVisible();

  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto('/lists');

  await expect.poll(() => readListItems(user, user.watchedListId)).toMatchObject([{ score: 4 }]);
});

test('does not apply an edit again after its response is lost', async ({ page, user }) => {
  const title = await openTitlePage(page, 'Coco');
  await page.route(
    '**/ratings/*',
    async (route) => {
      await route.fetch();
      // A second application of the first edit would overwrite this one from another device.
      await rateTitle(user, title.id, 2);
      await route.abort();
    },
    { times: 1 },
  );

  await tapScore(page, 4);

  await expect(page.getByText('Your rating: 2.0')).toBeVisible();
  await waitForEmptyQueue(page);
  expect(await readListItems(user, user.watchedListId)).toMatchObject([{ score: 2 }]);
});

test('searches 5,000 watched titles after a restart without a connection', async ({
  page,
  user,
}) => {
  // The seeded catalog is smaller than this list, so one real item is served 5,000 times.
  await addListItem(user, user.watchedListId, (await findTitle('Coco')).id);
  const [item] = await readListItems(user, user.watchedListId);
  const items = Array.from({ length: 5_000 }, (_, index) => {
    const id = randomUUID();
    return { ...item, titleId: id, title: { ...item?.title, id, name: `Sequel ${index + 1}` } };
  });
  await page.route(`**/lists/${user.watchedListId}/items?*`, (route) =>
    route.fulfill({ json: { items, nextCursor: null } }),
  );
  await page.goto('/lists/watched');
  await expect.poll(() => countStorageKeys(page, user.watchedListId)).toBeGreaterThan(0);
  await blockApi(page);
  await page.reload();

  await page.getByRole('button', { name: 'Search this list' }).click();
  await page.getByPlaceholder('Search this list').fill('5000');

  await expect(page.getByRole('button', { name: 'Sequel 5000' })).toBeVisible();
});
