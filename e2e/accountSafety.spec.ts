import { expect, test } from './support/fixtures';
import { countStorageKeys } from './support/offline';
import { publishReview, REVIEW_BODY } from './support/reviews';
import { findTitle } from './support/titles';
import { createUser } from './support/users';

test("blocking from a profile removes that member's open review", async ({ page, user }) => {
  const author = await createUser({ displayName: 'Ana Souza' });
  const review = await publishReview(author, (await findTitle('Roma')).id);
  await page.goto(`/reviews/${review.id}`);
  await page.getByText('Ana Souza').click();
  await expect(page.getByText(`@${author.handle}`)).toBeVisible();

  await page.getByRole('button', { name: 'More options' }).first().click();
  await page.getByRole('button', { name: `Block @${author.handle}` }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(page).toHaveURL(`/reviews/${review.id}`);
  await expect(page.getByText(REVIEW_BODY)).toHaveCount(0);
  expect(await countStorageKeys(page, `${user.id}:["reviews","detail"`)).toBe(0);
});

test('Unblock empties the list of blocked members', async ({ page, user }) => {
  const { id } = await createUser({ displayName: 'Ana Souza' });
  await user.api.PUT('/users/{id}/block', { params: { path: { id } } });
  await page.goto('/settings/blocked');

  await page.getByRole('button', { name: 'Unblock Ana Souza' }).click();

  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
});

test('deleting the account removes it from the server and the device', async ({ page, user }) => {
  await page.goto('/settings/delete-account');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect(page).toHaveURL('/');
  expect(await countStorageKeys(page, user.id)).toBe(0);
  await expect(user.api.GET('/me')).rejects.toThrow('unauthenticated');
});
