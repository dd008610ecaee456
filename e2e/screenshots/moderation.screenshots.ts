import { test } from '../support/fixtures';
import { createReports, pressReport } from '../support/moderation';
import { publishReview } from '../support/reviews';
import { saveLoadedScreenshot } from '../support/saveScreenshot';
import { findTitle } from '../support/titles';
import { readBody } from '../support/users';

test('reporting', async ({ page, user, messages }) => {
  const { items: communities } = await readBody(user.api.GET('/communities'));
  await page.goto(`/communities/${communities[0]?.id}`);
  await page.getByRole('heading', { name: communities[0]?.name }).first().waitFor();
  await pressReport(page, { menu: messages.common.moreOptions, action: messages.reports.action });
  await page.getByRole('radio', { name: messages.reports.reasons.spoiler }).click();
  await saveLoadedScreenshot(page, 'report-sheet');
});

test('a hidden review', async ({ page, user, messages }) => {
  const review = await publishReview(user, (await findTitle('Rocky')).id);
  await createReports({ targetType: 'review', targetId: review.id }, 5);
  await page.goto(`/reviews/${review.id}`);
  await page.getByText(messages.contents.hiddenNotice).waitFor();
  await saveLoadedScreenshot(page, 'report-hidden-review');
});

test('moderating', async ({ page, signInAsDemoUser, messages: { moderation, common } }) => {
  const pressButton = (name: string) =>
    page.getByRole('button', { name, exact: true }).last().click();
  await signInAsDemoUser('staff');
  await page.goto('/settings');
  await page.getByText(moderation.settingsDescription).click();
  await page.getByText('Why pay for a ticket').waitFor();
  await saveLoadedScreenshot(page, 'moderation-queue');

  await page.getByText('Why pay for a ticket').click();
  await page.getByText(moderation.cases.autoHiddenNotice).waitFor();
  await saveLoadedScreenshot(page, 'moderation-case');

  await pressButton(moderation.suspension.action);
  await page.getByText(moderation.suspension.message).waitFor();
  await saveLoadedScreenshot(page, 'moderation-suspend');
  await pressButton(common.cancel);
  await pressButton(common.back);

  await page.getByRole('tab', { name: moderation.decisions.tab }).click();
  await page.getByText(moderation.outcomes.dismiss).first().waitFor();
  await saveLoadedScreenshot(page, 'moderation-log');

  await page.getByRole('tab', { name: moderation.suspensions.tab }).click();
  await page.getByText(moderation.suspension.lift).first().waitFor();
  await saveLoadedScreenshot(page, 'moderation-suspensions');

  await page.route('**/moderation/cases', (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await page.getByRole('tab', { name: moderation.cases.tab }).click();
  await page.getByText(moderation.cases.emptyTitle).waitFor();
  await saveLoadedScreenshot(page, 'moderation-empty');
});

test('merging a title', async ({ page, signInAsDemoUser, messages: { moderation, common } }) => {
  await signInAsDemoUser('staff');
  await page.goto('/moderation');
  await page.getByRole('tab', { name: moderation.titles.tab }).click();
  const duplicateRow = page.getByTestId('pending-title').filter({ hasText: 'Central do Brazil' });
  await duplicateRow.waitFor();
  await saveLoadedScreenshot(page, 'moderation-titles');

  await duplicateRow.getByRole('button', { name: moderation.merge.action }).click();
  await page.getByText('Walter Salles').waitFor();
  await saveLoadedScreenshot(page, 'moderation-merge');

  await page.getByText('Walter Salles').click();
  await page.getByRole('button', { name: common.cancel }).waitFor();
  await saveLoadedScreenshot(page, 'moderation-merge-confirmation');
});
