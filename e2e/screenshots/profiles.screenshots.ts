import { getDemoUser } from '../support/demoUsers';
import { expect, test } from '../support/fixtures';
import { saveLoadedScreenshot } from '../support/saveScreenshot';

test('own profile', async ({ page, context, messages, signInAsDemoUser }) => {
  await signInAsDemoUser('member');
  await page.goto('/profile', { waitUntil: 'networkidle' });
  await saveLoadedScreenshot(page, 'profile');

  for (const [name, { label }] of Object.entries(messages.profile.tabs).reverse()) {
    await page.getByRole('tab', { name: label }).first().click();
    await saveLoadedScreenshot(page, `profile-${name}`);
  }

  await context.setOffline(true);
  await page.mouse.wheel(0, 400);
  await saveLoadedScreenshot(page, 'profile-scrolled-offline');
});

test('empty profile', async ({ page, messages, signInAsDemoUser }) => {
  await signInAsDemoUser('newcomer');
  await page.goto('/profile');
  await expect(page.getByText(messages.profile.tabs.reviews.emptyTitle)).toBeVisible();
  await saveLoadedScreenshot(page, 'profile-empty');

  await page.getByRole('button', { name: messages.profile.counts.following }).click();
  await expect(page.getByText(messages.follows.empty.following.title)).toBeVisible();
  await saveLoadedScreenshot(page, 'profile-following-empty');
});

test("another user's profile", async ({ page, messages, signInAsDemoUser }) => {
  await signInAsDemoUser('staff');
  await page.goto(`/users/${getDemoUser('member').id}`, { waitUntil: 'networkidle' });
  await saveLoadedScreenshot(page, 'profile-other');

  await page.getByRole('button', { name: messages.profile.counts.followers.other }).click();
  await saveLoadedScreenshot(page, 'profile-followers');

  await page.getByRole('button', { name: messages.common.back, exact: true }).click();
  await page.getByRole('button', { name: messages.common.moreOptions }).click();
  await expect(page.getByText(messages.profile.share)).toBeInViewport();
  await saveLoadedScreenshot(page, 'profile-menu');
});

test('settings', async ({ page, messages, signInAsDemoUser }) => {
  await signInAsDemoUser('member');
  await page.goto('/settings');
  await expect(page.getByText(messages.settings.language)).toBeVisible();
  await saveLoadedScreenshot(page, 'settings');

  const labelsByName = {
    profile: messages.profile.edit.heading,
    privacy: messages.settings.privacy.heading,
    credits: messages.settings.credits.heading,
  };
  for (const [name, label] of Object.entries(labelsByName)) {
    await page.getByRole('button', { name: label, exact: true }).click();
    await saveLoadedScreenshot(page, `settings-${name}`);
    await page.getByRole('button', { name: messages.common.back, exact: true }).click();
  }

  await page.getByRole('button', { name: messages.settings.language }).click();
  await expect(page.getByRole('radio').last()).toBeInViewport();
  await saveLoadedScreenshot(page, 'settings-language');
});

test('find friends', async ({ page, messages, user }) => {
  const { contacts, phone } = messages.friends;
  await user.api.PUT('/me/discovery', { body: { isDiscoverable: true } });
  await page.goto('/find-friends');
  await expect(page.getByText(phone.label)).toBeVisible();
  await saveLoadedScreenshot(page, 'friends');

  page.once('dialog', (dialog) => void dialog.dismiss());
  await page.getByRole('button', { name: contacts.check }).click();
  await expect(page.getByText(contacts.denied.title)).toBeVisible();
  await saveLoadedScreenshot(page, 'friends-denied');

  page.once('dialog', (dialog) => void dialog.accept(dialog.defaultValue()));
  await page.getByRole('button', { name: contacts.recheck }).click();
  await expect(page.getByText(contacts.matches)).toBeVisible();
  await saveLoadedScreenshot(page, 'friends-matches');

  await page.getByRole('button', { name: phone.label }).click();
  await page.getByRole('textbox').fill('+5511912345678');
  await saveLoadedScreenshot(page, 'friends-phone');
});
