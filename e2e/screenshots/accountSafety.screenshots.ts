import { getDemoUser } from '../support/demoUsers';
import { expect, test } from '../support/fixtures';
import { saveLoadedScreenshot } from '../support/saveScreenshot';

test('blocking', async ({ page, messages, user }) => {
  const { block, unblock, list } = messages.blocking;
  const { id, handle } = getDemoUser('member');
  await page.goto(`/users/${id}`, { waitUntil: 'networkidle' });
  await page.getByRole('button', { name: messages.common.moreOptions }).first().click();
  await page.getByRole('button', { name: block.action.replace('%{handle}', handle) }).click();
  await expect(page.getByText(block.exceptions)).toBeInViewport();
  await saveLoadedScreenshot(page, 'block-confirmation');

  await user.api.PUT('/users/{id}/block', { params: { path: { id } } });
  await page.goto('/settings/blocked');
  await expect(page.getByText(`@${handle}`)).toBeVisible();
  await saveLoadedScreenshot(page, 'block-list');

  await page.getByRole('button', { name: unblock.action }).click();
  await expect(page.getByText(list.emptyTitle)).toBeVisible();
  await saveLoadedScreenshot(page, 'block-list-empty');
});

test('account deletion', async ({ page, messages, user }) => {
  const { deletion } = messages.account;
  await page.goto('/settings/delete-account');
  await expect(page.getByText(deletion.subtitle)).toBeVisible();
  await saveLoadedScreenshot(page, 'delete-account');

  await page.getByRole('button', { name: deletion.action }).click();
  await expect(page.getByText(user.email)).toBeInViewport();
  await saveLoadedScreenshot(page, 'delete-account-confirmation');
});

test('legal documents', async ({ page, context, messages }) => {
  const { legal, common } = messages;
  await page.goto('/sign-in/email', { waitUntil: 'networkidle' });
  await expect(page.getByText(legal.consent)).toBeVisible();
  await saveLoadedScreenshot(page, 'legal-consent');

  await context.setOffline(true);
  for (const name of ['guidelines', 'terms', 'privacy'] as const) {
    await page.getByRole('button', { name: legal[name].shortTitle }).click();
    await expect(page.getByText(legal[name].summary)).toBeVisible();
    await saveLoadedScreenshot(page, `legal-${name}`);
    await page.getByRole('button', { name: common.back, exact: true }).click();
  }

  await page.getByRole('button', { name: legal.privacy.shortTitle }).click();
  await page.getByText(legal.contact.message).hover();
  await page.mouse.wheel(0, 1000);
  await saveLoadedScreenshot(page, 'legal-contact-offline');

  await context.setOffline(false);
  await expect(page.getByText(common.offlineStatus.zero, { exact: true })).toHaveCount(0);
  await page.getByRole('button', { name: legal.contact.action }).scrollIntoViewIfNeeded();
  await saveLoadedScreenshot(page, 'legal-contact');
});
