import { createComment } from '../support/comments';
import { expect, test } from '../support/fixtures';
import { publishReview } from '../support/reviews';
import { saveLoadedScreenshot } from '../support/saveScreenshot';
import { findTitle } from '../support/titles';
import { createApiClient, createUser, readBody } from '../support/users';

test('comments of a demo article', async ({ page, appLocale, messages: { comments } }) => {
  const request = createApiClient().GET('/articles', { params: { query: { limit: 100 } } });
  const [article] = (await readBody(request)).items
    .filter(({ language }) => language === appLocale)
    .sort((first, second) => second.commentCount - first.commentCount);
  await page.goto(`/comments/${article?.id}`);
  await expect(page.getByRole('button', { name: comments.reply }).first()).toBeVisible();
  await saveLoadedScreenshot(page, 'comments-threads');
});

test('writing and deleting', async ({ page, user, messages: { comments, common } }) => {
  const review = await publishReview(user, (await findTitle('Whiplash')).id);
  await page.goto(`/reviews/${review.id}`);
  await page.getByText(comments.emptyMessage).scrollIntoViewIfNeeded();
  await saveLoadedScreenshot(page, 'comments-empty');

  const comment = await createComment(user, { parentId: review.id, body: 'Questions welcome.' });
  const reader = await createUser({ displayName: 'Maria Fernanda de Albuquerque Nogueira' });
  await createComment(reader, {
    parentId: review.id,
    replyToId: comment.id,
    body: 'Why the third row, and never the fourth?',
  });
  await page.getByRole('button', { name: common.moreOptions }).nth(1).click();
  await expect(page.getByRole('button', { name: common.delete })).toBeInViewport();
  await saveLoadedScreenshot(page, 'comments-menu');

  await page.getByRole('button', { name: common.delete }).click();
  await expect(page.getByText(comments.deleteMessage)).toBeInViewport();
  await saveLoadedScreenshot(page, 'comments-delete');

  await page.getByRole('button', { name: comments.deleteConfirm }).click();
  await expect(page.getByText(comments.unavailable)).toBeVisible();
  await page.route('**/comments/*', (route) => route.fulfill({ status: 500, json: {} }));
  await page.getByRole('button', { name: comments.reply }).click();
  await page.getByRole('textbox').fill('The screen fills your whole view from there. '.repeat(19));
  await page.getByRole('button', { name: comments.send }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await saveLoadedScreenshot(page, 'comments-failed-reply');
});

test('notifications and their settings', async ({
  page,
  signInAsDemoUser,
  messages: { notifications },
}) => {
  await signInAsDemoUser('member');
  // Keeps the shared account's notifications unread.
  await page.route('**/notifications/read', (route) => route.fulfill({ status: 204 }));
  await page.goto('/');
  await page.getByRole('button', { name: `${notifications.heading},` }).click();
  await expect(page.getByRole('heading', { name: notifications.new, exact: true })).toBeVisible();
  await saveLoadedScreenshot(page, 'notifications-list');

  await page.getByRole('button', { name: notifications.settings.heading }).click();
  await expect(page.getByRole('switch').first()).toBeVisible();
  await saveLoadedScreenshot(page, 'notifications-settings');
});

test('no notifications', async ({ page, user: _user, messages: { notifications } }) => {
  await page.goto('/notifications');
  await expect(page.getByText(notifications.emptyTitle)).toBeVisible();
  await saveLoadedScreenshot(page, 'notifications-empty');
});
