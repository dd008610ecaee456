import { expect, test } from './support/fixtures';
import { createReports, pressReport } from './support/moderation';
import { publishReview, REVIEW_BODY } from './support/reviews';
import { signInWithEmail } from './support/signIn';
import { findTitle } from './support/titles';
import { createUser, readBody } from './support/users';

async function createReportedReview(reporterCount: number) {
  const author = await createUser();
  const review = await publishReview(author, (await findTitle('Whiplash')).id);
  await createReports({ targetType: 'review', targetId: review.id }, reporterCount);
  return { author, review };
}

test('a fifth report hides a review from the public', async ({
  page,
  user: _reporter,
  openSecondDevice,
}) => {
  const { review } = await createReportedReview(4);
  await page.goto(`/reviews/${review.id}`);

  await pressReport(page);
  await page.getByRole('radio', { name: 'Abuse' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await page.getByText('Report sent.').waitFor();

  const visitorPage = await openSecondDevice();
  await visitorPage.goto(`/reviews/${review.id}`);
  await expect(visitorPage.getByText('This isn’t available')).toBeVisible();
});

test('the author sees an auto-hidden review with a notice', async ({ openSecondDevice }) => {
  const { author, review } = await createReportedReview(5);
  const page = await openSecondDevice(author);

  await page.goto(`/reviews/${review.id}`);

  await expect(page.getByText('This was hidden after being reported.')).toBeVisible();
  await expect(page.getByText(REVIEW_BODY)).toBeVisible();
});

test('a visitor who presses Report gets the report sheet after signing in', async ({ page }) => {
  const { review } = await createReportedReview(0);
  await page.goto(`/reviews/${review.id}`);

  await pressReport(page);
  await signInWithEmail(page, (await createUser()).email);

  await expect(page.getByRole('button', { name: 'Send report' })).toBeVisible();
});

test('undoing a dismissal hides auto-hidden content again', async ({ page, signInAsDemoUser }) => {
  const staff = await signInAsDemoUser('staff');
  const { review } = await createReportedReview(5);
  const { items } = await readBody(
    staff.api.GET('/moderation/cases', { params: { query: { limit: 100 } } }),
  );
  await page.goto(`/moderation/${items.find(({ targetId }) => targetId === review.id)?.id}`);
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await page.getByText('Decided: this stays up.').waitFor();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByText('Auto-hidden')).toBeVisible();
});
