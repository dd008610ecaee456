import type { Page } from '@playwright/test';

import { createComment, likeContent, recordSocketFrames } from './support/comments';
import { expect, test } from './support/fixtures';
import { publishReview } from './support/reviews';
import { findTitle } from './support/titles';
import { createUser, type TestUser } from './support/users';

/** The start of the Socket.IO packet with which the server accepts a connection. */
const CONNECTED_PACKET = '40{"sid"';

async function createReview(author: TestUser) {
  return publishReview(author, (await findTitle('Whiplash')).id);
}

async function sendComment(page: Page, body: string): Promise<void> {
  await page.getByRole('textbox').fill(body);
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('textbox')).toHaveValue('');
}

test("a comment appears live on another user's open review", async ({
  page,
  user,
  openSecondDevice,
}) => {
  const review = await createReview(user);
  const frames = recordSocketFrames(page);
  await page.goto(`/reviews/${review.id}`);
  await expect.poll(() => frames.join()).toContain('comment:subscribe');
  const otherPage = await openSecondDevice(await createUser());
  await otherPage.goto(`/reviews/${review.id}`);

  await sendComment(otherPage, 'That <b>last</b> solo!');

  await expect(page.getByText('That <b>last</b> solo!')).toBeVisible();
  await expect(page.getByRole('heading', { name: '1 comment' })).toBeVisible();
});

test("a like appears live on the author's bell", async ({ page, user, openSecondDevice }) => {
  const review = await createReview(user);
  const frames = recordSocketFrames(page);
  await page.goto('/');
  await expect.poll(() => frames.join()).toContain(CONNECTED_PACKET);
  const otherPage = await openSecondDevice(await createUser());
  await otherPage.goto(`/reviews/${review.id}`);

  await otherPage.getByRole('button', { name: 'Like', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
});

test('a notification opens the comment that it announces', async ({ page, user }) => {
  const review = await createReview(user);
  await createComment(await createUser({ displayName: 'Ana Paz' }), {
    parentId: review.id,
    body: 'Well argued.',
  });
  await page.goto('/notifications');

  await page.getByRole('button', { name: 'Ana Paz commented on your review' }).click();

  await expect(page).toHaveURL(`/reviews/${review.id}`);
});

test('the bell updates on focus while the socket is disconnected', async ({ page, user }) => {
  const review = await createReview(user);
  await page.routeWebSocket(/socket\.io/, (webSocket) => webSocket.close());
  await page.goto('/');
  await page.getByRole('tab', { name: 'Explore' }).click();
  await likeContent(await createUser(), review.id);

  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
});

test("a reply updates the count on the review's card", async ({ page, user }) => {
  const review = await createReview(user);
  await createComment(await createUser(), { parentId: review.id, body: 'Worth seeing twice?' });
  await page.goto(`/titles/${review.title.id}`);
  const countButton = page.getByRole('button', { name: /^\d+ comments?$/ }).first();
  await countButton.click();

  await page.getByRole('button', { name: 'Reply' }).click();
  await sendComment(page, 'At least twice.');
  await page.goBack();

  await expect(countButton).toHaveAccessibleName('2 comments');
});
