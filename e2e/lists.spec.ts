import { expect, test } from './support/fixtures';
import { addListItem, rateTitle, readListItems, tapScore } from './support/lists';
import { findTitle } from './support/titles';

const LONG_PRESS_MS = 700;

test('moves a rated title from Want to Watch to Watched', async ({ page, user }) => {
  const title = await findTitle('Coco');
  await addListItem(user, user.watchlistId, title.id);
  await page.goto('/lists/watchlist');
  await page.getByRole('button', { name: 'Coco' }).click();

  await tapScore(page, 4);

  await expect(page.getByRole('checkbox', { name: 'Watched' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Want to watch' })).not.toBeChecked();
  await expect.poll(() => readListItems(user, user.watchedListId)).toMatchObject([{ score: 4 }]);
  expect(await readListItems(user, user.watchlistId)).toEqual([]);
});

test('updates the average before the server responds', async ({ page, user }) => {
  // No other test rates this title, so its count changes only here.
  const title = await findTitle('Bicycle Thieves');
  await page.route('**/ratings/*', (route) => route.fetch());
  await page.goto(`/titles/${title.id}`);
  await expect(page.getByRole('heading', { name: 'Cast' })).toBeVisible();

  await tapScore(page, 0.5);

  await expect.poll(() => readListItems(user, user.watchedListId)).toHaveLength(1);
  const { avgRating } = await findTitle('Bicycle Thieves');
  await expect(page.getByText(`${title.ratingCount + 1} rating`)).toBeVisible();
  await expect(page.getByText(`${avgRating?.toFixed(1)}`, { exact: true }).first()).toBeVisible();
});

test('restores an unwatched title with its rating and dates on Undo', async ({ page, user }) => {
  const title = await findTitle('Coco');
  await rateTitle(user, title.id, 4.5);
  const [item] = await readListItems(user, user.watchedListId);
  await page.goto('/lists/watched');
  await page.getByRole('button', { name: 'Coco' }).click({ delay: LONG_PRESS_MS });
  await page.getByRole('checkbox', { name: 'Watched' }).click();
  await expect.poll(() => readListItems(user, user.watchedListId)).toEqual([]);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect
    .poll(() => readListItems(user, user.watchedListId))
    .toMatchObject([{ score: 4.5, addedAt: item?.addedAt }]);
});

test('shows Watched to a visitor once it is public', async ({ page, user, openSecondDevice }) => {
  await addListItem(user, user.watchedListId, (await findTitle('Coco')).id);
  await page.goto('/lists/watched');
  await page.getByRole('button', { name: 'Share this list' }).click();
  const saveResponse = page.waitForResponse((response) => response.request().method() === 'PATCH');

  await page.getByRole('switch', { name: 'Public list' }).click();
  await saveResponse;

  const visitorPage = await openSecondDevice();
  await visitorPage.goto(`/lists/${user.watchedListId}`);
  await expect(visitorPage.getByRole('button', { name: 'Coco' })).toBeVisible();
});
