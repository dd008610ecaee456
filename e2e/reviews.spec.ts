import { expect, test } from './support/fixtures';
import { rateTitle, readListItems, tapScore } from './support/lists';
import { publishReview, REVIEW_BODY } from './support/reviews';
import { findTitle } from './support/titles';
import { readBody } from './support/users';

test('disables Publish and shows a length hint for a 10-character review', async ({
  page,
  user,
}) => {
  const title = await findTitle('Rocky');
  await rateTitle(user, title.id, 4);
  await page.goto(`/titles/${title.id}`);
  await page.getByRole('button', { name: 'Write review' }).click();

  await page.getByRole('textbox', { name: 'Your review' }).fill('Loved this');

  await expect(page.getByRole('button', { name: 'Publish' })).toBeDisabled();
  await expect(page.getByText('10 more characters to publish')).toBeVisible();
});

test('rates the title when a review is published', async ({ page, user }) => {
  const title = await findTitle('Rocky');
  await page.goto(`/titles/${title.id}/review`);
  await tapScore(page, 3.5);
  await page.getByRole('textbox', { name: 'Your review' }).fill(REVIEW_BODY);

  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByRole('img', { name: '3.5 out of 5 stars' })).toBeVisible();
  expect(await readListItems(user, user.watchedListId)).toMatchObject([{ score: 3.5 }]);
});

test('syncs a review draft that was written offline', async ({ page, context, user }) => {
  const title = await findTitle('Rocky');
  await page.goto(`/titles/${title.id}/review`);
  const bodyField = page.getByRole('textbox', { name: 'Your review' });
  await bodyField.waitFor();
  await context.setOffline(true);
  await bodyField.fill('Those steps');
  await expect(page.getByText('Saved on this phone')).toBeVisible();

  await context.setOffline(false);

  await expect
    .poll(() => readBody(user.api.GET('/me/review-drafts')))
    .toMatchObject({ items: [{ body: 'Those steps' }] });
});

test('explains offline why a reviewed title stays in Watched', async ({ page, context, user }) => {
  const title = await findTitle('Rocky');
  await publishReview(user, title.id);
  await page.goto(`/titles/${title.id}`);
  await page.getByRole('button', { name: 'Edit review' }).waitFor();
  const watchedToggle = page.getByRole('checkbox', { name: 'Watched', checked: true });
  await watchedToggle.waitFor();
  await context.setOffline(true);

  await watchedToggle.click();

  await expect(page.getByText('Your review depends on this')).toBeVisible();
});

test('deletes a review from its menu', async ({ page, user }) => {
  const title = await findTitle('Rocky');
  await publishReview(user, title.id);
  await page.goto(`/titles/${title.id}`);
  await page.getByText(REVIEW_BODY).first().click();
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Delete review' }).click();

  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Write review' })).toBeVisible();
  await expect(page.getByText('Your review', { exact: true })).toBeHidden();
});
