import { expect, test } from '../support/fixtures';
import { tapScore } from '../support/lists';
import { publishReview } from '../support/reviews';
import { saveScreenshot } from '../support/saveScreenshot';
import { scrollToCenter } from '../support/scrollToCenter';
import { findTitle } from '../support/titles';

test('reading reviews', async ({ page, signInAsDemoUser }) => {
  await signInAsDemoUser('member');
  const title = await findTitle('Cidade de Deus');
  const ownExcerpt = page.getByText('It opens on a chicken');

  await page.goto(`/titles/${title.id}`);
  await scrollToCenter(ownExcerpt);
  await saveScreenshot(page, 'reviews-section');

  await page.goto(`/titles/${title.id}/reviews`);
  await ownExcerpt.waitFor();
  await saveScreenshot(page, 'reviews-list');

  await ownExcerpt.click();
  await page.getByRole('heading', { name: /City of God|de Deus|de Dios/ }).waitFor();
  await saveScreenshot(page, 'review');
});

test('writing a review', async ({ page, context, user, messages }) => {
  const title = await findTitle('Grease');
  await page.goto(`/titles/${title.id}/reviews`);
  await page.getByText(messages.reviews.emptyTitle).waitFor();
  await saveScreenshot(page, 'reviews-empty');

  await page.getByText(messages.reviews.write).click();
  const bodyField = page.getByRole('textbox', { name: messages.reviews.yourReview });
  await bodyField.waitFor();
  await saveScreenshot(page, 'review-editor-empty');

  await context.setOffline(true);
  await tapScore(page, 4.5);
  await bodyField.fill('Hand jive!');
  await page.getByText(messages.drafts.savedOnDevice).waitFor();
  await saveScreenshot(page, 'review-editor-offline');

  await page.getByRole('button', { name: messages.reviews.draft.discard }).click();
  await expect(page.getByText(messages.reviews.draft.discardTitle)).toBeInViewport();
  await saveScreenshot(page, 'review-discard');
});

test('a published review', async ({ page, user, messages }) => {
  const title = await findTitle('Rocky');
  const review = await publishReview(user, title.id, { spoiler: true });
  await page.goto(`/reviews/${review.id}`);
  await page.getByText(messages.comments.emptyMessage).waitFor();
  await saveScreenshot(page, 'review-spoiler');

  await page.goto(`/titles/${title.id}`);
  await page.getByRole('button', { name: messages.reviews.edit }).waitFor();
  await page.getByRole('checkbox', { name: messages.ratings.watched, checked: true }).click();
  await page.getByText(messages.reviews.ratingRequired.title).waitFor();
  await saveScreenshot(page, 'review-rating-required');
});
