import { createList, dragRow, expectRanking, readTitleNames } from './support/customLists';
import { expect, test } from './support/fixtures';
import { addListItem } from './support/lists';
import { blockApi, countStorageKeys, waitForEmptyQueue } from './support/offline';
import { findTitle } from './support/titles';

const TITLE_NAMES = ['Coco', 'Jaws', 'Roma'];

test('keeps a dragged order after a restart', async ({ page, user }) => {
  const listId = await createList(user, TITLE_NAMES);
  await page.goto(`/lists/${listId}`);

  await dragRow(page, 2, 0);
  await expectRanking(page, ['Roma', 'Coco', 'Jaws']);
  await page.reload();

  await expectRanking(page, ['Roma', 'Coco', 'Jaws']);
  await expect.poll(() => readTitleNames(user, listId)).toEqual(['Roma', 'Coco', 'Jaws']);
});

test("keeps both an offline reorder and another device's addition", async ({
  page,
  context,
  user,
}) => {
  const listId = await createList(user, TITLE_NAMES);
  await page.goto(`/lists/${listId}`);
  await expectRanking(page, TITLE_NAMES);
  await context.setOffline(true);
  await dragRow(page, 2, 0);
  await expectRanking(page, ['Roma', 'Coco', 'Jaws']);
  await addListItem(user, listId, (await findTitle('Psycho')).id);

  await context.setOffline(false);

  await expectRanking(page, ['Roma', 'Coco', 'Jaws', 'Psycho']);
  await expect.poll(() => readTitleNames(user, listId)).toEqual(['Roma', 'Coco', 'Jaws', 'Psycho']);
});

test('syncs a list that was created and filled offline, once', async ({ page, context, user }) => {
  await addListItem(user, user.watchedListId, (await findTitle('Coco')).id);
  await page.goto('/lists');
  await expect.poll(() => countStorageKeys(page, user.watchedListId)).toBeGreaterThan(0);
  await page.getByRole('button', { name: 'New list' }).click();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Blank' }).click();
  await page.getByLabel('Name').fill('On the plane');
  await page.getByRole('button', { name: 'Create list' }).click();
  await page.getByRole('button', { name: 'Add titles' }).click();
  await page.getByPlaceholder('Search movies and shows').fill('Coco');
  await page.getByRole('checkbox', { name: 'Coco' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByTestId('list-item')).toContainText('Pending');

  await context.setOffline(false);

  await waitForEmptyQueue(page);
  await expect(page.getByTestId('list-item')).not.toContainText('Pending');
  const listId = new URL(page.url()).pathname.replace('/lists/', '');
  expect(await readTitleNames(user, listId)).toEqual(['Coco']);
});

test('opens a never-opened list after a restart without a connection', async ({ page, user }) => {
  const listId = await createList(user, TITLE_NAMES);
  await page.goto('/');
  await expect.poll(() => countStorageKeys(page, listId)).toBeGreaterThan(0);
  await blockApi(page);

  await page.goto(`/lists/${listId}`);

  await expectRanking(page, TITLE_NAMES);
});
