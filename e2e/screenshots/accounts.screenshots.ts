import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/saveScreenshot';
import { createUniqueEmail, createUniqueHandle } from '../support/users';

test('welcome', async ({ page, messages }) => {
  await page.goto('/welcome');
  await expect(page.getByText(messages.onboarding.welcome.tagline)).toBeVisible();
  await saveScreenshot(page, 'welcome');
});

test('sign-in', async ({ page, messages }) => {
  await page.goto('/profile');
  await expect(page.getByText(messages.profile.visitor.title)).toBeVisible();
  await saveScreenshot(page, 'profile-visitor');

  await page.getByRole('button', { name: messages.common.signIn }).click();
  await expect(page.getByText(messages.auth.prompt.notNow)).toBeInViewport();
  await saveScreenshot(page, 'sign-in-prompt');

  await page.getByRole('button', { name: messages.auth.continueWithEmail }).click();
  await page.getByRole('textbox').fill(createUniqueEmail());
  await saveScreenshot(page, 'sign-in-email');

  await page.getByRole('button', { name: messages.auth.email.submit }).click();
  await page.getByRole('textbox', { name: messages.auth.code.label }).fill('482');
  await saveScreenshot(page, 'sign-in-code');

  await page.route('**/auth/verify', (route) =>
    route.fulfill({ status: 400, json: { code: 'invalid_code' } }),
  );
  await page.getByRole('textbox', { name: messages.auth.code.label }).fill('482913');
  await expect(page.getByText(messages.auth.errors.invalid_code)).toBeVisible();
  await saveScreenshot(page, 'sign-in-code-invalid');
});

test('onboarding', async ({ page, messages, user }) => {
  await page.goto('/onboarding/profile');
  await page.getByRole('textbox').first().fill(user.displayName);
  await page.getByRole('textbox').last().fill(createUniqueHandle());
  await expect(page.getByText(messages.profile.handle.available)).toBeVisible();
  await saveScreenshot(page, 'onboarding-profile');

  await page.getByRole('button', { name: messages.onboarding.continue }).click();
  await page
    .getByRole('button')
    .filter({ has: page.locator('img') })
    .nth(1)
    .click();
  await expect(page.getByText(messages.onboarding.taste.notSeen)).toBeInViewport();
  await saveScreenshot(page, 'onboarding-rating');

  await page.getByRole('slider').click({ position: { x: 200, y: 20 } });
  await expect(page.getByRole('slider')).toBeHidden();
  await saveScreenshot(page, 'onboarding-taste');
});

test('not found', async ({ page, messages }) => {
  await page.goto('/no-such-route');
  await expect(page.getByText(messages.navigation.notFound.title)).toBeVisible();
  await saveScreenshot(page, 'not-found');
});
